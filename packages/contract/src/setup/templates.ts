import { FIELD_TYPES, LIMITS, MANAGERS, unique } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, requiredText, text, version } from '../primitives';
import { says } from '../validation';
import { recordEndpoints, recordQuery, storedRecord } from './record-endpoints';

// A key names a property of the report's values and a path in the form, so it is kept to a plain word.
const fieldKey = requiredText().refine(
  (key) => /^[a-z][\w-]*$/i.test(key) && key !== 'prototype' && !(key in Object.prototype),
  says({
    en: 'Use letters, digits, - and _, start with a letter, and avoid reserved words',
    fr: 'Utilisez lettres, chiffres, - et _, commencez par une lettre et évitez les mots réservés',
  }),
);

const fieldInput = z
  .object({
    key: fieldKey,
    label: requiredText(),
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: z.array(text(LIMITS.nameLength)).max(LIMITS.choiceOptions).default([]),
  })
  .overwrite((field) => ({
    ...field,
    options: field.type === 'choice' ? unique(field.options.filter(Boolean)) : [],
  }))
  .refine(({ type, options }) => type !== 'choice' || options.length >= 2, {
    ...says({ en: 'Give at least two different options', fr: 'Indiquez au moins deux options différentes' }),
    path: ['options'],
  });

export const templateInput = z.object({
  name: requiredText(),
  /** May be left out beside a contract, which implies it. */
  clientId: id.nullable().default(null),
  contractId: id.nullable().default(null),
  serviceId: id.nullable().default(null),
  fields: z
    .array(fieldInput)
    .max(LIMITS.templateFields)
    .refine(
      (fields) =>
        fields.filter(({ type, required }) => type === 'photo' && required).length <= LIMITS.photosPerReport,
      says(
        {
          en: 'A report holds {{limit}} photos at most, so no more can be required',
          fr: 'Un rapport contient {{limit}} photos au maximum\u00a0: n’en exigez pas davantage',
        },
        { limit: LIMITS.photosPerReport },
      ),
    )
    .refine(
      (fields) => fields.length > 0,
      says({ en: 'Add at least one field', fr: 'Ajoutez au moins un champ' }),
    )
    .refine(
      (fields) => unique(fields.map(({ key }) => key)).length === fields.length,
      says({ en: 'Each field needs a key of its own', fr: 'Chaque champ doit avoir sa propre clé' }),
    ),
});

export const templateField = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.array(z.string()),
});

const template = storedRecord.extend({
  name: z.string(),
  clientId: id.nullable(),
  clientName: z.string().nullable(),
  contractId: id.nullable(),
  contractName: z.string().nullable(),
  serviceId: id.nullable(),
  serviceName: z.string().nullable(),
  fields: z.array(templateField),
});
export type Template = z.output<typeof template>;

export const templateEndpoints = {
  ...recordEndpoints(
    'Template',
    {
      query: recordQuery,
      summary: template,
      record: template,
      create: templateInput,
      update: templateInput.extend({ version }),
    },
    { shows: ['clients', 'contracts', 'services'] },
  ),
  matchTemplates: endpoint({
    method: 'GET',
    path: '/template-matches',
    summary: 'The templates that apply to a client, contract and service, the winner first',
    roles: MANAGERS,
    query: z.object({ clientId: id.optional(), contractId: id.optional(), serviceId: id.optional() }),
    response: z.object({ matches: z.array(template) }),
    reads: ['templates'],
  }),
};
