import path from 'node:path';
import {
  API_PATH,
  CONTROL_PATH,
  META_PATH,
} from '@replywren/contract/dev/playground';
import {
  type CommonServerOptions,
  createLogger,
  createServer,
  type Logger,
  preview,
  type ProxyOptions,
} from 'vite';
import type {DevServer} from '../server/dev/main';
import {errorCodeOf} from '../server/lib/Helpers/errors';

/** Serves the playground and the app's page, and resolves once it listens. */
export type PageServer = (
  options: CommonServerOptions,
) => Promise<{close(): Promise<void>}>;

const configFile = path.join(__dirname, '../mobile/dev/web/vite.config.mts');

const mountedAt = (
  prefix: string,
  target: string,
): Record<string, ProxyOptions> => ({
  [`${prefix}/`]: {target, rewrite: url => url.slice(prefix.length)},
});

/** The server sends no CORS headers, so a browser must find it on the page's origin. */
export const proxyTo = ({
  server,
  meta,
  control,
}: DevServer['origins']): Record<string, ProxyOptions> => ({
  ...mountedAt(API_PATH, server),
  ...mountedAt(META_PATH, meta),
  '/socket.io/': {target: server, ws: true},
  [`${CONTROL_PATH}/`]: {target: control, ws: true},
});

/** Every reload resets the page's sockets, which Vite would print as an error. */
const quietLogger = (): Logger => {
  const logger = createLogger('warn', {allowClearScreen: false});
  return {
    ...logger,
    error: (message, options) => {
      if (!['ECONNRESET', 'EPIPE'].includes(errorCodeOf(options?.error))) {
        logger.error(message, options);
      }
    },
  };
};

/** From the source, with hot reloading. */
export const livePage =
  (cacheDir: string): PageServer =>
  async server => {
    const customLogger = quietLogger();
    const vite = await createServer({
      configFile,
      cacheDir,
      server,
      customLogger,
    });
    return vite.listen();
  };

/** Bundles in production mode into that folder, and gives it back. */
export const buildPage = async (outDir: string): Promise<string> => {
  // tsx would rewrite a static import of Vite, which copies some of its own
  // functions into the page.
  const {build} = await import('vite');
  await build({
    configFile,
    logLevel: 'warn',
    build: {outDir, emptyOutDir: true},
  });
  return outDir;
};

export const builtPage =
  (outDir: string): PageServer =>
  options =>
    preview({
      configFile: false,
      appType: 'mpa',
      logLevel: 'silent',
      build: {outDir},
      preview: options,
    });
