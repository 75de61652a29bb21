import { addDispatcher } from '../../support/setup';
import { expect } from '../fixtures';
import { expectLiveStatus, openLiveView } from '../steps/board';
import { MORNING, test } from '../steps/field-day';
import { button, openJob, shown, takeSteps } from '../steps/technician';

test('Offline status', async ({ day, openAs }) => {
  await day.assign();
  const desk = await openAs(await addDispatcher(day.admin), { now: MORNING });
  await openLiveView(desk);
  const phone = await day.openPhone();
  await openJob(phone);
  await takeSteps(phone, 'Start travel');
  await expectLiveStatus(desk, 'Bakery', 'Travelling');

  await phone.context().setOffline(true);
  await takeSteps(phone, 'Arrived');
  await button(phone, 'Back').click();
  await expect(shown(phone, 'You are offline · 1 change pending')).toBeVisible();
  await expect(shown(phone, '1 to send')).toBeVisible();
  await expectLiveStatus(desk, 'Bakery', 'Travelling');

  await phone.context().setOffline(false);
  await expect(shown(phone, 'All sent')).toBeVisible();
  await expect(shown(phone, 'pending')).toBeHidden();
  await expectLiveStatus(desk, 'Bakery', 'On site');
});
