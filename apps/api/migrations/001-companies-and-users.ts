import { COMPANY_ID, ID, isolate } from './company-owned';

export const companiesAndUsers = `
  create extension if not exists unaccent;

  create function fold(text) returns text language sql immutable parallel safe
    return lower(public.unaccent('public.unaccent'::regdictionary, normalize($1)));

  create function current_company() returns uuid language sql stable parallel safe
    return nullif(current_setting('roundbook.company_id', true), '')::uuid;

  -- Autovacuum comes too late for the transaction that fills a table: planned as if it were still
  -- nearly empty, each foreign-key check and join that follows would read all of it.
  create function analyze_if_outgrown(grown regclass, added integer) returns void
    language plpgsql security definer set search_path = pg_catalog as $$
  begin
    if (select reltuples * 2 < added from pg_class where oid = grown) then
      execute format('analyze (skip_locked) %s', grown);
    end if;
  end $$;

  create domain latitude as double precision check (value between -90 and 90);
  create domain longitude as double precision check (value between -180 and 180);
  create domain amount as numeric(14, 2) check (value >= 0);

  create table companies (
    id uuid primary key,
    name text not null,
    code text not null unique,
    time_zone text not null,
    currency text not null check (currency ~ '^[A-Z]{3}$'),
    depot_lat latitude,
    depot_lng longitude,
    version integer not null default 1,
    check ((depot_lat is null) = (depot_lng is null))
  );
  alter table companies enable row level security, force row level security;
  create policy own_company on companies using (id = current_company());
  create policy directory on companies for select using (current_company() is null);

  create table skills (
    ${ID},
    name text not null,
    archived boolean not null default false,
    version integer not null default 1
  );
  create unique index skills_name_key on skills (company_id, fold(name)) where not archived;

  -- A foreign key for arrays of skill ids. The trigger's argument names the column.
  create function check_skills_exist() returns trigger language plpgsql as $$
  declare wanted uuid[];
  begin
    execute format('select ($1).%I', tg_argv[0]) into wanted using new;
    if cardinality(wanted) <> (select count(*) from (
      select from public.skills where company_id = new.company_id and id = any (wanted) for key share
    ) found) then
      raise foreign_key_violation using column = tg_argv[0], message = 'unknown skill';
    end if;
    return new;
  end $$;

  create table users (
    ${ID},
    username text not null,
    password_hash text not null,
    must_change_password boolean not null default true,
    role text not null check (role in ('technician', 'dispatcher', 'manager', 'admin')),
    display_name text not null,
    employment text not null default 'employee' check (employment in ('employee', 'subcontractor')),
    firm text not null default '',
    skill_ids uuid[] not null default '{}',
    daily_hours double precision not null default 8 check (daily_hours > 0 and daily_hours <= 24),
    subcontract_rate amount,
    shift_start text not null default '08:00' check (shift_start ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    working_weekdays integer[] not null default '{1,2,3,4,5}' check (working_weekdays <@ '{1,2,3,4,5,6,7}'),
    base_lat latitude,
    base_lng longitude,
    active boolean not null default true,
    version integer not null default 1,
    constraint users_username_key unique (company_id, username),
    check (employment = 'employee' or subcontract_rate is not null),
    check ((base_lat is null) = (base_lng is null))
  );
  create trigger skills_exist before insert or update of skill_ids on users
    for each row when (new.skill_ids <> '{}') execute function check_skills_exist('skill_ids');

  -- Apart from users, so that noting a request never waits on a locked technician.
  create table user_syncs (
    ${COMPANY_ID},
    user_id uuid not null,
    last_sync_at timestamptz not null,
    language text not null,
    primary key (company_id, user_id),
    foreign key (company_id, user_id) references users on delete cascade
  );

  create table sessions (
    ${ID},
    user_id uuid not null,
    token_hash bytea not null unique,
    last_active_at timestamptz not null,
    foreign key (company_id, user_id) references users on delete cascade
  );
  create index on sessions (company_id, user_id);

  create table operation_results (
    ${COMPANY_ID},
    user_id uuid not null,
    operation_id uuid not null,
    endpoint text not null,
    reply json not null,
    created_at timestamptz not null,
    primary key (company_id, user_id, operation_id),
    foreign key (company_id, user_id) references users on delete cascade
  );

  create table audit_entries (
    ${ID},
    sequence bigint generated always as identity,
    at timestamptz not null,
    by_user_id uuid not null,
    action text not null,
    subject_id uuid not null,
    details jsonb not null default '{}',
    foreign key (company_id, by_user_id) references users
  );
  create index on audit_entries (company_id, subject_id, sequence);

  -- The layout that rate-limiter-flexible expects. Its keys are hashes and belong to no company.
  create table sign_in_attempts (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  ${isolate('skills', 'users', 'user_syncs', 'sessions', 'operation_results', 'audit_entries')}
`;
