import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../content/card';
import { Icon, IconDisc, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { useIsNarrow } from '@/hooks';
import { colors, type Tone } from '@/theme';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Something to read, such as a chip. */
  trailing?: ReactNode;
  /** Controls of their own, which stand outside the pressable part. */
  actions?: ReactNode;
  selected?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

const ROW = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  selected,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {icon && !isNarrow ? <IconDisc name={icon} tone={tone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className={clsx('shrink grow', isNarrow ? 'basis-full' : 'basis-20')}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children}
        </View>
        {trailing}
      </View>
    </>
  );
  return (
    <View className={clsx('flex-row items-center', selected && 'bg-primary-faint')}>
      {onPress ? (
        <Touchable
          aria-current={selected}
          onPress={() => onPress()}
          className={clsx(ROW, 'hover:bg-ink/[0.03] active:bg-ink/5 web:!-outline-offset-2')}
        >
          {content}
          {!actions && <Icon name="chevron-right" size={22} color={colors.ink.faint} />}
        </Touchable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      {actions ? <View className="flex-row items-center gap-1 pr-2">{actions}</View> : null}
    </View>
  );
}

export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="overline" role="heading" className="px-1">
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={clsx(index > 0 && 'border-t border-muted')}>
              {row}
            </View>
          ))}
      </Card>
    </View>
  );
}
