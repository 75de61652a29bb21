import type { Deployable } from '@roundbook/contract';
import { unique } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/kit';

interface RequestedAbsenceNoticeProps {
  selected: readonly Deployable[];
  onLeaveOut(works: readonly Deployable[]): void;
}

const MOST_NAMED = 6;

/** It stands by the Deploy button, where it cannot be scrolled past. */
export function RequestedAbsenceNotice({ selected, onLeaveOut }: RequestedAbsenceNoticeProps): ReactNode {
  const { t } = useTranslation('dispatch');
  const doubtful = selected.filter(({ obstacle, absenceRequested }) => absenceRequested && !obstacle);
  if (doubtful.length === 0) return null;
  const people = unique(doubtful.map(({ technicianName }) => technicianName));
  const names = people.slice(0, MOST_NAMED).join(', ') + (people.length > MOST_NAMED ? '…' : '');
  return (
    <View className="w-full">
      <Banner
        tone="warning"
        message={t('deploy.absenceRequestedBy', { names, count: doubtful.length })}
        action={{ label: t('deploy.leaveOut'), onPress: () => onLeaveOut(doubtful) }}
      />
    </View>
  );
}
