import { LIMITS, reportPhotoIds, withBlankAnswers, type TemplateField } from '@roundbook/domain';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '@/components/kit';
import { interruptedPick } from '@/device/photo-picker';
import { shrinkPhoto } from '@/device/shrink-photo';
import { useAppNavigation } from '@/navigation';
import { useJobs, useOffline } from '@/offline';

export function photoPurpose(visitId: string, { key }: TemplateField): string {
  return `${visitId}/${key}`;
}

/** If Android closed the app behind the camera, puts the photo in its draft and reopens the report. */
export function useInterruptedPhotos(): void {
  const { photos, reports } = useOffline();
  const navigation = useAppNavigation();
  const jobs = useJobs();

  const recover = useEffectEvent(async () => {
    const { purpose = '', uris = [] } = (await interruptedPick()) ?? {};
    const [visitId, key] = purpose.split('/');
    const job = jobs?.find((each) => each.visitId === visitId);
    if (!job?.template) return;
    const content = withBlankAnswers(job.template.fields, job.draft ?? job.report?.content);
    for (const uri of uris.slice(0, LIMITS.photosPerReport - reportPhotoIds(content).length))
      content.photos[key] = [...content.photos[key], await photos.keep(await shrinkPhoto(uri))];
    await reports.saveDraft(visitId, job.template, content);
    navigation.navigate('JobReport', { visitId });
  });

  const hasJobs = jobs !== undefined;
  useEffect(() => {
    if (hasJobs) recover().catch(toast.error);
  }, [hasJobs]);
}
