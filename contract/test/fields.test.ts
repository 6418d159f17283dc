import {emailField, linkField, sessionRequestSchema} from '..';

test.each([
  ['shop.example/x', 'https://shop.example/x'],
  ['  www.shop.example ', 'https://www.shop.example'],
  ['Https://shop.example/Vase', 'https://shop.example/Vase'],
  ['shop.example:8443/x', 'https://shop.example:8443/x'],
  [
    'wa.me/15550100?text=Hi%20there#a',
    'https://wa.me/15550100?text=Hi%20there#a',
  ],
  [
    'shop.example/?next=https://a.example',
    'https://shop.example/?next=https://a.example',
  ],
  ['магазин.рф/ваза', 'https://магазин.рф/ваза'],
  ['', ''],
])('the link %j is completed to %j', (typed, link) => {
  expect(linkField.parse(typed)).toBe(link);
});

test.each([
  'http://shop.example',
  'mailto:ana@shop.example',
  'data:text/html,hi',
  'tel:15550100',
  'https://',
  'shop',
  'https://shop example.com',
  'shop.example/a b',
  'https://shop..example',
  'https://ana@shop.example',
  'https://192.168.0.1',
  'wa.me/1?text={price}',
])('%j is not a link', typed => {
  expect(linkField.safeParse(typed).error?.issues).toMatchObject([
    {message: 'invalid_link'},
  ]);
});

test('sign-in takes an address in any case and a code as it was pasted', () => {
  expect(
    sessionRequestSchema.parse({
      email: ' Ana@Shop.Example ',
      code: ' １23 456\u200e',
    }),
  ).toEqual({email: 'ana@shop.example', code: '123456'});
});

test.each([
  'ana',
  'ana@shop',
  'a b@shop.example',
  'a@shop.example,b@shop.example',
  'a@shop.example\nBcc: b',
])('%j is not an e-mail address', typed => {
  expect(emailField.safeParse(typed).error?.issues).toMatchObject([
    {message: 'invalid_email'},
  ]);
});
