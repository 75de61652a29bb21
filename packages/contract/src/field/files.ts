import { LIMITS, ROLES, TECHNICIANS } from '@roundbook/domain';
import { endpoint } from '../endpoint';
import { byId } from '../primitives';

export const fileEndpoints = {
  uploadPhoto: endpoint({
    method: 'PUT',
    path: '/files/:id',
    summary: 'Upload one photo under an id of your own making. Sending it again changes nothing',
    roles: TECHNICIANS,
    params: byId,
    upload: { maxBytes: LIMITS.imageBytes },
    response: byId,
    changes: ['reports'],
  }),
  getFile: endpoint({
    method: 'GET',
    path: '/files/:id',
    summary: 'A photo or a signature. Technicians get only their own',
    roles: ROLES,
    params: byId,
    download: 'image/*',
  }),
};
