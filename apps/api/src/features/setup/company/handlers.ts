import type { companyEndpoints, CompanySettings, Wording } from '@roundbook/contract';
import { isSamePosition, positionOf } from '@roundbook/domain';
import { checkVersion, invalidField } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { Handlers } from '../../../platform/http/handlers';
import { redateVisits } from '../../month-end/entries/redate-visits';
import { recalculateTravel } from '../open-work/affected-travel';
import { lockRecord, saveNextVersion } from '../records/writing';
import { announceToTechnicians } from '../technicians/queries';
import { setupProgress } from './progress';

const ZONE_IN_USE: Wording = {
  en: 'The time zone cannot change while technicians have work scheduled',
  fr: 'Le fuseau ne peut pas changer tant que des techniciens ont des interventions prévues',
};
const FROZEN_BY_CLOSING: Wording = {
  en: 'This cannot change once a month is closed',
  fr: 'Ce réglage ne peut plus changer après la clôture d’un mois',
};
const CURRENCY_IN_USE: Wording = {
  en: 'Rates are already entered in {{currency}} and cannot be converted, so the currency must stay {{currency}}',
  fr: 'Des tarifs sont déjà saisis en {{currency}} et ne peuvent pas être convertis\u00a0: la devise doit rester {{currency}}',
};

async function loadSettings(db: CompanyDb): Promise<CompanySettings> {
  const { depotLat, depotLng, ...company } = await db.table('companies').first();
  return { ...company, depot: positionOf({ lat: depotLat, lng: depotLng }) };
}

async function hasScheduledWork(db: CompanyDb): Promise<boolean> {
  return Boolean(
    await db
      .table('interventions')
      .whereNotNull('technicianId')
      .whereRaw(`status not in ('done', 'cancelled')`)
      .first('id'),
  );
}

/** Every stored amount is a contract's or a subcontractor's rate, or is computed from one. */
async function hasStoredAmounts(db: CompanyDb): Promise<boolean> {
  const contract = await db.table('contracts').first('id');
  const subcontractor = await db.table('technician_rates').whereNotNull('subcontractRate').first('userId');
  return Boolean(contract ?? subcontractor);
}

export const companyHandlers: Handlers<typeof companyEndpoints> = {
  getCompany: ({ db }) => loadSettings(db),

  getSetupProgress: async ({ db }) => ({ ...(await setupProgress(db)), company: await loadSettings(db) }),

  async updateCompany(context, { body: { depot, ...settings } }) {
    const { db } = context;
    await lockRecord(db, 'companies', db.companyId);
    const before = await loadSettings(db);
    checkVersion(before, settings.version);
    if (settings.timeZone !== before.timeZone) {
      if (await hasScheduledWork(db)) throw invalidField('timeZone', ZONE_IN_USE);
      if (await db.table('closed_months').first()) throw invalidField('timeZone', FROZEN_BY_CLOSING);
    }
    if (settings.currency !== before.currency && (await hasStoredAmounts(db))) {
      throw invalidField('currency', CURRENCY_IN_USE, { currency: before.currency });
    }

    await saveNextVersion(db, 'companies', before.id, {
      ...settings,
      depotLat: depot?.lat ?? null,
      depotLng: depot?.lng ?? null,
    });
    const after = await loadSettings(db);
    if (after.timeZone !== before.timeZone) await redateVisits({ ...context, company: after });
    if (!isSamePosition(before.depot, depot)) {
      await recalculateTravel({ ...context, company: after }, 'depot');
    }
    await audit(context, [{ action: 'company.changed', subjectId: before.id, details: { before, after } }]);
    await announceToTechnicians(context, 'company');
    return after;
  },
};
