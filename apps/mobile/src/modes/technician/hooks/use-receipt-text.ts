import { useTranslation } from 'react-i18next';
import { reportReceiptOf, type Job } from '@/offline';

/** Such as "Report and 8 of 8 photos received". */
export function useReceiptText(job: Job): string | null {
  const { t } = useTranslation('technician');
  const receipt = reportReceiptOf(job);
  if (!receipt) return null;
  if (!receipt.reportReceived) return t('receipt.waiting');
  const { photos: count, photosReceived: received } = receipt;
  const subject = t(job.report?.status === 'draft' ? 'receipt.draft' : 'report.title');
  return t(count === 0 ? 'receipt.alone' : 'receipt.withPhotos', { subject, count, received });
}
