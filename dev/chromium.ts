import {existsSync} from 'node:fs';
import path from 'node:path';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

/** The browser that `CHROMIUM_PATH` names, or else the first one on `PATH`. */
const findChromium = (): string => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : COMMANDS.flatMap(command =>
        PATH.split(path.delimiter).map(folder => path.join(folder, command)),
      );
  const found = candidates.find(existsSync);
  if (found === undefined) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH names a file that does not exist: ${CHROMIUM_PATH}`
        : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return found;
};

/** Playwright's launch options for a browser that calls nobody on its own. */
export const chromiumOptions = (): {
  executablePath: string;
  args: string[];
} => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
  ],
});
