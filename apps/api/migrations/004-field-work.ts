import { COMPANY_ID, ID, isolate } from './company-owned';

export const fieldWork = `
  -- status is how far the visit got, and outcome how it ended. An open visit has no outcome.
  create table visits (
    ${ID},
    intervention_id uuid not null,
    technician_id uuid not null,
    status text not null default 'assigned'
      check (status in ('assigned', 'travelling', 'onsite', 'working', 'done')),
    outcome text check (outcome in ('done', 'failed', 'cancelled', 'reassigned')),
    failure_reason text check (failure_reason in ('customerAbsent', 'noAccess', 'partMissing', 'other')),
    failure_note text not null default '',
    assigned_at timestamptz not null,
    opened_at timestamptz,
    opened_tag text,
    travelling_at timestamptz,
    onsite_at timestamptz check (onsite_at >= travelling_at),
    working_at timestamptz check (working_at >= onsite_at),
    ended_at timestamptz check (ended_at >= coalesce(working_at, onsite_at, travelling_at)),
    work_date date,
    clock_suspect boolean not null default false,
    -- Null unless the intervention was edited after this visit ended.
    former_site_id uuid,
    former_contract_id uuid,
    former_service_id uuid,
    -- The latest row of template_changes when the visit was opened, and the scopes that edits replaced
    -- while it was open. They determine the templates that its phone can have been sent.
    template_sequence bigint not null default 0,
    previous_scopes jsonb not null default '[]',
    -- Copied from the report, so that one small index finds whatever a technician has left to do.
    report_status text,
    unfinished boolean not null generated always as (outcome is null
      or (outcome = 'done' and coalesce(report_status, 'draft') = 'draft')) stored,
    foreign key (company_id, intervention_id) references interventions,
    foreign key (company_id, technician_id) references users,
    foreign key (company_id, former_site_id) references sites,
    foreign key (company_id, former_contract_id) references contracts,
    foreign key (company_id, former_service_id) references services,
    check ((outcome is null) = (ended_at is null)),
    check ((work_date is null) = (travelling_at is null))
  );
  create unique index visits_open_key on visits (company_id, intervention_id) where outcome is null;
  create index on visits (company_id, technician_id) where outcome is null;
  create index on visits (company_id, technician_id) where unfinished;
  create index on visits (company_id, technician_id, ended_at);
  create index on visits (company_id, intervention_id);
  create index on visits (company_id, technician_id, work_date);
  create index on visits (company_id, former_site_id) where former_site_id is not null;

  create function set_template_sequence() returns trigger language plpgsql as $$
  begin
    select coalesce(max(sequence), 0) into new.template_sequence
    from public.template_changes where company_id = new.company_id;
    return new;
  end $$;
  create trigger template_sequence_set before insert on visits
    for each row when (new.outcome is null) execute function set_template_sequence();

  create function keep_former_terms() returns trigger language plpgsql as $$
  begin
    update public.visits
    set former_site_id = old.site_id, former_contract_id = old.contract_id, former_service_id = old.service_id
    where company_id = old.company_id and intervention_id = old.id
      and outcome is not null and former_site_id is null;
    update public.visits
    set previous_scopes = previous_scopes
      || jsonb_build_object('clientId', old.client_id, 'contractId', old.contract_id, 'serviceId', old.service_id)
    where company_id = old.company_id and intervention_id = old.id and outcome is null;
    return null;
  end $$;
  create trigger terms_kept after update of site_id, contract_id, service_id on interventions for each row
    when ((old.site_id, old.contract_id, old.service_id) <> (new.site_id, new.contract_id, new.service_id))
    execute function keep_former_terms();

  create table status_events (
    ${ID},
    sequence bigint generated always as identity,
    intervention_id uuid not null,
    visit_id uuid,
    status text not null check (status in
      ('draft', 'planned', 'assigned', 'travelling', 'onsite', 'working', 'done', 'cancelled', 'failed')),
    at timestamptz not null,
    received_at timestamptz not null default now(),
    by_user_id uuid,
    lat latitude,
    lng longitude,
    foreign key (company_id, intervention_id) references interventions on delete cascade,
    foreign key (company_id, visit_id) references visits,
    foreign key (company_id, by_user_id) references users,
    check ((lat is null) = (lng is null))
  );
  create index on status_events (company_id, intervention_id);

  create table reports (
    ${ID},
    visit_id uuid not null,
    intervention_id uuid not null,
    template_id uuid,
    template_version integer,
    "values" jsonb not null default '{}',
    notes text not null default '',
    status text not null check (status in ('draft', 'submitted', 'validated')),
    revision integer not null default 1,
    submitted_at timestamptz,
    validated_at timestamptz,
    validated_by uuid,
    -- Set while a manager has sent the report back, which makes it a draft again.
    return_comment text,
    unique (company_id, visit_id),
    foreign key (company_id, visit_id) references visits,
    foreign key (company_id, intervention_id) references interventions,
    foreign key (company_id, template_id, template_version) references template_versions,
    foreign key (company_id, validated_by) references users,
    check ((template_id is null) = (template_version is null)),
    check (status = 'draft' or submitted_at is not null),
    check ((status = 'validated') = (validated_at is not null))
  );
  create index on reports (company_id, submitted_at) where status = 'submitted';
  create index on reports (company_id, visit_id) where return_comment is not null;

  create function note_report_status() returns trigger language plpgsql as $$
  begin
    update public.visits set report_status = new.status
      where company_id = new.company_id and id = new.visit_id and report_status is distinct from new.status;
    return null;
  end $$;
  create trigger status_noted after insert or update of status on reports
    for each row execute function note_report_status();

  -- Incremented when a site's findings may have changed, so that a phone's poll need not read its history.
  create table finding_revisions (
    ${COMPANY_ID},
    site_id uuid not null,
    revision integer not null default 1,
    primary key (company_id, site_id),
    foreign key (company_id, site_id) references sites on delete cascade
  );

  create function increment_finding_revision() returns trigger language plpgsql as $$
  begin
    insert into public.finding_revisions as stored (company_id, site_id)
    select distinct v.company_id, coalesce(v.former_site_id, i.site_id)
    from public.visits v join public.interventions i on (i.company_id, i.id) = (v.company_id, v.intervention_id)
    where v.company_id = new.company_id and v.intervention_id = new.intervention_id and v.ended_at is not null
    on conflict (company_id, site_id) do update set revision = stored.revision + 1;
    return null;
  end $$;
  create trigger finding_changed after update of ended_at, failure_reason, failure_note on visits for each row
    when (coalesce(new.failure_reason, old.failure_reason, new.report_status) is not null)
    execute function increment_finding_revision();
  create trigger finding_changed after insert or update on reports for each row
    when (new.status <> 'validated') execute function increment_finding_revision();

  create table files (
    ${ID},
    uploaded_by uuid not null,
    content_type text not null,
    bytes bytea not null,
    created_at timestamptz not null,
    foreign key (company_id, uploaded_by) references users
  );
  alter table files alter bytes set storage external;

  -- An attachment shares its id with its file, and is pending until that file arrives.
  create table attachments (
    ${ID},
    visit_id uuid not null,
    kind text not null check (kind in ('photo', 'signature', 'failurePhoto')),
    field_key text check ((field_key is null) = (kind = 'failurePhoto')),
    signer_name text not null default '',
    signature_path text not null default '',
    position integer not null default 0,
    foreign key (company_id, visit_id) references visits
  );
  create index on attachments (company_id, visit_id);

  ${isolate('visits', 'status_events', 'reports', 'finding_revisions', 'files', 'attachments')}
`;
