import type { ApiReply, EndpointName, Endpoints, ValidRequestOf } from '@roundbook/contract';
import type { FakeUser, World } from './world';

export type FakeHandlers = {
  [Name in EndpointName]?: (
    world: World,
    request: ValidRequestOf<Endpoints[Name]> & { actor: FakeUser },
  ) => ApiReply<Name> extends object ? Omit<ApiReply<Name>, 'operationId'> : void;
};
