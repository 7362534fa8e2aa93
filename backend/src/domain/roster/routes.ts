import { createHash } from 'node:crypto';
import { ROSTER_MAX_BYTES, rosterApi, XLSX_TYPE } from '@school-wallet/contract/staff';
import type { FastifyInstance } from 'fastify';
import { findReplay } from '../../common/idempotency';
import { wholeList } from '../../common/paging';
import type { Router } from '../../common/router';
import { managedSchool } from '../school/schools';
import { importRoster } from './import';
import { recentImports, standingSlips } from './records';
import { readRoster } from './review';

class RosterFile {
  constructor(
    readonly bytes: Buffer,
    readonly format: 'csv' | 'xlsx',
  ) {}

  /** What stands for the file when requests are compared. */
  toJSON(): string {
    return createHash('sha256').update(this.bytes).digest('base64url');
  }
}

function acceptFiles(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(null, new RosterFile(bytes, request.headers['content-type']?.includes(XLSX_TYPE) ? 'xlsx' : 'csv')),
  );
}

function uploadRoute(router: Router): void {
  router.handle(
    rosterApi.upload,
    async (context, { caller: staff, params, query: wishes, request }) => {
      const school = await managedSchool(context, staff, params.id);
      const claim = wishes.dry_run === 'true' ? undefined : router.claimOf(request);
      const repeat = claim && (await findReplay(context, claim));
      if (repeat) return repeat;
      const file = (request.body as RosterFile | undefined) ?? new RosterFile(Buffer.alloc(0), 'csv');
      const roster = await readRoster(file.bytes, file.format);
      return importRoster(context, { school, staff, roster, wishes, claim });
    },
    { bodyLimit: ROSTER_MAX_BYTES },
  );
}

export function rosterRoutes(router: Router): void {
  // In a scope of its own, so that no other call accepts a file.
  void router.app.register(async (scope) => {
    acceptFiles(scope);
    uploadRoute(router.within(scope));
  });
  router.handle(rosterApi.recent, async (context, { caller, params }) =>
    wholeList(await recentImports(context, (await managedSchool(context, caller, params.id)).id)),
  );
  router.mutate(rosterApi.slips, async (context, { caller, params }) =>
    wholeList(
      await standingSlips(context, (await managedSchool(context, caller, params.id)).id, params.import_id),
    ),
  );
}
