import type {FrameLocator, Page} from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** The app, as a person finds things in it. A string is a whole name. */
export class Phone {
  constructor(readonly screen: FrameLocator | Page) {}

  find(role: Role, name?: Name) {
    return this.screen.getByRole(role, {name, exact: true});
  }

  button(name: Name) {
    return this.find('button', name);
  }

  dialogButton(name: string) {
    return this.find('dialog').getByRole('button', {name, exact: true});
  }

  field(name: Name) {
    return this.find('textbox', name);
  }

  /** Leaves out the screens that stay mounted under the one in front. */
  text(text: Name) {
    return this.screen
      .getByText(text, {exact: true})
      .and(this.screen.locator(':not([aria-hidden="true"] *)'));
  }

  tap(name: Name) {
    return this.button(name).click();
  }

  openTab(name: string) {
    return this.find('tab', new RegExp(name)).click();
  }

  /** `readCode` is called once the code has been asked for. */
  async signIn(email: string, readCode: () => Promise<string>) {
    await this.field('Email').fill(email);
    await this.tap('Sign in');
    await this.field('Code').fill(await readCode());
  }

  /** Opens the editor and fills in the least that it needs, without saving. */
  async draftAutomation(word: string, message: string) {
    await this.openTab('Automations');
    await this.tap('New automation');
    await this.field('Trigger words').fill(word);
    await this.field('Message').fill(message);
  }

  async saveAutomation() {
    await this.tap('Save');
    await this.field('Message').waitFor({state: 'hidden'});
  }

  /** A person's row in Activity or on the waiting list. */
  reply(handle = '@mira.buys') {
    return this.find('button').filter({
      has: this.screen.getByText(handle, {exact: true}),
    });
  }

  notification() {
    return this.find('complementary', 'Notification').getByRole('button');
  }
}
