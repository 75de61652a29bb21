import { ApiError, type Repricing } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { RepricingSheet } from './repricing-sheet';
import { describeError } from '@/api';
import type { AppForm } from '@/components/kit';

/** Gives a form a `submit` that first shows what backdated rates would re-price. Render `sheet` inside it. */
export function useBackdating<Input extends FieldValues, Output extends { effectiveFrom: LocalDate | null }>(
  form: AppForm<Input, Output>,
  preview?: (values: Output) => Promise<Repricing>,
): { form: AppForm<Input, Output>; sheet: ReactNode } {
  const [proposal, setProposal] = useState<{ repricing: Repricing; from: LocalDate } | null>(null);
  const dateField = 'effectiveFrom' as Path<Input>;

  async function propose(repricing: Promise<Repricing>, from: LocalDate): Promise<void> {
    try {
      setProposal({ repricing: await repricing, from });
    } catch (error) {
      const problem = error instanceof ApiError ? error.fields[0] : undefined;
      form.setError(dateField, { message: problem?.message ?? describeError(error) });
    }
  }

  function submit(): Promise<void> {
    const from = form.getValues(dateField);
    return from && preview ? form.handleSubmit((values) => propose(preview(values), from))() : form.submit();
  }

  function confirm(): void {
    setProposal(null);
    void form.submit();
  }

  return {
    form: { ...form, submit },
    sheet: proposal && <RepricingSheet {...proposal} onConfirm={confirm} onClose={() => setProposal(null)} />,
  };
}
