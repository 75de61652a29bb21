import { looseKey, referenceKey } from '../cells/cell-text';
import type { SiteCells } from '../sheet/site-cells';
import type { ImportedSite } from './import-plan';

const KEYS = {
  reference: (reference: string): string => `r ${referenceKey(reference)}`,
  label: (label: string): string => `l ${looseKey(label)}`,
  address: (address: string): string => `a ${looseKey(address)}`,
};

/** Finds a client's sites by what a row says of them. */
export class SiteDirectory {
  private readonly sitesByKey = new Map<string, Map<string, ImportedSite>>();

  constructor(sites: readonly ImportedSite[]) {
    for (const site of sites) this.add(site);
  }

  /** A site that is added again stays known by its former name too. */
  add(site: ImportedSite): void {
    const [label, address] = [KEYS.label(site.label), KEYS.address(site.address)];
    const names = [label, address, `${label}\n${address}`];
    const keys = site.reference ? [KEYS.reference(site.reference)] : names.map((name) => `? ${name}`);
    for (const key of [...names, ...keys])
      this.sitesByKey.set(key, (this.sitesByKey.get(key) ?? new Map()).set(site.id, site));
  }

  /**
   * By reference, or else by label and address; more than one site means that the row does not say which.
   * A site with another reference is another site, however alike.
   */
  find({ reference, label, address }: SiteCells): ImportedSite[] {
    const [labelKey, addressKey] = [KEYS.label(label ?? ''), KEYS.address(address ?? '')];
    let names: string[] = [];
    if (label && address) names = [`${labelKey}\n${addressKey}`, `${labelKey}\n${KEYS.address('')}`];
    else if (label) names = [labelKey];
    else if (address) names = [addressKey];

    const keys = reference ? [KEYS.reference(reference), ...names.map((name) => `? ${name}`)] : names;
    const sites = this.sitesByKey.get(keys.find((key) => this.sitesByKey.has(key)) ?? '');
    return sites ? likeliest(sites.values()) : [];
  }
}

/** Two active sites are enough to show a doubt. An archived one counts only where none is active. */
function likeliest(sites: Iterable<ImportedSite>): ImportedSite[] {
  const active: ImportedSite[] = [];
  let archived: ImportedSite[] = [];
  for (const site of sites) {
    if (site.archived) archived = [site];
    else if (active.push(site) === 2) break;
  }
  return active.length > 0 ? active : archived;
}
