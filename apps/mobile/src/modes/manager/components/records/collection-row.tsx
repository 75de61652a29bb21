import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from './collection';
import { useRecordEditor } from './use-record-editor';
import { Button, Icon, IconButton, ListRow } from '@/components/kit';
import { useIsNarrow } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { colors } from '@/theme';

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
  const isNarrow = useIsNarrow();
  const hasChevron = editor.canCreate && count > 0 && !isNarrow;
  const size = count > 0 ? t(`collections.${name}.count`, { count }) : t(`collections.${name}.empty`);
  const add = {
    variant: 'secondary',
    icon: 'add',
    label: t(`collections.${name}.add`),
    onPress: editor.open,
  } as const;
  return (
    <>
      <ListRow
        icon={icon}
        tone={count > 0 ? 'info' : 'neutral'}
        title={t(`collections.${name}.title`)}
        subtitle={remark ? `${size} · ${remark}` : size}
        onPress={() => navigation.navigate(`${kind}s`, clientId ? { clientId } : undefined)}
        trailing={hasChevron && <Icon name="chevron-right" size={22} color={colors.ink.faint} />}
        actions={
          editor.canCreate &&
          (count > 0 || isNarrow ? (
            <IconButton {...add} />
          ) : (
            <Button compact {...add} aria-label={add.label} label={t('common:actions.add')} />
          ))
        }
      />
      {editor.sheet}
    </>
  );
}
