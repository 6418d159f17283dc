import path from 'node:path';
import {chromium, type Page, type ViewportSize} from '@playwright/test';
import {APP_PAGE_PATH} from '@replywren/contract/dev/playground';
import {exitWithError} from '../server/lib/Helpers/errors';
import {ManualClock} from '../server/test/support/manualClock';
import {Phone} from '../test/support/phone';
import {Playground} from '../test/support/playground';
import {chromiumOptions} from './chromium';
import {buildPage, builtPage} from './page';
import {type Sandbox, startSandbox} from './sandbox';
import {scratchFolder} from './scratch';
import {playHistory} from './shopHistory';

const FOLDER = path.join(__dirname, '../docs/screenshots');

/** Fixed, so that the dates in the pictures stay the same. */
const OPENING_DAY = Date.UTC(2026, 10, 2, 14);

/** Saves the first picture that equals the one before it: nothing moves any more. */
const save = async (page: Page, name: string): Promise<void> => {
  const take = (): Promise<Buffer> =>
    page.screenshot({path: path.join(FOLDER, `${name}.png`)});
  await page.mouse.move(0, 0);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  let [before, after] = [await take(), await take()];
  while (!after.equals(before)) {
    [before, after] = [after, await take()];
  }
  console.log(`docs/screenshots/${name}.png`);
};

const shootPlayground = async (page: Page): Promise<void> => {
  const playground = new Playground(page);
  const phone = new Phone(page.frameLocator('iframe'));
  await playground.open();
  await playground.openTab('Shop');
  await phone.openTab('Activity');
  await page.getByRole('button', {name: 'How much is the price?'}).click();
  await playground.publicReplies.waitFor();
  await phone.reply().getByText('Sent').waitFor();
  await save(page, 'playground');
};

const shootApp = async (page: Page): Promise<void> => {
  const phone = new Phone(page);
  const shoot = async (
    name: string,
    awaited: string | RegExp,
  ): Promise<void> => {
    await phone.text(awaited).first().waitFor();
    await save(page, name);
  };
  const scrollTo = (text: string): Promise<void> =>
    phone.text(text).evaluate(element => {
      element.style.scrollMarginTop = '30px';
      element.scrollIntoView();
    });

  await page.goto(APP_PAGE_PATH);
  await shoot('automations', 'Open waiting list');
  await phone.tap('Open waiting list');
  await shoot('waiting-list', /^Answer \d+ people/);
  await phone.tap('Close');
  await phone.tap('Insights');
  await shoot('insights', /bud vase/);
  await phone.tap('Close');
  await phone.tap('More for Prices');
  await phone.tap(/^Recent comments/);
  await shoot('recent-comments', 'prise?');
  await phone.tap('Close');

  await phone.text('Prices').click();
  await shoot('editor', 'Trigger words');
  await scrollTo('What they will see');
  await shoot('preview', 'In their inbox');
  await scrollTo('A price and link for each post');
  await shoot('post-prices', /bud vase/);
  await phone.tap('Close');

  await phone.openTab('Activity');
  await shoot('activity', '@mira.buys');
  await phone.reply('@quiet.quinn').click();
  await shoot('reply', /ask them to write first/);
  await phone.tap('Close');
  await phone.openTab('Accounts');
  await shoot('accounts', 'Connected');
};

const main = async (): Promise<void> => {
  const clock = new ManualClock(OPENING_DAY, () => sandbox.idle());
  const sandbox: Sandbox = await startSandbox({
    servePage: builtPage(await buildPage(scratchFolder())),
    dataFolder: scratchFolder(),
    environment: {LOG_LEVEL: 'error'},
    clock,
  });
  const seller = await playHistory(sandbox, clock);
  const browser = await chromium.launch(chromiumOptions());

  const openWindow = async (viewport: ViewportSize): Promise<Page> => {
    const context = await browser.newContext({
      baseURL: sandbox.url,
      viewport,
      deviceScaleFactor: 1.5,
      timezoneId: 'UTC',
    });
    await context.clock.setSystemTime(clock.now());
    await seller.lendSession(context);
    return context.newPage();
  };
  await shootPlayground(await openWindow({width: 1320, height: 760}));
  await shootApp(await openWindow({width: 390, height: 780}));

  await browser.close();
  await sandbox.stop();
};

main().catch(exitWithError);
