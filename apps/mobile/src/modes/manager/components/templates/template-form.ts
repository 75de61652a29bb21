import type { templateInput } from '@roundbook/contract';
import type { z } from 'zod';
import type { AppForm } from '@/components/kit';

export type TemplateValues = z.input<typeof templateInput>;
export type TemplateForm = AppForm<TemplateValues, z.output<typeof templateInput>>;
