import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../server/dev/main';
import {type PageServer, proxyTo} from './page';

export interface SandboxOptions extends DevServerOptions {
  servePage: PageServer;
  host?: string;
  /** Any free one, unless given. */
  port?: number;
}

export interface Sandbox extends DevServer {
  /** The playground's address. */
  url: string;
}

/** The whole product behind one address: the server, its stand-ins and the page. */
export const startSandbox = async ({
  servePage,
  host = '127.0.0.1',
  port: wantedPort = 0,
  ...options
}: SandboxOptions): Promise<Sandbox> => {
  // The server and the page each need the other's address, so one is held first.
  const holder = createServer(socket => socket.destroy());
  await once(holder.listen(wantedPort, host), 'listening');
  const {port} = holder.address() as AddressInfo;
  const url = `http://${host}:${port}`;

  const server = await startDevServer(url, options).finally(() =>
    once(holder.close(), 'close'),
  );
  const page = await servePage({
    host,
    port,
    strictPort: true,
    proxy: proxyTo(server.origins),
  });

  return {
    ...server,
    url,
    stop: async () => {
      await Promise.all([page.close(), server.stop()]);
    },
  };
};
