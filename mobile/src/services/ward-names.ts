import { shortName, type Ward } from '@school-wallet/contract';

/** What to call a ward, in full and for short, so that a guardian cannot take them for another of their `wards`. */
export function namesOf({ id, full_name, school, account_id }: Ward, wards: readonly Ward[]) {
  const namesakes = wards.filter((other) => other.id !== id && other.full_name === full_name);
  if (namesakes.length === 0) {
    const names = wards.map((other) => other.full_name);
    return { name: full_name, shortName: shortName(full_name, names) };
  }
  const sharesSchool = namesakes.some((other) => other.school.id === school.id);
  const name = `${full_name} (${sharesSchool && account_id ? account_id : school.name})`;
  return { name, shortName: name };
}
