import { ID, isolate } from './company-owned';

export const planning = `
  create table plan_runs (
    ${ID},
    created_at timestamptz not null,
    request json not null,
    status text not null default 'measuring'
      check (status in ('measuring', 'searching', 'ready', 'applied', 'stopped', 'failed')),
    progress double precision not null default 0,
    stop_requested boolean not null default false,
    heard_at timestamptz not null default clock_timestamp(),
    proposal json,
    board json,
    changes json,
    outcome json
  );

  ${isolate('plan_runs')}
`;
