import { CommonActions } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteMapContext } from '../site-map';
import { useAppNavigation } from '../use-navigation';
import { EmptyState, Screen } from '@/components/kit';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('shell');
  const navigation = useAppNavigation();
  const [start] = use(SiteMapContext).tabs;
  return (
    <Screen>
      <EmptyState
        icon="wrong-location"
        title={t('notFound.heading')}
        hint={t('notFound.hint')}
        action={{
          label: t('notFound.action'),
          onPress: () => navigation.dispatch(CommonActions.navigate(start.name)),
        }}
      />
    </Screen>
  );
}
