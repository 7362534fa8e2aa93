import { accountApi, limitApi, tillApi } from '@school-wallet/contract';
import {
  staffAccountApi,
  staffReportApi,
  staffSchoolApi,
  staffSignInApi,
} from '@school-wallet/contract/staff';
import type { FastifyRequest } from 'fastify';
import { visibleStudent } from '../domain/account/access';
import { managedAccount } from '../domain/account/managed';
import { managedSchool } from '../domain/school/schools';
import { scopeOf } from '../domain/school/scope';
import { forLongWork } from '../platform/context';
import { createReportLine } from '../platform/database/reporting';
import { StreamedAnswer } from '../platform/http/answer';
import type { Router } from '../platform/http/router';
import { wholeList } from '../platform/paging';
import { auditTrail } from './audit-trail';
import { categorySplit } from './category-split';
import { describeAccount, describePhone, findAccounts, listClasses } from './directory';
import { createHomeReads } from './home';
import { reconcile } from './reconciliation';
import { statement } from './statement';
import { CSV_FILES } from './statement-csv';
import { todaysSales } from './till-sales';
import { countWaiting } from './waiting';

/** Fastify's own signal misses a caller who left before it was first read. */
const callerLeft = (request: FastifyRequest) =>
  request.socket.destroyed ? AbortSignal.abort() : request.signal;

export function reportRoutes(router: Router): void {
  const home = createHomeReads(router.context);
  const statementInTurn = createReportLine();

  router.handle(accountApi.me, (_, { caller }) => home.me(caller.id));
  router.handle(accountApi.wards, async (_, { caller }) => wholeList(await home.wards(caller.id)));
  router.handle(limitApi.categorySplit, async (context, { caller, params, query }) =>
    categorySplit(context, (await visibleStudent(context, caller, params.id)).wallet_id, query),
  );
  router.handle(tillApi.sales, (context, { caller, query }) => todaysSales(context, caller, query.cursor));

  router.handle(staffAccountApi.find, async (context, { caller, query }) =>
    findAccounts(context, await scopeOf(context, caller, query.school), query),
  );
  router.handle(staffAccountApi.classes, async (context, { caller, query }) =>
    wholeList(await listClasses(context, await scopeOf(context, caller, query.school))),
  );
  router.handle(staffAccountApi.get, (context, { caller, params }) =>
    describeAccount(context, caller, params.id),
  );
  router.handle(staffSignInApi.phone, async (context, { caller, params }) =>
    describePhone(context, caller.schoolId, await managedAccount(context, caller, params.id)),
  );
  router.handle(staffReportApi.waiting, async (context, { caller, query }) =>
    countWaiting(context, await scopeOf(context, caller, query.school)),
  );
  router.handle(staffReportApi.audit, async (context, { caller, query }) =>
    auditTrail(context, await scopeOf(context, caller, query.school), query),
  );

  router.handle(staffReportApi.statement, async (context, { caller, query, request }) => {
    const coverage = { ...query, scope: await scopeOf(context, caller, query.school) };
    return statementInTurn(context, callerLeft(request), (own) => statement(own, coverage));
  });
  router.handle(staffReportApi.statementCsv, async (context, { caller, params, query }) => {
    const coverage = { ...query, scope: await scopeOf(context, caller, query.school) };
    return new StreamedAnswer(
      'text/csv; charset=utf-8',
      CSV_FILES[params.sheet](forLongWork(context), coverage),
    );
  });
  router.handle(staffSchoolApi.reconcile, async (context, { caller, params, request }) =>
    reconcile(context, (await managedSchool(context, caller, params.id)).id, callerLeft(request)),
  );
  router.handle(staffSchoolApi.reconcileAll, (context, { request }) =>
    reconcile(context, null, callerLeft(request)),
  );
}
