import { ApiError } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { describeError, isUnreachable } from '@/api';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.code === 'notFound')
    return <EmptyState icon="error-outline" title={describeError(error)} hint={t('errors.notFoundHint')} />;
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-off' : 'error-outline'}
      title={t('errors.loadFailed')}
      hint={describeError(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
