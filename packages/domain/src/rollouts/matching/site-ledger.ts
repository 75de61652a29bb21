import { indexById } from '../../collections';
import { formatPosition } from '../../setup';
import { referenceKey } from '../cells/cell-text';
import type { ImportNote } from '../sheet/import-notes';
import type { SiteCells } from '../sheet/site-cells';
import {
  differencesBetween,
  type ImportDifference,
  type ImportedSite,
  type ImportPlan,
  type ShownValues,
} from './import-plan';
import { SiteDirectory } from './site-directory';

/** What one row would do to its site. Nothing changes until it is accepted. */
export interface SiteProposal {
  site: ImportedSite;
  isNew: boolean;
  differences: ImportDifference[];
  /** The earlier row of the sheet that named the same site. */
  firstRow?: number;
}

const BLANK_SITE: Omit<ImportedSite, 'id'> = {
  reference: '',
  label: '',
  address: '',
  position: null,
  contactName: '',
  contactPhone: '',
  accessNotes: '',
  archived: false,
  version: 1,
};

/** A blank cell keeps the stored value, and so does the same value in another case. */
function respelt(stored: string, cell: string | undefined): string {
  return cell === undefined || cell.toLowerCase() === stored.toLowerCase() ? stored : cell;
}

function withCells(site: ImportedSite, cells: SiteCells): ImportedSite {
  return {
    ...site,
    reference: site.reference || (cells.reference ?? ''),
    label: respelt(site.label, cells.label),
    address: respelt(site.address, cells.address),
    position: cells.position ?? site.position,
    contactName: respelt(site.contactName, cells.contactName),
    contactPhone: cells.contactPhone ?? site.contactPhone,
    accessNotes: cells.accessNotes ?? site.accessNotes,
  };
}

function shown({ reference, position, ...details }: ImportedSite): ShownValues {
  return { ...details, siteReference: reference, position: position ? formatPosition(position) : '' };
}

/** A client's sites as the rows read so far would leave them. */
export class SiteLedger {
  private readonly directory: SiteDirectory;
  private readonly stored: Map<string, ImportedSite>;
  private readonly written = new Map<string, ImportedSite>();
  private readonly firstRows = new Map<string, number>();

  constructor(stored: readonly ImportedSite[]) {
    this.directory = new SiteDirectory(stored);
    this.stored = indexById(stored);
  }

  get(id: string): ImportedSite | undefined {
    return this.written.get(id) ?? this.stored.get(id);
  }

  /** `presentId` is the site of the intervention that the row updates. */
  propose(row: number, cells: SiteCells, presentId?: string): SiteProposal | ImportNote {
    const matches = this.matches(cells, presentId);
    if (matches.length > 1) return { code: 'severalMatches' };
    if (matches.length === 0) {
      const label = cells.label ?? cells.defaultLabel;
      if (!label) return { code: 'missingSite' };
      return {
        site: withCells({ ...BLANK_SITE, id: `row ${row}`, label }, cells),
        isNew: true,
        differences: [],
      };
    }

    const [before] = matches;
    if (before.archived && before.id !== presentId) return { code: 'archivedSite', value: before.label };
    const site = withCells(before, cells);
    const differences = differencesBetween(shown(before), shown(site));
    return { site, isNew: false, differences, firstRow: this.firstRows.get(site.id) };
  }

  accept(row: number, { site, isNew, differences, firstRow }: SiteProposal): void {
    this.firstRows.set(site.id, firstRow ?? row);
    if (!isNew && differences.length === 0) return;
    this.written.set(site.id, site);
    this.directory.add(site);
  }

  writes(): Pick<ImportPlan, 'newSites' | 'changedSites'> {
    const sites = [...this.written.values()];
    return {
      newSites: sites.filter(({ id }) => !this.stored.has(id)),
      changedSites: sites.filter(({ id }) => this.stored.has(id)),
    };
  }

  private find(cells: SiteCells): ImportedSite[] {
    const wanted = cells.reference && referenceKey(cells.reference);
    return this.directory
      .find(cells)
      .map((site) => this.get(site.id) ?? site)
      .filter(({ reference }) => !wanted || !reference || referenceKey(reference) === wanted);
  }

  /** A row that mends the label or the address of its intervention's site still means that site. */
  private matches(cells: SiteCells, presentId: string | undefined): ImportedSite[] {
    const found = this.find(cells);
    const present = presentId && this.get(presentId);
    if (!present || found.length === 1) return found;

    const { reference, label, address } = cells;
    const namesOnlyPresent = (part: SiteCells): boolean => {
      const sites = this.find({ reference, ...part });
      return sites.length === 1 && sites[0] === present;
    };
    const meansPresent =
      found.includes(present) ||
      !(reference ?? label ?? address) ||
      namesOnlyPresent({ label }) ||
      namesOnlyPresent({ address });
    return meansPresent ? [present] : found;
  }
}
