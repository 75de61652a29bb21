import { endpoints } from '@roundbook/contract';
import { LIMITS, ROLES } from '@roundbook/domain';
import { apiAt } from '../support/people';
import { addManager, addTechnician } from '../support/setup';
import { storedRows } from '../support/stored-rows';
import { suiteServer } from '../support/suite-server';
import { assembleCast, withNewTechnician } from './cast';
import { valuesIn, withValue } from './request-paths';
import { SAMPLED_ENDPOINTS } from './samples';
import { send } from './send';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const MONEY = /"\w*(rate|billable|cost|amount|premium|labour)\w*":|":"\d+\.\d\d"/i;
const ABSENCE_TYPE = /sick/i;

const server = suiteServer();
let ours, theirs, colleague, unwelcome;

beforeAll(async () => {
  await server.setClock('2027-03-09T18:00:00Z');
  const admin = await server.newCompany();
  const expired = await addManager(admin);
  server.idleFor(LIMITS.sessionIdleHours * 30);
  await admin.api.getMe();
  server.idleFor(LIMITS.sessionIdleHours * 30);

  ours = await assembleCast(admin);
  theirs = await assembleCast(await server.newCompany());
  colleague = await addTechnician(admin);
  await admin.api.recordAbsence({
    body: { userId: colleague.id, type: 'sick', start: ours.today, end: ours.today },
  });

  const deactivated = await addManager(admin);
  await admin.api.deactivateUser({ params: deactivated });
  const { serverUrl, companyId } = admin;
  unwelcome = [
    [{ serverUrl }, 'unauthenticated'],
    [{ serverUrl, token: theirs.admin.token.replace(theirs.admin.companyId, companyId) }, 'unauthenticated'],
    [expired, 'unauthenticated'],
    [deactivated, 'userDeactivated'],
  ];
});

const codeOf = ({ text }) => JSON.parse(text).error.code;
const anyRequest = ({ path }) => ({
  params: Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, 'x'])),
});
const guarded = Object.entries(endpoints).filter(([, { roles }]) => roles !== 'public');

it('opens only four endpoints to the public, and only their own work to technicians', () => {
  const openTo = (role) =>
    Object.keys(endpoints)
      .filter((name) => endpoints[name].roles.includes(role))
      .sort()
      .join(' ');
  expect(openTo('public')).toBe('getHealth getOpenApi getReadiness signIn');
  expect(openTo('technician')).toBe(
    'attachPosition changePassword failVisit getFile getMe getMyWork listMyAbsences markVisitOpened postStatusEvent ' +
      'requestAbsence saveReportDraft sendBacklog signOut submitReport uploadPhoto withdrawAbsence',
  );
});

it.each(guarded)(
  '%s refuses the signed out, the expired, the deactivated and other roles',
  async (_, endpoint) => {
    const outsiders = ROLES.filter((role) => !endpoint.roles.includes(role)).map((role) => [
      ours[role],
      'forbidden',
    ]);
    for (const [caller, code] of [...unwelcome, ...outsiders]) {
      expect(codeOf(await send(caller, endpoint, anyRequest(endpoint)))).toBe(code);
    }
  },
);

it('opens no record to someone who still has an issued password', async () => {
  const { password } = await ours.admin.api.createUser({
    body: { role: 'admin', username: 'new', displayName: 'New' },
  });
  const { token } = await apiAt(server.url).signIn({
    body: { ...ours.admin.login, username: 'new', password },
  });
  for (const { endpoint } of SAMPLED_ENDPOINTS.filter(({ roles }) => roles.includes('admin'))) {
    expect(codeOf(await send({ serverUrl: server.url, token }, endpoint, anyRequest(endpoint)))).toBe(
      'passwordChangeRequired',
    );
  }
});

/** Whether refused or answered, the requests must reveal, change and link to nothing of ours. */
async function expectNoReach(intruder, endpoint, requests) {
  const before = await storedRows(server, ours.admin);
  const ourIds = new Set(JSON.stringify(before).match(UUIDS));
  for (const request of requests) {
    const { status, text } = await send(intruder, endpoint, request);
    const sent = JSON.stringify(request);
    expect(status).toBeLessThan(500);
    expect(text.match(UUIDS)?.filter((id) => ourIds.has(id) && !sent.includes(id)) ?? []).toEqual([]);
  }
  if (endpoint.method === 'GET') return;
  expect(await storedRows(server, ours.admin)).toEqual(before);
  // Phones make up photo ids, so two companies may each have their own photo under one.
  const {
    files: _files,
    attachments: _attachments,
    operationResults: _echoes,
    ...kept
  } = await storedRows(server, intruder);
  expect(
    JSON.stringify(kept)
      .match(UUIDS)
      .filter((id) => ourIds.has(id)),
  ).toEqual([]);
}

describe.each(SAMPLED_ENDPOINTS)('$name', ({ name, endpoint, roles, sample }) => {
  const namesOwnRecord = ![
    'getMyWork',
    'listMyAbsences',
    'requestAbsence',
    'uploadPhoto',
    'listWorkedDays',
  ].includes(name);
  let cast;
  beforeAll(async () => (cast = await withNewTechnician(ours)));

  it('serves each of its roles, with no amount below managers and no absence type for dispatchers', async () => {
    let request;
    for (const role of roles) {
      if (!request || endpoint.method !== 'GET') request = await sample(cast);
      const { status, text } = await send(cast[role], endpoint, request);
      expect(status < 300 || `${role}: ${text}`).toBe(true);
      if (endpoint.download) continue;
      if (role === 'technician' || role === 'dispatcher') expect(text).not.toMatch(MONEY);
      if (role === 'dispatcher') expect(text).not.toMatch(ABSENCE_TYPE);
    }
  });

  it('keeps another company out, wherever in the request it puts our ids', async () => {
    const rivals = await withNewTechnician(theirs);
    const [ourRequest, theirRequest] = [await sample(cast), await sample(rivals)];
    const mixed = valuesIn(ourRequest)
      .filter(([, value]) => typeof value === 'string' && value.match(UUIDS))
      // Only the caller's own use of an operation id counts, and that request would succeed.
      .filter(([path]) => path.at(-1) !== 'operationId')
      .map(([path, id]) => withValue(theirRequest, path, id));
    await expectNoReach(rivals[roles[0]], endpoint, [ourRequest, ...mixed]);
    if (ourRequest.params?.id && namesOwnRecord) {
      expect((await send(rivals[roles[0]], endpoint, ourRequest)).status).toBe(404);
    }
  });

  if (roles.includes('technician') && namesOwnRecord) {
    it('keeps another technician out', async () => {
      expect((await send(colleague, endpoint, await sample(cast))).text).toContain('"code":"notFound"');
    });
  }
});

it('shows a technician none of their colleagues’ work or absences', async () => {
  const { work } = await (await addTechnician(ours.admin)).api.getMyWork({ query: {} });
  expect(work).toMatchObject({ jobs: [], findings: [], absences: [] });
});
