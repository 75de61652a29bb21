import { COMPANY_ID, ID, isolate } from './company-owned';

export const rollouts = `
  create table import_columns (
    ${COMPANY_ID},
    client_id uuid not null,
    kind text not null check (kind in ('sites', 'interventions')),
    header text not null,
    field text,
    primary key (company_id, client_id, kind, header),
    foreign key (company_id, client_id) references clients on delete cascade
  );

  create table rollouts (
    ${ID},
    name text not null,
    client_id uuid not null,
    contract_id uuid not null,
    created_at timestamptz not null,
    foreign key (company_id, client_id, contract_id) references contracts (company_id, client_id, id)
  );
  create unique index rollouts_name_key on rollouts (company_id, contract_id, fold(name));
  create index on rollouts (company_id, created_at);

  create table recurring_plans (
    ${ID},
    name text not null,
    client_id uuid not null,
    contract_id uuid not null,
    service_id uuid not null,
    all_sites boolean not null,
    rhythm jsonb not null,
    start_date date not null,
    end_date date check (end_date >= start_date),
    start_time text not null,
    end_time text not null,
    window_days integer not null check (window_days > 0),
    lead_days integer not null check (lead_days > 0),
    instructions text not null default '',
    booked_ahead boolean not null,
    active boolean not null,
    removed boolean not null default false,
    version integer not null default 1,
    unique (company_id, client_id, id),
    foreign key (company_id, client_id, contract_id) references contracts (company_id, client_id, id),
    foreign key (company_id, service_id) references services
  );

  create table recurring_plan_sites (
    ${COMPANY_ID},
    plan_id uuid not null,
    client_id uuid not null,
    site_id uuid not null,
    primary key (company_id, plan_id, site_id),
    foreign key (company_id, client_id, plan_id)
      references recurring_plans (company_id, client_id, id) on delete cascade,
    foreign key (company_id, client_id, site_id) references sites (company_id, client_id, id) on delete cascade
  );
  create index on recurring_plan_sites (company_id, site_id);

  alter table interventions
    add rollout_id uuid,
    add recurring_plan_id uuid,
    -- The date of the plan that this visit stands for. Null once a change of plan has withdrawn it.
    add occurrence_date date check (occurrence_date is null or recurring_plan_id is not null),
    add foreign key (company_id, rollout_id) references rollouts,
    add foreign key (company_id, recurring_plan_id) references recurring_plans;
  create index on interventions (company_id, contract_id, planned_start);
  create index on interventions (company_id, rollout_id, number) where rollout_id is not null;
  create unique index interventions_occurrence_key
    on interventions (company_id, recurring_plan_id, occurrence_date, site_id)
    where recurring_plan_id is not null;

  ${isolate('import_columns', 'rollouts', 'recurring_plans', 'recurring_plan_sites')}
`;
