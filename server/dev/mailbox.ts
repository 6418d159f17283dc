import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../types/adapters';
import {createJournal, type Journal} from './journal';

export interface ReceivedMail extends Mail {
  from: string;
  receivedAt: number;
}

export interface Mailbox {
  /** The value for `SMTP_URL`. */
  url: string;
  mails: readonly ReceivedMail[];
  mailsTo(address: string): ReceivedMail[];
  subscribe: Journal<ReceivedMail>['subscribe'];
  stop(): Promise<void>;
  /** Listens again on the same port, with the mail that it had. */
  start(): Promise<void>;
}

const listen = async (
  port: number,
  record: (mail: ReceivedMail) => void,
): Promise<SMTPServer> => {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onData: (stream, {envelope}, done) => {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({from, subject = '', text = ''}) => {
          const mail = {from: from?.address ?? '', subject, text};
          for (const {address} of envelope.rcptTo) {
            record({...mail, to: address, receivedAt: Date.now()});
          }
          done();
        }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of ours.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return smtp;
};

/** An SMTP server on loopback that keeps whatever it is sent. */
export const startMailbox = async (
  options: {port?: number} = {},
): Promise<Mailbox> => {
  const {entries: mails, record, subscribe} = createJournal<ReceivedMail>();
  let smtp = await listen(options.port ?? 0, record);
  const {port} = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    mailsTo: address => mails.filter(mail => mail.to === address),
    subscribe,
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
    start: async () => {
      smtp = await listen(port, record);
    },
  };
};
