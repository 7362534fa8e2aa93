import { formatMoney } from '@school-wallet/contract';

/** A button that moves money repeats the amount as soon as there is one. */
export const withAmount = (verb: string, minor: number | undefined) =>
  minor ? `${verb} ${formatMoney(minor)}` : verb;

/** Options for `setValue`, so that a tapped shortcut is treated as if it had been typed. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };
