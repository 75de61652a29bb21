import type { ApiReply } from '@roundbook/contract';
import type { LocalDate, TimeOfDay } from '@roundbook/domain';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssign, useCandidates, type Assignment } from '../../hooks/use-assign';
import { useKnownTechnicians } from '../../hooks/use-board';
import type { WorkBrief } from '../work/work-brief';
import type { Choice } from './candidate-card';
import { CandidateList } from './candidate-list';
import { OverrideSheet } from './override-sheet';
import { WorkToAssign } from './work-to-assign';
import { Banner, Button, ClockInput, DateStepper, QueryView, Text } from '@/components/kit';
import { useIsOnline, useToday } from '@/hooks';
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
  Frame: ComponentType<AssignFrameProps>;
  onClose(): void;
}

/** Whoever has the work already, unless they are away, and otherwise the best placed. */
function suggestionOf({ intervention, candidates }: ApiReply<'listCandidates'>): string | undefined {
  const holder = candidates.find(
    ({ technician, warnings }) =>
      technician.id === intervention.technicianId && !warnings.some(({ kind }) => kind === 'absenceApproved'),
  );
  return (holder ?? candidates[0])?.technician.id;
}

export function AssignFlow({ id, known, date: firstDate, Frame, onClose }: AssignFlowProps): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const [date, setDate] = useState(firstDate);
  const [notBefore, setNotBefore] = useState<TimeOfDay | null>(null);
  const [chosenId, setChosenId] = useState<string>();
  const assigner = useAssign(onClose);
  const isPending = usePendingInterventionIds().has(id);
  const query = useCandidates(id, date);
  const ranking = query.data;
  const isUnranked = !useIsOnline() && !ranking && known !== undefined;
  const roster = useKnownTechnicians();
  const today = useToday();
  const day = date ?? ranking?.date ?? today;

  const work = ranking?.intervention ?? known;
  const choices: Choice[] | undefined = isUnranked
    ? roster.map((technician) => ({ technician, warnings: [] }))
    : ranking?.candidates;
  // Chosen once, so that a live change of ranking cannot swap the person under the button.
  const suggestedId = ranking && suggestionOf(ranking);
  if (!chosenId && suggestedId) setChosenId(suggestedId);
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

  const disabled = !chosen || isPending;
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
      {ranking && <WorkToAssign work={ranking.intervention} onLeave={known && onClose} />}
      {isUnranked && (
        <Banner
          tone="amber"
          icon="cloud-off"
          message={t(isPending ? 'dispatch:detail.pendingAssignment' : 'assign.unranked')}
        />
      )}
      {choices && (
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          <DateStepper className="grow" value={day} onChange={setDate} />
          <View className="grow basis-48 flex-row items-center gap-2">
            <Text variant="label">{t('assign.notBefore')}</Text>
            <View className="flex-1">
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
          <CandidateList
            choices={loaded}
            rankedFor={ranking?.intervention}
            chosen={chosen}
            onChoose={setChosenId}
          />
        )}
      </QueryView>
      <OverrideSheet assigner={assigner} />
    </Frame>
  );
}
