import { COMPANY_ID, ID, isolate } from './company-owned';

export const monthEnd = `
  -- One for each visit that started and has ended, sharing its id. It copies all that figures are
  -- made of, so that totals read one index and later changes elsewhere leave them alone.
  create table time_entries (
    ${ID},
    intervention_id uuid not null,
    user_id uuid not null,
    client_id uuid not null,
    contract_id uuid not null,
    outcome text not null check (outcome in ('done', 'failed', 'cancelled', 'reassigned')),
    travelling_at timestamptz not null,
    ended_at timestamptz not null,
    -- Overtime goes by the day of Start travel, and periods by the day of the end.
    work_date date not null,
    ended_date date not null,
    sla_met boolean check ((sla_met is not null) = (outcome = 'done')),

    travel_min integer not null check (travel_min >= 0),
    work_min integer not null check (work_min >= 0),
    onsite_min integer not null check (onsite_min >= 0),
    overtime_min integer not null check (overtime_min between 0 and travel_min + work_min),

    -- Null while the distance is missing. With no from_site_id the leg starts at the base or depot.
    km double precision check (km >= 0),
    km_entered boolean not null default false,
    from_site_id uuid,

    hourly_rate amount not null,
    overtime_rate amount not null,
    travel_rate_per_km amount not null,
    employment text not null check (employment in ('employee', 'subcontractor')),
    firm text not null default '',
    daily_hours double precision not null,
    subcontract_rate amount,

    -- Null until a manager says whether a visit that was cut short is billed.
    billed boolean check (outcome <> 'done' or billed is true),
    labour amount not null,
    overtime_premium amount not null,
    travel amount not null,
    billable amount not null check (billable = labour + overtime_premium + travel),
    subcontract_cost amount not null,

    flags text[] not null default '{}',
    accepted_flags text[] not null default '{}',
    report_status text not null default 'draft' check (report_status in ('draft', 'submitted', 'validated')),
    report_missing boolean not null generated always as
      (outcome = 'done' and report_status = 'draft' and 'missingReport' <> all (accepted_flags)) stored,
    flagged boolean not null generated always as (cardinality(flags) > 0) stored,

    foreign key (company_id, id) references visits,
    foreign key (company_id, intervention_id) references interventions,
    foreign key (company_id, user_id) references users,
    foreign key (company_id, client_id, contract_id) references contracts (company_id, client_id, id)
  );
  create index time_entries_totals on time_entries (company_id, ended_date)
    include (client_id, contract_id, onsite_min, overtime_min, sla_met, billable, subcontract_cost);
  create index time_entries_in_review on time_entries (company_id, ended_date)
    where flagged or report_missing or report_status = 'submitted';
  create index time_entries_cut_short on time_entries (company_id, ended_date) where outcome <> 'done';
  create index on time_entries (company_id, contract_id, ended_date);
  create index on time_entries (company_id, user_id, ended_date);
  create index on time_entries (company_id, intervention_id);

  create function copy_report_status() returns trigger language plpgsql as $$
  begin
    update public.time_entries set report_status = new.status
      where company_id = new.company_id and id = new.visit_id and report_status <> new.status;
    return null;
  end $$;
  create trigger status_copied after insert or update of status on reports
    for each row execute function copy_report_status();

  create index visits_under_way on visits (company_id, travelling_at)
    where outcome is null and travelling_at is not null;
  create index interventions_unfinished on interventions (company_id, planned_start)
    where status not in ('draft', 'done', 'cancelled');

  create table closed_months (
    ${COMPANY_ID},
    month date not null check (extract(day from month) = 1),
    closed_at timestamptz not null,
    closed_by uuid not null,
    primary key (company_id, month),
    foreign key (company_id, closed_by) references users
  );

  -- A closed month's unfinished interventions as they stood, on each date that ties them to it.
  -- A row with the status 'done' is not open: it only keeps the details, in case the Finish is reverted.
  create table frozen_open_work (
    ${COMPANY_ID},
    month date not null,
    date date not null,
    intervention_id uuid not null,
    client_id uuid not null,
    contract_id uuid not null,
    status text not null,
    overdue boolean not null,
    reference text not null,
    service_id uuid not null,
    site_id uuid not null,
    technician_id uuid,
    planned_start timestamptz not null,
    sla_due_at timestamptz not null,
    primary key (company_id, date, intervention_id),
    foreign key (company_id, month) references closed_months on delete cascade,
    foreign key (company_id, intervention_id) references interventions,
    foreign key (company_id, service_id) references services,
    foreign key (company_id, site_id) references sites,
    foreign key (company_id, technician_id) references users,
    foreign key (company_id, client_id, contract_id) references contracts (company_id, client_id, id)
  );

  -- Visits that would change a closed month, with the figures that they would then have.
  create table late_arrivals (
    ${COMPANY_ID},
    month date not null,
    visit_id uuid not null,
    received_at timestamptz not null,
    billable amount not null,
    overtime_min integer not null,
    primary key (company_id, month, visit_id),
    foreign key (company_id, month) references closed_months on delete cascade,
    foreign key (company_id, visit_id) references visits
  );

  ${isolate('time_entries', 'closed_months', 'frozen_open_work', 'late_arrivals')}
`;
