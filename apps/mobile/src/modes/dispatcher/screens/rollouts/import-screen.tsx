import { useState, type ReactNode } from 'react';
import { FileStep, type ImportDraft } from '../../components/imports/file-step';
import { ImportSteps } from '../../components/imports/import-steps';
import { useParams } from '@/navigation';

export function ImportScreen(): ReactNode {
  const { kind, clientId, contractId } = useParams<'Import'>();
  const [draft, setDraft] = useState<ImportDraft>(
    kind === 'sites' ? { kind, ownerId: clientId } : { kind: 'interventions', ownerId: contractId },
  );
  const [isReading, setIsReading] = useState(false);
  const { ownerId, file } = draft;

  if (!isReading || !ownerId || !file)
    return <FileStep draft={draft} onChange={setDraft} onContinue={() => setIsReading(true)} />;

  return (
    <ImportSteps
      source={{ kind: draft.kind, ownerId, file }}
      onBack={() => setIsReading(false)}
      onRestart={() => {
        setDraft({ ...draft, file: undefined });
        setIsReading(false);
      }}
    />
  );
}
