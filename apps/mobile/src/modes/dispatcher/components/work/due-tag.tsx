import type { Instant } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/kit';
import { useFormat, useNow } from '@/hooks';

export function DueTag({ slaDueAt }: { slaDueAt: Instant }): ReactNode {
  const { t } = useTranslation('dispatch');
  const time = useFormat().dateTime(slaDueAt);
  return useNow() >= slaDueAt ? (
    <Tag icon="alarm" tone="danger" label={`${t('sla.late')} · ${time}`} />
  ) : (
    <Tag icon="alarm" label={t('sla.due', { time })} />
  );
}
