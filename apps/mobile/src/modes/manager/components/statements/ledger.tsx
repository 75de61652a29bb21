import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoFigures } from '../figures/figure-notices';
import { Button, Card, Icon, Text, Touchable } from '@/components/kit';
import { useIsDesk } from '@/hooks';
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
const ROW = 'flex-row items-center gap-3 px-4 py-3';
const GROUNDS = { subtotal: 'bg-page', item: 'bg-card', total: 'bg-primary-faint' };

/** On a phone the last column faces the name, and the others are listed beneath it. */
function LedgerRow<Figures>({
  line,
  columns,
}: {
  line: LedgerLine<Figures>;
  columns: LedgerColumn<Figures>[];
}): ReactNode {
  const { name, detail, figures, kind, onPress } = line;
  const isDesk = useIsDesk();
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
      <View className={ROW}>
        <View className="flex-[2.4] flex-row items-center gap-1">
          <View className={clsx('shrink', kind === 'item' && 'pl-4')}>
            <Text variant="strong" className={isSum ? 'font-bold' : 'font-medium'}>
              {name}
            </Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </View>
          {onPress && <Icon name="chevron-right" color={colors.ink.faint} />}
        </View>
        {columns.slice(isDesk ? 0 : -1).map((column) => (
          <Text
            key={column.title}
            tabular
            className={clsx(
              'text-right desk:flex-1',
              (isSum || column === columns.at(-1)) && 'font-semibold text-ink',
            )}
          >
            {column.text(figures)}
          </Text>
        ))}
      </View>
      {!isDesk && (
        <View className={clsx('-mt-1.5 gap-0.5 pb-3 pr-4', kind === 'item' ? 'pl-8' : 'pl-4')}>
          {columns.slice(0, -1).map(({ title, text }) => (
            <View key={title} className="flex-row gap-3">
              <Text variant="caption" className="flex-1">
                {title}
              </Text>
              <Text variant="caption" tabular>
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
  const isDesk = useIsDesk();
  if (lines.length === 0) return <NoFigures />;
  return (
    <Card flush>
      <View className={ROW}>
        <Text variant="overline" className="flex-[2.4]">
          {title}
        </Text>
        {columns.slice(isDesk ? 0 : -1).map((column) => (
          <Text key={column.title} variant="overline" className="text-right desk:flex-1">
            {column.title}
          </Text>
        ))}
      </View>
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
