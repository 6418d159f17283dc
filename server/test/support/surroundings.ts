import type {Mailbox} from '../../dev/mailbox';
import type {MetaStandIn} from '../../dev/meta';
import type {PushRelay} from '../../dev/pushRelay';

/** The running server and its stand-ins, as sellers and shops use them. */
export interface Surroundings {
  url: string;
  meta: MetaStandIn;
  mailbox: Mailbox;
  push: PushRelay;
  /** Resolves once the server and Meta have nothing more to do at this time. */
  settle(): Promise<void>;
}
