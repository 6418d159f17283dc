import {expect, type Page} from '@playwright/test';
import type {Language} from '@replywren/contract';
import {
  APP_PAGE_PATH,
  TEST_SELLER_EMAIL,
} from '@replywren/contract/dev/playground';
import type {Sandbox} from '../../dev/sandbox';
import {ScriptedSeller} from '../../dev/scriptedSeller';
import {createI18n} from '../../mobile/locales';
import {Phone} from './phone';

const LONG_NAME = 'Winter sale of lagoon mugs and bud vases';
const LONG_HANDLE = 'a.collector.of.handmade.things';

/** A shop with every kind of row, banner and awkward text. */
const fillShop = async (sandbox: Sandbox) => {
  const seller = await ScriptedSeller.signIn(sandbox);
  const {accountId} = await seller.automate({
    name: LONG_NAME,
    triggerWords: ['price', 'السعر', 'Donaudampfschifffahrtskapitän'],
    message: 'Hi {name}, this one is {price}.',
    postDetails: [
      {postId: seller.shop().posts[0]!.id, price: '$28', link: null},
    ],
    buttonLabel: 'See the whole range',
    buttonUrl: `https://shop.example/${'collection/'.repeat(8)}`,
    countClicks: true,
    publicReply: true,
    publicReplyText: 'Sent you a message!',
    publicReplyVariants: ['Look in your inbox'],
    excludedWords: ['refund'],
  });
  await seller.automate({
    accountId,
    triggerWords: ['guide'],
    requireFollow: true,
  });
  await seller.receiveComment('ما هو السعر من فضلك؟', {handle: 'layla'});
  await seller.receiveComment('guide', {handle: 'ben'});
  await seller.receiveComment('prise?', {handle: 'cai'});
  await seller.receiveComment(`price ${'pleeeease'.repeat(12)}`, {
    handle: LONG_HANDLE,
    post: 1,
  });
  const page = await seller.connect('Juniper Workshops');
  await sandbox.act({act: 'removeApp', shopId: page.externalId});
  await sandbox.act({act: 'useUpQuota', shopId: page.externalId});
};

/** Walks through every screen of the app, and names each once it is showing. */
export async function* tour(page: Page, sandbox: Sandbox, language: Language) {
  const {t} = createI18n(language);
  const phone = new Phone(page);
  const tap = (key: string, values?: object) => phone.tap(t(key, values));
  const openTab = (tab: string) => phone.openTab(t(`tabs.${tab}`));
  const tapRow = (key: string) => phone.text(t(key)).last().click();
  const close = () => phone.button(t('close')).last().click();
  const showing = async (screen: string, text: string | RegExp) => {
    await phone.text(text).last().waitFor();
    return screen;
  };

  await page.goto('/');
  await page.getByRole('link', {name: 'Phone'}).click();
  await page.getByRole('combobox', {name: 'Language'}).selectOption(language);
  await page.goto(APP_PAGE_PATH);
  yield showing('Welcome', t('signIn:headline'));

  await phone.field(t('signIn:email.label')).fill(TEST_SELLER_EMAIL);
  await tap('signIn:signIn');
  yield showing('Code', t('signIn:code.title'));

  await expect.poll(() => sandbox.scene().mails).toHaveLength(1);
  await phone
    .field(t('signIn:code.label'))
    .fill(sandbox.scene().mails[0]!.signInCode!);
  yield showing('Accounts, empty', t('accounts:empty.title'));
  await openTab('automations');
  yield showing('Automations, empty', t('automations:empty.title'));
  await openTab('activity');
  yield showing('Activity, empty', t('activity:empty.title'));

  await openTab('accounts');
  await tap('accounts:connect.facebook');
  await phone.button('Allow').waitFor();
  await fillShop(sandbox);
  await phone.tap('Allow');
  yield showing('Page picker', t('accounts:picker.title'));
  await close();
  yield showing('Accounts', t('accounts:reconnect.text'));
  await tap('accounts:disconnect.label', {name: 'Juniper Workshops'});
  yield showing('Disconnect dialog', t('accounts:disconnect.text'));
  await tap('cancel');

  await openTab('activity');
  yield showing('Activity', `@${LONG_HANDLE}`);
  await phone.tap(new RegExp(`^${t('activity:filter.automation')}:`));
  yield showing('Activity filter', t('activity:filter.allAutomations'));
  await close();
  await phone.reply('@layla').click();
  yield showing('Reply, sent', /this one is \$28/);
  await close();
  await phone.reply(`@${LONG_HANDLE}`).click();
  yield showing('Reply, skipped', t('activity:advice.no_details'));
  await close();

  await openTab('automations');
  yield showing('Automations', t('automations:quota.spent.title'));
  await tap('activity:fixes.waitingList');
  yield showing('Waiting list', `@${LONG_HANDLE}`);
  await close();
  await tap('automations:insights');
  yield showing('Insights', /^Lagoon mugs/);
  await close();
  await tap('automations:menuFor', {name: LONG_NAME});
  yield showing('Automation menu', t('automations:menu.comments.hint'));
  await tapRow('automations:menu.comments.hint');
  yield showing('Recent comments', 'prise?');
  await close();

  await phone.text(LONG_NAME).click();
  await phone.find('switch', t('editor:follow.toggle')).click();
  yield showing('Editor', t('editor:clicks.toggle'));
  await phone.find('radio', t('editor:posts.selected')).click();
  await phone.find('checkbox', /Nesting bowls/).click();
  yield 'Post picker';
  await tap('done');
  await close();
  yield showing('Discard dialog', t('editor:discard.title'));
  await tap('editor:discard.confirm');

  await openTab('settings');
  yield showing('Settings', t('settings:support'));
  await tapRow('plan:title');
  yield showing('Plan', /9[.,]99/);
  await close();
  await tapRow('settings:deletion.action');
  yield showing('Deletion dialog', t('settings:deletion.title'));
  await tap('cancel');

  await openTab('automations');
  await page.context().setOffline(true);
  yield showing('Automations, offline', new RegExp(t('offline.text')));
  await openTab('settings');
  await tapRow('settings:notifications.off');
  yield showing('Settings, offline', t('settings:notifications.on'));
  await tapRow('settings:signOut');
  yield showing('Sign-out dialog', t('settings:stillNotified.title'));
}
