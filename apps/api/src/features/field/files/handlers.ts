import type { fileEndpoints } from '@roundbook/contract';
import { AppError, found } from '../../../platform/app-error';
import type { Handlers } from '../../../platform/http/handlers';
import { readPhoto } from './images';

const CACHE_SECONDS = 24 * 60 * 60;

export const fileHandlers: Handlers<typeof fileEndpoints> = {
  async uploadPhoto({ db, actor, now, services }, { params: { id }, file }) {
    const others = await db.rows(
      `select from files where company_id = :companyId and id = :id and uploaded_by <> :userId
       union all
       select from attachments a join visits v on (v.company_id, v.id) = (a.company_id, a.visit_id)
       where a.company_id = :companyId and a.id = :id and v.technician_id <> :userId`,
      { id, userId: actor.id },
    );
    if (others.length > 0) throw new AppError('fileIdTaken');
    await services.files.save(db, { id, uploadedBy: actor.id, createdAt: now, ...(await readPhoto(file)) });
    return { id };
  },

  async getFile({ db, actor, services }, { params }) {
    const [file] = await services.files.read(db, [params.id]);
    const { bytes, contentType, uploadedBy } = found(file);
    if (actor.role === 'technician' && uploadedBy !== actor.id) throw new AppError('notFound');
    return { body: bytes, contentType, cacheSeconds: CACHE_SECONDS };
  },
};
