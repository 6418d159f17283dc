import {expect, type Page} from '@playwright/test';

type ShopAction =
  'Publish a post' | 'Use up quota' | 'Revoke token' | 'Remove app';
type Switch =
  'Follow' | 'Block' | 'Throttle' | 'Refuse buttons' | 'Drop the next webhook';
type Choice =
  'Shop account' | 'Visitor' | 'Purchases' | 'Notifications' | 'Language';

/** Everything on the page but the phone. Each act waits for the dev server. */
export class Playground {
  constructor(private readonly page: Page) {}

  get nextStep() {
    return this.page.getByRole('status', {name: 'Next step'});
  }

  /** What the shop has sent the current visitor. */
  get messages() {
    return this.page.getByRole('article', {name: 'From the shop'});
  }

  get comments() {
    return this.page.getByRole('list', {name: 'Comments'}).locator('> li');
  }

  get publicReplies() {
    return this.page.getByRole('list', {name: 'Replies'}).getByRole('listitem');
  }

  get backstage() {
    return this.page.getByRole('region', {name: 'Backstage'});
  }

  open() {
    return this.page.goto('/');
  }

  showPost(caption: string) {
    return this.page.getByRole('button', {name: caption}).click();
  }

  comment(text: string) {
    return this.send('Comment as', text);
  }

  write(text: string) {
    return this.send('Write to the shop', text);
  }

  async run(action: ShopAction) {
    await this.openTab('Shop');
    const row = this.page.getByRole('group', {name: action});
    await this.command(() => row.getByRole('button').click());
  }

  async flip(name: Switch) {
    await this.openTab('Shop');
    await this.command(() => this.page.getByRole('switch', {name}).click());
  }

  async choose(name: Choice, label: string) {
    await this.openTab('Phone');
    await this.page.getByRole('combobox', {name}).selectOption({label});
  }

  /** Waits until the mailbox holds that many codes, and gives the newest. */
  async signInCode(count = 1) {
    await this.openTab('Mailbox');
    const codes = this.page.getByLabel('Sign-in code');
    await expect(codes).toHaveCount(count);
    return codes.first().innerText();
  }

  /** Resolves when the server next accepts a push token from the app. */
  pushRegistered() {
    return this.page.waitForResponse(
      response =>
        response.url().endsWith('/me/push-token') &&
        Boolean(response.request().postDataJSON().pushToken),
    );
  }

  /** Everything that the app has saved on the device, as one text. */
  phoneStorage = async () =>
    JSON.stringify(await this.page.context().storageState({indexedDB: true}));

  openTab(name: 'Mailbox' | 'Shop' | 'Phone') {
    return this.backstage.getByRole('link', {name}).click();
  }

  private async send(name: string, text: string) {
    const field = this.page.getByRole('textbox', {name});
    await field.fill(text);
    await this.command(() => field.press('Enter'));
  }

  private async command(trigger: () => Promise<void>) {
    const [response] = await Promise.all([
      this.page.waitForResponse('**/commands'),
      trigger(),
    ]);
    expect(response.status()).toBe(204);
  }
}
