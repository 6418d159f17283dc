import {cpSync, rmSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {ASSET_FOLDERS, assetPath} from './assets';
import {dependencies} from './package.json';

const outdir = path.join(__dirname, 'dist');

rmSync(outdir, {recursive: true, force: true});
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['main.ts', 'admin.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is compiled in.
  external: Object.keys(dependencies).filter(
    name => name !== '@replywren/contract',
  ),
});
for (const folder of ASSET_FOLDERS) {
  cpSync(assetPath(folder), path.join(outdir, folder), {recursive: true});
}
