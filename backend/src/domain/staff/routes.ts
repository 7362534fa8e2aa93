import {
  staffAccountApi,
  staffBandApi,
  staffMerchantApi,
  staffReportApi,
  staffSignInApi,
  staffTicketApi,
  staffTopUpApi,
  staffWalletApi,
} from '@school-wallet/contract/staff';
import { wholeList } from '../../common/paging';
import { asLongWork } from '../../common/context';
import type { Router } from '../../common/router';
import { issuePassword } from '../auth/passwords';
import { createMerchant, issueTillKey } from '../school/issuing';
import { managedSchool } from '../school/schools';
import { threadOf } from '../support/tickets';
import { suspendBand } from '../wristband/bands';
import { correctIdentity, describeAccount, issueAccount } from './accounts';
import { auditTrail } from './audit-trail';
import { addSerials, listBands } from './bands';
import { closeAccount } from './closing';
import { findAccounts, lockOpenAccount, managedAccount } from './directory';
import { linkGuardian, unlinkGuardian } from './links';
import { changePhone, describePhone, reissuePassword } from './lost-phone';
import { changeMerchant, listMerchants, managedMerchant, revokeTillKey } from './merchants';
import { scopeOf } from './scope';
import { countUnused, prepareUnusedSlips, reissueUnusedSlips } from './slips';
import { statement } from './statement';
import { statementCsv } from './statement-csv';
import { answerTicket, closeTicket, listTickets, managedTicket } from './tickets';
import { askAgain, findTopUps, markLookedInto, topUpStory } from './topups';
import { payOut, reverse, setWalletStatus, walletEntries } from './wallets';

function accountRoutes(router: Router): void {
  router.handle(staffAccountApi.find, async (context, { caller, query }) =>
    findAccounts(context, await scopeOf(context, caller, query.school), query),
  );
  router.handle(staffAccountApi.get, (context, { caller, params }) =>
    describeAccount(context, caller, params.id),
  );
  router.prepareAndMutate(
    staffAccountApi.issue,
    issuePassword,
    async (context, { caller, params, body }, temporary) =>
      issueAccount(context, await managedSchool(context, caller, params.id), body, temporary),
  );
  router.mutate(staffAccountApi.correct, async (context, { caller, params, body }) =>
    correctIdentity(context, await managedAccount(context, caller, params.id), body),
  );
  router.mutate(staffAccountApi.close, async (context, { caller, params }) =>
    closeAccount(context, await lockOpenAccount(context, caller, params.id)),
  );
  router.mutate(staffAccountApi.link, async (context, { caller, params, body }) =>
    linkGuardian(context, await lockOpenAccount(context, caller, params.id), body),
  );
  router.mutate(staffAccountApi.unlink, async (context, { caller, params }) =>
    unlinkGuardian(context, await managedAccount(context, caller, params.id), params.guardian_id),
  );
}

function signInRoutes(router: Router): void {
  router.handle(staffSignInApi.phone, async (context, { caller, params }) =>
    describePhone(context, caller.schoolId, await managedAccount(context, caller, params.id)),
  );
  router.mutate(staffSignInApi.changePhone, async (context, { caller, params, body }) =>
    changePhone(context, await lockOpenAccount(context, caller, params.id), body.phone),
  );
  router.prepareAndMutate(
    staffSignInApi.reissue,
    issuePassword,
    async (context, { caller, params }, temporary) =>
      reissuePassword(context, await lockOpenAccount(context, caller, params.id), temporary),
  );
  router.handle(staffSignInApi.countUnused, async (context, { caller, params }) =>
    countUnused(context, (await managedSchool(context, caller, params.id)).id),
  );
  router.prepareAndMutate(
    staffSignInApi.reissueUnused,
    async (context, { caller, params, body }) =>
      prepareUnusedSlips(context, (await managedSchool(context, caller, params.id)).id, body.cursor),
    (context, { caller, params }, prepared) => reissueUnusedSlips(context, caller, params.id, prepared),
  );
}

function moneyRoutes(router: Router): void {
  router.handle(staffWalletApi.transactions, async (context, { caller, params, query }) =>
    walletEntries(context, caller.schoolId, await managedAccount(context, caller, params.id), query),
  );
  router.mutate(staffWalletApi.setStatus, async (context, { caller, params, body }) =>
    setWalletStatus(context, await lockOpenAccount(context, caller, params.id), body.status),
  );
  router.mutate(staffWalletApi.payOut, async (context, { caller, params, body }) =>
    payOut(context, await managedAccount(context, caller, params.id), body.amount_minor, body.reason),
  );
  router.mutate(staffWalletApi.reverse, async (context, { caller, params, body }) =>
    reverse(context, await managedAccount(context, caller, params.id), body.reference, body.reason),
  );

  router.handle(staffTopUpApi.find, async (context, { caller, query }) =>
    findTopUps(context, await scopeOf(context, caller, query.school), caller, query),
  );
  router.handle(staffTopUpApi.get, (context, { caller, params }) => topUpStory(context, caller, params.id));
  router.prepareAndMutate(
    staffTopUpApi.askAgain,
    (context, { caller, params }) => askAgain(context, caller, params.id),
    (context, { caller, params }) => topUpStory(context, caller, params.id),
  );
  router.mutate(staffTopUpApi.markLookedInto, (context, { caller, params, body }) =>
    markLookedInto(context, caller, params.id, body.reason),
  );
}

function campusRoutes(router: Router): void {
  router.handle(staffMerchantApi.list, async (context, { caller, params }) =>
    wholeList(await listMerchants(context, (await managedSchool(context, caller, params.id)).id)),
  );
  router.mutate(staffMerchantApi.add, async (context, { caller, params, body }) =>
    createMerchant(context, { ...body, school_id: (await managedSchool(context, caller, params.id)).id }),
  );
  router.mutate(staffMerchantApi.change, async (context, { caller, params, body }) =>
    changeMerchant(context, await managedMerchant(context, caller, params.id), body),
  );
  router.mutate(staffMerchantApi.issueKey, async (context, { caller, params, body }) =>
    issueTillKey(context, (await managedMerchant(context, caller, params.id)).id, body.label),
  );
  router.mutate(staffMerchantApi.revokeKey, async (context, { caller, params }) =>
    revokeTillKey(context, await managedMerchant(context, caller, params.id), params.key_id),
  );

  router.handle(staffBandApi.list, async (context, { caller, params, query }) =>
    listBands(context, (await managedSchool(context, caller, params.id)).id, query),
  );
  router.mutate(staffBandApi.load, async (context, { caller, params, body }) =>
    addSerials(context, (await managedSchool(context, caller, params.id)).id, body.serials),
  );
  router.mutate(staffBandApi.suspend, async (context, { caller, params }) => {
    const student = await managedAccount(context, caller, params.id);
    return suspendBand(context, { fullName: student.school_name }, student);
  });
}

function ticketRoutes(router: Router): void {
  router.handle(staffTicketApi.list, async (context, { caller, query }) =>
    listTickets(context, await scopeOf(context, caller, query.school), caller, query),
  );
  router.handle(staffTicketApi.thread, async (context, { caller, params }) =>
    threadOf(context, await managedTicket(context, caller, params.id)),
  );
  router.mutate(staffTicketApi.answer, async (context, { caller, params, body }) =>
    answerTicket(context, await managedTicket(context, caller, params.id), body.body),
  );
  router.mutate(staffTicketApi.close, async (context, { caller, params }) =>
    closeTicket(context, await managedTicket(context, caller, params.id)),
  );
}

function reportRoutes(router: Router): void {
  router.handle(staffReportApi.statement, (outer, { caller, query }) =>
    asLongWork(outer, async (context) =>
      statement(context, { ...query, scope: await scopeOf(context, caller, query.school) }),
    ),
  );
  router.handle(staffReportApi.statementCsv, (outer, { caller, params, query }) =>
    asLongWork(outer, async (context) =>
      statementCsv(context, params.sheet, { ...query, scope: await scopeOf(context, caller, query.school) }),
    ),
  );
  router.handle(staffReportApi.audit, async (context, { caller, query }) =>
    auditTrail(context, await scopeOf(context, caller, query.school), query),
  );
}

export function staffRoutes(router: Router): void {
  for (const addRoutes of [
    accountRoutes,
    signInRoutes,
    moneyRoutes,
    campusRoutes,
    ticketRoutes,
    reportRoutes,
  ]) {
    addRoutes(router);
  }
}
