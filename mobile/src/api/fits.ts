import type { z } from 'zod';

/**
 * Whether an answer has the shape that the contract gives it. A newer server may add fields, or new words to a
 * list such as the transaction types, and such an answer still fits.
 */
export function fits<Schema extends z.ZodType>(schema: Schema, answer: unknown): answer is z.output<Schema> {
  const issues = schema.safeParse(answer, { reportInput: true }).error?.issues ?? [];
  return issues.every(({ code, input }) => code === 'invalid_value' && typeof input === 'string');
}
