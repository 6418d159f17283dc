import * as en from '../locales/en';
import * as es from '../locales/es';
import * as ptBR from '../locales/pt-BR';

/** The same tree, with each text replaced by the values and tags that it names. */
const slotsOf = (texts: object | string): unknown =>
  typeof texts === 'string'
    ? new Set(texts.match(/\{\{\w+|<\w+>/g))
    : Object.fromEntries(
        Object.entries(texts).map(([key, text]) => [key, slotsOf(text)]),
      );

test.each([
  ['Spanish', es],
  ['Portuguese', ptBR],
])('%s fills the same slots as English', (_, texts) => {
  expect(slotsOf(texts)).toEqual(slotsOf(en));
});
