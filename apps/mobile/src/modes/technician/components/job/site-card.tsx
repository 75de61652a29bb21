import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, SectionCard, Text } from '@/components/kit';
import { dial, openMapsApp } from '@/device/other-apps';
import type { Job } from '@/offline';

export const SiteCard = memo(function SiteCard({ site }: Pick<Job, 'site'>): ReactNode {
  const { t } = useTranslation('technician');
  const { label, address, contactName, contactPhone, accessNotes } = site;
  const contact = [contactName, contactPhone].filter(Boolean).join(' · ');
  return (
    <SectionCard icon="place" tone="cyan" title={label}>
      <View className="-mt-1 gap-0.5">
        <Text selectable className="font-medium text-ink">
          {address}
        </Text>
        {contact !== '' && (
          <Text selectable variant="secondary">
            {contact}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="navigation"
          label={t('job.navigate')}
          className="grow"
          onPress={() => openMapsApp({ ...site, address: address || label })}
        />
        {contactPhone !== '' && (
          <Button
            variant="secondary"
            icon="call"
            label={t('job.call')}
            className="grow"
            onPress={() => dial(contactPhone)}
          />
        )}
      </View>
      {accessNotes !== '' && (
        <Banner tone="neutral" icon="vpn-key" title={t('job.access')}>
          <Text selectable className="font-medium text-ink">
            {accessNotes}
          </Text>
        </Banner>
      )}
    </SectionCard>
  );
});
