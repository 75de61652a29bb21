import { addTemplate, field } from '../../support/setup';
import { expect, expectAccessible } from '../fixtures';
import { getButton } from '../steps/controls';
import { test } from '../steps/field-day';
import { openJob, openReport, submitReportForm } from '../steps/technician';

test('Required fields', async ({ day }) => {
  const remarks = Array.from({ length: 12 }, (_, index) => field(`remark${index}`));
  await addTemplate(day.admin, { fields: [...remarks, field('serial', 'text', { required: true })] });
  const work = await day.assign();
  const phone = await day.openPhone();
  await openJob(phone);
  await openReport(phone);
  const serial = phone.getByTestId('values.serial');
  await expect(serial).not.toBeInViewport();

  await getButton(phone, 'Submit').click();

  await expect(serial.getByRole('alert')).toBeInViewport();
  await expect(serial).toHaveCSS('border-top-color', 'rgb(239, 68, 68)');
  await expect(serial.getByLabel('Serial')).toHaveAttribute('aria-invalid', 'true');
  expect(await day.reportOf(work)).toBeNull();
  await expectAccessible(phone);

  await serial.getByLabel('Serial').fill('SN-204');
  await submitReportForm(phone);
  await expect
    .poll(() => day.reportOf(work))
    .toMatchObject({ status: 'submitted', values: { serial: 'SN-204' } });
});
