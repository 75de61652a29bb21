import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Collection, Identified } from './collection';
import { RecordDetail } from './record-detail';
import { RecordHeading } from './record-heading';
import { useRecordEditor } from './use-record-editor';
import { usePagedQuery } from '@/api';
import {
  Button,
  Card,
  ChipRow,
  EmptyState,
  FilterChip,
  Icon,
  PagedList,
  Screen,
  SearchBox,
  SplitView,
  type ButtonProps,
} from '@/components/kit';
import { useDebounced, useIsDesk } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';
import { colors } from '@/theme';

type ListRoute = `${Collection['kind']}s`;

interface RecordBrowserProps {
  collection: Collection;
  filter?: { clientId?: string; withoutPosition?: boolean };
  /** More filter chips, beside "Archived". */
  chips?: ReactNode;
  /** Stands under the search box. */
  children?: ReactNode;
}

/** A searchable list. At desk width the chosen record opens beside it, and on a phone over it. */
export function RecordBrowser({ collection, filter = {}, chips, children }: RecordBrowserProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { kind, name, icon } = collection;
  const navigation = useAppNavigation<ListRoute>();
  const { selected } = useParams<ListRoute>();
  const isDesk = useIsDesk();
  const [typed, setTyped] = useState('');
  const [archived, setArchived] = useState(false);
  const query = { ...filter, archived, search: useDebounced(typed) };
  const records = usePagedQuery(`list${kind}s`, { query });

  const select = (record?: Identified): void => navigation.setParams({ selected: record?.id });
  const editor = useRecordEditor(collection, { clientId: filter.clientId, onSaved: select });
  const add: ButtonProps | undefined = editor.canCreate
    ? { label: t(`collections.${name}.add`), icon: 'add', onPress: editor.open }
    : undefined;
  const hint = t(`collections.${name}.hint`);
  const isFiltered = Object.values(query).some(Boolean);
  const hasNoneYet = records.data?.length === 0 && !isFiltered && !records.isPlaceholderData;
  const invitation = (
    <EmptyState
      icon={icon}
      title={t(`collections.${name}.empty`)}
      hint={add ? hint : t('checklist.askAdmin')}
      action={add}
    />
  );

  const list = (
    <PagedList<Identified>
      query={records}
      keyOf={({ id }) => id}
      header={
        <>
          <SearchBox label={t(`collections.${name}.search`)} value={typed} onChange={setTyped} />
          {children}
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <ChipRow label={t('common:actions.filters')}>
              {chips}
              <FilterChip
                label={t(collection.isPeople ? 'records.deactivated' : 'records.archived')}
                selected={archived}
                onPress={() => setArchived(!archived)}
              />
            </ChipRow>
            {isDesk && add && !hasNoneYet && <Button compact {...add} />}
          </View>
        </>
      }
      renderItem={(record) => (
        <Card
          className="flex-row items-center gap-2"
          selected={isDesk && record.id === selected}
          onPress={() => (isDesk ? select(record) : navigation.navigate(kind, { id: record.id }))}
        >
          <RecordHeading collection={collection} record={record} />
          <Icon name="chevron-right" size={22} color={colors.ink.faint} />
        </Card>
      )}
      empty={
        hasNoneYet ? (
          (!isDesk || selected) && invitation
        ) : (
          <EmptyState icon="search-off" title={t('records.noMatches')} hint={t('records.noMatchesHint')} />
        )
      }
    />
  );
  const placeholder = hasNoneYet
    ? invitation
    : Boolean(records.data?.length) && <EmptyState icon={icon} title={t('records.choose')} hint={hint} />;
  const detail = selected && (
    <RecordDetail key={selected} collection={collection} id={selected} onDeleted={() => select()} />
  );

  return (
    <Screen width="full" scroll={false} footer={!isDesk && add && !hasNoneYet && <Button {...add} />}>
      <SplitView list={list} detail={detail || placeholder} listWidth={440} />
      {editor.sheet}
    </Screen>
  );
}
