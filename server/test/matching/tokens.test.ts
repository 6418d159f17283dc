import {compileTrigger} from '../../lib/Helpers/matching';
import {describeMatching} from './matches';

test.each([
  '',
  '  ',
  '?!',
  '#',
  '$',
  '\u200b',
  '\ufe0f',
  '\u0301',
  'ـ',
  '@shop',
  'shop.com',
])('%j has no token, so it is no trigger', word => {
  expect(compileTrigger(word)).toBeNull();
});

test('a trigger keeps its word as typed', () => {
  expect(compileTrigger('Preço!')?.word).toBe('Preço!');
});

describeMatching('punctuation separates', [
  [
    'price',
    [
      'price…',
      'wow...price',
      '(price)',
      '*price*',
      '_price_',
      'nice—price?',
      '$price',
      'price™',
      "'price'",
      '#price_list',
      'price+shipping',
      'price\u3164pls',
      'price\u2800pls',
    ],
    ['', 'prices', 'price2', 'pri ce', 'p.r.i.c.e'],
  ],
  [
    'how much',
    ['HOW   MUCH', 'how\u00a0much', 'how-much', 'how... much', 'how how much'],
    ['much how', 'how very much', 'howmuch', 'how muchacho', 'how 😍 much'],
  ],
]);

describeMatching('a missing space is not an address', [
  [
    'price',
    [
      'price.pls',
      'price.Thanks',
      'Nice.Price?',
      'price.it is nice',
      'awww.price?',
      'price.come on',
      'price@ana',
      '@ana,price',
      '@ana...price',
      '@ana. price',
      '@ price',
      '@ana😍price',
      'https://example.com/a😍price',
    ],
  ],
  ['link', ['hi.link please', 'link.in bio?']],
  ['info', ['hola.info por favor'], ['www.example.info', 'example.info/a']],
]);

describeMatching('addresses hide their words', [
  [
    'price',
    [],
    [
      '@best.price.shop',
      '@the_price',
      '@best-price',
      '＠price',
      'price.com',
      'PRICE.COM.',
      'price.com.br',
      'price.co.uk',
      'best-price.shop',
      'www.price.example',
      'shop.example/price',
      'wa.me/1?text=price',
      'example.com?q=price',
      'example.com#price',
      'HTTPS://EXAMPLE.COM/a?b=1&price=2',
      'price.list+a@mail.example',
      'ana@price.example',
    ],
  ],
  [
    '价格',
    ['@shop价格多少', 'https://example.com/42价格多少', 'example.com/a，价格'],
    ['@价格', 'https://example.com/价格'],
  ],
  ['цена', [], ['@цена_тут', 'цена.рф', 'https://example.com/цена']],
]);

describeMatching('hyphens join or split', [
  [
    'e-book',
    ['ebook', 'e book', 'E‑Book', 'free e-book'],
    ['book', 'the book', 'facebook'],
  ],
  ['ebook', ['e-book'], ['e book', 'nice-book']],
  ['e book', ['e-book'], ['ebook']],
  ['envie', ['envie-me']],
]);

describeMatching('apostrophes join or split', [
  ['price', ['the price’s fine', "PRICE'S"]],
  ["I'm in", ['im in', 'I´m in', 'I`m in', 'i m in'], ['him in', 'swim in']],
  ['im in', ['I’m in']],
  ['info', ["plus d'info", 'dell’info']],
  ['link', ["link'i atar mısın"]],
  ['can', ['can I?'], ["I can't"]],
  ['S', ['size S', 'S/M'], ["it's nice", "s'il vous plaît"]],
  ['M', ['M please'], ["I'm in"]],
  ['L', ['L'], ["l'info"]],
]);

describeMatching('an emoji is one token', [
  ['❤️', ['❤', 'love❤️❤️'], ['❤️‍🔥', '💙']],
  ['🔥', ['wow🔥'], ['❤️‍🔥']],
  ['🔥🔥', ['🔥🔥🔥', '🔥 🔥'], ['🔥']],
  ['👩', ['👩🏽'], ['👩‍👩‍👧', '👩🏽‍💻']],
  ['👩‍💻', ['👩🏿‍💻'], ['👩💻']],
  ['🇧🇷', ['🇧🇷🇧🇷'], ['🇬🇧🇷🇺', 'br']],
  ['🏴󠁧󠁢󠁳󠁣󠁴󠁿', ['go 🏴󠁧󠁢󠁳󠁣󠁴󠁿'], ['🏴󠁧󠁢󠁥󠁮󠁧󠁿', '🏴']],
  ['#️⃣', ['#️⃣'], ['#', '*️⃣']],
  ['*️⃣', ['*️⃣'], ['*']],
  ['ℹ️', ['infoℹ️'], ['i']],
  ['info', ['ℹ️info', 'info‼️']],
  ['me 🙋', ['me🙋🏻'], ['me', '🙋 me']],
]);

describeMatching('numbers and plus', [
  ['+', ['+++', '＋', 'хочу+'], ['+1']],
  [
    '+1',
    ['+1!', 'A1+1', '➕1', '+١', '+1 please', '➕1️⃣'],
    ['1', '+12', '+1.5', '+1 555 010 0199', '+1 (555) 010-0199'],
  ],
  [
    '1',
    [
      '#1',
      '1.',
      '1,2,3',
      '①',
      '❶',
      '१',
      '๑',
      '১',
      '𝟏',
      'size1️⃣',
      '要1个',
      '1번',
    ],
    ['+1', '1.5', '1,99', '1,000', '1st', '1️⃣0️⃣'],
  ],
  ['10', ['🔟', '1️⃣0️⃣', '10/10', '10%', '١٠'], ['100', '1 0']],
  ['A1', ['a1', 'A-1', 'Ａ１', 'A1️⃣'], ['A 1', 'BA1']],
  ['2.0', ['guide 2.0'], ['20', '210']],
]);

describeMatching('styles and invisible marks make no difference', [
  [
    'price',
    [
      'ᴘʀɪᴄᴇ',
      'ⓟⓡⓘⓒⓔ',
      'ⓅⓇⒾⒸⒺ',
      '🄿🅁🄸🄲🄴',
      '🅿️🆁🅸🅲🅴',
      '🅟🅡🅘🅒🅔',
      '⒫⒭⒤⒞⒠',
      '𝓅𝓇𝒾𝒸ℯ',
      'ℙℝ𝕀ℂ𝔼',
      'ᵖʳⁱᶜᵉ',
      'p̶r̶i̶c̶e̶',
      '\ufeffprice',
      'pr\u200di\u200cce',
      'pri\u2060ce',
    ],
    ['ᴘʀɪᴄᴇʟᴇꜱꜱ', 'price\u200bless', 'price\u200cless'],
  ],
  ['info', ['ɪɴғᴏ', 'ɪɴꜰᴏ']],
  ['quero', ['ǫᴜᴇʀᴏ']],
  ['me', ['Ⓜ️Ⓔ']],
]);
