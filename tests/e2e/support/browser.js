const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const PREVIEW_PORT = 8433;
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_OPTIONS = {
  baseURL: `http://localhost:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};
const SMALL_VIEWPORT = { width: 360, height: 640 };

const findChromium = () => {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
};

/** Launches a browser whose storage is on disk in `profileDirectory`, and returns its page. */
const launchPersistentPage = async (profileDirectory) => {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...PHONE_OPTIONS,
    executablePath: findChromium(),
  });
  return context.pages()[0];
};

module.exports = {
  findChromium,
  launchPersistentPage,
  PHONE_OPTIONS,
  PREVIEW_PORT,
  SMALL_VIEWPORT,
};
