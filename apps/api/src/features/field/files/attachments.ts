import { randomUUID } from 'node:crypto';
import { reportPhotoIds, type ReportContent } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { drawSignature } from './images';

export interface StoredAttachment {
  id: string;
  kind: 'photo' | 'signature';
  fieldKey: string;
  signerName: string;
  signaturePath: string;
  pending: boolean;
}

/** The `StoredAttachment`s of the table `reports r`, in the order of the form. */
export const ATTACHMENTS_JSON = `(
  select coalesce(json_agg(json_build_object(
    'id', a.id, 'kind', a.kind, 'fieldKey', a.field_key,
    'signerName', a.signer_name, 'signaturePath', a.signature_path,
    'pending', f.id is null) order by a.position), '[]')
  from attachments a left join files f on (f.company_id, f.id) = (a.company_id, a.id)
  where (a.company_id, a.visit_id) = (r.company_id, r.visit_id) and a.kind <> 'failurePhoto')`;

/** Phones make up photo ids, so one could name someone else's file, or a photo that is used elsewhere. */
async function checkPhotosAreFree({ db, actor }: Context, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const taken = await db.rows(
    `select id from attachments where company_id = :companyId and id = any(:ids)
     union all
     select id from files where company_id = :companyId and id = any(:ids) and uploaded_by <> :userId`,
    { ids, userId: actor.id },
  );
  if (taken.length > 0) throw new AppError('fileIdTaken');
}

async function storeSignature({ db, actor, now, services }: Context, path: string): Promise<string> {
  const id = randomUUID();
  await services.files.save(db, { id, uploadedBy: actor.id, createdAt: now, ...(await drawSignature(path)) });
  return id;
}

export async function attachFailurePhoto(context: Context, visitId: string, id: string): Promise<void> {
  await checkPhotosAreFree(context, [id]);
  await context.db.table('attachments').insert({ id, visitId, kind: 'failurePhoto' });
}

export async function replaceReportAttachments(
  context: Context,
  visitId: string,
  content: ReportContent,
): Promise<void> {
  const earlier: StoredAttachment[] = await context.db
    .table('attachments')
    .where({ visitId })
    .whereNot({ kind: 'failurePhoto' })
    .delete(['id', 'fieldKey', 'signaturePath']);
  await checkPhotosAreFree(context, reportPhotoIds(content));

  const attachments = Object.entries(content.photos).flatMap(([fieldKey, ids]) =>
    ids.map((id) => ({ id, kind: 'photo', fieldKey, signerName: '', signaturePath: '' })),
  );
  for (const [fieldKey, { signerName, path }] of Object.entries(content.signatures)) {
    const unchanged = earlier.find((old) => old.fieldKey === fieldKey && old.signaturePath === path);
    const id = unchanged?.id ?? (await storeSignature(context, path));
    attachments.push({ id, kind: 'signature', fieldKey, signerName, signaturePath: path });
  }
  await context.db.insertMany(
    'attachments',
    attachments.map((attachment, position) => ({ ...attachment, visitId, position })),
  );
}
