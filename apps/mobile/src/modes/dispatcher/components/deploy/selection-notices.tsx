import type { Deployable } from '@roundbook/contract';
import { unique } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/kit';

interface SelectionNoticesProps {
  selected: readonly Deployable[];
  onLeaveOut(works: readonly Deployable[]): void;
}

/** What to know before pressing Deploy. It stands by the button, where it cannot be scrolled past. */
export function SelectionNotices({ selected, onLeaveOut }: SelectionNoticesProps): ReactNode {
  const { t } = useTranslation('dispatch');
  const blocked = selected.filter(({ obstacle }) => obstacle);
  const doubtful = selected.filter(({ obstacle, absenceRequested }) => absenceRequested && !obstacle);
  if (blocked.length + doubtful.length === 0) return null;
  const names = unique(doubtful.map(({ technicianName }) => technicianName)).join(', ');
  return (
    <View className="w-full gap-2">
      {doubtful.length > 0 && (
        <Banner
          tone="warning"
          message={t('deploy.absenceRequestedBy', { names, count: doubtful.length })}
          action={{ label: t('deploy.leaveOut'), onPress: () => onLeaveOut(doubtful) }}
        />
      )}
      {blocked.length > 0 && (
        <Banner
          tone="neutral"
          icon="block"
          message={t('deploy.blocked', { count: blocked.length })}
          action={{ label: t('deploy.leaveOut'), onPress: () => onLeaveOut(blocked) }}
        />
      )}
    </View>
  );
}
