import {type Language, LANGUAGES} from '@replywren/contract';

const primarySubtag = (tag: string): string | undefined =>
  tag.toLowerCase().split(/[-_]/)[0];

/** The app's language for a device's tag: `pt-PT` reads `pt-BR`, `de` reads `en`. */
export const languageOf = (locale: string): Language =>
  LANGUAGES.find(
    language => primarySubtag(language) === primarySubtag(locale),
  ) ?? 'en';
