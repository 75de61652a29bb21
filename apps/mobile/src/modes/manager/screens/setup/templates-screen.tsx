import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '../../components/records/record-browser';
import { templates } from '../../components/templates/templates';
import { Button } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  return (
    <RecordBrowser collection={templates}>
      <Button
        compact
        variant="secondary"
        icon="rule"
        label={t('template.whichWins')}
        onPress={() => navigation.navigate('TemplateMatches')}
      />
    </RecordBrowser>
  );
}
