import type { AssignmentCandidate } from '@roundbook/contract';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WarningList } from '../assignment-warnings/warning-list';
import { LateRiskTags } from '../work/late-risk-tags';
import { Workload } from '../work/workload';
import { Avatar, Icon, Tag, Text, Touchable } from '@/components/kit';
import { arrowKeyRadio } from '@/device/keyboard';
import { useFormat } from '@/hooks';
import { colors } from '@/theme';

/** Offline, only the person is known. */
export type Choice = AssignmentCandidate | Pick<AssignmentCandidate, 'technician' | 'warnings'>;

interface CandidateCardProps {
  choice: Choice;
  badge?: string;
  needsSkills: boolean;
  selected: boolean;
  isTabStop: boolean;
  onPress(): void;
}

function Reasons({
  candidate,
  needsSkills,
}: {
  candidate: AssignmentCandidate;
  needsSkills: boolean;
}): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const { addedTravelMin, addedTravelKm, warnings } = candidate;
  const warnsOfWindow = warnings.some(({ kind }) => kind === 'outsideWindow');
  const isSkilled = needsSkills && !warnings.some(({ kind }) => kind === 'missingSkills');
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <View className="shrink grow-[99] basis-60 flex-row flex-wrap gap-1.5">
        <Tag icon="schedule" label={t('assign.starts', { time: format.time(candidate.expectedStart) })} />
        {addedTravelMin !== null && addedTravelKm !== null && (
          <Tag
            icon="directions-car"
            label={t('assign.addedTravel', {
              duration: format.duration(addedTravelMin),
              km: format.km(addedTravelKm),
            })}
          />
        )}
        {isSkilled && <Tag icon="check" tone="success" label={t('assign.skilled')} />}
        <LateRiskTags risks={candidate.lateRisks.filter((risk) => risk !== 'window' || !warnsOfWindow)} />
      </View>
      <View className="shrink grow basis-36">
        <Workload {...candidate} />
      </View>
    </View>
  );
}

export function CandidateCard({
  choice,
  badge,
  needsSkills,
  selected,
  isTabStop,
  onPress,
}: CandidateCardProps): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const { displayName, employment, firm } = choice.technician;
  const isAway = choice.warnings.some(({ kind }) => kind === 'absenceApproved');
  const ranked = 'expectedStart' in choice && !isAway ? choice : undefined;
  const details = [
    employment === 'subcontractor' && (firm || t('common:employments.subcontractor')),
    ranked && t('assign.otherStops', { count: ranked.otherStops }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...arrowKeyRadio(isTabStop)}
      onPress={onPress}
      className={clsx(
        'gap-2 rounded-card border p-3 active:opacity-80',
        selected ? 'border-primary-edge bg-primary-faint' : 'border-line bg-card hover:border-line-strong',
      )}
    >
      <View className="flex-row items-center gap-2.5">
        <Avatar name={displayName} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {displayName}
            </Text>
            {badge ? <Tag tone="info" label={badge} /> : null}
          </View>
          {details.some(Boolean) && <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>}
        </View>
        <Icon
          name={selected ? 'radio-button-checked' : 'radio-button-unchecked'}
          size={22}
          color={selected ? colors.primary.DEFAULT : undefined}
        />
      </View>
      {ranked && <Reasons candidate={ranked} needsSkills={needsSkills} />}
      <WarningList warnings={choice.warnings} />
    </Touchable>
  );
}
