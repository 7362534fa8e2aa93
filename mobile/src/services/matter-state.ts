import { inPlainWords, type Decline } from '@school-wallet/contract';

/** What has become of a refused purchase. */
export function describeState({ state, answered_by_name }: Decline): string {
  const who = answered_by_name ?? 'a guardian';
  const words: Partial<Record<Decline['state'], string>> = {
    asked: 'Asked, waiting for an answer',
    allowed: `Allowed by ${who}`,
    denied: `Asked, and ${who} said no`,
    withdrawn: `Approval withdrawn by ${who}`,
    paid: 'Paid afterwards',
    unanswered: 'Asked, but not answered that day',
    unused: 'Allowed, but not bought that day',
  };
  return words[state] ?? inPlainWords(state);
}
