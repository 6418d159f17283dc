import {fillPlaceholders, placeholdersIn} from '..';

const fill = (template: string, values = {}) =>
  fillPlaceholders(template, values, () => true);

test('fills every placeholder, however the keyboard typed it', () => {
  const values = {name: 'Ana', price: '$20', link: 'https://shop.example'};
  expect(fill('{Name}: { PRICE } at {link}, just {price}', values)).toBe(
    'Ana: $20 at https://shop.example, just $20',
  );
});

test('other braces are plain text', () => {
  expect(fill('Size {M} :-{', {name: 'Ana'})).toBe('Size {M} :-{');
  expect(placeholdersIn('{ Price } {size} {link}')).toEqual(['price', 'link']);
});

test.each(['{price}', '$&', '$1', "$'"])('the name %s stays text', name => {
  expect(fill('Hi {name}', {name, price: '$20'})).toBe(`Hi ${name}`);
});

test.each([
  ['Hi {name}, look', 'Hi, look'],
  ['Hi {name}!', 'Hi!'],
  ['Hi @{name} 👋', 'Hi 👋'],
  ['Thanks, {name}!', 'Thanks!'],
  ['Thanks, {name}', 'Thanks'],
  ['Thanks, {name}, it is here', 'Thanks, it is here'],
  ['Hi {name} here it is', 'Hi here it is'],
  ['Hi {name},\nlook', 'Hi,\nlook'],
  ['{name}, look', 'Look'],
  ['{name} - look', 'Look'],
  ['{name},\nLook', 'Look'],
  ['@{name} sent!', 'Sent!'],
  ['Sent. {name}, enjoy', 'Sent. Enjoy'],
  ['{name} https://shop.example', 'https://shop.example'],
  ['{name} shop.example/x', 'shop.example/x'],
  ['¡Hola, {name}!', '¡Hola!'],
  ['¡{name}! Mira', 'Mira'],
  ['¡{name}, mira!', '¡Mira!'],
  ['你好{name}，请看', '你好，请看'],
  ['{name}，你好', '你好'],
  ['مرحبا {name}، تفضل', 'مرحبا، تفضل'],
  ['Hi {name}👋', 'Hi👋'],
])('with no name, %j reads %j', (template, text) => {
  expect(fill(template)).toBe(text);
});

test('a name that does not fit is left out, and the price stays', () => {
  const values = {name: 'Maximiliana', price: '$20'};
  expect(
    fillPlaceholders('Hi {name}, {price}', values, text => text.length < 15),
  ).toBe('Hi, $20');
});
