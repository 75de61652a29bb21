import { randomUUID } from 'node:crypto';
import {
  driveVisit,
  jobFor,
  photoBytes,
  reportWith,
  SIGNATURE,
  submitReport,
  uploadPhoto,
} from '@roundbook/test/support/field';
import { addTechnician, addTemplate, field } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import sharp from 'sharp';
import { at, fieldCompany } from './field-company';

const server = suiteServer();
const FIELDS = [
  field('oldSerial', 'text', { label: 'Serial' }),
  field('newSerial', 'text', { label: 'Serial' }),
  field('after', 'photo'),
  field('client', 'signature'),
  field('fitter', 'signature'),
];
let admin, tom, other, addJob, rows, template, job;

beforeAll(async () => {
  ({ admin, tom, addJob, rows } = await fieldCompany(server));
  other = await addTechnician(admin);
  template = await addTemplate(admin, { fields: FIELDS });
});
beforeEach(async () => {
  job = await addJob();
});

const officeCopy = async () => (await admin.api.getVisitReport({ params: { id: job.visitId } })).report;
const fileOf = (person, id) => person.api.getFile({ params: { id } });
const upload = (file, id = randomUUID()) => tom.api.uploadPhoto({ params: { id }, file });
const validate = (revision) =>
  admin.api.validateReports({ body: { reports: [{ visitId: job.visitId, revision }] } });

describe('a report', () => {
  test('keeps both of two fields with one label, and both of two signatures', async () => {
    const signatures = { client: SIGNATURE, fitter: { signerName: 'Tom', path: 'M10 10L590 230' } };
    await submitReport(tom, job, { values: { oldSerial: 'A1', newSerial: 'B2' }, signatures });

    const report = await officeCopy();
    expect(report.values).toEqual({ oldSerial: 'A1', newSerial: 'B2' });
    expect(report.attachments.map(({ signerName }) => signerName)).toEqual(['Claire Martin', 'Tom']);
    expect(report.signaturePath).toBe(`/api/v1/files/${report.attachments[0].id}`);
    for (const { id } of report.attachments) {
      const { channels } = await sharp((await fileOf(admin, id)).bytes).stats();
      expect(channels[0]).toMatchObject({ min: 0, max: 255 });
    }
    expect((await jobFor(tom, job)).report.content.signatures).toEqual(signatures);
  });

  test('whose second photo failed and was replaced is one report with three photos', async () => {
    const [first, failed, third] = [await uploadPhoto(tom), randomUUID(), await uploadPhoto(tom)];
    await submitReport(tom, job, { photos: { after: [first, failed, third] } });
    expect(await officeCopy()).toMatchObject({ pendingPhotos: 1, photoPaths: { length: 2 } });

    const after = [first, await uploadPhoto(tom), third];
    await submitReport(tom, job, { photos: { after } });
    expect(await rows('reports', { visitId: job.visitId })).toHaveLength(1);
    expect(await officeCopy()).toMatchObject({
      revision: 2,
      pendingPhotos: 0,
      attachments: after.map((id) => ({ id })),
    });
  });

  test('cannot be validated while a photo is pending, nor changed once it is validated', async () => {
    const photoId = randomUUID();
    await driveVisit(server, tom, job);
    await submitReport(tom, job, { photos: { after: [photoId] } });
    await Promise.allSettled([validate(1)]);
    expect((await officeCopy()).status).toBe('submitted');

    await uploadPhoto(tom, photoId);
    await validate(1);
    await expect(submitReport(tom, job)).rejects.toMatchObject({ status: 409, code: 'reportLocked' });
    expect(await officeCopy()).toMatchObject({ status: 'validated', attachments: [{ id: photoId }] });
  });

  test('that is sent back returns to the phone, however old, until it is submitted again', async () => {
    await driveVisit(server, tom, job);
    await submitReport(tom, job);
    await server.setClock(at('09:00', '25'));
    await admin.api.sendReportBack({
      params: { id: job.visitId },
      body: { revision: 1, comment: 'Which serial?' },
    });
    expect((await jobFor(tom, job)).report).toMatchObject({
      status: 'draft',
      returnComment: 'Which serial?',
    });

    await submitReport(tom, job);
    expect(await officeCopy()).toMatchObject({ status: 'submitted', returnComment: null });
  });

  test.each([
    [
      'eleven photos',
      { photos: { after: Array.from({ length: 11 }, () => randomUUID()) } },
      'content.photos',
    ],
    ['one photo twice', { photos: { after: Array(2).fill(randomUUID()) } }, 'content.photos'],
    [
      'markup in a signature',
      { signatures: { client: { signerName: 'A', path: 'M0 0L1 1"/><text>' } } },
      'content.signatures.client.path',
    ],
  ])('with %s is refused', async (_, content, path) => {
    await expect(submitReport(tom, job, content)).rejects.toMatchObject({ status: 400, fields: [{ path }] });
    expect(await officeCopy()).toBeNull();
  });

  test('is checked against the template version that it was begun on', async () => {
    const fields = [...FIELDS, field('torque', 'number', { required: true })];
    const params = { id: template.id };
    const changed = await admin.api.updateTemplate({ params, body: { ...template, fields } });
    await tom.api.submitReport({
      body: {
        operationId: randomUUID(),
        visitId: job.visitId,
        template: job.template,
        content: reportWith(),
      },
    });
    await admin.api.updateTemplate({ params, body: { ...changed, fields: FIELDS } });

    expect((await officeCopy()).template).toMatchObject({ version: 1, fields: FIELDS });
    expect((await jobFor(tom, job)).template.version).toBe(1);
  });
});

describe('a photo', () => {
  test('is stored upright as a JPEG, without its metadata', async () => {
    const { id } = await upload(
      await sharp(await photoBytes())
        .withMetadata({ orientation: 6 })
        .png()
        .toBuffer(),
    );
    const { format, width, height, exif } = await sharp((await fileOf(tom, id)).bytes).metadata();
    expect({ format, width, height, exif }).toEqual({
      format: 'jpeg',
      width: 48,
      height: 64,
      exif: undefined,
    });
  });

  test('is judged by its content', async () => {
    const whole = await photoBytes();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [
      Buffer.from('<html></html>'),
      Buffer.from(svg),
      whole.subarray(0, whole.length - 30),
    ])
      await expect(upload(bytes)).rejects.toMatchObject({ status: 415, code: 'notAPhoto' });
  });

  test('never changes once it has arrived', async () => {
    const id = await uploadPhoto(tom);
    const before = await fileOf(tom, id);
    await upload(await photoBytes('red'), id);
    expect(await fileOf(tom, id)).toEqual(before);
  });

  test('cannot be read, claimed or supplied by another technician', async () => {
    const [arrived, pending] = [await uploadPhoto(tom), randomUUID()];
    const otherJob = await addJob({}, other);
    await submitReport(tom, job, { photos: { after: [pending] } });

    await expect(fileOf(other, arrived)).rejects.toMatchObject({ status: 404 });
    for (const id of [arrived, pending]) {
      await expect(uploadPhoto(other, id)).rejects.toMatchObject({ code: 'fileIdTaken' });
      await expect(submitReport(other, otherJob, { photos: { after: [id] } })).rejects.toMatchObject({
        code: 'fileIdTaken',
      });
    }
  });
});
