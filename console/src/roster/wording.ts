import type { RosterResult } from '@school-wallet/contract/staff';

export const counted = (count: number, thing: string) =>
  `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`;

/** "Imported 3 students, 2 guardians and 4 links.", or '' when nothing changes. */
export function describeChanges({ imported, changes }: RosterResult): string {
  const { students, guardians, links, invitations, classes } = changes;
  const counts = Object.entries({
    student: students,
    guardian: guardians,
    link: links,
    invitation: invitations,
  });
  const added = new Intl.ListFormat('en-GB').format(
    counts.filter(([, count]) => count > 0).map(([thing, count]) => counted(count, thing)),
  );
  return [
    added && `${imported ? 'Imported' : 'Importing adds'} ${added}.`,
    classes && `${imported ? 'Changed' : 'Importing changes'} the class of ${counted(classes, 'student')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
