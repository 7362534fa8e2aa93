import { z } from 'zod';
import type { HttpAnswer, HttpCall, HttpClient, NoAnswer } from '../http-client';
import { describe, failed, notKnown } from './answers';
import type { RequestOutcome } from './provider';

export interface Grant {
  bearer: string;
  lifetimeMs: number;
}

/** With `refused`, the network turned our credentials down, so the call itself was never accepted. */
export type Unsent = NoAnswer & { refused?: boolean };

interface SessionRules {
  signIn(): Promise<Grant | Unsent>;
  /** Networks also answer 401 for a payment that the payer declined, which must not be sent again. */
  isBearerRefused(answer: HttpAnswer): boolean;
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
      if (!answer.answered || !this.rules.isBearerRefused(answer)) return answer;

      if (warmingUp) {
        if (!patient) return { answered: false, detail: 'the new session is not ready yet' };
        await this.http.pause((this.rules.warmUpMs ?? 0) / WARM_UP_TRIES);
      } else if (renewed) {
        return { answered: false, refused: true, detail: `credentials refused: ${describe(answer)}` };
      } else {
        renewed = true;
        if (this.current === token) this.current = undefined;
        if (this.next === token) this.next = undefined;
      }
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

export function signInFailure(answer: HttpAnswer, refused: boolean, code?: string): Unsent {
  const what = refused ? 'credentials refused' : 'sign-in failed';
  return { answered: false, refused, detail: `${what}: ${describe(answer, code)}` };
}

const oauthGrant = z.object({ access_token: z.string().min(1), expires_in: z.coerce.number().positive() });
const oauthLoginFailed = z.object({ error: z.literal('login_failed') });

/** Reads an OAuth 2 token answer. MTN reports wrong credentials as a 500 with `login_failed`. */
export function readOAuthGrant(answer: HttpAnswer | NoAnswer): Grant | Unsent {
  if (!answer.answered) return answer;
  const grant = oauthGrant.safeParse(answer.json).data;
  if (grant) return { bearer: grant.access_token, lifetimeMs: grant.expires_in * 1000 };
  const loginError = oauthLoginFailed.safeParse(answer.json).data?.error;
  return signInFailure(
    answer,
    loginError !== undefined || [400, 401, 403].includes(answer.status),
    loginError,
  );
}

export const basicAuthorization = (user: string, password: string) =>
  `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;

/** For a payment request only. On a status query, refused credentials say nothing about the payment. */
export const outcomeOfUnsent = ({ refused, detail }: Unsent): RequestOutcome =>
  refused ? failed('service_problem', detail) : notKnown(detail);
