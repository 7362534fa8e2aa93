import { fields, type Network, type TopUpFailure } from '@school-wallet/contract';
import { z } from 'zod';

/** Our id for a request, as a network gives it back. Telecel knows it without its hyphens. */
export const providerRef = z
  .string()
  .trim()
  .overwrite((id) => id.replace(/^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/, '$1-$2-$3-$4-$5'))
  .pipe(fields.id);

export interface PaymentRequest {
  /** Our UUID, stored before the first call. The network knows the request by it, so a repeat prompts nobody twice. */
  providerRef: string;
  /** Ten digits starting with 0. */
  msisdn: string;
  amountMinor: number;
}

export interface PaymentQuery {
  providerRef: string;
  /** The network's own id for the request, if it gave one. */
  networkRequestId?: string | null;
  /** Waits for a new session to start working, rather than answering `unknown`. */
  patient?: boolean;
}

export interface Trouble {
  /** The network's own code or status, for staff. It never holds a credential. */
  detail: string;
  /** The answer shows that our own set-up is wrong, such as a credential or the merchant account. */
  setUpFault?: boolean;
  /** The settings that such an answer points to, if any. */
  settings?: readonly string[];
}

/** Only the network's own documented refusal. A page or a gateway's error is `unknown`, whatever its status. */
export interface DefiniteFailure extends Trouble {
  state: 'failed';
  reason: TopUpFailure;
}

interface NotKnown extends Trouble {
  state: 'unknown';
}

export interface Paid {
  state: 'success';
  networkTransactionId?: string;
  /** What was paid, in the currency that we ask for. Absent when the network reports no amount. */
  amountMinor?: number;
  /** What the network reports instead, when that is another currency or no amount that could be credited. */
  uncreditable?: string;
}

export type RequestOutcome =
  { state: 'accepted'; networkRequestId?: string } | Paid | DefiniteFailure | NotKnown;

export type PaymentStatus = { state: 'pending' } | { state: 'not_found' } | Paid | DefiniteFailure | NotKnown;

export interface CallbackReading {
  /** From the body or headers, for a network that cannot carry it in the callback's URL. */
  providerRef?: string;
  /** What the sender says happened. It is only ever compared with what we know, never believed. */
  claim?: 'success' | 'failure';
  reply: { status: number; body?: unknown };
}

/** One Mobile Money network. No method throws: a timeout or a garbled answer is `unknown`. */
export interface MomoProvider {
  /** The most status queries a second that the network accepts from all our processes together. */
  readonly queriesPerSecond: number;
  requestPayment(request: PaymentRequest): Promise<RequestOutcome>;
  queryStatus(query: PaymentQuery): Promise<PaymentStatus>;
  readCallback(callback: { headers: Readonly<Record<string, unknown>>; body: unknown }): CallbackReading;
  /** Aborts the calls in flight, at shutdown. */
  close?(): void;
}

/** A network without credentials is absent. */
export type MomoProviders = Partial<Record<Network, MomoProvider>>;

/** Where a network sends its callbacks, by PUT or POST. The reference may be left out. */
export function callbackPath(network: Network, providerRef?: string): string {
  return `/callbacks/momo/${network}${providerRef ? `/${providerRef}` : ''}`;
}
