import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '@/api';
import { Avatar, Button, ListGroup, ListRow, QueryView } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

export function QualifiedTechnicians({ skillIds }: { skillIds: string[] }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const navigation = useAppNavigation();
  const query = usePagedQuery('listTechnicians', { query: { skillIds, limit: 12 } });
  return (
    <QueryView query={query}>
      {(technicians) => (
        <ListGroup title={t('skill.qualified')}>
          {technicians.length === 0 && (
            <ListRow
              icon="person-off"
              tone="amber"
              title={t('skill.nobodyQualified')}
              subtitle={t('skill.nobodyQualifiedHint')}
            />
          )}
          {technicians.map(({ id, displayName, firm, employment }) => (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={firm || t(`common:employments.${employment}`)}
              onPress={() => navigation.navigate('Technician', { id })}
            />
          ))}
          {query.hasMore && (
            <Button
              variant="link"
              label={t('common:actions.showMore')}
              busy={query.isLoadingMore}
              onPress={query.loadMore}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
