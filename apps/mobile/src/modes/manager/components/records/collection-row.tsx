import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from './collection';
import { useRecordEditor } from './use-record-editor';
import { Button, ListRow } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

interface CollectionRowProps {
  collection: Collection;
  count: number;
  /** Follows the count. */
  remark?: string | false;
  clientId?: string;
}

/** Says how many records there are, opens their list, and offers to add one. */
export function CollectionRow({ collection, count, remark, clientId }: CollectionRowProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { kind, name, icon } = collection;
  const navigation = useAppNavigation();
  const editor = useRecordEditor(collection, { clientId });
  const size = count > 0 ? t(`collections.${name}.count`, { count }) : t(`collections.${name}.empty`);
  return (
    <>
      <ListRow
        icon={icon}
        tone={count > 0 ? 'info' : 'neutral'}
        title={t(`collections.${name}.title`)}
        subtitle={remark ? `${size} · ${remark}` : size}
        onPress={() => navigation.navigate(`${kind}s`, clientId ? { clientId } : undefined)}
        actions={
          editor.canCreate && (
            <Button
              compact
              variant="link"
              icon="add"
              label={t('common:actions.add')}
              aria-label={t(`collections.${name}.add`)}
              onPress={() => editor.open()}
            />
          )
        }
      />
      {editor.sheet}
    </>
  );
}
