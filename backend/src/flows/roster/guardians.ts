import { formatPhone } from '@school-wallet/contract';
import { describePlace, reportOn, type Findings, type Place } from './findings';
import { couldBeOnePerson, nameKey, sexesOf, spellingKey, type Sex } from './names';
import type { Mention } from './row';
import { eachInTurns, groupInTurns } from './turns';

/** One object for each person, shared by all their rows. */
export interface Guardian {
  place: Place;
  full_name: string;
  phone: string | null;
  number: Mention['number'];
  accountId: string | null;
  /** Every `spellingKey` that the file has for them. */
  spellings: Set<string>;
  /** Shown by anyone with their name and phone. If that is both sexes, only the exact spelling says who is meant. */
  sexes: Sex[];
}

function newGuardian({ place, full_name, phone, number, accountId }: Mention, sexes: Sex[]): Guardian {
  return { place, full_name, phone, number, accountId, spellings: new Set([spellingKey(full_name)]), sexes };
}

/**
 * Splits the mentions of one name on one phone into people. They are one person unless they show both a man and a
 * woman, or two account IDs. Then a spelling joins only those that show the same.
 */
function peopleAmong(mentions: Mention[]): { people: Mention[][]; sexes: Sex[] } {
  const spellings = new Map<string, { mentions: Mention[]; sexes: Set<Sex> }>();
  for (const mention of mentions) {
    const key = spellingKey(mention.full_name);
    const spelling = spellings.get(key) ?? { mentions: [], sexes: new Set() };
    spellings.set(key, spelling);
    spelling.mentions.push(mention);
    for (const sex of sexesOf(mention.full_name, mention.relationship)) spelling.sexes.add(sex);
  }
  const sexes = [...new Set([...spellings.values()].flatMap((spelling) => [...spelling.sexes]))];
  const severalIds = new Set(mentions.flatMap(({ accountId }) => accountId ?? [])).size > 1;
  if (couldBeOnePerson(sexes) && !severalIds) return { people: [mentions], sexes };

  const people = new Map<string, Mention[]>();
  for (const [key, spelling] of spellings) {
    const who = !severalIds && spelling.sexes.size === 1 ? [...spelling.sexes].join() : `spelt ${key}`;
    people.set(who, (people.get(who) ?? []).concat(spelling.mentions));
  }
  return { people: [...people.values()], sexes };
}

function clashOf(guardian: Guardian, mention: Mention): string | undefined {
  const { accountId, full_name, phone } = mention;
  if (!accountId) return undefined;
  const earlier = describePlace(guardian.place);
  if (accountId !== guardian.accountId) return `${full_name} has another account ID in ${earlier}.`;
  const otherPhone = guardian.phone && phone && guardian.phone !== phone;
  const otherName = guardian.full_name && full_name && nameKey(guardian.full_name) !== nameKey(full_name);
  if (otherPhone && otherName)
    return `Account ID ${accountId} is given for ${guardian.full_name} in ${earlier}.`;
}

/**
 * Answers whom each mention means. A wrong merge gives a stranger a child's wallet, so it takes one account ID, or
 * one phone and one name. An account ID on one of a person's rows holds for their other rows too.
 */
export async function gatherGuardians(
  mentions: Mention[],
  findings: Findings,
): Promise<Map<Mention, Guardian>> {
  let unmatched = 0;
  const groups = await groupInTurns(mentions, ({ full_name, number }) => [
    full_name && number ? `${number} ${nameKey(full_name)}` : `alone ${unmatched++}`,
  ]);

  const guardians = new Map<Mention, Guardian>();
  const byAccountId = new Map<string | null, Guardian>();
  await eachInTurns(groups.values(), (group) => {
    const { people, sexes } = peopleAmong(group);
    for (const person of people) {
      const first = person.find(({ accountId }) => accountId) ?? person[0];
      if (!first) continue;
      const guardian = byAccountId.get(first.accountId) ?? newGuardian(first, sexes);
      if (first.accountId) byAccountId.set(first.accountId, guardian);
      for (const mention of person) guardians.set(mention, guardian);
    }
  });

  await eachInTurns(guardians, ([mention, guardian]) => {
    const report = reportOn(findings, mention.place);
    const clash = clashOf(guardian, mention);
    if (clash) return report.problem(clash);
    const spelling = spellingKey(mention.full_name);
    if (!spelling || !guardian.full_name || guardian.spellings.has(spelling)) return;
    guardian.spellings.add(spelling);
    const shared = guardian.accountId ?? formatPhone(guardian.number ?? '');
    report.note(
      'merge',
      `"${mention.full_name}" is taken to be "${guardian.full_name}" of ${describePlace(guardian.place)}. Both have ${shared}.`,
    );
  });
  return guardians;
}
