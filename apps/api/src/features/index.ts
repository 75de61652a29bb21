import type { Endpoints } from '@roundbook/contract';
import type { Handlers } from '../platform/http/handlers';
import type { ScheduledJob } from '../platform/scheduler';
import { accessArea } from './access';
import { dispatchArea } from './dispatch';
import { fieldArea } from './field';
import { monthEndArea } from './month-end';
import { planningArea } from './planning';
import { roadsArea } from './roads';
import { rolloutsArea } from './rollouts';
import { setupArea } from './setup';

const areas = [
  accessArea,
  dispatchArea,
  fieldArea,
  monthEndArea,
  planningArea,
  roadsArea,
  rolloutsArea,
  setupArea,
];

export const handlers: Handlers<Endpoints> = Object.assign({}, ...areas.map((area) => area.handlers));

export const jobs: ScheduledJob[] = areas.flatMap((area) => area.jobs ?? []);
