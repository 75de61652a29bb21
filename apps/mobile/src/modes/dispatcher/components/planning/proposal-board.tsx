import type { PlanProposal, PlanRun } from '@roundbook/contract';
import { datesBetween, groupBy, type LocalDate } from '@roundbook/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanBoard } from '../../hooks/use-planning';
import { Schedule } from '../board/schedule';
import { QueryView, Select } from '@/components/kit';
import { useFormat } from '@/hooks';

/** Each run of seven days, followed by its days one by one. */
function viewsOf({ from, to }: PlanRun['request']): LocalDate[][] {
  const dates = datesBetween(from, to);
  const weeks = [...groupBy(dates, (date) => Math.floor(dates.indexOf(date) / 7)).values()];
  return weeks.flatMap((week) => (week.length > 1 ? [week, ...week.map((date) => [date])] : [week]));
}

export function ProposalBoard({ run, proposal }: { run: PlanRun; proposal: PlanProposal }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const views = useMemo(() => viewsOf(run.request), [run.request]);
  const highlighted = useMemo(() => new Set(proposal.moves.map(({ id }) => id)), [proposal]);
  const [shown, setShown] = useState(0);
  const board = usePlanBoard(run.id, views[shown]);
  const options = views.map((dates, value) => ({
    value,
    label: dates.length > 1 ? format.dateRange(dates[0], dates.at(-1)!) : format.date(dates[0], 'day'),
  }));
  return (
    <View className="flex-1">
      {views.length > 1 && (
        <View className="p-2 tablet:w-80">
          <Select label={t('proposal.day')} options={options} value={shown} onChange={setShown} />
        </View>
      )}
      <QueryView query={board}>
        {({ technicians }) => (
          <Schedule technicians={technicians} dates={views[shown]} highlighted={highlighted} />
        )}
      </QueryView>
    </View>
  );
}
