import {anyOf} from './pattern';

const {raw} = String;

// Endings that are also words (.me, .in, .it, .info, .link) are left out:
// "hi.link please" is far more often a missing space than a site.
const DOMAIN_ENDINGS =
  'com|net|org|edu|gov|biz|io|co|app|dev|shop|store|site|online|xyz|ai|tv|ly|gg|' +
  'ae|ar|au|br|ca|ch|cl|cn|cz|de|ee|es|fr|gr|id|ir|jp|kr|mx|ng|nl|nz|pe|ph|pk|' +
  'pl|pt|ro|ru|th|tr|tw|ua|uk|vn|za|рф';

// Letters with case only, so that a name ends where unspaced text resumes.
const NAME_CHARACTER = raw`[\p{LC}\d_]`;
const NAME = raw`${NAME_CHARACTER}+(?:[.+-]${NAME_CHARACTER}+){0,9}`;
const PATH = raw`(?:(?!(?<=\w)\p{Lo})[^\s,，。、\p{ExtPict}])*`;

const AFTER_NAME = [
  raw`@${NAME}\.\p{LC}{2,}`,
  raw`\.[a-z]{2,}(?::\d+)?(?:/|\?\w+=)${PATH}`,
  raw`\.(?:${DOMAIN_ENDINGS})(?:\.[a-z]{2})?(?!${NAME_CHARACTER})(?:#${PATH})?`,
].join('|');

const ADDRESS = anyOf(
  raw`(?:https?://|\bwww\.(?=\w))${PATH}`,
  // Starting only where a name starts keeps the search linear.
  raw`(?<!${NAME_CHARACTER})${NAME}(?:${AFTER_NAME})`,
  raw`@(?:${NAME}|[\p{Lo}\p{M}_]+)`,
  raw`\+\d(?:[ ().-]{0,2}\d){6,}`,
);

const MAY_HOLD_ADDRESS = /[@+./]\S/;

/** Blanks the links, e-mails, @mentions and phone numbers of a lower-case text. */
export const withoutAddresses = (text: string): string =>
  MAY_HOLD_ADDRESS.test(text) ? text.replace(ADDRESS, ' ') : text;
