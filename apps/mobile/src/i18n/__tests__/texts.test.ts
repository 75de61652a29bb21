import { en } from '../en';
import { fr } from '../fr';

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

/** A singular may spell its count out ("one job"). */
function placeholdersByKey(texts) {
  return Object.fromEntries(
    flatten(texts).map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
      return [key, new Set(names.filter((name) => name !== 'count' || !key.endsWith('_one')))];
    }),
  );
}

it('has every key and placeholder in both languages', () => {
  expect(placeholdersByKey(fr)).toEqual(placeholdersByKey(en));
});

it('leaves no text blank', () => {
  expect(flatten({ en, fr }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('gives every singular a plural, and every plural a singular', () => {
  const keys = flatten(en).map(([key]) => key);
  const stems = (suffix) =>
    new Set(keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length)));
  expect(stems('_one')).toEqual(stems('_other'));
});
