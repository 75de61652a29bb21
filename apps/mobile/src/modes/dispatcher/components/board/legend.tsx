import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { STATUS_ICONS } from './status-icons';
import { Tag } from '@/components/kit';
import { STATUS_TONES } from '@/theme';

const ON_THE_BOARD = ['planned', 'assigned', 'travelling', 'onsite', 'working', 'done'] as const;

export function Legend(): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  return (
    <View role="group" aria-label={t('board.legend')} className="border-t border-line bg-card">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="gap-1.5 px-4 py-2">
        {ON_THE_BOARD.map((status) => (
          <Tag
            key={status}
            icon={STATUS_ICONS[status]}
            tone={STATUS_TONES[status]}
            label={status === 'planned' ? t('work.pencilled') : t(`common:statuses.${status}`)}
          />
        ))}
        <Tag icon="warning" tone="danger" label={t('work.lateRisk')} />
      </ScrollView>
    </View>
  );
}
