// Which existing account a roster's guardian is.
import type { Tie } from './families';
import type { Known, KnownAccount } from './known';
import { couldBeOnePerson, nameKey, sexesOf, spellingKey } from './names';

/** The accounts under this guardian's name: as the row spells it, else as the file does, else in any spelling. */
function namesakesAmong<Account extends KnownAccount>(
  known: Known,
  accounts: Account[],
  { guardian, written }: Tie,
) {
  const spelt = accounts.filter(({ full_name }) => guardian.spellings.has(spellingKey(full_name)));
  const exact = spelt.filter(({ full_name }) => spellingKey(full_name) === spellingKey(written));
  if (spelt.length > 0) return exact.length > 0 ? exact : spelt;

  const alike = accounts.filter(({ full_name }) => nameKey(full_name) === nameKey(written));
  const sexes = alike.flatMap(({ id, full_name }) =>
    sexesOf(
      full_name,
      known
        .linksOf(id)
        .map((link) => link.relationship)
        .join(),
    ),
  );
  return couldBeOnePerson([...guardian.sexes, ...sexes]) ? alike : [];
}

/**
 * The link that this row already has, even if the guardian's phone has changed since or their account is closed.
 * Only a certain match may be given the guardian's other wards.
 */
export function earlierLink(known: Known, studentId: string, tie: Tie) {
  const { accountId, phone, number, spellings } = tie.guardian;
  const links = known.linksOf(studentId);
  const namesakes = accountId
    ? links.filter((link) => link.account_id === accountId)
    : namesakesAmong(known, links, tie);
  const onPhone = namesakes.find((namesake) => namesake.phone === phone || namesake.phone === number);
  const link = onPhone ?? namesakes[0];
  if (link) return { link, isCertain: link === onPhone || spellings.has(spellingKey(link.full_name)) };
  // A removed guardian is also matched by phone, so that another name for them cannot bring them back.
  const removed = links.find((other) => other.status === 'removed' && other.phone === number);
  return removed && !accountId ? { link: removed, isCertain: false } : undefined;
}

/**
 * The guardian's existing account, or a problem to report. Another school's guardian is found only by account
 * ID, and the messages give away nothing about their account.
 */
export function findAccount(known: Known, tie: Tie): KnownAccount | string | undefined {
  const { accountId, full_name, number } = tie.guardian;
  if (!accountId) return namesakesAmong(known, known.guardiansCalled(full_name, number ?? null), tie)[0];
  const account = known.guardianWithId(accountId);
  if (!account || account.closed_at) return `No guardian has the account ID ${accountId}.`;
  const isTheirs =
    !full_name || nameKey(account.full_name) === nameKey(full_name) || account.phone === number;
  return isTheirs ? account : `Account ID ${accountId} has neither this guardian's name nor their phone.`;
}
