import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findUnwanted} from './releaseRules';

const ROOT = path.join(__dirname, '..');
const MOBILE = path.join(ROOT, 'mobile');
const BUNDLES = path.join(MOBILE, 'build');
const SERVER_BUILD = path.join(ROOT, 'server/dist');

const HERMESC = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const run = (command: string, args: string[], cwd = ROOT): void => {
  execFileSync(command, args, {cwd, stdio: ['ignore', 'ignore', 'inherit']});
};

const sizeOf = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(2)} MB`;

const modulesIn = (bundle: string): string[] => {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  return sources.map(source =>
    path.relative(ROOT, path.resolve(path.dirname(bundle), source)),
  );
};

const inspect = (bundle: string): void => {
  const modules = modulesIn(bundle);
  console.log(
    `${path.relative(ROOT, bundle)}: ${sizeOf(bundle)}, ${modules.length} modules`,
  );
  for (const problem of findUnwanted(modules)) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
};

const checkServer = (): void => {
  run('npm', ['run', 'build']);
  readdirSync(SERVER_BUILD)
    .filter(file => file.endsWith('.js'))
    .forEach(file => inspect(path.join(SERVER_BUILD, file)));
};

const checkApp = (platform: 'android' | 'ios'): void => {
  const bundle = path.join(BUNDLES, `${platform}.js`);
  const bytecode = path.join(BUNDLES, `${platform}.hbc`);
  mkdirSync(BUNDLES, {recursive: true});
  run(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${path.join(BUNDLES, platform)}`,
    ],
    MOBILE,
  );
  inspect(bundle);
  run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  console.log(`${path.relative(ROOT, bytecode)}: ${sizeOf(bytecode)}`);
};

checkServer();
checkApp('android');
checkApp('ios');
