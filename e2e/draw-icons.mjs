// Draws the app's icons from mobile/assets/mark.json, with the browser that the tests use.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const asset = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));
const mark = JSON.parse(readFileSync(asset('mark.json'), 'utf8'));

// `margin` is added around the mark's 100 units; Android crops its adaptive icon to the middle 61%.
const ICONS = {
  'icon.png': { pixels: 1024, margin: 6, ground: mark.ground },
  'favicon.png': { pixels: 48, margin: 0, ground: mark.ground },
  'icon-foreground.png': { pixels: 1024, margin: 32, ground: 'none' },
  'notification.png': { pixels: 96, margin: -10, ground: 'none' },
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium' });
for (const [name, { pixels, margin, ground }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg viewBox="${box}" style="display:block"><path d="${mark.path}" fill="${mark.ink}"/></svg>`,
  );
  await page.screenshot({ path: asset(name), omitBackground: true });
}
await browser.close();
