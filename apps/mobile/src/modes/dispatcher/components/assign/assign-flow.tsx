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
import { Banner, Button, ClockInput, Field, QueryView } from '@/components/kit';
import { useIsOnline } from '@/hooks';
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

  const work = ranking?.intervention ?? known;
  const choices: Choice[] | undefined = isUnranked
    ? roster.map((technician) => ({ technician, warnings: [] }))
    : ranking?.candidates;
  // Chosen once, so that a live change of ranking cannot swap the person under the button.
  const suggestedId = ranking?.intervention.technicianId ?? ranking?.candidates[0]?.technician.id;
  if (!chosenId && suggestedId) setChosenId(suggestedId);
  const chosen = choices?.find(({ technician }) => technician.id === chosenId);

  async function place(mode: Assignment['mode']): Promise<void> {
    if (!work || !chosen) return;
    const assignment = {
      work,
      technician: chosen.technician,
      mode,
      date: date ?? ranking?.date,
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
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Field label={t('board.day')}>
            <ClockInput
              mode="date"
              label={t('board.day')}
              value={date ?? ranking?.date ?? null}
              onChange={(day) => day && setDate(day)}
            />
          </Field>
        </View>
        <View className="flex-1">
          <Field label={t('assign.notBefore')} optional>
            <ClockInput mode="time" label={t('assign.notBefore')} value={notBefore} onChange={setNotBefore} />
          </Field>
        </View>
      </View>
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
