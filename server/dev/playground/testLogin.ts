import type {ApiErrorBody, Session} from '@replywren/contract';
import type {Cancel, Mail} from '../../types/adapters';
import type {Backstage} from './backstage';

export const signInCodeIn = ({text}: Mail): string | null =>
  text.match(/\b\d{6}\b/)?.[0] ?? null;

const post = async (url: string, body: object): Promise<Response> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(((await response.json()) as ApiErrorBody).error.message);
  }
  return response;
};

/** Signs in as anyone does, reading the code from the local mailbox. */
export const testLogin = async (
  {serverUrl, mailbox}: Backstage,
  email: string,
): Promise<Session> => {
  let stopWatching: Cancel | undefined;
  const mail = new Promise<Mail>(resolve => {
    stopWatching = mailbox.subscribe(arrived => {
      if (arrived.to === email && signInCodeIn(arrived)) {
        resolve(arrived);
      }
    });
  });
  try {
    await post(`${serverUrl}/auth/code`, {email});
    const code = signInCodeIn(await mail);
    const response = await post(`${serverUrl}/auth/session`, {email, code});
    return (await response.json()) as Session;
  } finally {
    stopWatching?.();
  }
};
