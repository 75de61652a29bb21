import { CommonActions } from '@react-navigation/native';
import Constants from 'expo-constants';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteMapContext } from '../site-map';
import { useAppNavigation } from '../use-navigation';
import { LanguageRow } from '@/account/language-choice';
import { ProfileCard } from '@/account/profile-card';
import { useSignOut } from '@/account/use-sign-out';
import { Button, ListGroup, ListRow, Screen, Text } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { useAnyText } from '@/hooks/use-any-text';
import { useUnsentCount } from '@/offline';

function OtherDestinations(): ReactNode {
  const text = useAnyText();
  const navigation = useAppNavigation();
  const { groups, tabs } = use(SiteMapContext);
  return groups.map((group) => {
    const others = group.destinations.filter((destination) => !tabs.includes(destination));
    return (
      others.length > 0 && (
        <ListGroup key={group.name} title={text(`shell:groups.${group.name}`)}>
          {others.map(({ name, title, menu }) => (
            <ListRow
              key={name}
              icon={menu.icon}
              title={text(menu.label ?? title)}
              subtitle={menu.hint && text(menu.hint)}
              onPress={() => navigation.dispatch(CommonActions.navigate(name))}
            />
          ))}
        </ListGroup>
      )
    );
  });
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation('shell');
  const navigation = useAppNavigation();
  const unsent = useUnsentCount();
  const signOut = useSignOut();
  return (
    <Screen>
      <ProfileCard />
      {!useIsDesk() && <OtherDestinations />}
      <ListGroup title={t('groups.account')}>
        <LanguageRow />
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title={t('password.title')}
          subtitle={t('more.passwordHint')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <Button
        variant="danger"
        icon="logout"
        label={t('signOut.action')}
        className="tablet:self-center"
        onPress={() => signOut(unsent)}
      />
      <Text variant="caption" className="text-center font-normal">
        {t('more.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
