import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, toast } from '@/components/kit';
import { useOffline, type Job } from '@/offline';

/** Opening a job clears its mark. A change made while it lies open, perhaps in a pocket, waits for a tap. */
export function ChangeNotice({ job: { visitId, mark, briefTag } }: { job: Job }): ReactNode {
  const { t } = useTranslation('technician');
  const { field } = useOffline();
  const [openedTag] = useState(briefTag);

  useEffect(() => {
    field.markOpened(visitId).catch(toast.error);
  }, [field, visitId]);

  if (!mark || briefTag === openedTag) return null;
  return (
    <Banner
      icon="update"
      message={t('job.changed')}
      action={{ label: t('job.seen'), onPress: () => field.markOpened(visitId) }}
    />
  );
}
