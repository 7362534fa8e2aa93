import { defineConfig } from '@playwright/test';
import base from '../playwright.config';

// Timings vary with the machine, so these print figures and are no part of the tests.
export default defineConfig(base, { testDir: '.', globalSetup: `../${base.globalSetup}`, workers: 1 });
