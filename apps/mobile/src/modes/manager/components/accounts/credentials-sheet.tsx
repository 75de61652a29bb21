import type { IssuedCredentials } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Sheet, Text, toast } from '@/components/kit';
import { copyText } from '@/device/clipboard';
import { useIdentity } from '@/stores/session';

export function CredentialsSheet({
  issued: { user, password },
  onClose,
}: {
  issued: IssuedCredentials;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { company } = useIdentity();
  const lines = [
    { label: t('account.companyCode'), value: company.code },
    { label: t('account.username'), value: user.username },
    { label: t('account.oneTimePassword'), value: password },
  ];

  async function copy(): Promise<void> {
    await copyText(lines.map((line) => t('records.labelled', line)).join('\n'));
    toast.success(t('common:words.copied'));
  }

  return (
    <Sheet
      title={t('account.credentialsTitle', { name: user.displayName })}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" icon="content-copy" label={t('account.copyAll')} onPress={copy} />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </>
      }
    >
      <View className="gap-4 rounded-panel bg-night p-5">
        {lines.map(({ label, value }) => (
          <View key={label} className="gap-0.5">
            <Text variant="overline" className="text-night-brand">
              {label}
            </Text>
            <Text selectable tabular variant="title" className="font-semibold text-white">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Banner tone="amber" icon="visibility-off" message={t('account.shownOnce')} />
    </Sheet>
  );
}
