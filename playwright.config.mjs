import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it starts no browser UI for each test.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
// Hermes interprets JavaScript. These flags turn off V8's compilers for JavaScript and leave
// WebAssembly compiled, as SQLite is on a phone.
const INTERPRETER_FLAGS = '--js-flags=--no-opt --no-maglev --no-sparkplug';
const port = Number(process.env.PREVIEW_PORT ?? 4317);

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install one or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

// With hinting, the headless shell rounds each glyph's width, unlike full Chromium.
const launchOptions = { executablePath: findChromium(), args: ['--font-render-hinting=none'] };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions,
  },
  webServer: { command: `npm run build:preview && vite preview --port ${port} --strictPort`, port },
  projects: [
    // A headless page occasionally stalls after a tap. A test that needs a retry is listed as flaky.
    { name: 'browser', testDir: 'test/browser', retries: 2 },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'bench',
      testDir: 'bench',
      timeout: 300_000,
      use: {
        launchOptions: { ...launchOptions, args: [...launchOptions.args, INTERPRETER_FLAGS] },
      },
    },
  ],
});
