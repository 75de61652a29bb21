import { accessEndpoints } from './access';
import { dispatchEndpoints } from './dispatch';
import type { ReplyOf, RequestOf } from './endpoint';
import { fieldEndpoints } from './field';
import { monthEndEndpoints } from './month-end';
import { planningEndpoints } from './planning';
import { roadsEndpoints } from './roads';
import { rolloutsEndpoints } from './rollouts';
import { setupEndpoints } from './setup';

export const endpoints = {
  ...accessEndpoints,
  ...dispatchEndpoints,
  ...fieldEndpoints,
  ...monthEndEndpoints,
  ...planningEndpoints,
  ...roadsEndpoints,
  ...rolloutsEndpoints,
  ...setupEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type ApiRequest<Name extends EndpointName> = RequestOf<Endpoints[Name]>;
export type ApiReply<Name extends EndpointName> = ReplyOf<Endpoints[Name]>;
