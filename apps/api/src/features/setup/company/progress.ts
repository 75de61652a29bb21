import type { SetupProgress } from '@roundbook/contract';
import type { CompanyDb } from '../../../platform/database/company-db';
import { ARCHIVED_WITH_CLIENT } from '../clients/client-owned';

const OF_CURRENT_CLIENT = `not ${ARCHIVED_WITH_CLIENT}`;

function count(table: string, condition = 'not archived'): string {
  return `(select count(*) from ${table} r where company_id = :companyId and ${condition})`;
}

export async function setupProgress(db: CompanyDb): Promise<Omit<SetupProgress, 'company'>> {
  const [progress] = await db.rows<SetupProgress>(
    `select exists (select from interventions where company_id = :companyId) as has_interventions,
       ${count('skills')} as skills,
       ${count('services')} as services,
       ${count('clients')} as clients,
       ${count('contracts', OF_CURRENT_CLIENT)} as contracts,
       ${count('sites', OF_CURRENT_CLIENT)} as sites,
       ${count('sites', `lat is null and ${OF_CURRENT_CLIENT}`)} as sites_without_position,
       ${count('report_templates')} as templates,
       ${count('users', `active and role = 'technician'`)} as technicians,
       ${count('users', 'active')} as users,
       ${count('absences', `status = 'requested'`)} as requested_absences`,
  );
  return progress;
}
