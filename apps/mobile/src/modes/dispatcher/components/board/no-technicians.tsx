import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardView } from './use-board-view';
import { EmptyState } from '@/components/kit';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

export function NoTechnicians({ view }: { view: BoardView }): ReactNode {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const canSetUp = MANAGERS.includes(useIdentity().user.role);
  if (view.filterCount > 0) {
    return (
      <EmptyState
        icon="filter-list"
        title={t('board.noMatch')}
        action={{ label: t('filters.clear'), onPress: view.clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="engineering"
      title={t('board.noTechnicians')}
      hint={t('board.noTechniciansHint')}
      action={
        canSetUp
          ? { label: t('board.setUp'), onPress: () => navigation.navigate('Configuration') }
          : undefined
      }
    />
  );
}
