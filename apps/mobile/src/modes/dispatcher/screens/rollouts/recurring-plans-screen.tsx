import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanCard } from '../../components/recurring-plans/plan-card';
import { useRecurringPlans } from '../../hooks/use-recurring-plans';
import {
  Button,
  Columns,
  EmptyState,
  PagedList,
  Screen,
  SearchBox,
  type ButtonProps,
} from '@/components/kit';
import { ContractPicker } from '@/components/pickers/contract-picker';
import { useDebounced } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

export function RecurringPlansScreen(): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const navigation = useAppNavigation<'RecurringPlans'>();
  const { contractId } = useParams<'RecurringPlans'>();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const plans = useRecurringPlans({ search, contractId });
  const hasNone = plans.data?.length === 0 && !search;
  const create: ButtonProps = {
    icon: 'add',
    label: t('plans.new'),
    onPress: () => navigation.navigate('RecurringPlanEditor', { contractId }),
  };

  return (
    <Screen width="wide" scroll={false} footer={!hasNone && <Button {...create} />}>
      <PagedList
        query={plans}
        keyOf={({ id }) => id}
        renderItem={(plan) => (
          <PlanCard plan={plan} onPress={() => navigation.navigate('RecurringPlanEditor', { id: plan.id })} />
        )}
        header={
          <Columns minWidth={260}>
            <SearchBox label={t('plans.search')} value={typed} onChange={setTyped} />
            <ContractPicker
              clearable
              label={t('work.contract')}
              placeholder={t('plans.allContracts')}
              value={contractId}
              onChange={(id) => navigation.setParams({ contractId: id ?? undefined })}
            />
          </Columns>
        }
        empty={
          search ? (
            <EmptyState icon="search-off" title={t('common:form.noMatches')} hint={t('noMatchesHint')} />
          ) : (
            <EmptyState
              icon="event-repeat"
              title={t('plans.empty')}
              hint={t('plans.emptyHint')}
              action={create}
            />
          )
        }
      />
    </Screen>
  );
}
