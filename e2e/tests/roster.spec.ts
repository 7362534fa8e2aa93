import { authApi } from '@school-wallet/contract';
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
