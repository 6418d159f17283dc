import type {ConnectedAccount} from './account';
import type {ReplyEvent} from './event';

/** What the server emits over Socket.IO, to the record's own user only. */
export interface ServerEvents {
  'reply:event': (event: ReplyEvent) => void;
  'account:status': (account: ConnectedAccount) => void;
}

/** What tapping a notification opens. */
export type PushTarget =
  {screen: 'reply'; eventId: string} | {screen: 'accounts'} | {screen: 'plan'};

export interface PushMessage {
  title: string;
  body: string;
  target: PushTarget;
}
