import type {Mailbox} from '../mailbox';
import type {MetaStandIn} from '../meta';
import type {PushRelay} from '../pushRelay';
import type {Faults} from './faults';

/** What the playground looks into and acts on. */
export interface Backstage {
  meta: MetaStandIn;
  faults: Faults;
  mailbox: Mailbox;
  pushRelay: PushRelay;
  serverUrl: string;
  databasePath: string;
}
