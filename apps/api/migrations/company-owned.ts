/** The first column of every company's table. Inserts leave it to the transaction's company. */
export const COMPANY_ID = 'company_id uuid not null default current_company() references companies';

export const ID = `${COMPANY_ID}, id uuid not null default gen_random_uuid(), primary key (company_id, id)`;

/** Hides other companies' rows, from the tables' owner too, except while the owner takes a backup. */
export function isolate(...tables: string[]): string {
  return tables
    .map(
      (table) => `
        alter table ${table} enable row level security, force row level security;
        create policy own_company on ${table} using (company_id = (select current_company()));
        create policy backup on ${table} for select to current_user
          using (current_setting('application_name') = 'pg_dump');`,
    )
    .join('');
}
