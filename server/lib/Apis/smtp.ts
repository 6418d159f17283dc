import {createTransport} from 'nodemailer';
import type {Mailer} from '../../types/adapters';
import type {Settings} from '../../types/settings';
import {SECOND} from '../Helpers/time';

// Nodemailer's own limits run to minutes, and a stop waits for mail under way.
const TIME_LIMITS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const TIME_LIMIT = 10 * SECOND;

interface SmtpError {
  command?: string;
  responseCode?: number;
}

export const createSmtpMailer = ({smtpUrl, mailFrom}: Settings): Mailer => {
  const url = new URL(smtpUrl);
  for (const name of TIME_LIMITS) {
    url.searchParams.set(
      name,
      url.searchParams.get(name) ?? String(TIME_LIMIT),
    );
  }
  const transport = createTransport(url.href, {from: mailFrom});

  return {
    send: ({to, subject, text}) =>
      transport.sendMail({to: {name: '', address: to}, subject, text}).then(
        () => 'accepted',
        (error: SmtpError) => {
          if (
            error.command === 'RCPT TO' &&
            Number(error.responseCode) >= 500
          ) {
            return 'refused';
          }
          throw error;
        },
      ),
  };
};
