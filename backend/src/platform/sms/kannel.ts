import { toInternationalDigits } from '@school-wallet/contract';
import { HttpClient, type HttpAnswer, type HttpCall } from '../http-client';
import { deliveryReportPath, type SmsGateway } from './gateway';

interface KannelOptions {
  /** smsbox's address, without a path. */
  url: string;
  username: string;
  password: string;
  /** The sender name registered with the networks. */
  sender: string;
  /** Where Kannel reaches this server. */
  reportUrl: string;
  timeoutMs?: number;
}

/** Delivered (1), not delivered (2) and rejected (16). An expired message counts as not delivered. */
const REPORTED_EVENTS = 1 + 2 + 16;
const BUSY_TRIES = 4;
const BUSY_PAUSE_MS = 100;

const SEND_PATH = '/cgi-bin/sendsms';

/** "Queued for later delivery" is among them: sending that again would deliver it twice. */
const TAKEN = /^(0: Accepted for delivery|3: Queued for later delivery|Sent\.)/;
const BUSY = 'Temporal failure';
const NO_RECIPIENT = 'Missing receiver';
const WRONG_PASSWORD = 'Authorization failed';
const NOT_TAKEN = [
  BUSY,
  NO_RECIPIENT,
  WRONG_PASSWORD,
  'Not routable',
  'Unknown request',
  'Sender missing',
  'Number(s) has/have been denied',
];

/** Only Kannel's own fixed phrases are believed, or kept for staff. Any other body might be a proxy quoting our request. */
const refusalIn = ({ text }: HttpAnswer) => NOT_TAKEN.find((phrase) => text.startsWith(phrase));
const describe = (answer: HttpAnswer) => `HTTP ${answer.status} ${refusalIn(answer) ?? ''}`.trim();

export interface KannelGateway extends SmsGateway {
  /** Tries the address and the password, and sends nothing. Answers what is wrong, if anything is. */
  findFault(): Promise<{ detail: string; settings: string[] } | undefined>;
}

/** Sends by POST, which keeps the password and the text out of the URL. */
export function createKannelGateway(options: KannelOptions): KannelGateway {
  const http = new HttpClient(options.url, options.timeoutMs);
  const headers = {
    'Content-Type': 'text/plain; charset=UTF-8',
    'X-Kannel-Username': options.username,
    'X-Kannel-Password': options.password,
    'X-Kannel-From': options.sender,
  };

  // Kannel is set to keep no queue, so in a burst it answers 503 until the link has taken the message before.
  async function submit(call: HttpCall) {
    for (let tries = 1; ; tries++) {
      const answer = await http.call(SEND_PATH, call);
      if (!answer.answered || refusalIn(answer) !== BUSY || tries === BUSY_TRIES) return answer;
      await http.pause(Math.random() * BUSY_PAUSE_MS * tries);
    }
  }

  return {
    async send({ id, to, text, validMinutes }) {
      // Kannel reads a space in the recipient as the start of another recipient.
      if (!/^0\d{9}$/.test(to)) return { state: 'refused', detail: 'The number is not ten digits' };

      const answer = await submit({
        method: 'POST',
        headers: {
          ...headers,
          'X-Kannel-To': toInternationalDigits(to),
          'X-Kannel-Coding': '0',
          'X-Kannel-Validity': String(validMinutes),
          'X-Kannel-DLR-Mask': String(REPORTED_EVENTS),
          'X-Kannel-DLR-Url': `${options.reportUrl}${deliveryReportPath(id)}?event=%d`,
        },
        body: text,
      });
      if (!answer.answered)
        return { state: answer.neverConnected ? 'retry' : 'unknown', detail: answer.detail };
      if (answer.status === 202 && TAKEN.test(answer.text)) return { state: 'sent' };

      const detail = describe(answer);
      if (!refusalIn(answer)) return { state: 'unknown', detail };
      // Only a 400 is about this message. A wrong password or route can be mended while the message still matters.
      return { state: answer.status === 400 ? 'refused' : 'retry', detail };
    },

    async findFault() {
      // Kannel looks at the password first, and only then finds that there is nobody to send to.
      const answer = await http.call(SEND_PATH, { method: 'POST', headers, body: 'check' });
      if (!answer.answered) return { detail: answer.detail, settings: ['KANNEL_URL'] };
      const refusal = refusalIn(answer);
      if (refusal === NO_RECIPIENT) return undefined;
      const settings = refusal === WRONG_PASSWORD ? ['KANNEL_USERNAME', 'KANNEL_PASSWORD'] : ['KANNEL_URL'];
      return { detail: describe(answer), settings };
    },
  };
}
