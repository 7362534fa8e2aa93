// Invented people, in the forms that schools save and type them.
import { strToU8, zipSync } from 'fflate';
import { rosterApi, XLSX_TYPE } from '@school-wallet/contract/staff';

export const HEADINGS =
  'admission_number,student_name,student_phone,guardian_name,guardian_phone,relationship';
export const csv = (...rows) => [HEADINGS, ...rows].join('\n');

export const CLEAN = csv(
  'J201,Esi Quaye,,Adwoa Quaye,0244100201,mother',
  'J201,Esi Quaye,,Yaw Quaye,0204100202,father',
  'J202,Kojo Quaye,0554100203,Adwoa Quaye,0244100201,mother',
  `J203,Sɛlɔm D'Almeida,,"Kɔku Agbo, Snr",0274100204,grandfather`,
);

export const SAVED_BY_EXCEL = [
  '\ufeffNew pupils this term,,,,,',
  ',,,,,',
  'Admission Number,Student Name,Student Phone,Guardian Name,Guardian Phone,Relationship',
  'J201,Esi Quaye,,Adwoa Quaye,244100201,mother',
  'J201,Esi Quaye,,Yaw Quaye,204100202,father',
  'J202,Kojo Quaye,554100203,Adwoa Quaye,244100201,mother',
  `J203,Sɛlɔm D'Almeida,,"Kɔku Agbo, Snr",274100204,grandfather`,
  ',,,,,',
].join('\r\n');

export const TYPED_WITH_SEMICOLONS = [
  'ADMISSION NUMBER;STUDENT NAME;STUDENT PHONE;GUARDIAN NAME;GUARDIAN PHONE;RELATIONSHIP',
  'J201; Esi  Quaye ;;Adwoa Quaye;+233 24 410 0201;Mother',
  'j201;ESI QUAYE;;Yaw Quaye;+233 20 410 0202;father',
  'J202;Kojo Quaye ;055-410-0203;adwoa quaye ;(024) 410 0201;mother',
  `J203;Sɛlɔm D'Almeida ;N/A;Kɔku Agbo, Snr;233274100204;grandfather`,
].join('\n');

export const NEEDS_A_MESSAGE = csv(
  'J201,Esi Quaye,,Adwoa Quaye,0244100201,mother',
  'J204,Abena Tetteh,,Nii Tetteh,2.33E+11,father',
  'J201,Efua Sam,,Araba Sam,0244100205,aunt',
);

export const CELLS = [
  [
    'Class',
    "Parent's Phone No.",
    'Name of Pupil',
    'Adm. No',
    'Parent/Guardian Name',
    'Relation',
    'Pupil Mobile',
  ],
  ['1A', 244100201, 'Esi Quaye', 'J201', 'Adwoa Quaye', 'mother'],
  ['1A', 233204100202, 'Esi Quaye', 'J201', 'Yaw Quaye', 'father'],
  ['2B', '0244100201', 'Kojo Quaye', 'J202', 'Adwoa Quaye', 'mother', 554100203],
  ['2B', 274100204, "Sɛlɔm D'Almeida", 'J203', 'Kɔku Agbo, Snr', 'grandfather'],
];

const adwoa = { full_name: 'Adwoa Quaye', phone: '0244100201', relationship: 'mother' };
export const STUDENTS = [
  {
    admission_number: 'J201',
    full_name: 'Esi Quaye',
    phone: '0244100201',
    guardians: [adwoa, { full_name: 'Yaw Quaye', phone: '0204100202', relationship: 'father' }],
  },
  { admission_number: 'J202', full_name: 'Kojo Quaye', phone: '0554100203', guardians: [adwoa] },
  {
    admission_number: 'J203',
    full_name: "Sɛlɔm D'Almeida",
    phone: '0274100204',
    guardians: [{ full_name: 'Kɔku Agbo, Snr', phone: '0274100204', relationship: 'grandfather' }],
  },
];

/** Each student with a guardian of their own. */
export const manyRows = (count) =>
  Array.from(
    { length: count },
    (_, n) => `N${n},Pupil ${n},,Parent ${n},024${String(n + 1).padStart(7, '0')},mother`,
  );

function cellXml(value, column, row) {
  const r = `${String.fromCharCode(65 + column)}${row}`;
  if (value instanceof Date) return `<c r="${r}" t="d"><v>${value.toISOString()}</v></c>`;
  if (/^#[A-Z]/.test(value)) return `<c r="${r}" t="e"><v>${value}</v></c>`;
  if (typeof value === 'number') return `<c r="${r}"><v>${value}</v></c>`;
  return `<c r="${r}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowXml = (cells, index) =>
  cells.length === 0
    ? ''
    : `<row r="${index + 1}">${cells.map((value, column) => cellXml(value, column, index + 1)).join('')}</row>`;

export const CHART = [];

/** An xlsx file from sheets by name. A sheet is rows of cells, its rows' XML, or `CHART`. */
export function workbook(sheets, otherParts = {}) {
  const names = Object.keys(sheets);
  const each = (write) => names.map((name, index) => write(name, index + 1)).join('');
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    ...otherParts,
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><sheets>${each((name, n) => `<sheet name="${name}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((name, n) => `<Relationship Id="r${n}" Type="${office}/${sheets[name] === CHART ? 'chart' : 'work'}sheet" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/${index + 1}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
    level: 1,
  });
}

/** Text goes as CSV, and bytes as a workbook unless `type` says otherwise. */
export function upload(
  school,
  file,
  { type = typeof file === 'string' ? 'text/csv' : XLSX_TYPE, key, url, ...query } = {},
) {
  const input = { params: { id: school.id }, query, key, url, headers: { 'content-type': type } };
  return school.staff.call(rosterApi.upload, { ...input, body: Buffer.from(file) });
}
