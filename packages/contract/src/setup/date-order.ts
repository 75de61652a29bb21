import { says } from '../validation';

export const ENDS_BEFORE_START = says({
  en: 'Must not be before the start',
  fr: 'Ne doit pas précéder le début',
});
