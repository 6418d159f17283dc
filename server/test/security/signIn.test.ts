import {MINUTE, requestCode, type Rig, SECOND, startRig} from '../support';

const EMAIL = 'fern@shop.example';

const statusOf = async (rig: Rig, code: unknown, email = EMAIL) =>
  (await rig.api.post('/auth/session', {email, code})).status;

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('asking for a code tells nobody whether the user exists', async () => {
  const rig = await startRig();
  await rig.signIn(EMAIL);

  for (const email of [EMAIL, 'nobody@shop.example']) {
    expect(await rig.api.post('/auth/code', {email})).toMatchObject({
      status: 204,
      text: '',
    });
  }
});

test('a code works once, even when it is sent many times at once', async () => {
  const rig = await startRig();
  const code = await requestCode(rig, EMAIL);

  const statuses = await Promise.all(
    Array.from({length: 4}, () => statusOf(rig, code)),
  );

  expect(statuses.sort()).toEqual([200, 400, 400, 400]);
});

test('a code works for its own address only', async () => {
  const rig = await startRig();
  const code = await requestCode(rig, 'stranger@shop.example');

  expect(await statusOf(rig, code)).toBe(400);
});

test.each([
  [10 * MINUTE - SECOND, 200],
  [10 * MINUTE, 400],
])('after %d ms a code gets %d', async (age, status) => {
  const rig = await startRig();
  const code = await requestCode(rig, EMAIL);

  await rig.clock.advance(age);

  expect(await statusOf(rig, code)).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %d wrong guesses at once and a restart, the right code gets %d',
  async (guesses, status) => {
    const rig = await startRig({database: 'file'});
    const code = await requestCode(rig, EMAIL);

    await Promise.all(
      Array.from({length: guesses}, () => statusOf(rig, otherThan(code))),
    );
    await rig.restart();

    expect(await statusOf(rig, code)).toBe(status);
  },
);

test('an address gets 5 codes in 15 minutes, however it is typed', async () => {
  const rig = await startRig();
  const ask = async (email: string) =>
    (await rig.api.post('/auth/code', {email})).status;

  const statuses = await Promise.all(
    [EMAIL, EMAIL.toUpperCase(), ` ${EMAIL} `].flatMap(email => [
      ask(email),
      ask(email),
    ]),
  );
  await rig.settle();

  expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429]);
  expect(rig.mailbox.mailsTo(EMAIL)).toHaveLength(5);
  expect(await ask('other@shop.example')).toBe(204);
  await rig.clock.advance(15 * MINUTE);
  expect(await ask(EMAIL)).toBe(204);
});

test('case and outer spaces make no new user, and a pasted code may hold spaces', async () => {
  const rig = await startRig();
  const {user} = await rig.signIn(EMAIL);
  const email = ' Fern@Shop.Example ';
  const code = (await requestCode(rig, email)).replace(/.../, ' $& ');

  const {body} = await rig.api.post('/auth/session', {email, code});

  expect(body.user.id).toBe(user.id);
});

test.each([
  `${EMAIL}\r\nBcc: spy@shop.example`,
  `${EMAIL}, spy@shop.example`,
  `Fern <spy@shop.example>`,
  `"spy@shop.example "@shop.example`,
  [[EMAIL, 'spy@shop.example']],
])('no mail goes to the address %j', async email => {
  const rig = await startRig();

  const {status, body} = await rig.api.post('/auth/code', {email});
  await rig.settle();

  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty('email');
  expect(rig.mailbox.mails).toEqual([]);
});
