import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Assigner } from '../../hooks/use-assign';
import { useWarningText } from '../assignment-warnings/use-warning-text';
import { Banner, Button, Sheet, Text } from '@/components/kit';

export function OverrideSheet({ assigner: { question, ask, send } }: { assigner: Assigner }): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const textOf = useWarningText();
  if (!question) return null;

  const { assignment, warnings } = question;
  const { work, technician, mode } = assignment;
  const dismiss = (): void => ask(undefined);
  return (
    <Sheet
      title={t('assign.overrideTitle', { number: work.number, name: technician.displayName })}
      subtitle={`${work.siteLabel} · ${work.serviceName}`}
      onClose={dismiss}
      footer={
        <>
          {mode === 'pencil' ? (
            <Button variant="neutral" label={t('assign.withoutOverride')} onPress={() => send(assignment)} />
          ) : (
            <Button variant="neutral" label={t('common:actions.cancel')} onPress={dismiss} />
          )}
          <Button
            label={t(`assign.override.${mode}`)}
            onPress={() =>
              send(
                assignment,
                warnings.map(({ kind }) => kind),
              )
            }
          />
        </>
      }
    >
      <View className="gap-2">
        {warnings.map((warning) => (
          <Banner key={warning.kind} tone="amber" message={textOf(warning)} />
        ))}
      </View>
      <Text variant="secondary">{t('assign.overrideHint')}</Text>
    </Sheet>
  );
}
