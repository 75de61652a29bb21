import { randomUUID } from 'node:crypto';
import { assign } from '../support/dispatch';
import { cantComplete, tap } from '../support/field';
import { PLACES } from '../support/roads';
import { addSite, addSubcontractor, addTechnician } from '../support/setup';
import { expect, expectAccessible, PHONE } from './fixtures';
import { MONDAY, test } from './monday';
import {
  assignFromBoard,
  blockOf,
  carry,
  drag,
  expectLiveStatus,
  laneOf,
  openLiveView,
  openRound,
  tryToAssign,
  unassignedCard,
} from './steps/board';

const HOUR_PX = 72;
const TEAM_HOUR_PX = 84;
const NAME_LINE_PX = 17;

test('dragging assigns, moves, reassigns and unassigns', async ({ monday: { admin, plan, open } }) => {
  await addSubcontractor(admin);
  await plan('Bakery');
  const page = await open();
  const [toms, sams] = ['Tom Leroy', 'Sam Okafor'].map((name) => blockOf(page, name, 'Bakery'));

  await drag(unassignedCard(page, 'Bakery'), page.getByRole('button', { name: 'Round of Tom Leroy' }));
  await expect(toms).toHaveAccessibleName(/08:04 – 09:04, Assigned/);
  await expect(laneOf(page, 'Tom Leroy')).toContainText('1 h 4 min of 8 h');
  await expectAccessible(page);

  await carry(toms, toms, HOUR_PX);
  await expect(page.getByText('09:00 – 10:00')).toBeVisible();
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await drag(toms, toms, 2 * HOUR_PX);
  await expect(toms).toHaveAccessibleName(/10:00 – 11:00/);

  await drag(toms, page.getByRole('button', { name: 'Round of Sam Okafor' }));
  await page.getByRole('button', { name: 'Override and assign' }).click();
  await expect(toms).toBeHidden();

  await page.getByRole('radio', { name: 'Week' }).click();
  const tuesday = laneOf(page, 'Sam Okafor').getByRole('group', { name: 'Tue' });
  await expect(tuesday).toBeVisible();
  await drag(sams, tuesday);
  await expect(page.getByRole('dialog')).toContainText('Starts outside the planned window');
  await page.getByRole('button', { name: 'Override and assign' }).click();
  await expect(tuesday).toContainText('Bakery');
  await expectAccessible(page);

  await drag(sams, page.getByRole('region', { name: 'Unassigned' }));
  await page.getByRole('button', { name: 'Unassign', exact: true }).click();
  await expect(unassignedCard(page, 'Bakery')).toBeVisible();
});

test('the Team view takes the same drags', async ({ monday: { plan, open } }) => {
  await plan('Bakery');
  const page = await open();
  const block = blockOf(page, 'Tom Leroy', 'Bakery');
  await page.getByRole('radio', { name: 'Team' }).click();
  await expect(page).toHaveURL(/view=team/);

  await drag(unassignedCard(page, 'Bakery'), page.getByRole('button', { name: 'Round of Tom Leroy' }));
  await expect(block).toHaveAccessibleName(/08:04 – 09:04, Assigned/);
  await expectAccessible(page);

  const { x, y } = await block.evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10 + 2 * TEAM_HOUR_PX, y + 10, { steps: 8 });
  await expect(page.getByText('10:00 – 11:00')).toBeVisible();
  await page.mouse.up();
  await expect(block).toHaveAccessibleName(/10:00 – 11:00/);
});

test('the keyboard skips the menu and the schedule, and arrows choose a technician', async ({
  monday: { admin, plan, open },
}) => {
  await addSubcontractor(admin);
  await plan('Bakery');
  const page = await open();
  await expect(unassignedCard(page, 'Bakery')).toBeVisible();

  await page.getByRole('button', { name: 'Skip the menu' }).press('Enter');
  await expect(page.getByRole('button', { name: 'New intervention' })).toBeFocused();
  await page.getByRole('button', { name: 'Skip the schedule' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Unassigned 1' })).toBeFocused();

  await unassignedCard(page, 'Bakery').press('Enter');
  await page.getByRole('radio', { name: 'Tom Leroy', checked: true }).press('ArrowDown');
  await expect(page.getByRole('button', { name: 'Assign to Sam Okafor' })).toBeVisible();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Pencil in' })).toBeFocused();
});

test('the keyboard alone moves work, and filters survive a reload', async ({
  monday: { admin, tom, plan, open },
}) => {
  await addSubcontractor(admin);
  await assign(admin, await plan('Bakery'), tom);
  const page = await open();

  await page.getByRole('button', { name: 'Round of Tom Leroy' }).press('Tab');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Move or reassign' }).press('Enter');
  await page.getByLabel('Not before').fill('14:30');
  await page.getByRole('button', { name: 'Assign to Tom Leroy' }).press('Enter');
  await expect(blockOf(page, 'Tom Leroy', 'Bakery')).toHaveAccessibleName(/14:30/);

  await page.getByRole('button', { name: 'Filters' }).press('Enter');
  await page.getByRole('radio', { name: 'Subcontractor' }).press('Space');
  await expect(page).toHaveURL(/employment=subcontractor/);
  await page.reload();
  await expect(laneOf(page, 'Sam Okafor')).toBeVisible();
  await expect(laneOf(page, 'Tom Leroy')).toBeHidden();
});

test('a phone assigns by tap, and shows an assignment made offline as pending', async ({
  monday: { admin, tom, plan, open },
}) => {
  const returned = await assign(admin, await plan('Bakery'), tom);
  await tap(tom, returned, 'travelling');
  await cantComplete(tom, returned, { reason: 'noAccess' });
  await plan('School');
  const page = await open(PHONE);

  await page.getByRole('button', { name: 'Unassigned 2' }).click();
  await expect(unassignedCard(page, 'Bakery')).toContainText('Came back: No access');
  await assignFromBoard(page, 'Bakery', 'Tom Leroy');

  await page.context().setOffline(true);
  await tryToAssign(page, 'School', 'Tom Leroy');
  await expect(unassignedCard(page, 'School')).toContainText('Pending');
  await expect(blockOf(page, 'Tom Leroy', 'School')).toBeHidden();
  await page.context().setOffline(false);
  await expect(blockOf(page, 'Tom Leroy', 'School')).toHaveAccessibleName(/Assigned/);
});

test('a round is reordered by button or drag, and names the stop that cannot be routed', async ({
  monday: { admin, tom, catalogue, plan, open },
}) => {
  for (const site of ['Bakery', 'School']) await plan(site, { technicianId: tom.id });
  const page = await open();
  await openRound(page, 'Tom Leroy');
  const stops = page.getByRole('list', { name: 'Stops' }).getByRole('listitem');

  await page.getByRole('button', { name: 'Move School earlier' }).click();
  await expect(page.getByTestId('leg')).toHaveText(['10 min · 5 km', '6 min · 3 km']);
  await drag(stops.first(), stops.last());
  await expect(page.getByTestId('leg')).toHaveText(['4 min · 2 km', '6 min · 3 km']);

  const mast = await addSite(admin, catalogue.client.id, { label: 'Hilltop mast', ...PLACES.offRoad });
  await assign(admin, await plan(mast.label, { siteId: mast.id }), tom, { index: 2 });
  await expect(stops.last()).toContainText('The site is outside the road data');
  await page.getByRole('button', { name: 'Recalculate' }).click();
  await expect(page.getByText('Could not route to Hilltop mast')).toBeVisible();
  await expect(page.getByTestId('leg')).toHaveCount(2);
});

test('a round scrolls while a stop is dragged past its bottom edge', async ({
  monday: { tom, plan, open },
}) => {
  for (const site of ['Bakery', ...Array<string>(7).fill('School')])
    await plan(site, { technicianId: tom.id, estimatedDurationMin: 15 });
  const page = await open();
  await openRound(page, 'Tom Leroy');
  const stops = page.getByRole('list', { name: 'Stops' }).getByRole('listitem');
  const [draggedNumber] = /#\d+/.exec(await stops.first().innerText())!;
  await expect(stops.last()).not.toBeInViewport();

  await carry(stops.first(), page.getByRole('button', { name: 'Recalculate' }));
  await expect(page.getByText('Times are estimates, without traffic')).toBeInViewport();
  await page.mouse.up();

  await expect(stops.last()).toContainText(draggedNumber);
});

test('live operations follow the field on a map that calls no outside host', async ({
  monday: { admin, tom, plan, open },
  server,
}) => {
  const bakery = await assign(admin, await plan('Bakery'), tom);
  await assign(admin, await plan('School', { plannedEnd: `${MONDAY}T08:30:00+01:00` }), tom, { index: 1 });
  const page = await open();
  const requests = [];
  page.context().on('request', (request) => requests.push(new URL(request.url())));
  await openLiveView(page);
  await expectLiveStatus(page, 'Bakery', 'Not opened yet');
  await expectLiveStatus(page, 'School', 'May miss its window');

  await tap(tom, bakery, 'travelling');
  await expect(page.getByRole('group', { name: 'Tom Leroy' })).toContainText('Set out at 07:00');
  await expect(page.getByRole('link', { name: 'OpenStreetMap' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: '1, Bakery, Travelling' }).click();
  await expect(page.getByRole('dialog')).toContainText('4 Mill Lane');
  await page.keyboard.press('Escape');

  await expect.poll(() => requests.some(({ pathname }) => pathname.includes('/roads/tiles/'))).toBe(true);
  expect(requests.filter(({ protocol, origin }) => protocol !== 'data:' && origin !== server.url)).toEqual(
    [],
  );

  await page.context().setOffline(true);
  await expect(page.getByText('Live updates are disconnected')).toBeVisible();
});

for (const view of ['Day', 'Week']) {
  test(`the ${view} view keeps a long surname on one line`, async ({ monday: { admin, open } }) => {
    await addTechnician(admin, { displayName: 'Ana Andrianampoinimerina' });
    const page = await open(PHONE);

    await page.getByRole('radio', { name: view }).click();

    await expect(page.getByText('Andrianampoinimerina')).toHaveJSProperty('clientHeight', NAME_LINE_PX);
  });
}

test('a narrow Team view keeps the name of a technician who needs cover', async ({
  monday: { admin, tom, plan, open },
}) => {
  await assign(admin, await plan('Bakery'), tom);
  await tom.api.requestAbsence({
    body: { operationId: randomUUID(), type: 'sick', start: MONDAY, end: MONDAY },
  });
  const page = await open({ viewport: { width: 1024, height: 768 } });
  await page.evaluate(() => localStorage.setItem('roundbook.language', 'fr'));

  await page.goto('/board?view=team');

  await expect(page.getByText('Tom Leroy')).toBeInViewport({ ratio: 1 });
});

test('an empty Unassigned panel says that filters are active', async ({ monday: { plan, open } }) => {
  await plan('Bakery');

  const page = await open({ path: '/board?employment=subcontractor' });

  await expect(page.getByRole('region', { name: 'Unassigned' })).toContainText('Nothing matches the filters');
});

test('live operations offer to clear filters that match nothing', async ({ monday: { plan, open } }) => {
  await plan('Bakery');
  const page = await open({ ...PHONE, path: '/live' });
  await page.getByRole('radio', { name: 'Done' }).click();
  await page.getByLabel('Find a technician').fill('Nobody');

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expectLiveStatus(page, 'Bakery', 'Planned');
});

test('the Team view shows only the start time of a one-hour stop', async ({
  monday: { admin, tom, plan, open },
}) => {
  await assign(admin, await plan('Bakery'), tom);

  const page = await open({ path: '/board?view=team' });

  await expect(blockOf(page, 'Tom Leroy', 'Bakery').getByText('08:04', { exact: true })).toBeVisible();
});
