import type {Language, PushMessage, PushTarget} from '@replywren/contract';
import {type Notice, TEXTS} from '../../../locales';
import type {Mail} from '../../../types/adapters';
import type {Settle} from '../../../types/jobs';
import type {UserRecord} from '../../../types/records';
import {errorCodeOf} from '../../Helpers/errors';
import {DAY} from '../../Helpers/time';
import {listPushTokens} from '../../Store/sessions';
import type {Context} from '../context';
import {enqueue, finish, type Handler, retryLater} from '../outbox/jobs';

const NOTICE_LIFETIME = 7 * DAY;

interface Push {
  userId: string;
  pushToken: string;
  message: PushMessage;
}

const queueSealed = (
  context: Context,
  kind: 'mail' | 'push',
  email: string,
  content: Mail | Push,
  lifetime: number,
): void =>
  enqueue(context, {
    queue: kind,
    kind,
    channel: email,
    state: {
      sealed: context.sealer.seal(content),
      expiresAt: context.clock.now() + lifetime,
    },
  });

export const queueMail = (
  context: Context,
  {email, language}: {email: string; language: Language},
  {title, body}: Notice,
  lifetime = NOTICE_LIFETIME,
): void => {
  const {operatorName, supportEmail} = context.settings;
  const text = `${body}\n\n${TEXTS[language].questions(operatorName, supportEmail)}\n`;
  queueSealed(
    context,
    'mail',
    email,
    {to: email, subject: title, text},
    lifetime,
  );
};

export const queuePush = (
  context: Context,
  user: UserRecord,
  notice: Notice,
  target: PushTarget,
): void => {
  const {db, clock, pushSender} = context;
  for (const pushToken of pushSender
    ? listPushTokens(db, user.id, clock.now())
    : []) {
    const push = {userId: user.id, pushToken, message: {...notice, target}};
    queueSealed(context, 'push', user.email, push, NOTICE_LIFETIME);
  }
};

/** For news that replies have stopped: by mail too, so it arrives in every build. */
export const alertUser = (
  context: Context,
  user: UserRecord,
  notice: Notice,
  target: PushTarget,
): void => {
  queueMail(context, user, notice);
  queuePush(context, user, notice, target);
};

const sendingSealed =
  <Content>(
    send: (context: Context, content: Content) => Promise<unknown>,
  ): Handler =>
  (context, job) => {
    const {sealed = '', expiresAt = 0} = job.state;
    if (context.clock.now() >= expiresAt) {
      return finish(context, job);
    }
    const call = (): Promise<Settle> =>
      send(context, context.sealer.unseal(sealed)).then(
        (): Settle => current => finish(context, current),
        (error): Settle => {
          // The error's text can quote the address or the message.
          context.logger.warn(
            {kind: job.kind, code: errorCodeOf(error)},
            'A notice was not sent, and will be tried again',
          );
          return current => retryLater(context, current);
        },
      );
    return {kind: 'call', call};
  };

export const sendMail = sendingSealed<Mail>(({mailer}, mail) =>
  mailer.send(mail),
);

export const sendPush = sendingSealed<Push>(
  async ({db, clock, pushSender}, {userId, pushToken, message}) => {
    // The phone may have signed out, or changed hands, since this was queued.
    if (listPushTokens(db, userId, clock.now()).includes(pushToken)) {
      await pushSender?.send(pushToken, message);
    }
  },
);
