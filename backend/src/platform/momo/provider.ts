import type { Network, TopUpFailure } from '@school-wallet/contract';

export interface PaymentRequest {
  /** Our UUID, stored before the first call. The network knows the request by it, so a repeat prompts nobody twice. */
  providerRef: string;
  /** Ten digits starting with 0. */
  msisdn: string;
  amountMinor: number;
}

/** `detail` is the network's own code or status, for staff. It never holds a credential. */
export interface DefiniteFailure {
  state: 'failed';
  reason: TopUpFailure;
  detail: string;
}
interface NotKnown {
  state: 'unknown';
  detail: string;
}

export type RequestOutcome = { state: 'accepted' } | DefiniteFailure | NotKnown;

export type PaymentStatus =
  | { state: 'pending' }
  | { state: 'not_found' }
  | {
      state: 'success';
      networkTransactionId?: string;
      /** Set when the network reports another amount or currency than was asked for. Nothing is credited then. */
      mismatch?: string;
    }
  | DefiniteFailure
  | NotKnown;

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
  queryStatus(request: PaymentRequest): Promise<PaymentStatus>;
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
