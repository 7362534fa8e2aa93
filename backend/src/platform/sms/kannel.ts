import { toInternationalDigits } from '@school-wallet/contract';
import { HttpClient, type HttpCall } from '../http-client';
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

/** Delivered (1), not delivered (2), and rejected or expired (16). */
const REPORTED_EVENTS = 1 + 2 + 16;
const BUSY_TRIES = 4;
const BUSY_PAUSE_MS = 100;

/** Only Kannel's own fixed phrases are kept for staff. Any other body might be a proxy quoting our request. */
const KNOWN_ANSWER =
  /^(Authorization failed|Not routable|Temporal failure|Unknown request|Number\(s\).* denied)/;

/** Sends by POST, which keeps the password and the text out of the URL. */
export function createKannelGateway(options: KannelOptions): SmsGateway {
  const http = new HttpClient(options.url, options.timeoutMs ?? 10_000);

  // Kannel is set to keep no queue, so in a burst it answers 503 until the link has taken the message before.
  async function submit(call: HttpCall) {
    for (let tries = 1; ; tries++) {
      const answer = await http.call('/cgi-bin/sendsms', call);
      if (!answer.answered || answer.status !== 503 || tries === BUSY_TRIES) return answer;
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
          'Content-Type': 'text/plain; charset=UTF-8',
          'X-Kannel-Username': options.username,
          'X-Kannel-Password': options.password,
          'X-Kannel-From': options.sender,
          'X-Kannel-To': toInternationalDigits(to),
          'X-Kannel-Coding': '0',
          'X-Kannel-Validity': String(validMinutes),
          'X-Kannel-DLR-Mask': String(REPORTED_EVENTS),
          'X-Kannel-DLR-Url': `${options.reportUrl}${deliveryReportPath(id)}?event=%d`,
        },
        body: text,
      });
      if (!answer.answered) return { state: 'retry', detail: answer.detail };
      // 202 includes "Queued for later delivery". Sending that again would deliver it twice.
      if (answer.status === 202) return { state: 'sent' };

      const detail = `HTTP ${answer.status} ${KNOWN_ANSWER.exec(answer.text)?.[0] ?? ''}`.trim();
      // Only a 400 is about this message. A wrong password or route can be mended while the message still matters.
      return { state: answer.status === 400 ? 'refused' : 'retry', detail };
    },
  };
}
