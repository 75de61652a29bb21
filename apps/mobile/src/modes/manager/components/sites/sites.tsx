import type { Site, SiteSummary } from '@roundbook/contract';
import { OFFICE } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveButtons } from '../records/archive-buttons';
import type { Collection } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { SiteDetails } from './site-details';
import { Tag } from '@/components/kit';
import { SiteFormSheet } from '@/components/site-form/site-form-sheet';

function SiteLine({ record }: { record: SiteSummary }): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <SummaryLine facts={[record.reference, record.address]}>
      <Tag label={record.clientName} />
      {record.lat === null && <Tag tone="amber" icon="location-off" label={t('site.noPosition')} />}
    </SummaryLine>
  );
}

export const sites: Collection<SiteSummary, Site> = {
  kind: 'Site',
  name: 'sites',
  icon: 'place',
  creators: OFFICE,
  titleOf: ({ label }) => label,
  Summary: SiteLine,
  Details: SiteDetails,
  Lifecycle: (props) => <ArchiveButtons kind="Site" name={props.record.label} {...props} />,
  Editor: SiteFormSheet,
};
