import {chromium} from '@playwright/test';
import {exitWithError} from '../server/lib/Helpers/errors';
import {benchActivity} from './bench/activity';
import {benchColdStart} from './bench/coldStart';
import {SLOWDOWN} from './bench/throttle';
import {chromiumOptions} from './chromium';
import {buildPage, builtPage} from './page';
import {startSandbox} from './sandbox';
import {scratchFolder} from './scratch';
import {ScriptedSeller} from './scriptedSeller';

const AUTOMATIONS = 20;

const main = async (): Promise<void> => {
  const sandbox = await startSandbox({
    servePage: builtPage(await buildPage(scratchFolder())),
    dataFolder: scratchFolder(),
    environment: {HOURLY_REPLY_CAP: '1000000', SWEEP_SECONDS: '3600'},
  });
  const {meta} = sandbox;
  meta.quirks.hourlyCap = Infinity;
  const seller = await ScriptedSeller.signIn(sandbox);
  await seller.post('/me/entitlement', {receipt: 'sandbox:unlimited'});
  const {id: accountId, externalId} = await seller.connect();
  for (let number = 1; number <= AUTOMATIONS; number++) {
    await seller.automate({accountId, name: `Offer ${number}`});
  }

  const browser = await chromium.launch(chromiumOptions());
  const context = await browser.newContext({
    baseURL: sandbox.url,
    viewport: {width: 390, height: 844},
  });
  await seller.lendSession(context);
  const page = await context.newPage();

  console.log(
    `\n## The app in Chromium ${browser.version()}, with the CPU slowed ${SLOWDOWN} times\n`,
  );
  await benchColdStart(page);
  await benchActivity(
    page,
    sandbox,
    meta.addPost(meta.world.accounts.get(externalId)),
  );

  await browser.close();
  await sandbox.stop();
};

main().catch(exitWithError);
