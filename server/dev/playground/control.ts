import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Session} from '@replywren/contract';
import {type Command, commandSchema} from '@replywren/contract/dev/commands';
import {
  CONTROL_PATH,
  CONTROL_SOCKET_PATH,
  type ControlEvents,
  type Scene,
  TEST_SELLER_EMAIL,
} from '@replywren/contract/dev/playground';
import express, {type ErrorRequestHandler} from 'express';
import {Server} from 'socket.io';
import type {Backstage} from './backstage';
import {runCommand} from './commands';
import {showScene} from './scene';
import {testLogin} from './testLogin';

/** What the page does over HTTP, for a script or a test to call directly. */
export interface Controls {
  scene(): Scene;
  act(command: Command): Promise<void>;
  signIn(email?: string): Promise<Session>;
}

export interface ControlServer {
  url: string;
  controls: Controls;
  announceScene(): void;
  stop(): Promise<void>;
}

const AUDIENCE = 'audience';
const deviceRoom = (pushToken: string): string => `device ${pushToken}`;

const explain: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => {
  response.status(400).type('text').send(error.message);
};

/** The playground's API. It has a listener of its own, apart from the product's. */
export const startControlServer = async (
  backstage: Backstage,
): Promise<ControlServer> => {
  const app = express();
  const server = createServer(app);
  const io = new Server<ControlEvents>(server, {path: CONTROL_SOCKET_PATH});

  const announceScene = (): void => {
    if (io.sockets.adapter.rooms.has(AUDIENCE)) {
      io.to(AUDIENCE).emit('scene', showScene(backstage));
    }
  };
  const controls: Controls = {
    scene: () => showScene(backstage),
    act: command => runCommand(backstage, command).then(announceScene),
    signIn: (email = TEST_SELLER_EMAIL) => testLogin(backstage, email),
  };

  app.post(
    `${CONTROL_PATH}/commands`,
    express.json(),
    async ({body}, response) => {
      const {data: command} = commandSchema.safeParse(body);
      if (!command) {
        throw new Error('That is too long, or is not a command.');
      }
      await controls.act(command);
      response.sendStatus(204);
    },
  );
  app.post(`${CONTROL_PATH}/test-login`, async (_request, response) => {
    response.json(await controls.signIn());
  });
  app.use(explain);

  io.on('connection', socket => {
    const {pushToken} = socket.handshake.auth;
    socket.join(pushToken ? deviceRoom(pushToken) : AUDIENCE);
    announceScene();
  });
  backstage.mailbox.subscribe(announceScene);
  backstage.pushRelay.subscribe(({pushToken, message}) =>
    io.to(deviceRoom(pushToken)).emit('push', message),
  );

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    controls,
    announceScene,
    stop: () => io.close(),
  };
};
