import {compileTrigger, findNearMiss} from '../../lib/Helpers/matching';
import {matches} from './matches';

const nearMiss = (comment: string, ...words: string[]) =>
  findNearMiss(
    comment,
    words.map(word => compileTrigger(word)!),
  );

test.each([
  ['price', 'PRISE please', 'prise'],
  ['price', 'priceee😍', 'priceee'],
  ['price', 'your prices?', 'prices'],
  ['price', 'pirce', 'pirce'],
  ['price', 'prce', 'prce'],
  ['price', 'pri ce', 'pri ce'],
  ['price', '@prize prise', 'prise'],
  ['link', 'lnik pls', 'lnik'],
  ['preço', 'Qual o préso?', 'préso'],
  ['catalogue', 'catalog', 'catalog'],
  ['eu', 'euuuu', 'euuuu'],
  ['yes', 'yess', 'yess'],
  ['how much', 'so How\nmutch?', 'how mutch'],
  ['how much', '#howmuch', 'howmuch'],
  ['ebook', 'the e book', 'e book'],
  ['e-book', 'your e-books', 'e-books'],
  ['цена', 'скажите цену', 'цену'],
  ['السعر', 'السعرررر', 'السعرررر'],
])('%s is nearly in %j, as %j', (trigger, comment, word) => {
  expect(nearMiss(comment, 'shipping', trigger)).toBe(word);
  expect(matches(word, comment)).toBe(true);
});

test.each([
  ['price', 'love it'],
  ['price', 'price'],
  ['price', 'priceless'],
  ['price', 'fried rice'],
  ['price', '@prices'],
  ['price', 'example.com/prices'],
  ['link', 'pink, I like it'],
  ['me', 'my men'],
  ['to', 'too'],
  ['yes', 'yet'],
  ['2027', '2026'],
  ['10', '1000'],
  ['save20', 'save25'],
  ['🔥🔥', '🔥💥'],
  ['price', `pric${'e'.repeat(40)}`],
])('%s has no near miss in %j', (trigger, comment) => {
  expect(nearMiss(comment, trigger)).toBeNull();
});

test('nothing is near when there is no trigger', () => {
  expect(nearMiss('prise')).toBeNull();
});
