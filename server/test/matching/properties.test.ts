import fc from 'fast-check';
import {compileTrigger, findNearMiss} from '../../lib/Helpers/matching';
import {splitUnspaced} from '../../lib/Helpers/matching/unspaced';
import cases from './cases.json';
import {matches} from './matches';

fc.configureGlobal({seed: 20270107, numRuns: 500});

const sample = fc.constantFrom(...cases);
const word = fc.stringMatching(/^[a-z]{4,10}$/);
const sampleCharacter = fc.constantFrom(
  ...new Set(cases.flatMap(({comment}) => [...comment])),
);
const anyText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({unit: 'grapheme'}),
  fc.string({unit: sampleCharacter, maxLength: 30}),
  fc.string(),
);

test('any text is either no trigger or matches itself', () => {
  fc.assert(
    fc.property(anyText, text => {
      fc.pre(compileTrigger(text) !== null);
      expect(matches(text, text)).toBe(true);
    }),
  );
});

test('plain words match exactly when they stand in a row', () => {
  const words = (maxLength: number) =>
    fc
      .array(fc.stringMatching(/^[ab]{1,3}$/), {minLength: 1, maxLength})
      .map(list => list.join(' '));
  fc.assert(
    fc.property(words(3), words(12), (trigger, comment) => {
      expect(matches(trigger, comment)).toBe(
        ` ${comment} `.includes(` ${trigger} `),
      );
    }),
  );
});

test('case and Unicode form change no verdict', () => {
  const retype = fc.constantFrom<(text: string) => string>(
    text => text.toUpperCase(),
    text => text.toLowerCase(),
    text => text.normalize('NFC'),
    text => text.normalize('NFD'),
  );
  fc.assert(
    fc.property(
      sample,
      retype,
      retype,
      ({trigger, comment, match}, seller, buyer) => {
        expect(matches(seller(trigger), buyer(comment))).toBe(match);
      },
    ),
  );
});

test('an invisible mark anywhere changes no verdict', () => {
  const invisible = fc.constantFrom(...'\u00ad\u200b\u200e\u2060\ufeff');
  fc.assert(
    fc.property(
      sample,
      invisible,
      fc.nat(),
      ({trigger, comment, match}, mark, at) => {
        const characters = [...comment];
        characters.splice(at % (characters.length + 1), 0, mark);
        expect(matches(trigger, characters.join(''))).toBe(match);
      },
    ),
  );
});

test('mentions and links around a comment change no verdict', () => {
  fc.assert(
    fc.property(sample, word, ({trigger, comment, match}, name) => {
      expect(
        matches(trigger, `@${name}.price ${comment} ${name}.com/link`),
      ).toBe(match);
    }),
  );
});

test('a near miss, once added as a trigger, matches its comment', () => {
  fc.assert(
    fc.property(word, anyText, anyText, (trigger, before, after) => {
      const comment = `${before} ${trigger}s${after}`;
      const found = findNearMiss(comment, [compileTrigger(trigger)!]);
      fc.pre(found !== null);
      expect(matches(found!, comment)).toBe(true);
    }),
  );
});

test('long unspaced text splits as it would in one piece', () => {
  const segmenter = new Intl.Segmenter('und', {granularity: 'word'});
  const phrase = fc.constantFrom(
    'อยากได้',
    'ราคาเท่าไหร่',
    'สวยมาก',
    '请问价格',
    'リンクをください',
  );
  fc.assert(
    fc.property(fc.array(phrase, {minLength: 100, maxLength: 150}), phrases => {
      const text = phrases.join('');
      expect(splitUnspaced(text)).toEqual(
        Array.from(segmenter.segment(text), ({segment}) => segment),
      );
    }),
    {numRuns: 50},
  );
});
