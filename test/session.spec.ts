import {expect, test} from './support';

test('a wrong code is refused, and the right one then signs in', async ({
  playground,
  phone,
}) => {
  await playground.open();
  await phone.signIn('ada@shop.example', async () =>
    (await playground.signInCode()) === '000000' ? '111111' : '000000',
  );
  await expect(phone.text('That code is wrong or has expired.')).toBeVisible();

  await phone.field('Code').fill(await playground.signInCode());

  await expect(phone.text('Connect an account to start')).toBeVisible();
});

test.describe('once the phone holds a copy of the lists', () => {
  const NAME = 'Mug prices';

  test.beforeEach(async ({seller, playground, phone}) => {
    await seller.automate({name: NAME});
    await seller.receiveComment('price');
    await playground.open();
    await phone.openTab('Activity');
    await expect.poll(playground.phoneStorage).toContain('mira.buys');
  });

  test('a cold start without the server shows it, locked until the server is back', async ({
    page,
    playground,
    phone,
  }) => {
    const toggle = phone.find('switch', `Active: ${NAME}`);
    await page.route('**/api/**', route => route.abort('internetdisconnected'));
    await playground.open();

    await expect(phone.text(/^Offline/).first()).toBeVisible();
    await expect(toggle).toBeDisabled();
    await expect(phone.button('New automation')).toBeDisabled();
    await phone.openTab('Activity');
    await expect(phone.reply()).toContainText('Sent');

    await page.unrouteAll();
    await expect(phone.text(/^Offline/)).toHaveCount(0);
    await phone.openTab('Automations');
    await expect(toggle).toBeEnabled();
  });

  test('a 401 returns to Welcome and erases it', async ({
    seller,
    playground,
    phone,
  }) => {
    await seller.delete('/auth/session');
    await playground.open();

    await expect(
      phone.text('You were signed out. Sign in again.'),
    ).toBeVisible();
    await expect(phone.field('Email')).toBeVisible();
    expect(await playground.phoneStorage()).not.toMatch(
      new RegExp(`${NAME}|${seller.token}`),
    );
  });

  test('signing out erases it, and ends the session on the server', async ({
    seller,
    playground,
    phone,
  }) => {
    await phone.openTab('Settings');
    await phone.tap(/^Sign out/);

    await expect(phone.field('Email')).toBeVisible();
    expect(await playground.phoneStorage()).not.toContain(NAME);
    await expect.poll(async () => (await seller.get('/me')).status).toBe(401);
  });
});
