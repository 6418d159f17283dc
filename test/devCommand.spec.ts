import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {scratchFolder} from '../dev/scratch';
import {expect, PRICE_MESSAGE, test} from './support';

let running: ChildProcess | undefined;

/** Starts it in a process group of its own, and gives the address that it prints. */
const runDev = async (settings: {DEV_DATA: string; DEV_PORT: string}) => {
  running = spawn('npm', ['run', 'dev'], {
    detached: true,
    env: {...process.env, ...settings},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(running.stdout!)) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) {
      return new URL(url);
    }
  }
  running = undefined;
  throw new Error('npm run dev ended without printing an address');
};

const pressCtrlC = async () => {
  if (running) {
    running.stdout!.resume();
    process.kill(-running.pid!, 'SIGINT');
    // Unlike "exit", this waits for every process that shares the output.
    await once(running, 'close');
    running = undefined;
  }
};

test.afterEach(async ({page}) => {
  // The page goes first, since it may still be loading the later screens.
  await page.close();
  await pressCtrlC();
});

test('npm run dev stops on Ctrl-C, and starts again with everything kept', async ({
  page,
  playground,
  phone,
}) => {
  test.slow();
  const DEV_DATA = scratchFolder();
  const {href, port} = await runDev({DEV_DATA, DEV_PORT: '0'});
  await page.goto(href);
  await phone.signIn('ada@shop.example', () => playground.signInCode());
  await phone.tap('Connect Instagram');
  await phone.tap('Allow');
  await expect(phone.text('Connected')).toBeVisible();
  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.saveAutomation();
  await page.goto('about:blank');

  await pressCtrlC();
  await runDev({DEV_DATA, DEV_PORT: port});
  await page.goto(href);

  await expect(phone.find('switch', 'Active: price')).toBeChecked();
  await playground.comment('price');
  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
});
