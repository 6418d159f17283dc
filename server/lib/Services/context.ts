import type {Platform} from '@replywren/contract';
import type {Adapters, Mailer} from '../../types/adapters';
import type {PlatformApi} from '../../types/platform';
import type {Settings} from '../../types/settings';
import type {Sockets} from '../Apis/sockets';
import type {Database} from '../Compat/database';
import type {Sealer} from '../Compat/sealer';
import type {Activity} from '../Helpers/activity';
import type {RateWindow} from '../Helpers/rateWindow';
import type {Outbox} from './outbox/loop';

/** The parts of one running server. Every service function takes it first. */
export interface Context extends Adapters {
  settings: Settings;
  db: Database;
  sealer: Sealer;
  mailer: Mailer;
  platforms: Partial<Record<Platform, PlatformApi>>;
  sockets: Sockets;
  activity: Activity;
  outbox: Outbox;
  /** Meta's limits for each account: on private replies, and on look-ups. */
  replyPace: RateWindow;
  lookUpPace: RateWindow;
}
