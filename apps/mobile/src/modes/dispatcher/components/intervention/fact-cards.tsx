import type { InterventionDetail } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Fact, Facts, SectionCard, Tag, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

interface Props {
  work: InterventionDetail;
}

function Skills({ work }: Props): ReactNode {
  const { t } = useTranslation('dispatch');
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-0.5">
      {work.requiredSkills.map(({ id, name }) =>
        work.overriddenSkillIds.includes(id) ? (
          <Tag key={id} tone="warning" icon="flag" label={t('detail.overridden', { name })} />
        ) : (
          <Tag key={id} tone="info" label={name} />
        ),
      )}
    </View>
  );
}

export function WorkCard({ work }: Props): ReactNode {
  const { t } = useTranslation('dispatch');
  return (
    <SectionCard icon="build" tone="violet" title={t('detail.work')}>
      <Facts>
        <Fact label={t('fields.serviceId')} value={work.serviceName} />
        <Fact label={t('fields.contractId')} value={work.contractName} />
        {work.reference ? <Fact wide label={t('fields.reference')} value={work.reference} /> : null}
        {work.requiredSkills.length > 0 && (
          <Fact wide label={t('fields.requiredSkillIds')} value={<Skills work={work} />} />
        )}
        {work.instructions ? <Fact wide label={t('fields.instructions')} value={work.instructions} /> : null}
      </Facts>
      {(work.subcontracted || work.bookedAhead) && (
        <View className="flex-row flex-wrap gap-1.5">
          {work.subcontracted && <Tag icon="handshake" label={t('fields.subcontracted')} />}
          {work.bookedAhead && <Tag icon="event-available" label={t('fields.bookedAhead')} />}
        </View>
      )}
    </SectionCard>
  );
}

export function SiteCard({ work }: Props): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  return (
    <SectionCard
      icon="place"
      tone="cyan"
      title={t('fields.siteId')}
      action={
        <Button
          compact
          variant="link"
          label={t('detail.openSite')}
          className="-my-1"
          onPress={() => navigation.navigate('Site', { id: work.siteId })}
        />
      }
    >
      <Text variant="strong">{work.siteLabel}</Text>
      <Facts>
        <Fact wide label={t('detail.address')} value={work.address} />
        {work.contactName ? <Fact label={t('detail.contact')} value={work.contactName} /> : null}
        {work.contactPhone ? <Fact label={t('detail.phone')} value={work.contactPhone} /> : null}
        {work.accessNotes ? <Fact wide label={t('detail.accessNotes')} value={work.accessNotes} /> : null}
      </Facts>
      {!work.position && <Banner tone="warning" message={t('detail.noPosition')} />}
    </SectionCard>
  );
}
