import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';
import {createInterface} from 'node:readline';
import pino from 'pino';
import {startServer} from '../../assemble';
import {readSettings} from '../../settings';
import type {Adapters} from '../../types/adapters';
import {Api, ok} from './api';
import {eventually} from './eventually';

export type Environment = Record<string, string | undefined>;

export interface TestServer {
  idle(): Promise<void>;
  /** The built server gives its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null | void>;
}

const builtEntry = (name: 'main' | 'admin') =>
  path.join(__dirname, `../../dist/${name}.js`);

export const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
};

export const startInProcess = async (
  env: Environment,
  adapters: Omit<Adapters, 'logger'>,
  logs: string[],
): Promise<TestServer> => {
  const logger = pino({level: 'debug'}, {write: line => logs.push(line)});
  const server = await startServer(readSettings(env), {...adapters, logger});
  return {idle: () => server.idle(), stop: () => server.stop()};
};

/** The output of `npm run build` in its own process, given only settings. */
export const startBuilt = async (
  env: Environment,
  logs: string[],
): Promise<TestServer> => {
  const child = spawn(process.execPath, [builtEntry('main')], {env});
  const closed = once(child, 'close');
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line => logs.push(line));
  }
  const stop = async (signal?: NodeJS.Signals) => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };
  const api = new Api(`http://127.0.0.1:${env.PORT}`);
  const hasEnded = () => child.exitCode !== null || child.signalCode !== null;
  await eventually(() => hasEnded() || ok(api.get('/health'))).catch(() =>
    stop('SIGKILL'),
  );
  if (hasEnded()) {
    throw new Error(`The built server did not start:\n${logs.join('\n')}`);
  }
  return {idle: async () => {}, stop};
};

/** Runs a built entry point to its end. */
export const runBuilt = (
  name: 'main' | 'admin',
  env: Environment,
  args: string[] = [],
) =>
  new Promise<{code: number | null; output: string}>(resolve => {
    const child = execFile(
      process.execPath,
      [builtEntry(name), ...args],
      {env, timeout: 30_000},
      (_, stdout, stderr) =>
        resolve({code: child.exitCode, output: stdout + stderr}),
    );
  });
