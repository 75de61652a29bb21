import { id, interventionInput, type Intervention } from '@roundbook/contract';
import type { z } from 'zod';
import type { AppForm } from '@/components/kit';

/** The client only narrows the choice of contract and site: the server takes it from the contract. */
export const editorSchema = interventionInput.safeExtend({ clientId: id });
export type EditorValues = z.input<typeof editorSchema>;
export type EditorForm = AppForm<EditorValues, z.output<typeof editorSchema>>;

export const BLANK_VALUES = {
  clientId: '',
  contractId: '',
  siteId: '',
  serviceId: '',
  estimatedDurationMin: '',
  requiredSkillIds: [],
  subcontracted: false,
  bookedAhead: false,
  reference: '',
  instructions: '',
  technicianId: null,
} satisfies Partial<EditorValues>;

export function valuesOf(work: Intervention): EditorValues {
  const { status: _, ...values } = editorSchema.parse({ ...work, status: undefined });
  return values;
}
