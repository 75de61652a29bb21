import type { Site } from '@roundbook/contract';
import { formatPosition, positionOf } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api';
import { Banner, Fact, Facts, ListGroup, ListRow, SectionCard } from '@/components/kit';
import { PositionMap } from '@/components/position/position-map';
import { RoadCheck } from '@/components/position/road-check';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

function MissingPosition({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const update = useApiMutation('updateSite');
  const { id, arrival } = site;
  if (!arrival)
    return <Banner tone="amber" title={t('site.noPosition')} message={t('site.noPositionHint')} />;
  return (
    <Banner
      icon="person-pin-circle"
      title={t('site.arrival', { name: arrival.technicianName, date: format.date(arrival.at) })}
      message={formatPosition(arrival)}
      action={{
        label: t('site.useArrival'),
        variant: 'primary',
        onPress: () => update.mutateAsync({ params: { id }, body: { ...site, ...positionOf(arrival) } }),
      }}
    />
  );
}

export function SiteDetails({ record }: { record: Site }): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const position = positionOf(record);
  const shown = position ?? record.arrival;
  return (
    <>
      <SectionCard icon="my-location" tone="cyan" title={t('site.position')}>
        {shown && <PositionMap position={shown} />}
        {position ? <RoadCheck position={position} /> : <MissingPosition site={record} />}
      </SectionCard>
      <SectionCard icon="vpn-key" tone="violet" title={t('site.access')}>
        <Facts>
          <Fact label={t('site.contactName')} value={record.contactName} />
          <Fact label={t('site.contactPhone')} value={record.contactPhone} />
          <Fact wide label={t('site.accessNotes')} value={record.accessNotes} />
        </Facts>
      </SectionCard>
      {!record.archived && (
        <ListGroup>
          <ListRow
            icon="add"
            title={t('site.newIntervention')}
            onPress={() => navigation.navigate('InterventionEditor', { siteId: record.id })}
          />
        </ListGroup>
      )}
    </>
  );
}
