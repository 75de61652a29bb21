import type { Technician } from '@roundbook/contract';
import type { Instant, LocalDate } from '@roundbook/domain';
import type { DistrictAddress } from '../district';
import type { ServiceName, SkillName } from './catalogue';
import type { Dice } from './dice';
import type { Stage } from './stage';
import type { DemoField } from './templates';

export interface DemoService {
  id: string;
  name: ServiceName;
  minutes: number;
  skills: SkillName[];
  brief: string;
  template: { id: string; fields: DemoField[] };
}

export interface DemoContract {
  id: string;
  slaHours: number;
  sites: (DistrictAddress & { id: string })[];
}

export type DemoTechnician = Technician & { username: string; skills: SkillName[] };

/** The configured demo company, on which its history and its week are played out. */
export interface World {
  stage: Stage;
  dice: Dice;
  timeZone: string;
  now: Instant;
  today: LocalDate;
  services: DemoService[];
  contracts: DemoContract[];
  crew: DemoTechnician[];
}
