import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const steps: (() => unknown)[] = [];

/** Runs after the current test, latest first. */
export const onTestEnd = (step: () => unknown) => {
  steps.push(step);
};

export const temporaryFolder = () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'replywren-'));
  onTestEnd(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
};

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) {
    await step();
  }
});
