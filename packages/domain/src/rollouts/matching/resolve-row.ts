import type { ImportNote } from '../sheet/import-notes';
import type { ReadRow } from '../sheet/read-table';
import type { StoredImportWork } from './import-plan';
import type { SiteLedger, SiteProposal } from './site-ledger';
import { draftWork, type DraftSetting, type WorkDraft } from './work-draft';
import type { WorkLedger, WorkSlot } from './work-ledger';

export interface Ledgers extends DraftSetting {
  sites: SiteLedger;
  work: WorkLedger;
}

/** Which site and which intervention a row means, and what it would make of them. */
export interface ResolvedRow extends WorkDraft {
  proposal: SiteProposal;
  stored?: StoredImportWork;
  remarks: ImportNote[];
}

const IDENTITY_FIELDS = ['label', 'address', 'position'];

export function slotOf(read: ReadRow, { work, window }: WorkDraft): WorkSlot {
  const edge = read.work.window.to && !read.work.window.from ? 'to' : 'from';
  return { siteId: work.siteId, serviceId: work.serviceId, edge, date: window[edge] };
}

/** Rows may share a site. A later one fills its blanks, and never overrules an earlier one. */
function resolveSite(
  { row, site: cells }: ReadRow,
  stored: StoredImportWork | undefined,
  sites: SiteLedger,
): Pick<ResolvedRow, 'proposal' | 'remarks'> | ImportNote {
  const proposal = sites.propose(row, cells, stored?.siteId);
  if ('code' in proposal) return proposal;
  const { firstRow: otherRow, differences } = proposal;
  const overruled = otherRow ? differences.filter(({ before }) => before !== '') : [];
  if (overruled.length === 0) return { proposal, remarks: [] };
  if (overruled.some(({ field }) => IDENTITY_FIELDS.includes(field)))
    return { code: 'siteDiffers', otherRow };
  return {
    proposal: { ...proposal, site: sites.get(proposal.site.id) ?? proposal.site, differences: [] },
    remarks: [{ code: 'siteDetailIgnored', otherRow }],
  };
}

function resolveAs(read: ReadRow, matches: StoredImportWork[], ledgers: Ledgers): ResolvedRow | ImportNote {
  if (matches.length > 1) return { code: 'severalMatches' };
  const [stored] = matches;
  const site = resolveSite(read, stored, ledgers.sites);
  if ('code' in site) return site;
  const draft = draftWork(read.work, site.proposal.site.id, stored, ledgers);
  return 'code' in draft ? draft : { ...site, ...draft, stored };
}

/** By the client's reference, or else by site, service and date. */
export function resolveRow(read: ReadRow, ledgers: Ledgers): ResolvedRow | ImportNote {
  const { reference } = read.work;
  const resolved = resolveAs(read, reference ? ledgers.work.withReference(reference) : [], ledgers);
  if ('code' in resolved || resolved.stored) return resolved;
  const alike = ledgers.work.inSlot(slotOf(read, resolved), reference !== undefined);
  return alike.length > 0 ? resolveAs(read, alike, ledgers) : resolved;
}
