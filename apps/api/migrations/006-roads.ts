import { COMPANY_ID, ID, isolate } from './company-owned';

export const roads = `
  create table road_legs (
    ${COMPANY_ID},
    roads_version text not null,
    trip text collate "C" not null,
    seconds integer not null check (seconds >= 0),
    metres integer not null check (metres >= 0),
    created_at timestamptz not null,
    primary key (company_id, roads_version, trip)
  );

  create table road_matrices (
    ${ID},
    roads_version text not null,
    places text[] not null,
    seconds bytea not null,
    metres bytea not null,
    created_at timestamptz not null
  );
  -- Travel times hardly compress, and trying is slow.
  alter table road_matrices alter seconds set storage external, alter metres set storage external;

  ${isolate('road_legs', 'road_matrices')}
`;
