import { readRoster } from '../../src/flows/roster/review';

/** Reads a file without a server. `families` has one line for each student, and `guardians` counts accounts. */
export async function read(file, columns = undefined) {
  const text = Array.isArray(file) ? file.join('\n') : file;
  const roster = await readRoster(Buffer.from(text), typeof text === 'string' ? 'csv' : 'xlsx', columns);
  const guardians = new Set(roster.students.flatMap(({ ties }) => ties.map(({ guardian }) => guardian)));
  const describeTie = ({ guardian, relationship }) =>
    `${guardian.full_name} ${guardian.phone} ${relationship}`;
  const families = roster.students.map(({ full_name, ties }) =>
    [full_name, ...ties.map(describeTie)].join('; '),
  );
  return { ...roster, families, guardians: guardians.size };
}
