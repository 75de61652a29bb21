import { SIGNATURE, submitReport, uploadPhoto } from '@roundbook/test/support/field';
import { MARCH, openBooks } from '@roundbook/test/support/month-end';
import { apiAt } from '@roundbook/test/support/people';
import { readPdf } from '@roundbook/test/support/read-pdf';
import { addSubcontractor, addTemplate, field } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician, work;
beforeEach(async () => ({ admin, technician, work } = await openBooks(server)));

it('prints a report’s answers, ten photos and both signatures', async () => {
  const serials = [field('old', 'text', { label: 'Serial' }), field('new', 'text', { label: 'Serial' })];
  await addTemplate(admin, {
    fields: [
      ...serials,
      field('leak', 'bool'),
      field('bar', 'number'),
      field('views', 'photo'),
      field('client', 'signature'),
      field('fitter', 'signature'),
    ],
  });
  const visit = await work('03-15 08:00');
  const download = () =>
    apiAt(server.url, admin.token, { 'accept-language': 'fr' }).exportReportPdf({
      params: { id: visit.visitId },
    });
  await expect(download()).rejects.toMatchObject({ code: 'nothingToPrint' });

  await submitReport(technician, visit, {
    values: { old: 'A-1', new: 'B-2', leak: false, bar: 0 },
    photos: { views: await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(technician))) },
    signatures: { client: SIGNATURE, fitter: { ...SIGNATURE, signerName: 'Zoë Łukasz' } },
  });
  const file = await download();

  expect(file).toMatchObject({ filename: 'intervention-1.pdf', contentType: 'application/pdf' });
  expect(readPdf(file).lines).toEqual(
    expect.arrayContaining(['A-1', 'B-2', 'Non', '0', 'Claire Martin', 'Zoë Łukasz', '15 mars 2027, 09:30']),
  );
  expect(readPdf(file).pictures).toBe(12);
});

it.each([
  ['en', 'Page 1 of 1'],
  ['fr', 'Page 1 sur 1'],
])('fits six short answers, photos, notes and a signature on one page in %s', async (language, expected) => {
  const keys = ['a', 'b', 'c', 'd', 'e', 'f'];
  await addTemplate(admin, {
    fields: [...keys.map((key) => field(key, 'bool')), field('views', 'photo'), field('client', 'signature')],
  });
  const visit = await work('03-15 08:00');
  await submitReport(technician, visit, {
    values: Object.fromEntries(keys.map((key) => [key, true])),
    notes: 'Replaced the faulty unit and tested it with the site manager.',
    photos: { views: [await uploadPhoto(technician), await uploadPhoto(technician)] },
    signatures: { client: SIGNATURE },
  });

  const api = apiAt(server.url, admin.token, { 'accept-language': language });
  const file = await api.exportReportPdf({ params: { id: visit.visitId } });

  expect(readPdf(file).lines).toContain(expected);
});

it('prints short and long answers in the template’s order', async () => {
  const values = { first: 'A-1', second: 'Replaced the faulty unit and tested it.', third: 'C-3' };
  const expected = Object.values(values);
  await addTemplate(admin, { fields: Object.keys(values).map((key) => field(key, 'text')) });
  const visit = await work('03-15 08:00');
  await submitReport(technician, visit, { values });

  const file = await admin.api.exportReportPdf({ params: { id: visit.visitId } });

  expect(readPdf(file).lines.filter((line) => expected.includes(line))).toEqual(expected);
});

it('prints a period’s KPIs and missed SLAs, and no subcontract cost', async () => {
  const by = await addSubcontractor(admin);
  await work('03-15 08:00', { by });
  await work('03-17 08:00', { by, created: '03-16 08:15' });
  const file = await admin.api.exportPerformancePdf({ query: MARCH });

  expect(readPdf(file).lines).toEqual(
    expect.arrayContaining(['50%', '€122.00', 'Missed SLAs (1)', '1 h 15 min']),
  );
  expect(readPdf(file).lines.join()).not.toMatch(/subcontract|52\.50|105\.00/i);
});

describe('text in a PDF', () => {
  async function printNotes(notes) {
    const visit = await work('03-15 08:00');
    await submitReport(technician, visit, { notes });
    return readPdf(await admin.api.exportReportPdf({ params: { id: visit.visitId } })).lines.join('');
  }

  it.each([
    ['Latin', 'Zoë Łukasz Nguyễn'],
    ['Greek', 'Αντικατάσταση βαλβίδας'],
    ['Cyrillic', 'Замена клапана, ґ'],
    ['Chinese', '更换阀门 2.5 bar 維修'],
    ['Japanese', 'バルブを交換しました'],
    ['Korean', '밸브를 교체했습니다'],
    ['emoji', 'Tested 👍 🔧'],
  ])('includes %s characters', async (_, notes) => {
    expect(await printNotes(notes)).toContain(notes);
  });

  it('marks characters that no font has, and explains the mark', async () => {
    expect(await printNotes('Signed שלום')).toMatch(/Signed □□□□.*□ replaces a character/);
  });
});
