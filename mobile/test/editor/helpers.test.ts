import type {AutomationFields, Platform} from '@replywren/contract';
import {axisTop} from '../../lib/Helpers/chart';
import {blankDraft, copyOf} from '../../lib/Helpers/draft';
import {insertWord} from '../../lib/Helpers/insertion';
import {withDetail} from '../../lib/Helpers/postDetails';
import {startFrom} from '../../lib/Helpers/starters';
import {sentUsage} from '../../lib/Helpers/textUsage';
import {takeFinishedWords} from '../../lib/Helpers/words';
import {createI18n} from '../../locales';
import {anAutomation} from '../support/records';

it.each([
  ['how much', ['price'], 'how much'],
  ['cost, how ', ['price', 'cost'], 'how '],
  ['PRICE,,  how   much ;cost\n', ['price', 'how much', 'cost'], ''],
  ['سعر، 价格、値段', ['price', 'سعر', '价格'], '値段'],
])('makes chips of the finished words in %j', (entered, words, typed) => {
  expect(takeFinishedWords({words: ['price'], typed: entered})).toEqual({
    words,
    typed,
  });
});

it.each([
  ['Hi', 2, 2, 'Hi {name}', 9],
  ['Hi, look', 2, 2, 'Hi {name}, look', 9],
  ['look', 0, 0, '{name} look', 6],
  ['Hi you!', 3, 6, 'Hi {name}!', 9],
  ['@', 1, 1, '@{name}', 7],
])('inserts a placeholder into %j', (before, start, end, text, caret) => {
  expect(insertWord(before, {start, end}, '{name}')).toEqual({text, caret});
});

describe('the counter', () => {
  const usage = (platform: Platform, fields: Partial<AutomationFields>) =>
    sentUsage(
      'message',
      {...anAutomation(), ...fields},
      {platform, accountName: 'ana', language: 'en'},
    );

  it('counts bytes on Instagram and characters on Facebook', () => {
    expect(usage('instagram', {message: 'é😍'})).toEqual({
      used: 6,
      limit: 1000,
    });
    expect(usage('facebook', {message: 'é😍'})).toEqual({used: 2, limit: 1000});
  });

  it('counts the longest details, and the link written out', () => {
    const {used} = usage('instagram', {
      message: '{price}',
      buttonLabel: 'Buy',
      buttonUrl: 'https://a.example',
      postDetails: [
        {postId: 'mug', price: '$9', link: null},
        {postId: 'vase', price: '$120', link: 'a.example/vase'},
      ],
    });
    expect(used).toBe('$120\n\nBuy: https://a.example/vase'.length);
  });
});

it("replaces an earlier starter's words and button, but never the seller's", () => {
  const t = createI18n('en').getFixedT(null, 'editor');
  const blank = blankDraft([]);
  const started = {...blank, ...startFrom('price', blank, t)};

  expect(startFrom('link', started, t).triggerWords).toEqual(['link']);
  expect(
    startFrom('link', {...started, triggerWords: ['mug']}, t).triggerWords,
  ).toEqual(['mug']);
  expect(startFrom('link', started, t).buttonLabel).toBe('Open the link');
  expect(
    startFrom('link', {...started, buttonLabel: 'Shop'}, t).buttonLabel,
  ).toBe('Shop');
});

it('forgets a post once its last detail is cleared', () => {
  const priced = withDetail([], 'mug', 'price', '$28');

  expect(priced).toEqual([{postId: 'mug', price: '$28', link: null}]);
  expect(withDetail(priced, 'mug', 'price', '')).toEqual([]);
});

it('gives a copy no name that Save would refuse', () => {
  const name = 'x'.repeat(40);

  expect(copyOf(anAutomation({name}), `${name} (copy)`).name).toBe(name);
});

it.each([
  [0, 2],
  [3, 4],
  [10, 10],
  [21, 40],
  [1196, 1200],
])('tops a chart that peaks at %i with %i', (peak, top) => {
  expect(axisTop(peak)).toBe(top);
});
