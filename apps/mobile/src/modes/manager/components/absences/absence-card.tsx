import type { AbsenceImpact } from '@roundbook/contract';
import { unique } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AbsenceHeading } from './absence-heading';
import { DecisionButtons } from './decision-buttons';
import { Card, Tag } from '@/components/kit';

const NAMES_SHOWN = 3;

interface AbsenceCardProps {
  absence: AbsenceImpact;
  selected: boolean;
  onOpen(): void;
}

export function AbsenceCard({ absence, selected, onOpen }: AbsenceCardProps): ReactNode {
  const { t } = useTranslation('setup');
  const { status, assignments } = absence;
  const others = unique(absence.othersAway.map(({ userName }) => userName));
  const unnamed = others.length - NAMES_SHOWN;
  const names = others.slice(0, NAMES_SHOWN).join(', ') + (unnamed > 0 ? ` +${unnamed}` : '');

  return (
    <Card flush selected={selected}>
      <AbsenceHeading absence={absence} onPress={onOpen} />
      {status !== 'rejected' && (
        <View className="flex-row flex-wrap gap-1.5 px-4 pb-3">
          <Tag icon="group" label={names ? t('absence.alsoAway', { names }) : t('absence.nobodyElse')} />
          {assignments.total > 0 && (
            <Tag
              tone="amber"
              icon="warning-amber"
              label={t('absence.overlaps', { count: assignments.total })}
            />
          )}
        </View>
      )}
      {status === 'requested' && (
        <DecisionButtons key={absence.id} absence={absence} onWorkDisplaced={onOpen} />
      )}
    </Card>
  );
}
