import { useState, type ReactNode } from 'react';
import { useImport, type ImportSource } from '../../hooks/use-import';
import { ColumnsStep } from './columns-step';
import { ImportSummary } from './import-summary';
import { ReviewStep } from './review-step';

interface ImportStepsProps {
  source: ImportSource;
  onBack(): void;
  onRestart(): void;
}

/** Everything that follows the choice of a file. */
export function ImportSteps({ source, onBack, onRestart }: ImportStepsProps): ReactNode {
  const session = useImport(source);
  const [isReviewing, setIsReviewing] = useState(false);

  if (session.result)
    return <ImportSummary session={session} result={session.result} onRestart={onRestart} />;
  if (isReviewing && session.preview.data)
    return (
      <ReviewStep session={session} preview={session.preview.data} onBack={() => setIsReviewing(false)} />
    );
  return <ColumnsStep session={session} onBack={onBack} onContinue={() => setIsReviewing(true)} />;
}
