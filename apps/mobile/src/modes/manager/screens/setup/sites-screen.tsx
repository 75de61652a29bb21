import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientFilter } from '../../components/records/client-filter';
import { RecordBrowser } from '../../components/records/record-browser';
import { sites } from '../../components/sites/sites';
import { FilterChip, IconButton } from '@/components/kit';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

export function SitesScreen(): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation<'Sites'>();
  const { clientId, ...params } = useParams<'Sites'>();
  const withoutPosition = params.withoutPosition === 'true';
  return (
    <>
      <ScreenHeader>
        <IconButton
          variant="onDark"
          icon="upload-file"
          label={t('site.import')}
          onPress={() => navigation.navigate('Import', { kind: 'sites', clientId })}
        />
      </ScreenHeader>
      <RecordBrowser
        collection={sites}
        filter={{ clientId, withoutPosition }}
        chips={
          <FilterChip
            label={t('site.noPosition')}
            selected={withoutPosition}
            onPress={() => navigation.setParams({ withoutPosition: withoutPosition ? undefined : 'true' })}
          />
        }
      >
        <ClientFilter />
      </RecordBrowser>
    </>
  );
}
