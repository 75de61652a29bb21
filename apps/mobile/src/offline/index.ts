export { PHOTO_GONE } from './queue/delivery';
export type { PendingOp } from './queue/pending-op';
export { OfflineProvider, useOffline } from './react/offline-provider';
export { usePhotoUri } from './react/use-photo-uri';
export { usePendingInterventionIds, useQueue, useUnsentCount } from './react/use-queue';
export { useFindings, useJob, useJobs, useWork } from './react/use-work';
export { EMPTY_FAILURE_DRAFT } from './work/failure-drafts';
export type { Job, OwnAbsence } from './work/overlay';
export { reportReceiptOf } from './work/receipt';
