import { LIMITS, reportPhotoIds, withBlankAnswers, type TemplateField } from '@roundbook/domain';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '@/components/kit';
import { interruptedPick } from '@/device/photo-picker';
import { shrinkPhoto } from '@/device/shrink-photo';
import { useAppNavigation } from '@/navigation';
import { EMPTY_FAILURE_DRAFT, useJobs, useOffline, type Job } from '@/offline';

/** Identifies a photo's destination: a `field` of the visit's report or, without one, its "Can't complete" form. */
export function encodePhotoPurpose(visitId: string, field?: TemplateField): string {
  return field ? `${visitId}/${field.key}` : visitId;
}

/** If Android killed the app while the picker was open, adds the photos to their draft and reopens its form. */
export function useInterruptedPhotos(): void {
  const { photos, reports, failureDrafts } = useOffline();
  const navigation = useAppNavigation();
  const jobs = useJobs();

  async function restoreReport(job: Job, fieldKey: string, uris: string[]): Promise<void> {
    const { visitId, template } = job;
    if (!template) return;
    const content = withBlankAnswers(template.fields, job.draft ?? job.report?.content);
    for (const uri of uris.slice(0, LIMITS.photosPerReport - reportPhotoIds(content).length))
      content.photos[fieldKey] = [...content.photos[fieldKey], await photos.keep(await shrinkPhoto(uri))];
    await reports.saveDraft(visitId, template, content);
    navigation.navigate('JobReport', { visitId });
  }

  async function restoreFailure({ visitId }: Job, uri: string): Promise<void> {
    const photoId = await photos.keep(await shrinkPhoto(uri));
    await failureDrafts.save(visitId, { ...EMPTY_FAILURE_DRAFT, ...failureDrafts.get(visitId), photoId });
    navigation.navigate('Job', { visitId });
  }

  const restorePhotos = useEffectEvent(async () => {
    const { purpose = '', uris = [] } = (await interruptedPick()) ?? {};
    const [visitId, fieldKey] = purpose.split('/');
    const job = jobs?.find((each) => each.visitId === visitId);
    if (!job || uris.length === 0) return;
    await (fieldKey ? restoreReport(job, fieldKey, uris) : restoreFailure(job, uris[0]));
  });

  const hasJobs = jobs !== undefined;
  useEffect(() => {
    if (hasJobs) restorePhotos().catch(toast.error);
  }, [hasJobs]);
}
