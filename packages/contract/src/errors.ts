import { z } from 'zod';
import { dispatchErrors } from './dispatch/errors';
import { fieldErrors } from './field/errors';
import { generalErrors } from './general-errors';
import { monthEndErrors } from './month-end/errors';
import { planningErrors } from './planning/errors';
import { roadsErrors } from './roads/errors';
import { rolloutsErrors } from './rollouts/errors';
import { setupErrors } from './setup/errors';

export const errorCatalogue = {
  ...generalErrors,
  ...dispatchErrors,
  ...fieldErrors,
  ...monthEndErrors,
  ...planningErrors,
  ...roadsErrors,
  ...rolloutsErrors,
  ...setupErrors,
};
export type ErrorCode = keyof typeof errorCatalogue;

export const errorReply = z.object({
  error: z.object({
    // Any text, so that an installed app can show an error that a newer server adds.
    code: z.string(),
    /** In the language of the request's Accept-Language. */
    message: z.string(),
    fields: z.array(z.object({ path: z.string(), message: z.string() })).default([]),
    details: z.record(z.string(), z.unknown()).default({}),
  }),
});
export type ErrorBody = z.output<typeof errorReply>['error'];

/** An error that the server itself sent, as opposed to a network failure or a proxy's page. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: ErrorBody['fields'];
  readonly details: ErrorBody['details'];

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code as ErrorCode;
    this.fields = body.fields;
    this.details = body.details;
  }
}
