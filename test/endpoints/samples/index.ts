import {
  accessEndpoints,
  endpoints,
  type AnyRequest,
  type Endpoint,
  type Endpoints,
} from '@roundbook/contract';
import type { Role } from '@roundbook/domain';
import type { Cast } from '../cast';
import { dispatchSamples } from './dispatch';
import { fieldSamples } from './field';
import { monthEndSamples } from './month-end';
import { planningSamples } from './planning';
import { roadSamples } from './roads';
import { rolloutSamples } from './rollouts';
import type { Samples } from './sample';
import { setupSamples } from './setup';

const samples: Samples<Omit<Endpoints, keyof typeof accessEndpoints>> = {
  ...setupSamples,
  ...dispatchSamples,
  ...fieldSamples,
  ...monthEndSamples,
  ...planningSamples,
  ...roadSamples,
  ...rolloutSamples,
};

export interface SampledEndpoint {
  name: string;
  endpoint: Endpoint;
  roles: readonly Role[];
  sample(cast: Cast): AnyRequest | Promise<AnyRequest>;
}

/** Every endpoint that works on a company's records. One with no sample fails the type-check and its tests. */
export const SAMPLED_ENDPOINTS = Object.entries<Endpoint>(endpoints)
  .filter(([name]) => !(name in accessEndpoints))
  .map(
    ([name, endpoint]) =>
      ({
        name,
        endpoint,
        roles: endpoint.roles,
        sample: samples[name as keyof typeof samples],
      }) as SampledEndpoint,
  );
