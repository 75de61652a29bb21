import { reportProblems, tidyReport, withBlankAnswers } from '../report-content';

const required = (key, type) => ({ key, type, label: key, required: true, options: ['Good', 'Worn'] });
const report = (parts) => ({ values: {}, photos: {}, signatures: {}, notes: '', ...parts });
const faultsOf = (fields, parts) => reportProblems(fields, report(parts)).map(({ fault }) => fault);

test.each([
  ['bool', false, []],
  ['number', 0, []],
  ['number', '0', []],
  ['choice', 'Worn', []],
  ['bool', null, ['required']],
  ['text', '', ['required']],
  ['text', '  \n ', ['required']],
  ['number', ' ', ['required']],
  ['number', 'about 3', ['notANumber']],
  ['number', '9'.repeat(400), ['notANumber']],
  ['choice', 'Broken', ['notAnAnswer']],
  ['bool', 'no', ['notAnAnswer']],
])('a required %s field holding %j has the faults %j', (type, value, faults) => {
  expect(faultsOf([required('a', type)], { values: { a: value } })).toEqual(faults);
});

test('tidying reads a decimal comma, keeps digits in a text field as text, and drops unknown keys', () => {
  const fields = [required('reading', 'number'), required('serial', 'text')];
  const { values } = tidyReport(fields, report({ values: { reading: '1,5', serial: ' 007 ', gone: 'x' } }));
  expect(values).toEqual({ reading: 1.5, serial: '007' });
});

test('a signature needs ink and a name', () => {
  const faults = (signerName, path) =>
    faultsOf([required('a', 'signature')], { signatures: { a: { signerName, path } } });
  expect(faults('Ana', '')).toEqual(['required']);
  expect(faults('Ana', 'M1 1')).toEqual(['required']);
  expect(faults(' ', 'M1 1L9 9')).toEqual(['signerMissing']);
  expect(faults('Ana', 'M1 1L9 9')).toEqual([]);
});

test('ten photos is the limit across all fields', () => {
  const fields = [required('before', 'photo'), required('after', 'photo')];
  expect(faultsOf(fields, { photos: { before: [...'abcde'], after: [...'fghij'] } })).toEqual([]);
  expect(faultsOf(fields, { photos: { before: [...'abcde'], after: [...'fghijk'] } })).toContain(
    'tooManyPhotos',
  );
});

test('a blank form names its missing fields in order', () => {
  const fields = [required('sign', 'signature'), required('safe', 'bool'), required('after', 'photo')];
  const paths = reportProblems(fields, withBlankAnswers(fields)).map(({ path }) => path.join('.'));
  expect(paths).toEqual(['signatures.sign', 'values.safe', 'photos.after']);
});

test('with no template the notes are the report', () => {
  expect(faultsOf([], { notes: ' ' })).toEqual(['required']);
  expect(faultsOf([], { notes: 'Replaced the fuse' })).toEqual([]);
});
