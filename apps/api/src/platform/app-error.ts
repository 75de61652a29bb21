import type { ErrorCode, Problem, Wording } from '@roundbook/contract';

export type FieldProblem = Problem & { path: string };

/** A refusal from the error catalogue. Throwing one rolls the request's transaction back. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
    readonly fields: FieldProblem[] = [],
  ) {
    super(code);
  }
}

export function invalidField(path: string, wording: Wording, values: Problem['values'] = {}): AppError {
  return new AppError('invalidInput', {}, [{ path, wording, values }]);
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new AppError('notFound');
  return value;
}

/** `current` goes to the caller as it is, so it must hold only what they may read. */
export function checkVersion(current: { version: number }, seenVersion: number): void {
  if (current.version !== seenVersion) throw new AppError('versionConflict', { current });
}
