import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList, type PagedListProps } from './paged-list';
import { DeskRow, PhoneRow, type TableLayout } from './table-row';
import { useIsDesk } from '@/hooks';

interface TableProps<Row> extends TableLayout<Row> {
  rows: readonly Row[];
  keyOf(row: Row): string;
}

/** For some dozens of rows within a scrolling screen. */
export function Table<Row>({ rows, keyOf, ...layout }: TableProps<Row>): ReactNode {
  const TableRow = useIsDesk() ? DeskRow<Row> : PhoneRow<Row>;
  return (
    <View className="gap-2.5 desk:gap-0">
      {rows.map((row, index) => (
        <TableRow key={keyOf(row)} {...layout} row={row} isFirst={index === 0} isLast={row === rows.at(-1)} />
      ))}
    </View>
  );
}

/** For any number of rows. It fills its parent and scrolls by itself. */
export function PagedTable<Row>({
  query,
  keyOf,
  empty,
  header,
  ...layout
}: TableLayout<Row> & Omit<PagedListProps<Row>, 'renderItem' | 'gap'>): ReactNode {
  const isDesk = useIsDesk();
  const TableRow = isDesk ? DeskRow<Row> : PhoneRow<Row>;
  return (
    <PagedList
      query={query}
      keyOf={keyOf}
      empty={empty}
      header={header}
      gap={isDesk ? 0 : undefined}
      renderItem={(row, index) => (
        <TableRow {...layout} row={row} isFirst={index === 0} isLast={row === query.data?.at(-1)} />
      )}
    />
  );
}
