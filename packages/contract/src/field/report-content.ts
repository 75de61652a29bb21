import {
  LIMITS,
  reportPhotoIds,
  reportProblems,
  unique,
  type ReportContent,
  type ReportFault,
  type TemplateField,
} from '@roundbook/domain';
import { z } from 'zod';
import { id } from '../primitives';
import { NOT_A_NUMBER, REQUIRED, says, type Wording } from '../validation';

const FAULTS: Record<ReportFault, Wording> = {
  required: REQUIRED,
  notANumber: NOT_A_NUMBER,
  notAnAnswer: { en: 'Not a possible answer to this field', fr: 'Cette réponse ne convient pas à ce champ' },
  signerMissing: { en: 'Enter the name of the person who signed', fr: 'Indiquez le nom du signataire' },
  tooManyPhotos: {
    en: 'A report holds at most {{limit}} photos',
    fr: 'Un rapport contient {{limit}} photos au maximum',
  },
};

function byFieldKey<Value extends z.ZodType>(value: Value): z.ZodRecord<z.ZodString, Value> {
  return z
    .record(z.string().max(LIMITS.nameLength), value)
    .refine(
      (entries) => Object.keys(entries).length <= LIMITS.templateFields,
      says(
        { en: 'At most {{limit}} fields are allowed', fr: '{{limit}} champs au maximum' },
        { limit: LIMITS.templateFields },
      ),
    );
}

const typedText = z.string().max(LIMITS.noteLength);

const signature = z.object({
  signerName: z.string().max(LIMITS.nameLength),
  path: z
    .string()
    .max(LIMITS.signaturePathLength)
    .regex(/^(M[MLQ\d ,.-]*)?$/),
});

/** The shape of any report, finished or not. */
export const reportContent = z.object({
  values: byFieldKey(z.union([typedText, z.number(), z.boolean()]).nullable()),
  photos: byFieldKey(z.array(id))
    .refine(
      (photos) => reportPhotoIds({ photos }).length <= LIMITS.photosPerReport,
      says(FAULTS.tooManyPhotos, { limit: LIMITS.photosPerReport }),
    )
    .refine(
      (photos) => unique(reportPhotoIds({ photos })).length === reportPhotoIds({ photos }).length,
      says({ en: 'A photo may appear only once', fr: 'Une photo ne peut figurer qu’une fois' }),
    ),
  signatures: byFieldKey(signature),
  notes: typedText,
});

/** A report that can be submitted. The form and the server both check with this. */
export function completeReport(fields: readonly TemplateField[]): z.ZodType<ReportContent, ReportContent> {
  return reportContent.superRefine((content, context) => {
    for (const { path, fault } of reportProblems(fields, content))
      context.addIssue({ code: 'custom', path, ...says(FAULTS[fault], { limit: LIMITS.photosPerReport }) });
  });
}
