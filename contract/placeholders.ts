export const PLACEHOLDERS = ['name', 'price', 'link'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

export type PlaceholderValues = Partial<Record<Placeholder, string | null>>;

// Phone keyboards add capitals and spaces, so `{ Price }` counts too.
const PLACEHOLDER = /\{ *(name|price|link) *\}/gi;
const NAME_OPENING_SENTENCE =
  /(^|[.!?] )([¡¿]?)@?\{ *name *\}([,，、،:;!！.]*)(?: [-–—](?= ))? *(\p{Ll}(?!\S*[/.]\S))?/gimu;
const NAME_BEFORE_PUNCTUATION =
  /[,，،]? ?@?\{ *name *\}(?=[,，،.。!！?？:;]|$)/gim;
const NAME = / ?@?\{ *name *\}/gi;

export const placeholdersIn = (text: string): Placeholder[] =>
  Array.from(
    text.matchAll(PLACEHOLDER),
    ([, name = '']) => name.toLowerCase() as Placeholder,
  );

/** "Hi {name}, look" becomes "Hi, look", and "{name}, look" becomes "Look". */
const leaveOutName = (template: string): string =>
  template
    .replace(
      NAME_OPENING_SENTENCE,
      (_, before: string, opener: string, closer: string, letter = '') =>
        before + (closer.includes('!') ? '' : opener) + letter.toUpperCase(),
    )
    .replace(NAME_BEFORE_PUNCTUATION, '')
    .replace(NAME, '')
    .trim();

// One pass, so that a value which looks like a placeholder stays text.
const substitute = (template: string, values: PlaceholderValues): string =>
  template.replace(
    PLACEHOLDER,
    (placeholder, name: string) =>
      values[name.toLowerCase() as Placeholder] || placeholder,
  );

/** Fills a text. The name is left out when there is none or it does not fit. */
export const fillPlaceholders = (
  template: string,
  values: PlaceholderValues,
  fits: (text: string) => boolean,
): string => {
  if (!template.includes('{')) {
    return template;
  }
  const named = values.name && substitute(template, values);
  if (named && fits(named)) {
    return named;
  }
  const hasName = template.search(NAME) >= 0;
  return substitute(hasName ? leaveOutName(template) : template, values);
};
