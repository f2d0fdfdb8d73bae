import {defineConfig} from '@playwright/test';
import {findChromium} from './test/e2e/support/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-write'],
    launchOptions: {executablePath: findChromium(), args: ['--disable-quic']},
  },
});
