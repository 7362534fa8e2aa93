import { recoveryOf } from '../../backend/test/support/recovery';
import { expect, expectAccessible, test } from '../support/fixtures';

test('the demo phone answers prompts and shows SMS', async ({ page, school, backend }) => {
  const msisdn = '0547770002';
  await school.startTopUp(school.ward, 150_000, { msisdn });
  await school.startTopUp(school.ward, 700, { msisdn });
  await page.goto(`/console/phone?to=${msisdn}`);
  const prompt = (amount) => page.getByRole('listitem').filter({ hasText: amount });
  await prompt('GHS 7.00').getByRole('button', { name: 'Decline' }).click();
  await expect(prompt('GHS 7.00')).toContainText('Declined');
  await expectAccessible(page);
  await prompt('GHS 1,500.00').getByRole('button', { name: 'Approve' }).click();
  await expect.poll(() => school.balanceOf(school.ward)).toBe(150_000);

  await page.getByLabel('Phone number').fill(school.guardian.phone);
  await page.keyboard.press('Enter');
  const code = await recoveryOf(backend.url, school.guardian).getCode();
  await expect(page.getByRole('list', { name: 'SMS' })).toContainText(code);
});
