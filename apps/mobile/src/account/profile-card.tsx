import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Tag, Text } from '@/components/kit';
import { useIdentity } from '@/stores/session';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { user, company } = useIdentity();
  return (
    <Card className="flex-row flex-wrap items-center gap-4">
      <Avatar name={user.displayName} size={64} />
      <View className="shrink grow basis-40">
        <Text variant="heading" className="text-xl">
          {user.displayName}
        </Text>
        <Text variant="secondary">{`${user.username} · ${company.name}`}</Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <Tag tone="info" label={t(`roles.${user.role}`)} />
          {user.employment === 'subcontractor' && <Tag label={t('employments.subcontractor')} />}
        </View>
      </View>
    </Card>
  );
}
