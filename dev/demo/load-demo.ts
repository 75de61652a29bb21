import { randomUUID } from 'node:crypto';
import { createCompany } from '@roundbook/api/src/features/access/operator-tasks';
import { audit } from '@roundbook/api/src/platform/audit';
import type { Services } from '@roundbook/api/src/platform/context';
import { inCompany } from '@roundbook/api/src/platform/unit-of-work';
import {
  addDays,
  addMonths,
  dateIn,
  datesBetween,
  startOfDay,
  startOfMonth,
  weekdayOf,
  type Instant,
} from '@roundbook/domain';
import { TEST_PASSWORD } from '../test-logins';
import { loadBacklog } from './backlog';
import { configure } from './configure';
import { Dice } from './dice';
import { loadHistory } from './history';
import { Stage } from './stage';
import { planAhead, playDay, recordAbsences } from './this-week';
import { OWN_ZONE, zoneAtWork } from './time-zone';

async function findCompany({ pool }: Services, code: string): Promise<string | undefined> {
  return (await pool('companies').where({ code }).first('id'))?.id;
}

async function foundCompany(
  services: Services,
  name: string,
  code: string,
  timezone: string,
): Promise<Stage> {
  await createCompany(services, { name, code, timezone, currency: 'EUR', admin: 'admin' });
  // The demo's past is not news to anyone.
  return new Stage({ ...services, notifier: undefined }, (await findCompany(services, code))!);
}

async function handOutTestPassword(stage: Stage): Promise<void> {
  const passwordHash = await stage.services.passwords.hash(TEST_PASSWORD);
  await inCompany(stage.services, stage.companyId, async ({ db }) => {
    await db.table('users').update({ passwordHash, mustChangePassword: false });
    await db.table('users').where({ username: 'admin' }).update({ displayName: 'Adèle Fontaine' });
  });
}

async function playStory(stage: Stage, timeZone: string, now: Instant): Promise<void> {
  const today = dateIn(now, timeZone);
  const firstDay = addMonths(startOfMonth(today), -3);
  const dice = new Dice();
  const world = {
    stage,
    dice,
    timeZone,
    now,
    today,
    ...(await configure(stage.as('admin', startOfDay(addDays(firstDay, -7), timeZone)), dice, today)),
  };
  const pastDays = datesBetween(firstDay, addDays(today, -1)).filter((date) => weekdayOf(date) <= 5);
  const lastWorkingDay = pastDays.pop()!;

  await loadHistory(world, pastDays);
  await playDay(world, lastWorkingDay);
  await playDay(world, today);
  await planAhead(world);
  await recordAbsences(world);
  await loadBacklog(world);
}

function wasLoadedToday(services: Services, companyId: string): Promise<boolean> {
  return inCompany(services, companyId, async ({ db, company, now }) => {
    const { at } = await db
      .table('audit_entries')
      .where({ subjectId: company.id, action: 'demo.loaded' })
      .first('at');
    return dateIn(at, company.timeZone) === dateIn(now, company.timeZone);
  });
}

/** Makes sure of an empty company, and of a demo company dated from today. Returns the latter's time zone. */
export async function loadDemo(services: Services): Promise<string> {
  if (!(await findCompany(services, 'empty')))
    await handOutTestPassword(await foundCompany(services, 'New company', 'empty', OWN_ZONE));

  const earlier = await findCompany(services, 'demo');
  if (!earlier || !(await wasLoadedToday(services, earlier))) {
    const now = services.clock();
    const stage = await foundCompany(services, 'Northbank Field Services', randomUUID(), zoneAtWork(now));
    await playStory(stage, zoneAtWork(now), now);
    await handOutTestPassword(stage);
    // An earlier day's demo may hold someone's trials, so it steps aside under another code.
    if (earlier)
      await inCompany(services, earlier, async ({ db }) =>
        db.table('companies').update({ code: `demo-until-${now.slice(0, 16).replace('T', '-')}` }),
      );
    await stage.within('admin', now, async (context) => {
      await context.db.table('companies').update({ code: 'demo' });
      await audit(context, [{ action: 'demo.loaded', subjectId: stage.companyId }]);
    });
  }
  return (await services.pool('companies').where({ code: 'demo' }).first('timeZone')).timeZone;
}
