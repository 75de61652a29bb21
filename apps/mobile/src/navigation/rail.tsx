import { clsx } from 'clsx';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RouteName } from './routes';
import { SiteMapContext } from './site-map';
import { Avatar, Brand, Icon, Text, Touchable } from '@/components/kit';
import { SkipLink } from '@/device/keyboard';
import { useAnyText } from '@/hooks/use-any-text';
import { useIdentity } from '@/stores/session';
import { colors } from '@/theme';

export const MAIN_ID = 'main';

interface RailLinkProps {
  path: string;
  current: boolean;
  onOpen(): void;
  children: ReactNode;
}

function RailLink({ path, current, onOpen, children }: RailLinkProps): ReactNode {
  function open(event: GestureResponderEvent & { ctrlKey?: boolean; metaKey?: boolean }): void {
    // The browser opens such a click in a new tab.
    if (event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    onOpen();
  }
  return (
    <Touchable
      role="link"
      {...{ href: `/${path}` }}
      aria-current={current && 'page'}
      onPress={open}
      className={clsx(
        'min-h-[44px] flex-row items-center gap-3 rounded-input px-3 py-1.5 web:min-h-[40px]',
        current ? 'bg-primary' : 'hover:bg-night-raised active:bg-night-line',
      )}
    >
      {children}
    </Touchable>
  );
}

export function Rail({
  current,
  onOpen,
}: {
  current: string | undefined;
  onOpen(name: RouteName): void;
}): ReactNode {
  const { t } = useTranslation('shell');
  const text = useAnyText();
  const { user, company } = useIdentity();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      className="w-60 border-r border-night-raised bg-night"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-[56px] justify-center px-[18px]">
        <Brand size={32} />
        <SkipLink label={t('skipMenu')} to={MAIN_ID} />
      </View>
      <ScrollView contentContainerClassName="gap-4 p-3">
        {use(SiteMapContext).groups.map((group) => (
          <View key={group.name} className="gap-0.5">
            <Text variant="overline" className="px-3 pb-1 text-2xs text-night-subtle">
              {t(`groups.${group.name}`)}
            </Text>
            {group.destinations.map(({ name, path, title, menu }) => (
              <RailLink key={name} path={path} current={name === current} onOpen={() => onOpen(name)}>
                <Icon name={menu.icon} color={name === current ? colors.white : colors.night.subtle} />
                <Text
                  variant="label"
                  className={clsx('flex-1', name === current ? 'text-white' : 'font-medium text-night-text')}
                >
                  {text(menu.label ?? title)}
                </Text>
              </RailLink>
            ))}
          </View>
        ))}
      </ScrollView>
      <View className="border-t border-night-raised p-3">
        <RailLink path="more" current={current === 'More'} onOpen={() => onOpen('More')}>
          <Avatar name={user.displayName} size={32} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1} className="text-white">
              {user.displayName}
            </Text>
            <Text
              variant="caption"
              numberOfLines={1}
              className={current === 'More' ? 'text-white' : 'text-night-subtle'}
            >
              {company.name}
            </Text>
          </View>
          <View role="img" aria-label={t('more.title')}>
            <Icon name="more-horiz" color={colors.night.text} />
          </View>
        </RailLink>
      </View>
    </View>
  );
}
