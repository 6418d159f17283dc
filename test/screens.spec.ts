import {LANGUAGES} from '@replywren/contract';
import {createI18n} from '../mobile/locales';
import {expect, test} from './support';
import {clippedTexts, seriousAxeProblems} from './support/inspections';
import {tour} from './support/tour';

const SMALL_PHONE = {width: 320, height: 568};

const textsIn = (resource: unknown): string[] =>
  typeof resource === 'string'
    ? [resource]
    : Object.values(resource!).flatMap(textsIn);

/** Looks again while a screen fades in, and lets the tour go on after a failure. */
const expectNone = (screen: string, find: () => Promise<unknown[]>) =>
  expect
    .configure({soft: true, timeout: 15_000})
    .poll(find, screen)
    .toEqual([]);

test.slow();

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({colorScheme, viewport: {width: 390, height: 844}});

    test('axe finds no serious problem on any screen', async ({
      page,
      sandbox,
    }) => {
      for await (const screen of tour(page, sandbox, 'en')) {
        await expectNone(screen, () => seriousAxeProblems(page));
      }
    });

    test('the playground passes axe, and fits 320 px', async ({
      page,
      seller,
      playground,
    }) => {
      await seller.automate({requireFollow: true});
      await seller.receiveComment('price');
      await page.setViewportSize(SMALL_PHONE);
      await playground.open();

      for (const tab of ['Mailbox', 'Shop', 'Phone'] as const) {
        await playground.openTab(tab);
        await expectNone(tab, () => seriousAxeProblems(page));
        await expectNone(tab, () => clippedTexts(page));
      }
    });
  });
}

for (const language of LANGUAGES) {
  test(`nothing is clipped at 320 px in ${language}`, async ({
    page,
    sandbox,
  }) => {
    const labels = textsIn(createI18n(language).getDataByLanguage(language));
    await page.setViewportSize(SMALL_PHONE);

    for await (const screen of tour(page, sandbox, language)) {
      await expectNone(screen, () => clippedTexts(page, labels));
    }
  });
}
