export interface OutgoingSms {
  /** Our unguessable id for the message, which its delivery reports carry. */
  id: string;
  /** Ten digits starting with 0. */
  to: string;
  /** Already one GSM-7 message. */
  text: string;
  /** Whole minutes, at least 1, for which the network may keep trying. */
  validMinutes: number;
}

/**
 * After `retry` the gateway surely does not have the message, and after `unknown` it may. `detail` is for staff and
 * logs, so it never holds the text or a credential.
 */
export type SmsOutcome = { state: 'sent' } | { state: 'retry' | 'unknown' | 'refused'; detail: string };

export interface SmsGateway {
  /** Never throws. */
  send(message: OutgoingSms): Promise<SmsOutcome>;
}

/** Where the gateway reports on a message, by GET with `?event=` and Kannel's number for it. */
export function deliveryReportPath(messageId: string): string {
  return `/callbacks/sms/${messageId}`;
}
