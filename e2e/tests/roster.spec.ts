import { authApi, formatPhone } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import { CELLS, CLEAN, csv, manyRows, NEEDS_A_MESSAGE, workbook } from '../../backend/test/roster/files';
import { dialog, follow, logIn, loseNextReply, press } from '../support/console';
import { expect, expectAccessible, test } from '../support/fixtures';

test.use({ viewport: { width: 1200, height: 800 } });

// The type that a browser on Windows gives a CSV file.
const choose = (page, name, content) =>
  page
    .getByLabel('Roster file')
    .setInputFiles({ name, mimeType: 'application/vnd.ms-excel', buffer: Buffer.from(content) });

test.beforeEach(async ({ page, school }) => {
  await logIn(page, school.staff);
  await follow(page, 'Roster');
});

test('staff correct a file, import it, and answer for a new guardian', async ({ page, school }) => {
  await choose(page, 'pupils.csv', Buffer.from(csv('J1,Renée,,Adwoa,0244100201,'), 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await choose(page, 'pupils.csv', NEEDS_A_MESSAGE);
  await expect(page.getByRole('table', { name: 'Problems' }).getByRole('row')).toHaveText([
    /Row/,
    /^3.*rounded/,
    /^4.*two names/,
  ]);
  await expect(page.getByRole('button', { name: 'Import' })).toHaveCount(0);
  await expectAccessible(page);

  await choose(page, 'pupils.xlsx', workbook({ Pupils: CELLS }));
  await expect(page.getByRole('cell', { name: "Sɛlɔm D'Almeida" })).toBeVisible();
  await press(page, 'Import');
  await expect(dialog(page)).toContainText('6 sign-in slips');
  const [account_id, password] = await dialog(page).getByRole('definition').allInnerTexts();
  await school.nobody.ok(authApi.login, { body: { account_id, password } });
  await press(page, 'Done');
  await expect(page.getByText('Imported 3 students, 3 guardians and 4 links.')).toBeVisible();

  await choose(page, 'pupils.csv', CLEAN);
  await expect(page.getByText('There is nothing new to import.')).toBeVisible();
  await choose(page, 'pupils.csv', `${CLEAN}\nJ201,Esi Quaye,,<b>Araba</b> Sam,0244100205,aunt`);
  await expect(page.getByText('<b>Araba</b> Sam (0244100205) would become a guardian')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Add these guardians?').selectOption('Yes, add them');
  await press(page, 'Import');
  await expect(dialog(page)).toContainText('Guardian of Esi Quaye');
});

test('an import shows its progress, and its slips survive a lost reply and a reload', async ({ page }) => {
  await choose(page, 'pupils.csv', csv(...manyRows(250)));
  await expect(page.getByText('250 students in the file')).toBeVisible();
  await loseNextReply(page, '**/roster');
  await press(page, 'Import');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText("Can't connect", { timeout: 60_000 });
  await press(page, 'Import');
  await expect(dialog(page)).toContainText('500 sign-in slips');
  await press(page, 'Done');

  await page.reload();
  await press(page, 'Print unused slips');
  await expect(page.locator('.slip-sheet .slip')).toHaveCount(500);
});

test('a clerk says what an unknown heading is, sees each merge, and prints by class', async ({
  page,
  school,
}) => {
  const headings = ['Adm. No', 'Surname', 'Other Names', 'Sponsor', 'Tel'];
  const sheets = {
    'JHS 1': [headings, ['J1', 'Quaye', 'Esi', 'Mrs Adwoa Quaye', '0244100201']],
    'BS 4': [
      headings,
      ['J2', 'Quaye', 'Kojo', 'QUAYE ADWOA', 244100201],
      ['J3', 'Sam', 'Ato', 'Ekua Sam', 'NIL'],
    ],
    Staff: [
      ['Name', 'Phone'],
      ['Kwesi Ofori', '0204100209'],
    ],
  };
  await choose(page, 'pupils.xlsx', workbook(sheets));
  await expect(page.getByRole('table', { name: 'Problems' })).toContainText('"Guardian name"');
  await expect(page.getByLabel('Read the sheet Staff')).not.toBeChecked();
  await page.getByLabel('Sponsor').first().selectOption('Guardian name');
  await expect(page.getByRole('table', { name: 'Taken as one guardian' })).toContainText('QUAYE ADWOA');
  await expect(page.getByRole('table', { name: 'Left out' })).toContainText('Staff');
  await expectAccessible(page);

  // What is imported must be what was checked.
  await page.route('**/roster?*', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Read the sheet BS 4').uncheck();
  await expect(page.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press(page, 'Try again');
  await expect(page.getByText('1 student in the file')).toBeVisible();
  await page.getByLabel('Read the sheet BS 4').check();
  await expect(page.getByText('3 students in the file')).toBeVisible();

  await press(page, 'Import');
  await expect(page.locator('.slip-sheet section')).toHaveText([
    /^BS 4.*Ato Sam.*Ekua Sam.*Kojo Quaye/,
    /^JHS 1.*Esi Quaye.*Mrs Adwoa Quaye/,
  ]);
  const [{ name, phone }] = (await school.staff.ok(staffSessionApi.me)).schools;
  for (const words of [name, formatPhone(phone), `${new URL(page.url()).origin}/get`])
    await expect(page.locator('.slip-sheet .slip').filter({ hasText: words })).toHaveCount(5);
  await press(page, 'Done');

  await choose(
    page,
    'next-year.csv',
    'Adm No,Name,Class,Parent,Contact\nJ1,Esi Quaye,JHS 2,Adwoa Quaye,0244100201',
  );
  await expect(page.getByText('Esi Quaye moves from JHS 1 to JHS 2.')).toBeVisible();
  await press(page, 'Import');
  await expect(page.getByText('Changed the class of 1 student.')).toBeVisible();
});
