import type { LocalDate, TimeOfDay } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssign, useCandidates, type Assignment } from '../../hooks/use-assign';
import { useKnownTechnicians } from '../../hooks/use-board';
import type { WorkBrief } from '../work/work-brief';
import type { Choice } from './candidate-card';
import { CandidateList } from './candidate-list';
import { OverrideSheet } from './override-sheet';
import { useChosenTechnician } from './use-chosen-technician';
import { WorkToAssign } from './work-to-assign';
import { Banner, Button, ClockInput, DateStepper, QueryView, Text } from '@/components/kit';
import { useIsNarrow, useIsOnline, useToday } from '@/hooks';
import { usePendingInterventionIds } from '@/offline';

export interface AssignFrameProps {
  title: string;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

interface AssignFlowProps {
  id: string;
  /** What is already known of the work, which is enough to assign it offline. */
  known?: WorkBrief;
  date?: LocalDate;
  /** Whether it leads to the intervention's own page. */
  linksToWork?: boolean;
  Frame: ComponentType<AssignFrameProps>;
  onClose(): void;
}

export function AssignFlow({
  id,
  known,
  date: firstDate,
  linksToWork,
  Frame,
  onClose,
}: AssignFlowProps): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const [date, setDate] = useState(firstDate);
  const [notBefore, setNotBefore] = useState<TimeOfDay | null>(null);
  const assigner = useAssign(onClose);
  const isPending = usePendingInterventionIds().has(id);
  const query = useCandidates(id, date);
  const isUnranked = !useIsOnline() && (!query.data || query.isPlaceholderData) && known !== undefined;
  const ranking = isUnranked ? undefined : query.data;
  const isForAnotherDay = query.isPlaceholderData && !isUnranked;
  const roster = useKnownTechnicians();
  const today = useToday();
  const day = date ?? ranking?.date ?? today;

  const work = ranking?.intervention ?? known;
  const choices: Choice[] | undefined = isUnranked
    ? roster.map((technician) => ({ technician, warnings: [] }))
    : ranking?.candidates;
  const isNarrow = useIsNarrow();
  const [chosenId, setChosenId] = useChosenTechnician(ranking);
  const chosen = choices?.find(({ technician }) => technician.id === chosenId);

  async function place(mode: Assignment['mode']): Promise<void> {
    if (!work || !chosen) return;
    const assignment = {
      work,
      technician: chosen.technician,
      mode,
      date: day,
      notBefore: notBefore ?? undefined,
    };
    // The server lets any pencilling through, but Deploy will want an override for a missing skill.
    if (mode === 'pencil' && chosen.warnings.some(({ kind }) => kind === 'missingSkills'))
      assigner.ask({ assignment, warnings: chosen.warnings });
    else await assigner.send(assignment);
  }

  const disabled = !chosen || isPending || isForAnotherDay;
  return (
    <Frame
      title={
        work
          ? t(ranking?.intervention.technicianId ? 'assign.moveNumbered' : 'assign.numbered', {
              number: work.number,
            })
          : t('assign.title')
      }
      onClose={onClose}
      footer={
        <>
          {work?.status === 'planned' && (
            <Button
              variant="secondary"
              label={t('assign.actions.pencil')}
              disabled={disabled}
              onPress={() => place('pencil')}
            />
          )}
          <Button
            label={
              chosen ? t('assign.to', { name: chosen.technician.displayName }) : t('assign.actions.assign')
            }
            disabled={disabled}
            onPress={() => place('assign')}
          />
        </>
      }
    >
      {ranking && <WorkToAssign work={ranking.intervention} onLeave={linksToWork ? onClose : undefined} />}
      {isUnranked && (
        <Banner
          tone="amber"
          icon="cloud-off"
          message={t(isPending ? 'dispatch:detail.pendingAssignment' : 'assign.unranked')}
        />
      )}
      {(choices || date) && (
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          <DateStepper className="grow" value={day} onChange={setDate} />
          <View className={clsx('grow gap-2', isNarrow ? 'basis-full' : 'basis-48 flex-row items-center')}>
            <Text variant="label">{t('assign.notBefore')}</Text>
            <View className={clsx(!isNarrow && 'flex-1')}>
              <ClockInput
                mode="time"
                label={t('assign.notBefore')}
                value={notBefore}
                onChange={setNotBefore}
              />
            </View>
          </View>
        </View>
      )}
      <QueryView query={{ data: choices, error: query.error, refetch: query.refetch }}>
        {(loaded) => (
          <View aria-busy={isForAnotherDay} className="gap-4" style={{ opacity: isForAnotherDay ? 0.5 : 1 }}>
            <CandidateList
              choices={loaded}
              rankedFor={ranking?.intervention}
              chosen={chosen}
              onChoose={setChosenId}
            />
          </View>
        )}
      </QueryView>
      <OverrideSheet assigner={assigner} />
    </Frame>
  );
}
