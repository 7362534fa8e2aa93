import { createHash } from 'node:crypto';
import { ROSTER_MAX_BYTES, rosterApi, XLSX_TYPE } from '@school-wallet/contract/staff';
import { managedSchool } from '../../domain/school/schools';
import type { BodyReader } from '../../platform/http/bodies';
import type { Router } from '../../platform/http/router';
import { findReplay } from '../../platform/idempotency/keys';
import { wholeList } from '../../platform/paging';
import { importRoster } from './import';
import { recentImports, standingSlips } from './records';
import { readRoster } from './review';

class RosterFile {
  constructor(
    readonly bytes: Buffer,
    readonly format: 'csv' | 'xlsx',
  ) {}

  /** A hash of the file, by which a repeated request is recognised. */
  toJSON(): string {
    return createHash('sha256').update(this.bytes).digest('base64url');
  }
}

const readFile: BodyReader = (bytes, contentType) =>
  new RosterFile(bytes, contentType.includes(XLSX_TYPE) ? 'xlsx' : 'csv');

export function rosterRoutes(router: Router): void {
  router.handle(
    rosterApi.upload,
    async (context, call) => {
      const { caller: staff, params, query: wishes } = call;
      const school = await managedSchool(context, staff, params.id);
      const claim = wishes.dry_run === 'true' ? undefined : router.claimOf(call);
      const repeat = claim && (await findReplay(context, claim));
      if (repeat) return repeat;
      const file = call.request.body as RosterFile;
      const roster = await readRoster(file.bytes, file.format, wishes.columns);
      return importRoster(context, { school, staff, roster, wishes, claim });
    },
    { bodyLimit: ROSTER_MAX_BYTES, bodyReader: readFile },
  );
  router.handle(rosterApi.recent, async (context, { caller, params }) =>
    wholeList(await recentImports(context, (await managedSchool(context, caller, params.id)).id)),
  );
  router.mutate(rosterApi.slips, async (context, { caller, params }) =>
    wholeList(
      await standingSlips(context, (await managedSchool(context, caller, params.id)).id, params.import_id),
    ),
  );
}
