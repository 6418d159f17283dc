import type {Account} from '../../dev/meta';
import {Api} from './api';

export interface ConsentChoices {
  /** Scopes and Page ids. */
  untick?: string[];
  cancel?: boolean;
}

/** Fills in the consent page as a person would, and gives where it leads. */
export const answerConsent = async (
  authorizeUrl: string,
  account: Account,
  {untick = [], cancel}: ConsentChoices = {},
) => {
  const browser = new Api(authorizeUrl);
  const page = await browser.get(authorizeUrl);
  if (page.status !== 200) {
    throw new Error(`The consent page refused the login: ${page.text}`);
  }
  const form = new URLSearchParams({
    owner: account.ownerId,
    decision: cancel ? 'cancel' : 'allow',
  });
  for (const [, kind, id] of page.text.matchAll(/name="(scope|page):(\w+)"/g)) {
    if (!untick.includes(id!)) {
      form.set(`${kind}:${id}`, 'on');
    }
  }
  const {headers} = await browser.post(authorizeUrl, form);
  return headers.location!;
};

/** Opens the server's callback, and gives what it hands on to the app. */
export const returnFromLogin = async (
  callbackUrl: string,
): Promise<{ticket?: string; error?: string}> => {
  const {headers} = await new Api(callbackUrl).get(callbackUrl);
  return Object.fromEntries(new URL(headers.location!).searchParams);
};
