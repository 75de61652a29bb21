import { COMPANY_ID, ID, isolate } from './company-owned';

export const setup = `
  create table clients (
    ${ID},
    name text not null,
    billing_ref text not null default '',
    archived boolean not null default false,
    version integer not null default 1
  );

  create table contracts (
    ${ID},
    client_id uuid not null,
    name text not null,
    sla_hours double precision not null check (sla_hours > 0),
    hourly_rate amount not null,
    overtime_rate amount not null,
    travel_rate_per_km amount not null,
    start_date date not null,
    end_date date,
    archived boolean not null default false,
    version integer not null default 1,
    unique (company_id, client_id, id),
    foreign key (company_id, client_id) references clients,
    check (overtime_rate >= hourly_rate),
    check (end_date >= start_date)
  );

  -- In both histories the rates at a moment are those of the latest row in effect by then,
  -- or of the first row when there is none.
  create table contract_rates (
    ${COMPANY_ID},
    contract_id uuid not null,
    effective_from timestamptz not null,
    hourly_rate amount not null,
    overtime_rate amount not null check (overtime_rate >= hourly_rate),
    travel_rate_per_km amount not null,
    primary key (company_id, contract_id, effective_from),
    foreign key (company_id, contract_id) references contracts on delete cascade
  );

  create table technician_rates (
    ${COMPANY_ID},
    user_id uuid not null,
    effective_from timestamptz not null,
    employment text not null check (employment in ('employee', 'subcontractor')),
    firm text not null default '',
    daily_hours double precision not null check (daily_hours > 0 and daily_hours <= 24),
    subcontract_rate amount check (employment = 'employee' or subcontract_rate is not null),
    primary key (company_id, user_id, effective_from),
    foreign key (company_id, user_id) references users on delete cascade
  );

  create table services (
    ${ID},
    name text not null,
    default_duration_min integer not null check (default_duration_min > 0),
    required_skill_ids uuid[] not null default '{}',
    archived boolean not null default false,
    version integer not null default 1
  );
  create unique index services_name_key on services (company_id, fold(name)) where not archived;
  create trigger skills_exist before insert or update of required_skill_ids on services
    for each row when (new.required_skill_ids <> '{}')
    execute function check_skills_exist('required_skill_ids');

  create table sites (
    ${ID},
    client_id uuid not null,
    reference text not null default '',
    label text not null,
    address text not null,
    lat latitude,
    lng longitude,
    contact_name text not null default '',
    contact_phone text not null default '',
    access_notes text not null default '',
    search_text text generated always as (fold(label || ' ' || address || ' ' || reference)) stored,
    -- Numbers are padded, so that "Store 2" comes before "Store 10".
    sort_key text collate "C" generated always as (
      regexp_replace(regexp_replace(fold(label), '[0-9]+', '00000\\&', 'g'), '0*([0-9]{6,})', '\\1', 'g')
    ) stored,
    archived boolean not null default false,
    version integer not null default 1,
    unique (company_id, client_id, id),
    foreign key (company_id, client_id) references clients,
    check ((lat is null) = (lng is null))
  );
  create index on sites (company_id, sort_key, id);
  create index on sites (company_id, client_id, sort_key, id);

  create table report_templates (
    ${ID},
    name text not null,
    client_id uuid,
    contract_id uuid,
    service_id uuid,
    archived boolean not null default false,
    version integer not null default 1,
    foreign key (company_id, client_id) references clients,
    foreign key (company_id, client_id, contract_id) references contracts (company_id, client_id, id),
    foreign key (company_id, service_id) references services,
    check (contract_id is null or client_id is not null)
  );
  create unique index report_templates_scope_key
    on report_templates (company_id, client_id, contract_id, service_id) nulls not distinct
    where not archived;

  create table template_versions (
    ${COMPANY_ID},
    template_id uuid not null,
    version integer not null,
    name text not null,
    fields jsonb not null check (jsonb_typeof(fields) = 'array'),
    primary key (company_id, template_id, version),
    foreign key (company_id, template_id) references report_templates on delete cascade
  );

  -- Every state that a template has had, from which a report's template is verified.
  create table template_changes (
    ${COMPANY_ID},
    sequence bigint generated always as identity,
    template_id uuid not null,
    version integer not null,
    client_id uuid,
    contract_id uuid,
    service_id uuid,
    archived boolean not null,
    primary key (company_id, sequence),
    foreign key (company_id, template_id) references report_templates on delete cascade
  );

  -- The lock makes a company's changes commit in the order of their sequence numbers.
  create function log_template_change() returns trigger language plpgsql as $$
  begin
    perform pg_advisory_xact_lock(hashtextextended(new.company_id || ' template changes', 0));
    insert into public.template_changes (company_id, template_id, version, client_id, contract_id, service_id, archived)
    values (new.company_id, new.id, new.version, new.client_id, new.contract_id, new.service_id, new.archived);
    return null;
  end $$;
  create trigger change_logged after insert or update on report_templates
    for each row execute function log_template_change();

  create table absences (
    ${ID},
    user_id uuid not null,
    type text not null check (type in ('leave', 'sick', 'training', 'other')),
    start_date date not null,
    end_date date not null check (end_date >= start_date),
    status text not null check (status in ('requested', 'approved', 'rejected')),
    created_at timestamptz not null default now(),
    created_by uuid,
    foreign key (company_id, user_id) references users,
    foreign key (company_id, created_by) references users
  );
  create index on absences (company_id, user_id, end_date);
  create index on absences (company_id, end_date);

  ${isolate('clients', 'contracts', 'contract_rates', 'technician_rates', 'services', 'sites')}
  ${isolate('report_templates', 'template_versions', 'template_changes', 'absences')}
`;
