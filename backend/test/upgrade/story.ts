// Ten days at an invented school, played through a release's API so that it stores one of everything.
import { endpointOf } from '../support/examples';

const ROSTER = `admission_number,student_name,guardian_name,guardian_phone,relationship
R-001,Akosua Ɔbeng,Adwoa Ɔbeng,0240000811,mother
R-002,Kwesi Ɔbeng,Adwoa Ɔbeng,0240000811,mother
`;

/** A call that must succeed. `params` may be any object that holds the path's ids. */
const act = (client, route, params, body) => client.ok(endpointOf(route), { params, body });

export async function playStory(release) {
  const { at } = release;
  await at('2026-03-24T08:00Z');
  const scene = { ...release, ...(await enrol(release)), topUps: {}, repeats: [] };
  const { school, users } = scene;
  await moneyAndBands(scene);
  await troubledTopUps(scene);
  const sell = async (amount) => (await school.buy(users.ama, amount)).body.reference;
  const refund = (reference, amount_minor) =>
    keyed(scene, 'canteen', 'POST /terminal/refunds', { body: { reference, amount_minor } });
  const [lunch, snack, mistake] = [await sell(900), await sell(400), await sell(350)];

  await at('2026-03-25T12:00Z');
  await refund(lunch, 100); // On a later day of the same week.
  await officeWork(scene, mistake);

  await at('2026-03-30T12:00Z');
  await refund(lunch, 150); // In a later week of the same month.
  const mondayLunch = await sell(800);

  await at('2026-04-01T12:00Z');
  const wednesdayLunch = await sell(700);
  await refund(mondayLunch, 200); // In a later month of the same week.
  await refund(snack, 400); // In a later week and month.
  await tickets(scene);

  await at('2026-04-02T11:55Z');
  await refund(wednesdayLunch, 50);
  scene.topUps.expired = (await school.startTopUp(users.kofi, 1100)).body;
  scene.topUps.late = (await school.startTopUp(users.efua, 1200)).body;

  await at('2026-04-02T12:00Z');
  await extrasAndRequests(scene);
  const slips = await lastWrites(scene);
  const messages = await codesAndMessages(scene);
  return {
    dates: { from: '2026-03-24', to: '2026-04-02' },
    schoolId: school.id,
    pin: release.PIN,
    lostSerial: scene.lostSerial,
    spareSerial: school.spareSerials[0],
    sales: { partlyRefunded: { reference: lunch, left_minor: 650 }, reversed: { reference: mistake } },
    topUps: mapValues(scene.topUps, ({ id, amount_minor }) => ({ id, amount_minor })),
    slips,
    ...messages,
    ...(await signIns(scene)),
    repeats: scene.repeats,
  };
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** A write that the test sends again under the same Idempotency-Key. */
async function keyed(scene, as, route, input, expectedStatus = 200) {
  const key = `recorded-${scene.repeats.length}`;
  const sent = { ...input, key, body: input.file ? Buffer.from(input.file) : input.body };
  const { status, body } = await (scene.users[as] ?? scene.school[as]).call(endpointOf(route), sent);
  if (status !== expectedStatus) throw new Error(`${route}: ${status} ${JSON.stringify(body)}`);
  scene.repeats.push({ as, route, input: { ...input, key }, status, body });
  return body;
}

async function enrol({ backend, createSchool, userAt, supportOf }) {
  const school = await createSchool(backend.url, { wards: 4 });
  const away = await createSchool(backend.url, { wards: 1 });
  const [ama, kofi, yaa, yaw] = school.wards;
  const aunt = { role: 'guardian', full_name: 'Esi Sample', phone: '0240000810' };
  const slip = await act(school.staff, 'POST /admin/schools/:id/accounts', school, aunt);
  const [efua, kwame, esi] = [
    school.guardian,
    school.otherGuardian,
    userAt(backend.url, { ...aunt, ...slip }),
  ];
  const link = (staff, ward, { account_id }) =>
    act(staff, 'POST /admin/accounts/:id/guardians', ward, { account_id, relationship: 'aunt' });
  await link(school.staff, yaa, esi);
  await act(school.staff, 'PUT /admin/accounts/:id/phone', yaa, { phone: esi.phone });
  await link(away.staff, away.ward, efua); // An invitation, which stays unanswered.
  return {
    school,
    away,
    support: await supportOf(backend),
    users: { efua, kwame, esi, ama, kofi, yaa, yaw },
  };
}

async function moneyAndBands(scene) {
  const { school } = scene;
  const { efua, kwame, esi, ama, kofi, yaa, yaw } = scene.users;
  await school.setPolicy({ min_topup_minor: 200, max_topup_minor: 150_000 });
  scene.topUps.credited = await school.fund(efua, 30_000);
  await school.equip(ama, 20_000, { daily_minor: 2000, weekly_minor: 8000, monthly_minor: 25_000 });
  await school.equip(kofi, 6000, { daily_minor: 1000 });
  await school.fund(yaw, 2500);
  await school.giveBand(yaa);
  const fromAunt = { target_wallet_id: yaa.wallet_id, network: 'telecel', msisdn: '0201234002' };
  const gift = await act(esi, 'POST /topups', {}, { ...fromAunt, amount_minor: 4000 });
  await school.answerPrompt(gift, 'approve');

  scene.lostSerial = kofi.serial;
  await act(kofi, 'POST /wards/:id/wristband/missing', kofi);
  await act(efua, 'POST /wards/:id/wristband/lost', kofi);
  await school.giveBand(kofi);
  await act(efua, 'POST /wards/:id/wristband/suspend', yaa);
  await act(kwame, 'PUT /wards/:id/blocked-categories', kofi, { categories: ['supplies'] });
  await act(kwame, 'PATCH /me', {}, { sms_alerts: false, push_token: 'invented-push-token' });
  await act(efua, 'POST /momo-numbers', {}, { network: 'mtn', msisdn: '0241234002', label: 'Shop phone' });
  await keyed(scene, 'efua', 'POST /transfers', {
    body: { ward_id: ama.id, amount_minor: 1500, note: `Ama's "ɛkɔm" money 😀`, password: efua.password },
  });
}

/** The next move of the clock, by more than a day, settles those that the network never answers for. */
async function troubledTopUps({ backend, school, users, topUps }) {
  const network = backend.context.momo.airteltigo;
  const usualAnswer = network.queryStatus;
  const answersByAmount = {
    501: { state: 'not_found' },
    502: { state: 'success', mismatch: 'GHS 50.20' },
    503: { state: 'success', networkTransactionId: 'INVENTED-503' },
  };
  network.queryStatus = async (request) => answersByAmount[request.amountMinor] ?? usualAnswer(request);
  network.queriesPerSecond = 50;
  for (const [name, amount, ...outcomes] of [
    ['neverReceived', 501],
    ['mismatched', 502, 'approve'],
    ['contradicted', 503, 'approve', 'decline'],
    ['declined', 504, 'decline'],
    ['unknown', 505],
    ['lookedInto', 506],
  ]) {
    const from = { network: 'airteltigo', msisdn: '0271234002' };
    topUps[name] = (await school.startTopUp(users.ama, amount, from)).body;
    for (const outcome of outcomes) await school.answerPrompt(topUps[name], outcome);
  }
}

async function officeWork(scene, mistake) {
  const { staff, bookshop } = scene.school;
  const { esi, ama, yaa, yaw } = scene.users;
  await keyed(scene, 'staff', 'POST /admin/accounts/:id/reversals', {
    params: { id: ama.id },
    body: { reference: mistake, reason: 'Charged twice' },
  });
  await keyed(scene, 'staff', 'POST /admin/accounts/:id/payouts', {
    params: { id: yaw.id },
    body: { amount_minor: 2500, reason: 'Left the school' },
  });
  await act(staff, 'POST /admin/accounts/:id/close', yaw);
  await act(staff, 'DELETE /admin/accounts/:id/guardians/:guardian_id', { id: yaa.id, guardian_id: esi.id });
  await act(staff, 'PUT /admin/accounts/:id/wallet', yaa, { status: 'frozen' });
  await act(staff, 'POST /admin/topups/:id/looked-into', scene.topUps.lookedInto, { reason: 'Never paid' });
  const spare = await act(staff, 'POST /admin/merchants/:id/till-keys', bookshop, { label: 'Mislaid' });
  await act(staff, 'DELETE /admin/merchants/:id/till-keys/:key_id', { id: bookshop.id, key_id: spare.id });
  scene.revokedTillKey = spare.key;
}

async function tickets({ school: { staff }, users: { efua }, topUps }) {
  const open = (subject, txn_reference) =>
    act(efua, 'POST /tickets', {}, { subject, category: 'payment', message: 'Please\nhelp.', txn_reference });
  const answered = await open('Where is my top-up?', topUps.unknown.reference);
  await act(staff, 'POST /admin/tickets/:id/messages', answered, { body: "We're asking the network." });
  await act(staff, 'POST /admin/tickets/:id/close', await open('Charged twice'));
}

async function extrasAndRequests({ school, users: { efua, kwame, ama, kofi } }) {
  const refusal = async (ward, amount) => ({
    id: ward.id,
    decline_id: (await school.buy(ward, amount)).body.error.details.decline_id,
  });
  const grant = (period, amount_minor) => act(efua, 'POST /wards/:id/extras', ama, { period, amount_minor });
  await grant('monthly', 3000);
  const [withdrawn] = (await act(efua, 'GET /wards/:id/extras', ama)).items;
  await act(efua, 'DELETE /wards/:id/extras/:extra_id', { id: ama.id, extra_id: withdrawn.id });
  await grant('weekly', 1000);
  await act(kwame, 'POST /wards/:id/declines/:decline_id/allow', await refusal(ama, 2300));
  await school.buy(ama, 2300);
  await grant('daily', 500);
  await act(ama, 'POST /wards/:id/declines/:decline_id/ask', await refusal(ama, 1200));

  const refused = await refusal(kofi, 1500);
  await act(kofi, 'POST /wards/:id/declines/:decline_id/ask', refused);
  await act(efua, 'POST /wards/:id/declines/:decline_id/refuse', refused);
}

/** Made last, because a key that moved no money is kept for only a week. Answers the roster's slips. */
async function lastWrites(scene) {
  const { school, PIN: pin } = scene;
  const { efua, ama, kofi } = scene.users;
  const charge = (body, status) => keyed(scene, 'canteen', 'POST /terminal/purchases', { body }, status);
  await charge({ serial: kofi.serial, pin, amount_minor: 250 });
  await charge({ serial: kofi.serial, pin: '0000', amount_minor: 250 }, 422);
  await keyed(scene, 'kofi', 'POST /purchases', {
    body: { merchant_id: school.canteen.id, amount_minor: 150, password: kofi.password },
  });
  scene.topUps.awaiting = await keyed(scene, 'efua', 'POST /topups', {
    body: { target_wallet_id: ama.wallet_id, network: 'mtn', msisdn: '0241234002', amount_minor: 5000 },
  });

  // Settled before it arrives, and so cancelled.
  await act(efua, 'POST /payments/settle', {}, { key: `recorded-${scene.repeats.length}` });
  const delayed = { ward_id: kofi.id, amount_minor: 700, password: efua.password };
  await keyed(scene, 'efua', 'POST /transfers', { body: delayed }, 422);

  const { slips } = await keyed(scene, 'staff', 'POST /admin/schools/:id/roster', {
    params: { id: school.id },
    headers: { 'content-type': 'text/csv' },
    file: ROSTER,
  });
  return slips.map(({ account_id, password }) => ({ account_id, password }));
}

async function codesAndMessages({ backend, recoveryOf, school, away, users, topUps }) {
  const recovery = recoveryOf(backend.url, users.kwame);
  const resetCode = await recovery.getCode();
  const [guess] = await recovery.guessWrong(1, resetCode);
  for (let count = 0; count < 5; count += 1) await recoveryOf(backend.url, away.guardian).logIn('wrong');

  const waitingSms = await new Promise((resolve, reject) => {
    backend.context.sms.send = async ({ to, text }) => {
      resolve({ to, body: text });
      return { state: 'retry', detail: 'The gateway is down.' };
    };
    school.answerPrompt(topUps.late, 'approve').catch(reject);
  });
  return { reset: { code: resetCode, tries_left: guess.body.error.details.tries_left }, waitingSms };
}

/** Everyone's sign-in, and a bearer token for each caller. */
async function signIns({ school, away, support, users, revokedTillKey }) {
  const { nobody } = school;
  const people = mapValues(
    { ...users, lockedOut: away.guardian, invited: away.ward },
    ({ id, account_id, password, wallet_id, serial }) => ({ id, account_id, password, wallet_id, serial }),
  );
  const staff = mapValues({ staff: school.staff, support }, ({ username, password }) => ({
    username,
    password,
  }));
  const tokens = {
    canteen: school.canteen.terminal_key,
    bookshop: school.bookshop.terminal_key,
    revokedTill: revokedTillKey,
  };
  const logIn = (name) => act(nobody, 'POST /auth/login', {}, people[name]);
  for (const name of ['kwame', 'esi', 'ama', 'kofi']) tokens[name] = (await logIn(name)).access_token;
  for (const name of Object.keys(staff))
    tokens[name] = (await act(nobody, 'POST /admin/login', {}, staff[name])).access_token;

  const first = await logIn('efua');
  const { access_token, refresh_token } = await act(nobody, 'POST /auth/refresh', {}, first);
  tokens.efua = access_token;
  Object.assign(people.efua, { refresh_token, device_key: first.device_key });
  return { people, staff, tokens };
}
