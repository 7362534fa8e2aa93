import { DAY_MS } from '@school-wallet/contract';
import {
  staffAccountApi,
  staffBandApi,
  staffReportApi,
  staffSchoolApi,
  staffTicketApi,
  staffTopUpApi,
} from '@school-wallet/contract/staff';
import { beforeEach, expect, it } from 'vitest';
import { useBackend } from '../support/backend';
import { about, linkAcross, openTicket } from './office';

const backend = useBackend();
let school, staff, ward, guardian;
beforeEach(async () => {
  school = await backend.school();
  ({ staff, ward, guardian } = school);
});

const accountOf = (person) => staff.ok(staffAccountApi.get, about(person));
const correct = (person, changes) => staff.ok(staffAccountApi.correct, about(person, changes));
const idsOf = (items) => items.map(({ id }) => id).sort();

it('shows why a student was refused', async () => {
  await school.setPolicy({ default_weekly_minor: 4000 });
  await school.equip(ward, 5000, { daily_minor: 500 });
  for (const amount of [200, 400, 400]) await school.buy(ward, amount);
  expect(await accountOf(ward)).toMatchObject({
    limits: {
      spending: {
        daily: { limit_minor: 500, remaining_minor: 300, set_by: 'guardian' },
        weekly: { limit_minor: 4000, set_by: 'school' },
      },
    },
    refusals: [{ reason: 'limit_exceeded', amount_minor: 400, times: 2 }],
  });
  expect(await accountOf(guardian)).toMatchObject({ limits: null, refusals: [] });
});

it("shows uncredited top-ups on the wallet's and the payer's account, but none for another school", async () => {
  const other = await backend.school();
  await linkAcross(other, guardian);
  await school.startTopUp(other.ward, 900);
  await school.fund(ward, 100);
  const { body: failed } = await school.startTopUp(ward, 200);
  await school.answerPrompt(failed, 'decline');
  const underpaid = await school.payAnotherAmount(ward, 400, 350);
  const shownFor = async (person) => idsOf((await accountOf(person)).uncredited_topups);
  for (const person of [ward, guardian]) expect(await shownFor(person)).toEqual(idsOf([failed, underpaid]));
  expect(await shownFor(school.wards[1])).toEqual([]);

  backend.advance(8 * DAY_MS);
  const { body: waiting } = await school.startTopUp(ward, 300);
  expect(await shownFor(ward)).toEqual(idsOf([underpaid, waiting]));
});

it("finds top-ups by the student's name, within the school", async () => {
  const other = await backend.school();
  await other.staff.ok(staffAccountApi.correct, about(other.ward, { full_name: 'Esi Owusu' }));
  await other.fund(other.ward, 100);
  await correct(ward, { full_name: 'Ɛsi Owusu' });
  const topUp = await school.fund(ward, 100);
  await school.fund(school.wards[1], 100);
  expect(idsOf((await staff.ok(staffTopUpApi.find, { query: { search: 'owusu, esi' } })).items)).toEqual([
    topUp.id,
  ]);
});

it("counts the school's own open tickets and unresolved top-ups", async () => {
  for (const each of [school, await backend.school()]) {
    await openTicket(each.guardian);
    await each.payAnotherAmount(each.ward, 400, 350);
    await each.fund(each.ward, 100);
  }
  await staff.ok(staffTicketApi.answer, about(await openTicket(guardian), { body: 'Done' }));
  expect(await staff.ok(staffReportApi.waiting)).toEqual({ open_tickets: 1, unresolved_topups: 1 });
});

it('changes only the fields that were sent', async () => {
  for (const changes of [{ full_name: 'Ato Mensah' }, { class: 'JHS 1' }, {}]) await correct(ward, changes);
  expect(await accountOf(ward)).toMatchObject({ full_name: 'Ato Mensah', class: 'JHS 1' });
  for (const changes of [{ name: 'Renamed' }, { phone: '0300000042' }])
    await staff.ok(staffSchoolApi.saveDetails, about(school, changes));
  expect(await staff.ok(staffSchoolApi.saveDetails, about(school, {}))).toMatchObject({
    name: 'Renamed',
    phone: '0300000042',
  });
});

it('filters accounts by class, however it was spelled', async () => {
  await correct(ward, { class: 'Basic 2' });
  await correct(school.wards[1], { class: 'basic2' });
  await staff.ok(
    staffAccountApi.issue,
    about(school, { role: 'student', full_name: 'Ato', class: 'Basic 10' }),
  );
  expect((await staff.ok(staffAccountApi.classes)).items).toEqual(['Basic 2', 'Basic 10']);
  expect(idsOf((await staff.ok(staffAccountApi.find, { query: { class: 'Basic 2' } })).items)).toEqual(
    idsOf(school.wards),
  );
});

it('says of which wards a guardian is the only one', async () => {
  await staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: school.otherGuardian.id } });
  const { links } = await accountOf(guardian);
  expect(idsOf(links.filter((link) => link.only_guardian))).toEqual([ward.id]);
});

it("removes a serial only while it is unassigned and the school's own", async () => {
  const other = await backend.school();
  await school.giveBand(ward);
  const [spare] = school.spareSerials;
  const statuses = [];
  for (const serial of [spare.toLowerCase(), spare, ward.serial, other.spareSerials[0]])
    statuses.push((await staff.call(staffBandApi.remove, { params: { id: school.id, serial } })).status);
  expect(statuses).toEqual([204, 404, 422, 404]);
  expect(await other.staff.ok(staffBandApi.load, about(other, { serials: [spare] }))).toMatchObject({
    added: 1,
  });
});
