import type { Technician, Topic } from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { technicianRates } from '../rates/rate-history';
import { findRecord, type Listing } from '../records/listing';
import { skillNames } from '../skills/skill-names';

export const technicianListing: Listing = {
  select: (db) =>
    db
      .table('users as r')
      .where('r.role', 'technician')
      .select('id', 'version', 'active', 'displayName', 'skillIds', 'shiftStart', 'workingWeekdays')
      .select('employment', 'firm', 'dailyHours', 'subcontractRate')
      .select(
        db.raw(`${skillNames('skill_ids')} as skill_names`),
        db.raw(
          `case when base_lat is not null then json_build_object('lat', base_lat, 'lng', base_lng) end as base`,
        ),
      ),
  searchText: `fold(r.display_name || ' ' || r.firm)`,
  order: 'fold(r.display_name)',
  isArchived: '(not r.active)',
};

export async function loadTechnician(db: CompanyDb, id: string): Promise<Technician> {
  const technician = await findRecord<Technician>(db, technicianListing, id);
  return { ...technician, rateHistory: await technicianRates.read(db, id) };
}

export async function announceToTechnicians({ db, announce }: CompanyContext, topic: Topic): Promise<void> {
  announce([topic], await db.table('users').where({ role: 'technician', active: true }).pluck('id'));
}
