import { z } from 'zod';

/** Every error the API can answer with. Messages are fit to show a parent; a call may give a more exact one. */
export const ERRORS = {
  invalid_request: { status: 400, message: 'Something in this request is not right.' },
  unauthorised: { status: 401, message: 'Please log in again.' },
  invalid_credentials: { status: 401, message: 'The account ID or password is not right.' },
  forbidden: { status: 403, message: 'Your account cannot do this.' },
  password_change_required: { status: 403, message: 'Choose your own password first.' },
  not_found: { status: 404, message: "We couldn't find that." },
  key_reused: { status: 409, message: 'This request was already sent with different details.' },
  stale_version: { status: 409, message: 'Someone else has just changed these limits.' },
  already_answered: { status: 409, message: 'Another guardian has already said no to this.' },
  band_changed: {
    status: 409,
    message: 'The band has changed, so nothing was done. Check which band is in use now.',
  },
  too_large: { status: 413, message: 'This request is too large. The most is 64 kB.' },

  wrong_password: { status: 422, message: 'That password is not right.' },
  weak_password: { status: 422, message: 'Choose a stronger password.' },
  code_expired: { status: 422, message: 'No code works for this account now. Ask for a new one.' },
  code_replaced: { status: 422, message: 'That code was replaced by a newer one. Use the latest SMS.' },
  invalid_code: { status: 422, message: 'That code is not right.' },

  amount_out_of_range: { status: 422, message: 'That amount is outside what the school allows.' },
  too_many_open: {
    status: 422,
    message: 'Five top-ups are already waiting for your approval. Answer one first.',
  },
  network_unavailable: { status: 422, message: 'Top-ups from this network are not available. Try another.' },
  payment_cancelled: { status: 422, message: 'This payment did not go through. No money moved.' },

  band_not_active: { status: 422, message: 'This band is not active.' },
  wrong_pin: { status: 422, message: 'Wrong band PIN.' },
  wallet_frozen: { status: 422, message: 'This wallet is frozen. Ask the school about it.' },
  merchant_not_approved: { status: 422, message: "This merchant is not approved by the student's school." },
  category_blocked: { status: 422, message: 'A guardian has blocked this kind of purchase.' },
  limit_exceeded: { status: 422, message: 'This is over a spending limit.' },
  insufficient_balance: { status: 422, message: 'Insufficient balance' },
  refund_too_large: { status: 422, message: 'That is more than is left to refund on this purchase.' },

  period_not_allowed: { status: 422, message: 'The school has turned this kind of limit off.' },
  no_limit_set: { status: 422, message: 'There is no limit for that period, so no extra is needed.' },
  cannot_allow: { status: 422, message: 'Only a purchase refused today by a limit can be allowed.' },
  request_open: { status: 422, message: 'You have already asked. Wait for the answer first.' },

  band_unavailable: { status: 422, message: 'Band already in use or not recognised' },
  band_lost: {
    status: 422,
    message: 'This band was reported lost and cannot be used again. Activate a new one.',
  },

  limit_reached: { status: 422, message: 'No more of these can be added.' },
  not_possible: { status: 422, message: 'This cannot be done.' },

  locked: {
    status: 423,
    message: 'Too many wrong passwords. Try again in 15 minutes, or reset your password.',
  },
  too_soon: {
    status: 429,
    message: 'A code was sent a moment ago. Wait a little before asking for another.',
  },
  too_many_codes: {
    status: 429,
    message: 'Too many codes were asked for today. Try later, or ask your school.',
  },
  too_many_tries: { status: 429, message: 'Too many wrong codes were tried.' },
  rate_limited: { status: 429, message: 'Too many requests. Try again in a moment.' },
  internal: { status: 500, message: 'Something went wrong on our side. Try again.' },
  unavailable: { status: 503, message: 'School Wallet is unavailable for a moment. Try again.' },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERRORS;

const errorDetails = z.looseObject({
  /** The request field at fault. */
  field: z.string().optional(),
  retry_after_s: z.int().optional(),
  tries_left: z.int().optional(),
  periods: z.array(z.string()).optional(),
  decline_id: z.string().optional(),
  answered_at: z.string().nullish(),
});
export type ErrorDetails = z.infer<typeof errorDetails>;

const errorCode = z.enum(Object.keys(ERRORS) as ErrorCode[]);

export const errorBody = z.object({
  error: z.object({ code: errorCode, message: z.string(), details: errorDetails }),
});
export type ErrorBody = z.infer<typeof errorBody>;

const receivedError = errorBody.shape.error.extend({
  code: z.string().transform((code) => errorCode.safeParse(code).data ?? ('unrecognised' as const)),
});
/** A code that was added after this client was built becomes `unrecognised`. Its message is still fit to show. */
export type ReceivedError = z.output<typeof receivedError>;

/** How a client reads a failed answer. Undefined when the body is not ours, such as a proxy's page. */
export const errorIn = (body: unknown): ReceivedError | undefined =>
  z.object({ error: receivedError }).safeParse(body).data?.error;
