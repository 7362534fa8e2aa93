import { z } from 'zod';
import type { HttpAnswer, HttpCall, HttpClient, NoAnswer } from '../http-client';
import { describe, failed, notKnown, ourFault } from './answers';
import type { RequestOutcome, Trouble } from './provider';

export interface Grant {
  bearer: string;
  lifetimeMs: number;
}

/** With `setUpFault`, the network turned our credentials down, so the call itself was never accepted. */
export type Unsent = NoAnswer & Trouble;

interface SessionRules {
  signIn(): Promise<Grant | Unsent>;
  /**
   * What the body of a 401 refuses, or undefined if it is not the network's own. Networks also answer 401 for a
   * payment that the payer declined, which must not be sent again.
   */
  refusedIn(answer: HttpAnswer): 'bearer' | 'payment' | undefined;
  /** The settings to suspect when even a new bearer is refused. */
  sentWithBearer: readonly string[];
  /** For how long the network may refuse a bearer that it has just issued. */
  warmUpMs?: number;
}

interface Token {
  bearer: string;
  readyAt: number;
  renewAt: number;
  expiresAt: number;
}

const WARM_UP_TRIES = 15;

/** Keeps one bearer token for all calls to a network, and renews it before it lapses. */
export class Session {
  private current?: Token;
  private next?: Token;
  private signingIn?: Promise<Token | Unsent>;

  constructor(
    private readonly http: HttpClient,
    private readonly rules: SessionRules,
  ) {}

  /** A refused bearer is replaced once. Only a `patient` call waits for a new one to start working. */
  async call(path: string, call: HttpCall, { patient = false } = {}): Promise<HttpAnswer | Unsent> {
    let renewed = false;
    for (;;) {
      const token = await this.token();
      if (!('bearer' in token)) return token;
      const warmingUp = Date.now() < token.readyAt;
      const headers = { ...call.headers, Authorization: `Bearer ${token.bearer}` };
      const answer = await this.http.call(path, { ...call, headers });
      if (!answer.answered || answer.status !== 401) return answer;
      // A 401 with no body is HTTP's own way to refuse a bearer.
      const refused = answer.text === '' ? 'bearer' : this.rules.refusedIn(answer);
      if (refused === 'payment') return answer;

      if (warmingUp) {
        if (!patient) return { answered: false, detail: 'the new session is not ready yet' };
        await this.http.pause((this.rules.warmUpMs ?? 0) / WARM_UP_TRIES);
        continue;
      }
      if (refused && renewed) return credentialsRefused(answer, this.rules.sentWithBearer);
      if (this.current === token) this.current = undefined;
      if (this.next === token) this.next = undefined;
      // Behind a page the call may have arrived, so only the next one gets a new bearer.
      if (!refused) return answer;
      renewed = true;
    }
  }

  private async token(): Promise<Token | Unsent> {
    const now = Date.now();
    const isLive = (token?: Token): token is Token => token !== undefined && now < token.expiresAt;
    if (this.next && (now >= this.next.readyAt || !isLive(this.current))) {
      this.current = this.next;
      this.next = undefined;
    }
    if (!isLive(this.current)) return this.renew();
    if (now >= this.current.renewAt && !this.next) void this.renew();
    return this.current;
  }

  private renew(): Promise<Token | Unsent> {
    this.signingIn ??= this.rules.signIn().then((grant) => {
      this.signingIn = undefined;
      if (!('bearer' in grant)) return grant;
      const now = Date.now();
      this.next = {
        bearer: grant.bearer,
        readyAt: now + (this.rules.warmUpMs ?? 0),
        // Ten minutes early for a token of an hour, as MTN asks.
        renewAt: now + (grant.lifetimeMs * 5) / 6,
        expiresAt: now + grant.lifetimeMs,
      };
      return this.next;
    });
    return this.signingIn;
  }
}

export const credentialsRefused = (answer: HttpAnswer, settings: readonly string[], code?: string) =>
  ourFault<Unsent>({ answered: false, detail: `credentials refused: ${describe(answer, code)}` }, settings);

export const signInFailed = (answer: HttpAnswer, code?: string): Unsent => ({
  answered: false,
  detail: `sign-in failed: ${describe(answer, code)}`,
});

const oauthGrant = z.object({ access_token: z.string().min(1), expires_in: z.coerce.number().positive() });
/** OAuth 2's own refusals, and `login_failed`, which MTN sends with a 500. */
const oauthRefusal = z.object({
  error: z.enum([
    'invalid_client',
    'invalid_grant',
    'unauthorized_client',
    'unsupported_grant_type',
    'login_failed',
  ]),
});

/** Reads an OAuth 2 token answer. `credentials` names the settings that were sent for it. */
export function readOAuthGrant(answer: HttpAnswer, credentials: readonly string[]): Grant | Unsent {
  const grant = oauthGrant.safeParse(answer.json).data;
  if (grant) return { bearer: grant.access_token, lifetimeMs: grant.expires_in * 1000 };
  const refusal = oauthRefusal.safeParse(answer.json).data;
  return refusal ? credentialsRefused(answer, credentials, refusal.error) : signInFailed(answer);
}

export const basicAuthorization = (user: string, password: string) =>
  `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;

export const outcomeOfUnsent = ({ setUpFault, settings, detail }: Unsent): RequestOutcome =>
  setUpFault ? ourFault(failed('service_problem', detail), settings) : notKnown(detail);

/** On a status query, refused credentials say nothing about the payment. */
export const statusOfUnsent = ({ setUpFault, settings, detail }: Unsent) =>
  setUpFault ? ourFault(notKnown(detail), settings) : notKnown(detail);
