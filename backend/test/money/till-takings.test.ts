import { tillApi } from '@school-wallet/contract';
import { staffReportApi } from '@school-wallet/contract/staff';
import { expect, test } from 'vitest';
import { reverse } from '../staff/office';
import { useBackend } from '../support/backend';

const backend = useBackend();

test("what a till has taken is the statement's net, whichever day's sales are reversed or refunded", async () => {
  const { staff, ward, canteen, ...school } = await backend.school();
  await school.equip(ward, 5000);
  const sell = async (amountMinor) => (await school.buy(ward, amountMinor)).body.reference;
  const [toReverse, toRefund] = [await sell(700), await sell(600)];
  const today = '2027-03-02';
  backend.setTime(`${today}T00:00:00.000Z`);
  async function nets() {
    const { merchants } = await staff.ok(staffReportApi.statement, { query: { from: today, to: today } });
    return [await canteen.ok(tillApi.sales), merchants.find(({ id }) => id === canteen.id)].map(
      (each) => each.net_minor,
    );
  }

  expect(await nets()).toEqual([0, 0]);
  await sell(1000);
  await reverse(staff, ward, toReverse);
  expect(await nets()).toEqual([300, 300]);
  await reverse(staff, ward, await sell(250));
  await school.refund(toRefund, 450);
  expect(await nets()).toEqual([-150, -150]);
});
