import { reportPhotoIds } from '@roundbook/domain';
import type { Job } from './overlay';

interface ReportReceipt {
  reportReceived: boolean;
  photosReceived: number;
  photos: number;
}

/** How much of a job's report the server holds. Null until one has been sent. */
export function reportReceiptOf({ report, reportPending }: Job): ReportReceipt | null {
  if (!report) return null;
  const photos = reportPhotoIds(report.content).length;
  return { reportReceived: !reportPending, photosReceived: photos - report.pendingPhotoIds.length, photos };
}
