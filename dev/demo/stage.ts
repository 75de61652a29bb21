import { handlers } from '@roundbook/api/src/features';
import type { Context, Services } from '@roundbook/api/src/platform/context';
import { inCompany } from '@roundbook/api/src/platform/unit-of-work';
import {
  endpoints,
  type AnyRequest,
  type Api,
  type Endpoint,
  type EndpointName,
  type SessionUser,
} from '@roundbook/contract';
import type { Instant } from '@roundbook/domain';

/** Lets anyone act at any moment, through the server's own handlers, so that the demo obeys every rule. */
export class Stage {
  constructor(
    readonly services: Services,
    readonly companyId: string,
  ) {}

  within<Result>(
    username: string,
    now: Instant,
    work: (context: Context) => Promise<Result>,
  ): Promise<Result> {
    return inCompany(this.services, this.companyId, async (context) => {
      const actor: SessionUser = await context.db.table('users').where({ username }).first();
      return work({ ...context, now, actor, sessionId: '' });
    });
  }

  as(username: string, now: Instant): Api {
    const calls = Object.entries<Endpoint>(endpoints).map(([name, { query, body }]) => {
      const handler = handlers[name as EndpointName] as (
        context: Context,
        request: AnyRequest,
      ) => Promise<unknown>;
      const call = (request: AnyRequest = {}): Promise<unknown> =>
        this.within(username, now, (context) =>
          handler(context, {
            ...request,
            query: query?.parse(request.query),
            body: body?.parse(request.body),
          }),
        );
      return [name, call];
    });
    return Object.fromEntries(calls) as Api;
  }
}
