import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'replywren-'));
process.on('exit', () => rmSync(root, {recursive: true, force: true}));

/** A new, empty folder that is removed when the process ends. */
export const scratchFolder = (): string => mkdtempSync(root + path.sep);
