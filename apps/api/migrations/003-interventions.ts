import { COMPANY_ID, ID, isolate } from './company-owned';

export const interventions = `
  create table intervention_counters (
    ${COMPANY_ID} primary key,
    last_number integer not null
  );

  create table interventions (
    ${ID},
    number integer not null,
    client_id uuid not null,
    contract_id uuid not null,
    service_id uuid not null,
    site_id uuid not null,
    technician_id uuid,
    status text not null check (status in
      ('draft', 'planned', 'assigned', 'travelling', 'onsite', 'working', 'done', 'cancelled')),
    reference text not null default '',
    -- Under row-level security only a prefix search can use an index, so there is one for each end.
    reference_head text collate "C" generated always as (nullif(fold(reference), '')) stored,
    reference_tail text collate "C" generated always as (nullif(reverse(fold(reference)), '')) stored,
    instructions text not null default '',
    planned_start timestamptz not null,
    planned_end timestamptz not null check (planned_end >= planned_start),
    -- Null until the first edit.
    first_planned_start timestamptz,
    first_planned_end timestamptz,
    estimated_duration_min integer not null check (estimated_duration_min > 0),
    required_skill_ids uuid[] not null default '{}',
    subcontracted boolean not null default false,
    booked_ahead boolean not null default false,
    created_at timestamptz not null,
    sla_due_at timestamptz not null,
    scheduled_date date,
    scheduled_start timestamptz,
    not_before timestamptz,
    round_order integer,
    pinned boolean not null default false,
    travel_min_est integer not null default 0 check (travel_min_est >= 0),
    travel_km_est double precision not null default 0 check (travel_km_est >= 0),
    travel_problem text,
    overridden_skill_ids uuid[] not null default '{}',
    return_reason text check (return_reason in ('customerAbsent', 'noAccess', 'partMissing', 'other')),
    return_note text not null default '',
    cancel_reason text not null default '',
    done_at timestamptz,
    version integer not null default 1,
    unique (company_id, number),
    foreign key (company_id, client_id, contract_id) references contracts (company_id, client_id, id),
    foreign key (company_id, client_id, site_id) references sites (company_id, client_id, id),
    foreign key (company_id, service_id) references services,
    foreign key (company_id, technician_id) references users,
    check (technician_id is not null or status in ('draft', 'planned', 'cancelled')),
    check (num_nulls(technician_id, scheduled_date, scheduled_start) in (0, 3)),
    check ((status = 'done') = (done_at is not null))
  );
  create index on interventions (company_id, scheduled_date, technician_id);
  create index on interventions (company_id, site_id, number);
  create index on interventions (company_id, technician_id, sla_due_at)
    where status not in ('done', 'cancelled');
  create index on interventions (company_id, done_at) where done_at is not null;
  create index on interventions (company_id, reference_head) where reference_head is not null;
  create index on interventions (company_id, reference_tail) where reference_tail is not null;
  create trigger skills_exist before insert or update of required_skill_ids on interventions
    for each row when (new.required_skill_ids <> '{}')
    execute function check_skills_exist('required_skill_ids');

  create function check_skill_unused() returns trigger language plpgsql as $$
  begin
    if exists (select from public.users where old.id = any (skill_ids))
      or exists (select from public.services where old.id = any (required_skill_ids))
      or exists (select from public.interventions where old.id = any (required_skill_ids))
    then
      raise foreign_key_violation using message = 'skill in use';
    end if;
    return old;
  end $$;
  create trigger unused after delete on skills for each row execute function check_skill_unused();

  ${isolate('intervention_counters', 'interventions')}
`;
