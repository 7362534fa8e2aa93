import { formatMoney } from '@school-wallet/contract';
import { createSchool } from '../../backend/test/support/school';
import { logIn, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';

const ROUNDS = 5;
const SLOW_NETWORK = { offline: false, latency: 400, downloadThroughput: 50_000, uploadThroughput: 50_000 };
const median = (values) => Math.round(values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)]);

/** Runs in the page: taps Home and times the frames that first show each figure. */
async function timeHome(figures) {
  const start = performance.now();
  document.querySelector('[role=tab]').click();
  const times = [];
  for (const figure of figures) {
    do await new Promise(requestAnimationFrame);
    while (!document.body.innerText.includes(figure));
    times.push(performance.now() - start);
  }
  return times;
}

test('Home with three wards on a slow phone and network, with the app loaded', async ({ page, backend }) => {
  const school = await createSchool(backend.url, { wards: 3 });
  for (const ward of school.wards) await school.equip(ward, 5000, { daily_minor: 2000 });
  let balance = 70_000;
  await school.fund(school.guardian, balance);
  await logIn(page, school.guardian);

  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.enable');
  let bytes = 0;
  browser.on('Network.loadingFinished', ({ encodedDataLength }) => (bytes += encodedDataLength));

  const rounds = [];
  for (let round = 0; round < ROUNDS; round++) {
    // Loaded on another tab, so that Home is built from the saved reads rather than merely uncovered.
    await expect.poll(() => page.evaluate(() => localStorage.reads)).toContain(`:${balance},`);
    await page.goto('/app/profile', { waitUntil: 'networkidle' });
    await openTab(page, 'Profile');
    await school.fund(school.guardian, 100);

    await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    await browser.send('Network.emulateNetworkConditions', SLOW_NETWORK);
    bytes = 0;
    const [cached, fresh] = await page.evaluate(timeHome, [
      formatMoney(balance),
      formatMoney((balance += 100)),
    ]);
    await page.waitForTimeout(1000);
    rounds.push({ cached, fresh, bytes });
    await browser.send('Emulation.setCPUThrottlingRate', { rate: 1 });
    await browser.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  const [cached, fresh, size] = ['cached', 'fresh', 'bytes'].map((name) =>
    median(rounds.map((round) => round[name])),
  );
  console.log(`Median of ${ROUNDS}: cached figures ${cached} ms, fresh ${fresh} ms, ${size} bytes received`);
});
