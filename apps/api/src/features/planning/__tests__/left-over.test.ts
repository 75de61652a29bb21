import { PLANNING_OBSTACLES } from '@roundbook/domain';
import { PLACES } from '@roundbook/test/support/roads';
import { changeTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { between, TUESDAY } from '../../dispatch/__tests__/desk';
import { explain } from '../proposals/explain';
import { leftOverOf, openPlanningDesk } from './planning-desk';

const server = suiteServer();

test('each job left over has its reason in plain words', async () => {
  const desk = await openPlanningDesk(server);
  const [fibre, gas] = [await desk.addSkill('Fibre'), await desk.addSkill('Gas')];
  await changeTechnician(desk.admin, desk.una.id, { skillIds: [fibre] });
  await desk.recordAbsence(desk.dispatcher, desk.una);
  const cases = [
    [{ requiredSkillIds: [fibre] }, 'Needs Fibre; the only technician with it is absent'],
    [{ requiredSkillIds: [fibre, gas] }, 'Needs Fibre and Gas; no in-house technician has these skills'],
    [{ subcontracted: true }, 'There is no active subcontractor'],
    [{ status: 'draft' }, 'It is still a draft'],
    [between('05:00', '06:00'), 'Its window has closed; give it a new one'],
    [between('08:00', '12:00', TUESDAY), 'Its window is outside these days'],
    [between('19:00', '20:00'), 'The 2 technicians are off shift during its window'],
    [{ estimatedDurationMin: 600 }, 'The 2 technicians could not finish it before their shifts end'],
    [
      { ...(await desk.siteAt(PLACES.farm)), ...between('08:00', '08:15') },
      'The 2 technicians cannot get there in time',
    ],
    [await desk.siteAt(PLACES.island), 'No known road leads to its site from where the technicians start'],
    [await desk.siteAt({ lat: null, lng: null }), 'Its site has no position'],
  ];
  const works = await Promise.all(cases.map(([details]) => desk.add(details)));
  const run = await desk.plan({ interventionIds: works.map(({ id }) => id) });
  expect(works.map((work) => leftOverOf(run, work).explanation)).toEqual(cases.map(([, words]) => words));
});

test('reasons are given in French too', () => {
  const diagnosis = { skillNames: ['Fibre'], subcontracted: false, qualified: 1 };
  expect(explain({ ...diagnosis, reason: 'absent' }, 'fr')).toBe(
    'Exige Fibre\u00a0; le seul technicien qualifié est absent',
  );
  for (const reason of PLANNING_OBSTACLES)
    expect(explain({ ...diagnosis, reason }, 'fr')).not.toMatch(/\{|undefined|\bit\b/);
});
