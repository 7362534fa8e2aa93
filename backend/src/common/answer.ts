import { ApiError } from './errors';

/** A finished HTTP answer, in the form in which it is stored for a repeat. */
export class Answer {
  constructor(
    readonly status: number,
    readonly json: string | null,
    /** Another only for a read, which is never stored. */
    readonly contentType = 'application/json; charset=utf-8',
  ) {}

  static of(result: unknown): Answer {
    if (result instanceof Answer) return result;
    if (result instanceof ApiError) return new Answer(result.status, JSON.stringify(result.body));
    return result === undefined ? new Answer(204, null) : new Answer(200, JSON.stringify(result));
  }
}
