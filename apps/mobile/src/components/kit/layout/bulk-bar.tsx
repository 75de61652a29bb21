import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../content/text';
import { Checkbox } from '../controls/toggles';

interface BulkBarProps {
  count: number;
  total: number;
  onSelectAll(all: boolean): void;
  /** True while the rows to select are being fetched. */
  busy?: boolean;
  /** The buttons that act on the selection. */
  children: ReactNode;
}

/** The content of a screen's footer while rows can be selected. */
export function BulkBar({ count, total, onSelectAll, busy, children }: BulkBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="max-w-full flex-row flex-wrap items-center justify-between gap-x-5 tablet:grow tablet:justify-start">
        <Checkbox
          label={t('actions.selectAll')}
          value={count > 0 && (count >= total || 'mixed')}
          disabled={total === 0}
          onChange={onSelectAll}
        />
        <Text tabular variant="secondary" aria-live="polite">
          {busy ? t('words.loading') : t('selected', { count })}
        </Text>
      </View>
      {children}
    </>
  );
}
