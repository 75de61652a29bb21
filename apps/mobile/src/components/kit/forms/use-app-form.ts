import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, describeIssue } from '@roundbook/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeError } from '@/api';
import { wordProblem } from '@/i18n';

/** What the frame around a form needs of it. */
export interface FormStatus {
  submit(): Promise<void>;
  /** Why the last attempt was not saved. */
  failure: string | null;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
}

export interface AppForm<Input extends FieldValues, Output = unknown>
  extends UseFormReturn<Input, unknown, Output>, FormStatus {
  /** The names of the fields on screen, which show their own errors. */
  shownFields: Set<string>;
}

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** The record's version. The form keeps the one that it opened with, whatever is refetched meanwhile. */
  version?: number;
  /** Saves, then closes or navigates. What it throws is shown in the form. A form that stays open returns the saved record. */
  onSubmit(values: Output, seen: { version: number }): unknown;
}

const versioned = z.object({ version: z.number() });

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  version: latestVersion = 1,
  onSubmit,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const { t } = useTranslation();
  const [version, setVersion] = useState(latestVersion);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [conflicted, setConflicted] = useState(false);
  const [shownFields] = useState(() => new Set<string>());
  const submitting = useRef(false);
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => wordProblem(describeIssue(issue)) }),
  });
  const { errors, dirtyFields, isDirty, isSubmitting } = form.formState;

  // Once the other person's record has been refetched, the fields untouched here take their values.
  const merged = conflicted && latestVersion === version;
  const merge = useEffectEvent(() => {
    // Not `keepDirtyValues`: it merges a list row by row, which mixes up rows that were reordered.
    const typed = Object.entries(form.getValues()).filter(([name]) => name in dirtyFields);
    form.reset(defaultValues);
    form.reset({ ...defaultValues, ...Object.fromEntries(typed) }, { keepDefaultValues: true });
  });
  useEffect(() => {
    if (merged) merge();
  }, [merged]);

  function describeFailure(): string | null {
    if (conflicted) return t(merged ? 'form.conflictMerged' : 'form.conflict');
    return refusal ?? (Object.keys(errors).length > 0 ? t('form.checkFields') : null);
  }

  function adoptVersionOf(record: unknown): void {
    setVersion(versioned.safeParse(record).data?.version ?? version);
  }

  function showRefusal(error: unknown): void {
    if (error instanceof ApiError && error.code === 'versionConflict' && error.details.current) {
      adoptVersionOf(error.details.current);
      return setConflicted(true);
    }
    const fields = error instanceof ApiError ? error.fields : [];
    const placed = fields.filter(({ path }) => shownFields.has(path));
    placed.forEach(({ path, message }, index) =>
      form.setError(path as Path<Input>, { message }, { shouldFocus: index === 0 }),
    );
    const unplaced = fields.filter((field) => !placed.includes(field)).map(({ message }) => message);
    if (placed.length === 0 || unplaced.length > 0)
      setRefusal([...new Set([describeError(error), ...unplaced])].join('\n'));
  }

  async function save(values: Output): Promise<void> {
    const typed = form.getValues();
    try {
      adoptVersionOf(await onSubmit(values, { version }));
      form.reset(typed, { keepValues: true });
    } catch (error) {
      showRefusal(error);
    }
  }

  async function submit(): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    setRefusal(null);
    setConflicted(false);
    await form
      .handleSubmit(save)()
      .finally(() => (submitting.current = false));
  }

  return {
    ...form,
    submit,
    shownFields,
    failure: describeFailure(),
    isSaving: isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
