import { daysBetween, type LocalDate } from '../../company-time';
import { LIMITS } from '../../limits';
import { looseKey } from '../cells/cell-text';
import { closesBeforeOpening, type LocalWindow } from '../local-window';
import type { ImportNote } from '../sheet/import-notes';
import type { WorkCells } from '../sheet/work-cells';
import type { WindowClock } from '../window-clock';
import type { ImportedWork } from './import-plan';
import { newRowWindow, updatedRowWindow } from './row-window';

export interface ImportService {
  id: string;
  name: string;
  defaultDurationMin: number;
  archived: boolean;
}

/** What a new row takes where its cells are blank. */
export interface ImportDefaults {
  serviceId?: string;
  from?: LocalDate;
  to?: LocalDate;
}

export interface DraftSetting {
  defaults: ImportDefaults & { today: LocalDate };
  servicesById: Map<string, ImportService>;
  servicesByName: Map<string, ImportService[]>;
  clock: WindowClock;
}

export interface WorkDraft {
  work: ImportedWork;
  window: LocalWindow;
  service: ImportService;
}

function serviceNamed(
  name: string,
  storedId: string | undefined,
  setting: DraftSetting,
): ImportService | undefined {
  const alike = setting.servicesByName.get(looseKey(name)) ?? [];
  const usable = alike.filter(({ id, archived }) => !archived || id === storedId);
  if (usable.length === 1) return usable[0];
  const exact = usable.filter((service) => service.name.toLowerCase() === name.toLowerCase());
  return exact.find(({ id }) => id === storedId) ?? exact[0];
}

/** The intervention that a row describes, with its blanks filled from the stored one or from the defaults. */
export function draftWork(
  cells: WorkCells,
  siteId: string,
  stored: ImportedWork | undefined,
  setting: DraftSetting,
): WorkDraft | ImportNote {
  const { defaults, servicesById, clock } = setting;
  const service = cells.service
    ? serviceNamed(cells.service, stored?.serviceId, setting)
    : servicesById.get(stored?.serviceId ?? defaults.serviceId ?? '');
  if (!service)
    return cells.service ? { code: 'unknownService', value: cells.service } : { code: 'missingService' };

  const window = stored
    ? updatedRowWindow(cells.window, clock.toLocal(stored))
    : newRowWindow(cells.window, defaults);
  if (!window) return { code: 'missingDate' };
  if (closesBeforeOpening(window)) return { code: 'endsBeforeStart' };
  if (daysBetween(window.from, window.to) >= LIMITS.windowDays)
    return { code: 'windowTooLong', limit: LIMITS.windowDays };

  const usualDurationMin =
    stored?.serviceId === service.id ? stored.estimatedDurationMin : service.defaultDurationMin;
  const work = {
    reference: stored?.reference || (cells.reference ?? ''),
    siteId,
    serviceId: service.id,
    ...clock.toPlanned(window),
    estimatedDurationMin: cells.durationMin ?? usualDurationMin,
    instructions: cells.instructions ?? stored?.instructions ?? '',
  };
  return { work, window, service };
}
