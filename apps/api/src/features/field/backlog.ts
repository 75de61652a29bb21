import { endpoints, type backlogEndpoints } from '@roundbook/contract';
import type { Context } from '../../platform/context';
import type { Handlers } from '../../platform/http/handlers';
import { onceOnly } from '../../platform/http/replay-guard';
import { visitReportHandlers } from './reports/handlers';
import { visitHandlers } from './visits/handlers';

const handlers = { ...visitHandlers, ...visitReportHandlers };

export const backlogHandlers: Handlers<typeof backlogEndpoints> = {
  /** Each call keeps its own replay record, so it can be sent again alone or in another backlog. */
  async sendBacklog(context, { body: { calls } }) {
    const receipts = [];
    for (const { endpoint, body } of calls) {
      const { operationId } = body;
      const handle = handlers[endpoint] as (
        context: Context,
        request: { body: typeof body },
      ) => Promise<object>;
      const receipt = await onceOnly(context, endpoint, operationId, async () =>
        endpoints[endpoint].response.parse({ ...(await handle(context, { body })), operationId }),
      );
      receipts.push(receipt as { operationId: string });
    }
    return { receipts };
  },
};
