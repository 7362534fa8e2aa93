// Every write that a user can make. A row gives:
//
// open    goes to its screen and fills in the form
// taps    the labels to tap, of which the last one sends
// apply   changes what the server's reads answer, and gives the write's own answer
// shows   words that are on screen only once it is done; or `hides`, words that then go; or `checks`, a choice then on
// next    the control that then takes the place of the one tapped
//
// isHarmlessTwice  it keeps no key, because a second changes nothing that the user has
// isSentAgain      its key cannot be settled, so the user learns the outcome by tapping again
// needsNoAnswer    it is done on the phone, whatever becomes of the call
import { goTo, openApp, press, serve, startApp, tokens } from './app';
import { auntsNumber, canteen, fill, ownNumber, pick, review, ticket } from './forms';
import { decline, limitsOf, openAsStudent, openWard, serveWard, WARD, wardWith } from './limits';
import { guardian, notification, page, student, topUp, transaction, uuid, ward } from './samples';
import { noAnswer, server } from './server';

const serving = (reads) => Object.entries(reads).forEach(([path, body]) => server.on(`GET ${path}`, body));
const changing =
  (reads, answer = undefined) =>
  () => {
    serving(reads);
    return answer;
  };
const opening =
  (name, params, reads = {}, fields = {}) =>
  async () => {
    await openApp(guardian, () => {
      serveWard(wardWith());
      serving(reads);
    });
    await goTo(name, params);
    await fill(fields);
  };
const openingSheet = (open, opener, fields) => async () => {
  await open();
  await press(opener);
  await fill(fields);
};
const ofWard = { wardId: ward.id };
const wards = (changes) => ({ '/wards': page([{ ...wardWith(), ...changes }]) });

const paid = transaction();
const receipt = {
  apply: changing({ [`/transactions/${paid.id}`]: paid }, paid),
  shows: /went through$|^SW7K2M9QX4$/,
};
const expired = { ...topUp, status: 'expired' };
const older = { ...expired, id: uuid(301), amount_minor: 700, reference: 'SW5T8N2PQ7' };

const PAYMENTS = {
  'POST /topups': {
    open: opening(
      'TopUp',
      undefined,
      { '/networks': { available: ['mtn'] }, '/momo-numbers': page([]) },
      { Amount: '50' },
    ),
    taps: ['Top up GHS 50.00'],
    apply: changing({ '/topups': page([topUp]), [`/topups/${topUp.id}`]: topUp }, topUp),
    shows: /reached us$|^Approve the prompt/,
  },
  'POST /transfers': {
    open: () => opening('Send', undefined, {}, { Amount: '9' })().then(() => review('Send GHS 9.00')),
    taps: ['Send GHS 9.00'],
    ...receipt,
  },
  'POST /purchases': {
    async open() {
      serving({ '/merchants': page([canteen]) });
      await openAsStudent();
      await goTo('Pay');
      await fill({ Amount: '2' });
      await pick('Pay to', canteen.id);
      await review('Pay GHS 2.00');
    },
    taps: ['Pay GHS 2.00'],
    ...receipt,
  },
  [`POST /topups/${topUp.id}/dismiss`]: {
    open: opening('Tabs', undefined, { '/topups': page([expired, older]) }),
    taps: ['Dismiss GHS 50.00 top-up for Kofi'],
    apply: changing({ '/topups': page([older]) }, expired),
    hides: 'GHS 50.00 top-up for Kofi',
    next: 'Dismiss GHS 7.00 top-up for Kofi',
  },
};

const extra = (n, amount_minor) => ({
  id: uuid(n),
  period: 'daily',
  amount_minor,
  granted_by_name: guardian.full_name,
  created_at: guardian.created_at,
  lapses_at: ward.spending.daily.resets_at,
});
const raised = wardWith({ daily: { limitMinor: 1500 } });
const blocked = limitsOf(wardWith(), 2, { blocked: ['other'] });

const LIMITS = {
  [`PUT ${WARD}/limits`]: {
    open: opening('LimitsEditor', ofWard, {}, { 'Daily limit': '15' }),
    taps: ['Save limits'],
    apply: changing({ ...wards(raised), [`${WARD}/limits`]: limitsOf(raised, 2) }, limitsOf(raised, 2)),
    hides: 'Save limits',
  },
  [`PUT ${WARD}/categories/other`]: {
    open: opening('LimitsEditor', ofWard),
    taps: ['Blocked'],
    apply: changing({ [`${WARD}/limits`]: blocked }, blocked),
    checks: ['radio', 'Blocked'],
  },
  [`PUT ${WARD}/low-balance`]: {
    open: openingSheet(opening('WardDetail', ofWard), /^Low-balance warning/, { 'Warn below': '30' }),
    taps: ['Warn below GHS 30.00'],
    apply: changing(wards({ low_balance_minor: 3000 }), { threshold_minor: 3000 }),
    hides: 'Warn below GHS 30.00',
  },
  [`POST ${WARD}/extras`]: {
    open: openingSheet(opening('WardDetail', ofWard), 'Allow extra', { 'Extra amount': '5' }),
    taps: ['Allow GHS 5.00 extra'],
    apply: changing({ [`${WARD}/extras`]: page([extra(501, 500)]) }, { spending: ward.spending }),
    hides: 'Allow GHS 5.00 extra',
  },
  [`DELETE ${WARD}/extras/${uuid(501)}`]: {
    open: opening('WardDetail', ofWard, { [`${WARD}/extras`]: page([extra(501, 500), extra(502, 300)]) }),
    taps: ['Withdraw GHS 5.00 extra today'],
    apply: changing({ [`${WARD}/extras`]: page([extra(502, 300)]) }, { spending: ward.spending }),
    hides: 'GHS 5.00 extra today',
    next: 'Withdraw GHS 3.00 extra today',
  },
};

const MATTER = `${WARD}/declines/${decline().id}`;
const PURCHASE = "Kofi's GHS 5.00 at Canteen";
const matter = (state) =>
  decline({
    state,
    can_ask: state === 'refused',
    ...(state === 'allowed' && { can_allow: false, still_refused_by: null }),
  });
const listing = (state) => ({ [`${WARD}/declines`]: page([matter(state)]) });

const MATTERS = {
  [`POST ${MATTER}/ask`]: {
    open: () => openAsStudent(wardWith(), { declines: [matter('refused')] }),
    taps: ['Ask a guardian to allow it'],
    apply: changing(listing('asked'), matter('asked')),
    shows: 'Asked, waiting for an answer',
  },
  [`POST ${MATTER}/allow`]: {
    open: opening('Declines', ofWard, listing('asked')),
    taps: [`Allow ${PURCHASE}`],
    apply: changing(listing('allowed'), {
      decline: matter('allowed'),
      spending: ward.spending,
      balance_short_minor: 0,
      still_refused_by: null,
    }),
    shows: /^Allowed by/,
    next: `Withdraw the approval of ${PURCHASE}`,
  },
  [`POST ${MATTER}/refuse`]: {
    open: opening('Declines', ofWard, listing('asked')),
    taps: [`No to ${PURCHASE}`],
    apply: changing(listing('denied'), matter('denied')),
    shows: /said no$/,
    next: `Allow anyway ${PURCHASE}`,
  },
  [`DELETE ${MATTER}/allow`]: {
    open: opening('Declines', ofWard, listing('allowed')),
    taps: [`Withdraw the approval of ${PURCHASE}`],
    apply: changing(listing('withdrawn'), matter('withdrawn')),
    shows: /^Approval withdrawn by/,
    next: `Allow again ${PURCHASE}`,
  },
};

const BAND = `POST ${WARD}/wristband`;
const band = (changes) => ({ ...wardWith().wristband, ...changes });
const bandChange = (from, to) => ({
  open: () => openWard('Wristband', { ...wardWith(), wristband: band(from) }),
  apply: changing(wards({ wristband: band(to) }), band(to)),
});
const MISSING = { reported_missing: true };

const BANDS = {
  [`${BAND}/suspend`]: {
    ...bandChange({}, { status: 'suspended' }),
    taps: ['Suspend'],
    shows: 'Band suspended',
    next: 'Resume',
  },
  [`${BAND}/resume`]: {
    ...bandChange({ status: 'suspended' }),
    taps: ['Resume'],
    shows: 'Band active',
    next: 'Suspend',
  },
  [`${BAND}/lost`]: {
    ...bandChange({}, { status: 'lost' }),
    taps: ['Report lost', 'Report lost'],
    shows: 'Band lost',
  },
  [`${BAND}/found`]: {
    ...bandChange(MISSING),
    taps: ['It has been found'],
    shows: 'Band active',
    next: 'Suspend',
  },
  [`${BAND}/pin`]: {
    open: openingSheet(opening('Wristband', ofWard), 'Set a new PIN', { 'New band PIN': '0719' }),
    taps: ['Save PIN'],
    apply: () => band(),
    hides: 'Save PIN',
  },
  [`${BAND}/activate`]: {
    ...bandChange({}, { serial: 'NEWB234567' }),
    open: opening('ActivateBand', ofWard, {}, { 'Band serial': 'NEWB234567', 'Band PIN': '0719' }),
    taps: ['Activate'],
    hides: 'Activate',
  },
  [`${BAND}/missing`]: {
    open: () => openAsStudent(),
    taps: ['I lost my band', 'Tell them'],
    apply: changing({ '/me': { ...student, wristband: band(MISSING) } }, ticket),
    shows: 'Your guardians and the school have been told',
  },
};

const numbers = (...saved) => ({ '/momo-numbers': page(saved) });
const openNumbers = (...saved) => opening('SavedNumbers', undefined, numbers(...saved));
const invitation = {
  ward_id: ward.id,
  ward_name: ward.full_name,
  school_name: 'Lakeside JHS',
  relationship: 'Aunt',
};
const thread = (...messages) => ({ [`/tickets/${ticket.id}`]: { ...ticket, messages } });
const reply = {
  id: uuid(510),
  ticket_id: ticket.id,
  author: 'user',
  body: 'Any news?',
  created_at: ticket.created_at,
};
const inbox = (read) => ({
  '/notifications': page([notification(1, { read })]),
  '/notifications/unread': { count: read ? 0 : 1, latest: [] },
});

const ACCOUNT = {
  [`POST ${WARD}/invitation`]: {
    open: opening('Tabs', undefined, {
      '/me': { ...guardian, invitations: [invitation] },
      '/wards': page([]),
    }),
    taps: ['Accept'],
    apply: changing({ '/me': guardian, ...wards() }),
    shows: ward.full_name,
  },
  'PATCH /me': {
    open: opening('Tabs', { screen: 'Profile' }),
    taps: ['SMS for large purchases'],
    apply: changing({ '/me': { ...guardian, sms_over_half: true } }),
    checks: ['switch', 'SMS for large purchases'],
    next: 'SMS for large purchases',
  },
  'POST /momo-numbers': {
    open: openingSheet(openNumbers(ownNumber), 'Add a number', { 'MoMo number': auntsNumber.msisdn }),
    taps: ['Save number'],
    apply: changing(numbers(ownNumber, auntsNumber), auntsNumber),
    hides: 'Save number',
  },
  [`POST /momo-numbers/${auntsNumber.id}/default`]: {
    open: openNumbers(ownNumber, auntsNumber),
    taps: ['Make default: 020 111 2222'],
    apply: changing(numbers(auntsNumber, ownNumber)),
    shows: 'Make default: 024 123 4567',
    next: 'Make default: 024 123 4567',
  },
  [`DELETE /momo-numbers/${auntsNumber.id}`]: {
    open: openNumbers(ownNumber, auntsNumber),
    taps: ['Delete 020 111 2222', 'Delete'],
    apply: changing(numbers(ownNumber)),
    hides: '020 111 2222',
  },
  'POST /tickets': {
    open: opening('NewTicket', undefined, {}, { Subject: ticket.subject, Message: 'Please look.' }),
    taps: ['Send ticket'],
    apply: changing({ '/tickets': page([ticket]) }, ticket),
    shows: ticket.subject,
  },
  [`POST /tickets/${ticket.id}/messages`]: {
    open: opening('Ticket', { ticketId: ticket.id }, thread(), { 'Your reply': reply.body }),
    taps: ['Send reply'],
    apply: changing(thread(reply), reply),
    shows: reply.body,
  },
  'POST /notifications/read': {
    open: opening('Notifications', undefined, inbox(false)),
    taps: ['Mark all as read'],
    apply: changing(inbox(true)),
    hides: 'Mark all as read',
    isHarmlessTwice: true,
  },
};

const signedOut = (name, params, fields) => async () => {
  serve();
  await startApp();
  await goTo(name, params);
  await fill(fields);
};
const ofAccount = { accountId: guardian.account_id };
const CODE = { '6-digit code': '004217' };
const NEW_PASSWORD = { 'New password': 'my own 77 words' };
const resetting = (codeAnswer, fields) => () => {
  server.on('POST /auth/check-code', codeAnswer);
  return signedOut('ResetPassword', ofAccount, fields)();
};
const unsettled = { isSentAgain: true, apply: () => undefined };

const ENTRY = {
  'POST /auth/login': {
    ...unsettled,
    open: signedOut('Login', undefined, { 'Account ID': guardian.account_id, Password: 'secret123' }),
    taps: ['Log in'],
    apply: () => ({
      ...tokens(1),
      device_key: 'device-key',
      known_device_token: 'known',
      user_id: guardian.id,
      role: guardian.role,
      must_change_password: false,
    }),
    shows: 'Hello, Akosua',
    isHarmlessTwice: true,
  },
  'POST /auth/account-ids': {
    ...unsettled,
    open: signedOut('FindId', undefined, { 'Phone number': guardian.phone }),
    taps: ['Send my ID'],
    apply: () => ({ resend_in_s: 60 }),
    shows: 'Enter the ID from the SMS',
  },
  'POST /auth/forgot': {
    ...unsettled,
    open: signedOut('ForgotPassword', ofAccount, {}),
    taps: ['Send code'],
    apply: () => ({ expires_in_s: 600, resend_in_s: 60 }),
    shows: 'Enter the code',
  },
  'POST /auth/check-code': {
    ...unsettled,
    open: resetting(noAnswer, CODE),
    taps: ['Check the code'],
    shows: 'Choose a new password',
  },
  'POST /auth/reset': {
    ...unsettled,
    open: resetting(undefined, { ...CODE, ...NEW_PASSWORD }),
    taps: ['Save password'],
    shows: /^Your password was changed/,
  },
  'POST /auth/change-password': {
    ...unsettled,
    open: opening('ChangePassword', undefined, {}, { 'Current password': 'secret123', ...NEW_PASSWORD }),
    taps: ['Save password'],
    shows: 'Password changed',
  },
  'POST /auth/logout': {
    open: opening('Tabs', { screen: 'Profile' }),
    taps: ['Log out', 'Log out'],
    apply: () => undefined,
    shows: 'Log in',
    needsNoAnswer: true,
  },
};

export const WRITES = { ...PAYMENTS, ...LIMITS, ...MATTERS, ...BANDS, ...ACCOUNT, ...ENTRY };
