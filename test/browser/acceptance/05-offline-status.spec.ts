import { addDispatcher } from '../../support/setup';
import { expect } from '../fixtures';
import { expectLiveStatus, openLiveView } from '../steps/board';
import { getButton, getVisibleText } from '../steps/controls';
import { MORNING, test } from '../steps/field-day';
import { openJob, takeSteps } from '../steps/technician';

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
  await getButton(phone, 'Back').click();
  await expect(getVisibleText(phone, 'You are offline · 1 change pending')).toBeVisible();
  await expect(getVisibleText(phone, '1 to send')).toBeVisible();
  await expectLiveStatus(desk, 'Bakery', 'Travelling');

  await phone.context().setOffline(false);
  await expect(getVisibleText(phone, 'All sent')).toBeVisible();
  await expect(getVisibleText(phone, 'pending')).toBeHidden();
  await expectLiveStatus(desk, 'Bakery', 'On site');
});
