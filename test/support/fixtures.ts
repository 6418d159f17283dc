import {test as base, expect} from '@playwright/test';
import {builtPage} from '../../dev/page';
import {type Sandbox, startSandbox} from '../../dev/sandbox';
import {scratchFolder} from '../../dev/scratch';
import {ScriptedSeller} from '../../dev/scriptedSeller';
import {Phone} from './phone';
import {Playground} from './playground';

interface Fixtures {
  serverSettings: Record<string, string>;
  /** This test's own server and stand-ins. */
  sandbox: Sandbox;
  /** Asking for it makes the app start signed in. */
  seller: ScriptedSeller;
  playground: Playground;
  /** The app inside the playground. */
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, {option: true}],

  sandbox: async ({serverSettings}, provide) => {
    const sandbox = await startSandbox({
      servePage: builtPage(process.env.BUILT_PAGE!),
      dataFolder: scratchFolder(),
      environment: {
        LOG_LEVEL: 'error',
        SWEEP_SECONDS: '3600',
        ...serverSettings,
      },
    });
    await provide(sandbox);
    await sandbox.stop();
  },

  baseURL: ({sandbox}, provide) => provide(sandbox.url),

  context: async ({context}, provide) => {
    const errors: Error[] = [];
    context.on('weberror', report => errors.push(report.error()));
    await provide(context);
    expect(errors, 'errors thrown in the page').toEqual([]);
  },

  seller: async ({sandbox, context}, provide) => {
    const seller = await ScriptedSeller.signIn(sandbox);
    await seller.lendSession(context);
    await provide(seller);
  },

  playground: ({page}, provide) => provide(new Playground(page)),

  phone: ({page}, provide) => provide(new Phone(page.frameLocator('iframe'))),
});
