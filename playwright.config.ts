import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';

const port = process.env.PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120000,
  expect: {timeout: 20000},
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    url: `${baseURL}/dev/preview/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
