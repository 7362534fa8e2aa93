import type { RosterResult } from '@school-wallet/contract/staff';

export const counted = (count: number, thing: string) =>
  `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`;

/** "3 students, 2 guardians and 4 links", or '' when nothing changes. */
export function describeChanges({
  students,
  guardians,
  links,
  invitations,
}: RosterResult['changes']): string {
  const counts = Object.entries({
    student: students,
    guardian: guardians,
    link: links,
    invitation: invitations,
  });
  return new Intl.ListFormat('en-GB').format(
    counts.filter(([, count]) => count > 0).map(([thing, count]) => counted(count, thing)),
  );
}
