import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../content/card';
import { Fact, Facts } from '../content/facts';
import { Text } from '../content/text';
import { Value } from '../content/value';
import { Touchable } from '../controls/touchable';

export interface Column<Row> {
  title: string;
  render(row: Row): ReactNode;
  /** Its share of the width, 1 by default. */
  flex?: number;
  align?: 'right';
}

export interface TableLayout<Row> {
  /** On a phone the first column heads a card, and the others are its facts. */
  columns: readonly Column<Row>[];
  onRowPress?(row: Row): void;
  isSelected?(row: Row): boolean;
  /** One 44-point control before the row, such as a checkbox. */
  leading?(row: Row): ReactNode;
}

type RowProps<Row> = TableLayout<Row> & { row: Row };

function RowFrame<Row>({
  row,
  leading,
  onRowPress,
  isSelected,
  children,
}: RowProps<Row> & { children: ReactNode }): ReactNode {
  return (
    <View className={clsx('flex-row', isSelected?.(row) && 'bg-primary-faint/60')}>
      {leading && (
        <View className="w-[48px] items-end pt-1 desk:justify-center desk:pt-0">{leading(row)}</View>
      )}
      {onRowPress ? (
        <Touchable
          onPress={() => onRowPress(row)}
          className="flex-1 hover:bg-page active:bg-muted web:!-outline-offset-2"
        >
          {children}
        </Touchable>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </View>
  );
}

function Cells<Row>({
  columns,
  children,
}: Pick<TableLayout<Row>, 'columns'> & {
  children(column: Column<Row>, index: number): ReactNode;
}): ReactNode {
  return (
    <View className="grow flex-row items-center gap-4 px-4 py-3">
      {columns.map((column, index) => (
        <View key={index} className={clsx(column.align && 'items-end')} style={{ flex: column.flex ?? 1 }}>
          {children(column, index)}
        </View>
      ))}
    </View>
  );
}

/** The first row carries the titles, so that a list can recycle rows with no frame around them. */
export function DeskRow<Row>({
  isFirst,
  isLast,
  ...props
}: RowProps<Row> & { isFirst: boolean; isLast: boolean }): ReactNode {
  const { row, columns, leading } = props;
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-line bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {isFirst && (
        <View className={clsx('border-b border-line bg-page', leading && 'pl-[48px]')}>
          <Cells columns={columns}>
            {({ title, align }) => (
              <Text variant="overline" className={clsx(align && 'text-right')}>
                {title}
              </Text>
            )}
          </Cells>
        </View>
      )}
      <RowFrame {...props}>
        <Cells columns={columns}>
          {({ render }, index) => (
            <Value className={clsx('max-w-full text-sm', index === 0 && 'font-semibold text-ink')}>
              {render(row)}
            </Value>
          )}
        </Cells>
      </RowFrame>
    </View>
  );
}

export function PhoneRow<Row>(props: RowProps<Row>): ReactNode {
  const [first, ...others] = props.columns;
  return (
    <Card flush>
      <RowFrame {...props}>
        <View className={clsx('gap-3 py-4 pr-4', props.leading ? 'pl-1' : 'pl-4')}>
          <Value className="font-bold text-ink">{first.render(props.row)}</Value>
          <Facts>
            {others.map(({ title, render }, index) => (
              <Fact key={index} label={title} value={render(props.row)} />
            ))}
          </Facts>
        </View>
      </RowFrame>
    </Card>
  );
}
