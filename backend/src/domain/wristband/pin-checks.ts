import { plainRefusal, type Refusal, type Wristband } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context';
import { defineListRead } from '../../platform/database/reads';
import { asJson } from '../../platform/database/sql';
import { notify } from '../notification/notify';
import { queueSmsAlerts } from '../notification/sms-alerts';
import { smsName } from '../notification/sms-text';
import { hashPin } from './bands';

const WRONG_PINS_BEFORE_SUSPENSION = 5;
const NEEDS_PIN = 'This band needs a new PIN. A guardian can set one in the app.';

interface Band extends Wristband {
  student_id: string;
  pin_hash: string | null;
  wrong_pins: number;
}

type BandRow = [
  serial: string,
  status: Band['status'],
  studentId: string,
  pinHash: string | null,
  wrongPins: number,
];

function toBand([serial, status, student_id, pin_hash, wrong_pins]: BandRow): Band {
  return { serial, status, student_id, pin_hash, wrong_pins };
}

/** Those of these bands that somebody wears, by serial. */
export function wornBands(serials: Expression<string[]>) {
  const query = sql<BandRow>`
    select json_build_array(serial, status, student_id, pin_hash, wrong_pins) from wristbands
    where serial = any(${serials}) and student_id is not null`;
  return defineListRead(query, (rows) => new Map(rows.map((row) => [row[0], toBand(row)])));
}

/** The bands presented at tills in one transaction, with the wrong PINs counted against them so far. */
export class PinChecks {
  private readonly changed = new Set<Band>();

  constructor(
    private readonly context: TransactionContext,
    private readonly bands: ReadonlyMap<string, Band>,
  ) {}

  studentOf(serial: string): string | undefined {
    return this.bands.get(serial)?.student_id;
  }

  /**
   * Why the band or its PIN is refused, if it is. The caller must have locked the student's wallet. A till that the
   * student's school has not approved may neither learn whether a PIN is right nor suspend the band with wrong ones.
   */
  check(serial: string, pin: string, till: { approved: boolean }): Refusal | undefined {
    const band = this.bands.get(serial);
    if (band?.status !== 'active') return plainRefusal('band_not_active');
    if (!till.approved) return undefined;
    if (band.pin_hash === null) return { ...plainRefusal('band_not_active'), message: NEEDS_PIN };
    const wrongPins = hashPin(this.context, serial, pin) === band.pin_hash ? 0 : band.wrong_pins + 1;
    if (wrongPins !== band.wrong_pins) this.changed.add(band);
    band.wrong_pins = wrongPins;
    if (wrongPins === 0) return undefined;

    const left = WRONG_PINS_BEFORE_SUSPENSION - wrongPins;
    if (left <= 0) band.status = 'suspended';
    const consequence =
      left > 0
        ? `${left} ${left === 1 ? 'try' : 'tries'} left.`
        : 'The band is now suspended until a guardian resumes it.';
    return { ...plainRefusal('wrong_pin'), message: `Wrong band PIN. ${consequence}` };
  }

  async save(nameOf: (studentId: string) => string): Promise<void> {
    if (this.changed.size === 0) return;
    const bands = [...this.changed];
    await sql`
      update wristbands set status = band.status, wrong_pins = band.wrong_pins
      from json_to_recordset(${asJson(bands)}) as band(serial text, status text, wrong_pins integer)
      where wristbands.serial = band.serial`.execute(this.context.db);
    for (const { status, student_id } of bands) {
      if (status === 'suspended') await announceSuspension(this.context, student_id, nameOf(student_id));
    }
  }
}

async function announceSuspension(context: Context, studentId: string, name: string): Promise<void> {
  const notice = {
    kind: 'band_suspended',
    body: 'The wrong PIN was entered five times in a row. A guardian can resume the band.',
    subject: { ward_id: studentId },
  } as const;
  await notify(context, [
    { ...notice, to: { user: studentId }, title: 'Your band was suspended' },
    { ...notice, to: { guardiansOf: studentId }, title: `${name}'s band was suspended` },
  ]);
  await queueSmsAlerts(context, {
    to: { guardiansOf: studentId },
    kind: 'band_suspended',
    sentences: [
      `${smsName(name)}'s band was suspended after five wrong PINs.`,
      'It cannot pay until you resume it in the app.',
      'The money is safe.',
    ],
  });
}
