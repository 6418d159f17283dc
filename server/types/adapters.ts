import type {Entitlement, PushMessage} from '@replywren/contract';
import type {Logger} from 'pino';

export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  after(ms: number, callback: () => void): Cancel;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when a later try may succeed; a final refusal is a value. */
  send(mail: Mail): Promise<'accepted' | 'refused'>;
}

export interface PushSender {
  /** Rejects when a later try may succeed. */
  send(pushToken: string, message: PushMessage): Promise<void>;
}

export interface ReceiptVerifier {
  /** What the store says this user bought, or null when it denies the receipt. */
  verify(receipt: string, userId: string): Promise<Entitlement | null>;
}

/** What an entry point hands to the server. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  pushSender: PushSender | null;
  receiptVerifier: ReceiptVerifier | null;
}

export interface RunningServer {
  port: number;
  /** Resolves once no write, call, sweep or check is under way. */
  idle(): Promise<void>;
  /** Stops taking work, lets calls in flight finish, and closes the database. */
  stop(): Promise<void>;
}
