import { formatMoney } from '@school-wallet/contract';

/** A button that moves money repeats the amount as soon as there is one. */
export const withAmount = (verb: string, minor: number | undefined) =>
  minor ? `${verb} ${formatMoney(minor)}` : verb;

/** For `setValue` from a shortcut, so that it counts as typing. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };
