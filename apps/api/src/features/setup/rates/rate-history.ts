import type { Repricing, Wording } from '@roundbook/contract';
import {
  startOfDay,
  toInstant,
  type BillingRates,
  type Instant,
  type LocalDate,
  type WorkingTerms,
} from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { repriceEntries } from '../../month-end/entries/reprice';

const IN_THE_FUTURE: Wording = { en: 'Must not be in the future', fr: 'Ne doit pas être dans le futur' };

/** A record's first rates hold from the beginning, so that no backdating can leave a gap before it. */
const THE_BEGINNING = toInstant(0);

/** The history of what a contract charges, or of the terms on which a technician works. */
class RateBook<Rates extends object> {
  constructor(
    private readonly table: string,
    private readonly owner: 'contractId' | 'userId',
  ) {}

  /** Newest first. */
  async read(db: CompanyDb, id: string): Promise<(Rates & { effectiveFrom: Instant })[]> {
    return db.table(this.table).where(this.owner, id).orderBy('effectiveFrom', 'desc');
  }

  async open(db: CompanyDb, id: string, rates: Rates): Promise<void> {
    await db.insertMany(
      this.table,
      [{ ...rates, [this.owner]: id, effectiveFrom: THE_BEGINNING }],
      'on conflict do nothing',
    );
  }

  async change(context: Context, id: string, rates: Rates, backdatedTo: LocalDate | null): Promise<void> {
    const history = await this.read(context.db, id);
    const isAsBefore = (Object.keys(rates) as (keyof Rates)[]).every(
      (key) => history[0]?.[key] === rates[key],
    );
    if (isAsBefore && !backdatedTo) return;
    const { visits } = await this.rewrite(context, id, rates, backdatedTo, { isPreview: false });
    await audit(context, [
      {
        action: 'rates.changed',
        subjectId: id,
        details: { before: history, after: rates, backdatedTo, visits },
      },
    ]);
  }

  /** Changes the history and rolls it back, so that a preview cannot differ from the save. */
  async preview(
    context: Context,
    id: string,
    rates: Rates,
    backdatedTo: LocalDate | null,
  ): Promise<Repricing> {
    await context.db.rows('savepoint rate_preview');
    const repricing = await this.rewrite(context, id, rates, backdatedTo, { isPreview: true });
    await context.db.rows('rollback to savepoint rate_preview');
    return repricing;
  }

  private async rewrite(
    context: Context,
    id: string,
    rates: Rates,
    backdatedTo: LocalDate | null,
    options: { isPreview: boolean },
  ): Promise<Repricing> {
    const { db, now, company } = context;
    const from = backdatedTo ? startOfDay(backdatedTo, company.timeZone) : now;
    if (from > now) throw invalidField('effectiveFrom', IN_THE_FUTURE);
    await db.table(this.table).where(this.owner, id).where('effectiveFrom', '>=', from).delete();
    await db.table(this.table).insert({ ...rates, [this.owner]: id, effectiveFrom: from });
    const owner = this.owner === 'userId' ? { technicianId: id } : { contractId: id };
    return repriceEntries(context, owner, from, options);
  }
}

export const contractRates = new RateBook<BillingRates>('contract_rates', 'contractId');
export const technicianRates = new RateBook<WorkingTerms>('technician_rates', 'userId');
