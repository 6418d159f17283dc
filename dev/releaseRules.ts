import {LANGUAGES} from '@replywren/contract';

const dateLocales = LANGUAGES.map(language =>
  language === 'en' ? 'en-US' : language,
).join('|');

const UNWANTED: Record<string, RegExp> = {
  'dev or test code': /^(?!.*node_modules\/)(?:.*\/)?(?:dev|test)\//,
  'a whole icon pack': /\/free-\w+-svg-icons\/index\.|\/glyphmaps\//,
  'an unused date-fns locale': new RegExp(
    `/date-fns/locale/(?!(?:_lib|types|${dateLocales})[./])`,
  ),
  // The schemas report codes, which the app translates itself.
  'an unused zod locale': /\/zod\/.*\/locales\//,
};

/** What no release should hold, given its modules' paths from the repository's root. */
export const findUnwanted = (modules: string[]): string[] =>
  Object.entries(UNWANTED).flatMap(([kind, pattern]) =>
    modules
      .filter(module => pattern.test(module))
      .map(module => `${module} is ${kind}`),
  );
