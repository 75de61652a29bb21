import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Columns, DateRangePicker } from '@/components/kit';
import { ContractPicker } from '@/components/pickers/contract-picker';
import { useAppNavigation, useParams } from '@/navigation';

export function DeployFilters(): ReactNode {
  const { t } = useTranslation('dispatch');
  const { setParams } = useAppNavigation<'Deploy'>();
  const { from, to, contractId, rolloutId } = useParams<'Deploy'>();
  return (
    <>
      <View className="max-w-2xl">
        <Columns minWidth={165}>
          <DateRangePicker
            looking="ahead"
            placeholder={t('deploy.allDates')}
            value={from && to ? { from, to } : null}
            onChange={setParams}
            onClear={() => setParams({ from: undefined, to: undefined })}
          />
          <ContractPicker
            clearable
            label={t('fields.contractId')}
            placeholder={t('deploy.allContracts')}
            value={contractId}
            onChange={(id) => setParams({ contractId: id ?? undefined })}
          />
        </Columns>
      </View>
      {rolloutId ? (
        <Banner
          message={t('deploy.oneRollout')}
          action={{ label: t('list.showAll'), onPress: () => setParams({ rolloutId: undefined }) }}
        />
      ) : null}
    </>
  );
}
