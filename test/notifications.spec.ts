import {expect, PRICE_MESSAGE, test} from './support';

test('tapping a notification opens its reply', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({notify: true});
  await Promise.all([playground.pushRegistered(), playground.open()]);
  await playground.comment('Price for two?');

  await phone.notification().click();

  await expect(phone.text('Price for two?')).toBeVisible();
  await expect(phone.text(PRICE_MESSAGE)).toBeVisible();
});

test('with permission denied, Notify me still saves and Settings says so', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await playground.choose('Notifications', 'Denied');

  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.find('switch', 'Notify me').click();
  await phone.saveAutomation();
  expect(await seller.list('/automations')).toMatchObject([{notify: true}]);

  await playground.openTab('Mailbox');
  await phone.openTab('Settings');
  await phone.tap(/^Notifications off/);
  await expect(playground.backstage).toContainText("The system's permission");
});
