const LEVEL =
  '(j\\.?h\\.?s|s\\.?h\\.?s|jss|sss|bs|b|p|k\\.?g|kindergarten|basic|primary|class|form|grade|year|stage|nursery)';
const YEAR = '(1[0-3]|[1-9]|one|two|three|four|five|six|seven|eight|nine)';
const CLASS = `(${LEVEL}[ .-]{0,2}${YEAR}( ?[a-h])?|[1-9] ?[a-h]|cr[eè]che|nursery|reception|kg)`;

const ONLY_A_CLASS = new RegExp(`^${CLASS}$`, 'i');
const WITH_A_STREAM = new RegExp(`^${CLASS}( \\p{L}+( ?\\d)?){0,2}$`, 'iu');
const LONGEST_TITLE = 60;
const LABEL = /^(class|form) ?: ?/i;
/** What follows the class, as in "JHS 1 (Mr Mensah)" or "JHS 1 Term: 2". */
const REMARK = / ?\(.{3,}|[ ,;-]+(academic |form )?\p{L}+ ?:.*/iu;
const WHO_IS_LISTED = /( -)?( (boys|girls|pupils|students|class|list|register|roster|admissions))+$/i;

/** The class that a tab or a row between students is named after, such as "JHS 2 Gold". */
export function classNamedBy(text: string): string | undefined {
  if (text.length > LONGEST_TITLE) return undefined;
  const name = text.replace(LABEL, '').replace(REMARK, '').replace(WHO_IS_LISTED, '');
  return LABEL.test(text) || WITH_A_STREAM.test(name) ? name : undefined;
}

/** A title such as "Form 1 admissions" may cover several classes, so it counts only if it says nothing else. */
export const classInTitle = (text: string) =>
  LABEL.test(text) || ONLY_A_CLASS.test(text) ? classNamedBy(text) : undefined;

/** "JHS 1" and "jhs1" are one class. */
export const classKey = (name: string) => name.toLowerCase().replace(/[ .-]/g, '');

/** "JHS 1" with the stream "A" is "JHS 1 A", and "JHS 1A" stays as it is. */
export function withStream(name: string, stream: string): string {
  if (!name) return classNamedBy(stream) ?? '';
  const last = name.split(/\P{L}/u).at(-1);
  return last?.toLowerCase() === stream.toLowerCase() ? name : `${name} ${stream}`.trim();
}
