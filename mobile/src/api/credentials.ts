import { authApi, SECOND_MS, type Tokens } from '@school-wallet/contract';
import { hasCode, signedOut } from './errors';
import { send } from './transport';

interface Owner {
  saveRefreshToken(token: string): Promise<void>;
  /** The server no longer knows this session. */
  onRefused(): void;
}

const EXPIRY_MARGIN_MS = 10 * SECOND_MS;

/** One session's tokens. The access token lives only here, in memory. */
export class Credentials {
  static current: Credentials | null = null;

  private access: { token: string; goodUntil: number } | undefined;
  private renewal: Promise<string> | undefined;

  constructor(
    private refreshToken: string,
    private readonly owner: Owner,
  ) {}

  accept(tokens: Tokens): void {
    this.refreshToken = tokens.refresh_token;
    const goodUntil = Date.now() + tokens.expires_in_s * SECOND_MS - EXPIRY_MARGIN_MS;
    this.access = { token: tokens.access_token, goodUntil };
  }

  /** Runs a request with a live access token, renewing it once if the server turns it down. */
  async authorise<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
    const token = await this.accessToken();
    try {
      return await request(token);
    } catch (error) {
      if (!hasCode(error, 'unauthorised')) throw error;
      if (this.access?.token === token) this.access = undefined;
      return request(await this.accessToken());
    }
  }

  assertCurrent(): void {
    if (Credentials.current !== this) throw signedOut();
  }

  private async accessToken(): Promise<string> {
    if (this.access && Date.now() < this.access.goodUntil) return this.access.token;
    this.renewal ??= this.renew().finally(() => (this.renewal = undefined));
    return this.renewal;
  }

  private async renew(): Promise<string> {
    try {
      const tokens = await send(authApi.refresh, { body: { refresh_token: this.refreshToken } });
      // Saved before use: the old token stops working once the new ones are used.
      if (Credentials.current === this) await this.owner.saveRefreshToken(tokens.refresh_token);
      this.accept(tokens);
      return tokens.access_token;
    } catch (error) {
      if (hasCode(error, 'unauthorised') && Credentials.current === this) this.owner.onRefused();
      throw error;
    }
  }
}
