import { fields, normalisePhone } from '@school-wallet/contract';
import { z } from 'zod';

/** An ID copied from its SMS may bring the full stop after it, or the whole message. */
function withoutSmsWords(typed: string): string {
  const [, afterName, ...others] = typed.split(':');
  return (afterName && others.length === 0 ? afterName : typed).replace(/\.\s*$/, '');
}

export const typedAccountId = z
  .string()
  .overwrite(withoutSmsWords)
  .refine((typed) => !normalisePhone(typed), 'That is a phone number, not an account ID.')
  .pipe(fields.accountId);
