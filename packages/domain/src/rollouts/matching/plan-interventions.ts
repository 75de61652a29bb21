import { groupBy, indexById } from '../../collections';
import { dateIn, type Instant } from '../../company-time';
import { hasSetOut } from '../../dispatch';
import { looseKey } from '../cells/cell-text';
import { fitsContractTerm, type ContractTerm } from '../local-window';
import { refusesRow, type ImportNote } from '../sheet/import-notes';
import type { ReadRow } from '../sheet/read-table';
import { windowClock } from '../window-clock';
import {
  differencesBetween,
  refusedRow,
  type ImportDifference,
  type ImportedSite,
  type ImportedWork,
  type ImportPlan,
  type PlannedRow,
  type StoredImportWork,
} from './import-plan';
import { noteRepeatedReferences } from './repeated-references';
import { resolveRow, slotOf, type Ledgers, type ResolvedRow } from './resolve-row';
import { SiteLedger } from './site-ledger';
import type { ImportDefaults, ImportService } from './work-draft';
import { WorkLedger } from './work-ledger';

export interface InterventionImportTarget {
  contract: ContractTerm & { id: string };
  defaults: ImportDefaults;
  services: ImportService[];
  sites: ImportedSite[];
  work: StoredImportWork[];
  /** By intervention, why dispatch would refuse the change that its row asks for. */
  obstacles?: ReadonlyMap<string, string>;
  timeZone: string;
  now: Instant;
}

interface Planning extends Ledgers, Pick<ImportPlan, 'newWork' | 'changedWork'> {
  target: InterventionImportTarget;
}

function workDifferences({ stored, work, proposal }: ResolvedRow, planning: Planning): ImportDifference[] {
  if (!stored) return [];
  const moves = stored.siteId !== work.siteId;
  const shown = (version: ImportedWork, site: ImportedSite | undefined): Record<string, string> => ({
    reference: version.reference,
    site: moves && site ? [site.label, site.address, site.reference].filter(Boolean).join(', ') : '',
    service: planning.servicesById.get(version.serviceId)?.name ?? '',
    ...planning.clock.toPlanned(planning.clock.toLocal(version)),
    durationMin: String(version.estimatedDurationMin),
    instructions: version.instructions,
  });
  return differencesBetween(shown(stored, planning.sites.get(stored.siteId)), shown(work, proposal.site));
}

function whyUntouchable(stored: StoredImportWork | undefined): ImportNote | undefined {
  if (stored?.status === 'cancelled') return { code: 'cancelled' };
  if (stored && hasSetOut(stored.status)) return { code: 'started' };
}

function whyRefused(
  read: ReadRow,
  resolved: ResolvedRow,
  { work, target, clock }: Planning,
): ImportNote | undefined {
  const { stored, window } = resolved;
  if (stored && stored.contractId !== target.contract.id)
    return { code: 'otherContract', value: stored.reference };

  const otherRow = stored
    ? work.claimedBy(stored)
    : !read.work.reference && work.claimedBy(slotOf(read, resolved));
  if (otherRow) return { code: 'repeatedRow', otherRow };

  const obstacle = stored && target.obstacles?.get(stored.id);
  if (obstacle) return { code: 'cannotChange', value: obstacle };
  const before = stored && clock.toLocal(stored);
  const takesNewDays = !whyUntouchable(stored) && (before?.from !== window.from || before.to !== window.to);
  if (takesNewDays && !fitsContractTerm(window, target.contract)) return { code: 'outsideContract' };
}

function refusedWorkRow(read: ReadRow, reason?: ImportNote): PlannedRow {
  return {
    ...refusedRow(read, reason),
    work: { reference: read.work.reference, service: read.work.service },
  };
}

function planRow(read: ReadRow, planning: Planning): PlannedRow {
  if (refusesRow(read.notes)) return refusedWorkRow(read);
  const resolved = resolveRow(read, planning);
  if ('code' in resolved) return refusedWorkRow(read, resolved);
  const refusal = whyRefused(read, resolved, planning);
  if (refusal) return refusedWorkRow(read, refusal);

  const { stored, work, service, proposal, remarks } = resolved;
  const changes = workDifferences(resolved, planning);
  const planned = {
    row: read.row,
    site: proposal.site,
    work: { ...work, id: stored?.id, service: service.name },
    differences: [...changes, ...proposal.differences],
    notes: [...read.notes, ...remarks],
  };
  planning.work.claim(read.row, slotOf(read, resolved), stored);

  const untouchable = whyUntouchable(stored);
  if (untouchable) return { ...planned, outcome: 'unchanged', notes: [untouchable] };

  planning.sites.accept(read.row, proposal);
  if (stored && planned.differences.length === 0) return { ...planned, outcome: 'unchanged' };
  if (work.plannedEnd < planning.target.now) planned.notes.push({ code: 'inThePast' });
  if (!stored) planning.newWork.push(work);
  else if (changes.length > 0) planning.changedWork.push({ ...stored, ...work });
  return { ...planned, outcome: stored ? 'changed' : 'created' };
}

export function planInterventionImport(
  read: readonly ReadRow[],
  target: InterventionImportTarget,
): ImportPlan {
  const clock = windowClock(target.timeZone);
  const planning: Planning = {
    target,
    clock,
    defaults: { ...target.defaults, today: dateIn(target.now, target.timeZone) },
    servicesById: indexById(target.services),
    servicesByName: groupBy(target.services, ({ name }) => looseKey(name)),
    sites: new SiteLedger(target.sites),
    work: new WorkLedger(target.work, target.contract.id, clock),
    newWork: [],
    changedWork: [],
  };
  const rows = noteRepeatedReferences(read, ({ work }) => work.reference).map((row) =>
    planRow(row, planning),
  );
  return { rows, ...planning.sites.writes(), newWork: planning.newWork, changedWork: planning.changedWork };
}
