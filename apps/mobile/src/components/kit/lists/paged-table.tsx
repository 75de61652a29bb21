import type { ReactNode } from 'react';
import { PagedList, type PagedListProps } from './paged-list';
import { DeskRow, PhoneRow, type TableLayout } from './table-row';
import { useCanFitTable } from '@/hooks';

/** For any number of rows. It fills its parent and scrolls by itself. */
export function PagedTable<Row>({
  query,
  keyOf,
  empty,
  header,
  ...layout
}: TableLayout<Row> & Omit<PagedListProps<Row>, 'renderItem' | 'gap'>): ReactNode {
  const canFitTable = useCanFitTable();
  const TableRow = canFitTable ? DeskRow<Row> : PhoneRow<Row>;
  return (
    <PagedList
      query={query}
      keyOf={keyOf}
      empty={empty}
      header={header}
      gap={canFitTable ? 0 : undefined}
      renderItem={(row, index) => (
        <TableRow {...layout} row={row} isFirst={index === 0} isLast={row === query.data?.at(-1)} />
      )}
    />
  );
}
