import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const APP_ID = 'app.replywren';
export const LINK_SCHEME = 'replywren';

export const inMobile = (...parts: string[]) =>
  path.resolve(__dirname, '../..', ...parts);

export const read = (file: string) => readFileSync(inMobile(file), 'utf8');

export const filesUnder = (folder: string) =>
  readdirSync(inMobile(folder), {recursive: true, encoding: 'utf8'})
    .filter(path.extname)
    .map(file => `${folder}/${file}`);

/** The first group of every match. Finding none is a failure, not an empty list. */
export const captures = (text: string, pattern: RegExp) => {
  const found = Array.from(text.matchAll(pattern), ([, group]) => group);
  expect(found).not.toEqual([]);
  return found;
};
