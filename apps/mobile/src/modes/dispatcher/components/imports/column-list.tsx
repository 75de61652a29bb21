import { importFieldsOf, unique, type ImportField } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PreviewedImport } from '../../hooks/use-import';
import { Banner, Icon, ListGroup, Select, Text } from '@/components/kit';
import { colors } from '@/theme';

export function ColumnList({ session: { kind, choices, choose }, preview }: PreviewedImport): ReactNode {
  const { t } = useTranslation('rollouts');
  const match = choices.columns ?? preview.columns.map(({ field }) => field);
  const options = [
    { value: null, label: t('columns.leaveOut') },
    ...importFieldsOf(kind).map((value) => ({ value, label: t(`fields.${value}`) })),
  ];

  function give(column: number, field: ImportField | null): void {
    const columns = match.map((other) => (other === field ? null : other));
    columns[column] = field;
    choose({ columns });
  }

  return (
    <>
      {preview.unusablePositionHeaders.length > 0 && (
        <Banner
          tone="warning"
          message={t('columns.noDegrees', { headers: preview.unusablePositionHeaders.join(', ') })}
        />
      )}
      <ListGroup title={t('columns.title')}>
        {preview.columns.map(({ header, examples }, column) => {
          const name = header || t('columns.unnamed', { number: column + 1 });
          return (
            <View key={column} className="gap-2 px-4 py-3 tablet:flex-row tablet:items-center tablet:gap-4">
              <View className="flex-row items-center gap-3 tablet:flex-1">
                {match[column] ? (
                  <Icon name="check-circle" color={colors.success.DEFAULT} />
                ) : (
                  <Icon name="remove-circle-outline" color={colors.ink.faint} />
                )}
                <View className="flex-1">
                  <Text variant="strong">{name}</Text>
                  <Text variant="secondary" numberOfLines={1}>
                    {unique(examples).join(' · ') || t('columns.empty')}
                  </Text>
                </View>
              </View>
              <View className="tablet:w-1/2">
                <Select
                  label={name}
                  options={options}
                  value={match[column] ?? null}
                  onChange={(field) => give(column, field)}
                />
              </View>
            </View>
          );
        })}
      </ListGroup>
      <Text variant="secondary" className="px-1">
        {t('columns.remembered')}
      </Text>
    </>
  );
}
