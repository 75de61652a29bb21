import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoFigures } from '../figures/figure-notices';
import { Button, Card, Icon, Text, Touchable } from '@/components/kit';
import { useCanFitTable, useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

export interface LedgerColumn<Figures> {
  title: string;
  text(figures: Figures): string;
}

export interface LedgerLine<Figures> {
  key: string;
  name: string;
  detail?: string;
  figures: Figures;
  /** A subtotal stands above the items that it sums. */
  kind?: 'subtotal' | 'item' | 'total';
  onPress?(): void;
}

const LINES_AT_A_TIME = 100;
const GROUNDS = { subtotal: 'bg-page', item: 'bg-card', total: 'bg-primary-faint' };

interface LedgerCellsProps<Figures> {
  name: ReactNode;
  columns: LedgerColumn<Figures>[];
  renderCell(column: LedgerColumn<Figures>): ReactNode;
}

/** Lays out `name` and every column, or only the last column where a table does not fit. */
function LedgerCells<Figures>({ name, columns, renderCell }: LedgerCellsProps<Figures>): ReactNode {
  const canFitTable = useCanFitTable();
  const isNarrow = useIsNarrow();
  return (
    <View className={clsx('px-4 py-3', !isNarrow && 'flex-row items-center gap-3')}>
      <View className={clsx('flex-row items-center gap-1', !isNarrow && 'flex-[2.4]')}>{name}</View>
      {columns.slice(canFitTable ? 0 : -1).map((column) => (
        <View key={column.title} className={clsx('items-end', canFitTable && 'flex-1')}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

/** On a phone the last column faces the name, and the others are listed beneath it. */
function LedgerRow<Figures>({
  line,
  columns,
}: {
  line: LedgerLine<Figures>;
  columns: LedgerColumn<Figures>[];
}): ReactNode {
  const { name, detail, figures, kind, onPress } = line;
  const canFitTable = useCanFitTable();
  const isSum = kind === 'subtotal' || kind === 'total';
  const Row = onPress ? Touchable : View;
  return (
    <Row
      {...(onPress ? { onPress: () => onPress() } : { role: 'group', 'aria-label': name })}
      className={clsx(
        'border-t border-muted',
        GROUNDS[kind ?? 'item'],
        onPress && 'hover:bg-page active:bg-muted web:!-outline-offset-2',
      )}
    >
      <LedgerCells
        columns={columns}
        name={
          <>
            <View className={clsx('shrink', kind === 'item' && 'pl-4')}>
              <Text variant="strong" className={isSum ? 'font-bold' : 'font-medium'}>
                {name}
              </Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </View>
            {onPress && <Icon name="chevron-right" color={colors.ink.faint} />}
          </>
        }
        renderCell={(column) => (
          <Text
            tabular
            className={clsx('text-right', (isSum || column === columns.at(-1)) && 'font-semibold text-ink')}
          >
            {column.text(figures)}
          </Text>
        )}
      />
      {!canFitTable && (
        <View
          className={clsx(
            '-mt-1.5 gap-x-6 gap-y-0.5 pb-3 pr-4 tablet:flex-row tablet:flex-wrap',
            kind === 'item' ? 'pl-8' : 'pl-4',
          )}
        >
          {columns.slice(0, -1).map(({ title, text }) => (
            <View key={title} className="flex-row flex-wrap justify-end gap-x-2">
              <Text variant="caption" className="shrink grow">
                {title}
              </Text>
              <Text variant="caption" tabular className="text-ink">
                {text(figures)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Row>
  );
}

interface LedgerProps<Figures> {
  /** What the lines are of. */
  title: string;
  columns: LedgerColumn<Figures>[];
  lines: LedgerLine<Figures>[];
  total: Figures;
}

/** A statement: lines of figures under their total. */
export function Ledger<Figures>({ title, columns, lines, total }: LedgerProps<Figures>): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  if (lines.length === 0) return <NoFigures />;
  return (
    <Card flush>
      <LedgerCells
        columns={columns}
        name={
          <Text variant="overline" className="shrink">
            {title}
          </Text>
        }
        renderCell={(column) => (
          <Text variant="overline" className="text-right">
            {column.title}
          </Text>
        )}
      />
      <LedgerRow
        columns={columns}
        line={{ key: 'total', kind: 'total', name: t('columns.total'), figures: total }}
      />
      {lines.slice(0, shown).map((line) => (
        <LedgerRow key={line.key} columns={columns} line={line} />
      ))}
      {lines.length > shown && (
        <Button
          variant="link"
          label={t('common:actions.showMore')}
          onPress={() => setShown(shown + LINES_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
