import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Collection } from './collection';
import { RecordHeading } from './record-heading';
import { useRecordEditor } from './use-record-editor';
import { useApiQuery } from '@/api';
import { Banner, Button, Card, QueryView, Screen } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

interface RecordDetailProps {
  collection: Collection;
  id: string;
  onDeleted(): void;
}

export function RecordDetail({ collection, id, onDeleted }: RecordDetailProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const isDesk = useIsDesk();
  const query = useApiQuery(`get${collection.kind}`, { params: { id } });
  const editor = useRecordEditor(collection, { record: query.data });
  const edit = query.data && <Button icon="edit" label={t('common:actions.edit')} onPress={editor.open} />;

  return (
    <Screen footer={!isDesk && edit} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(record) => (
          <>
            <Card className="flex-row flex-wrap items-center gap-3">
              <RecordHeading large collection={collection} record={record} />
              {isDesk && edit}
            </Card>
            {'archived' in record && record.archived && (
              <Banner tone="amber" icon="archive" message={t('records.archivedNotice')} />
            )}
            <collection.Details record={record} />
            <View className="flex-row flex-wrap gap-2">
              <collection.Lifecycle record={record} onDeleted={onDeleted} />
            </View>
          </>
        )}
      </QueryView>
      {editor.sheet}
    </Screen>
  );
}

/** The detail on a route of its own. */
export function RecordPage({ collection }: { collection: Collection }): ReactNode {
  const navigation = useAppNavigation();
  const { id } = useParams<Collection['kind']>();
  return <RecordDetail collection={collection} id={id} onDeleted={navigation.goBack} />;
}
