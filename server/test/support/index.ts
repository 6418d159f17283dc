import type {Platform} from '@replywren/contract';
import {type RigOptions, startRig} from './rig';

export {ERRORS} from '../../dev/meta';
export {DAY, HOUR, MINUTE, SECOND, toIso} from '../../lib/Helpers/time';
export {Api, ok} from './api';
export {onTestEnd, temporaryFolder} from './cleanup';
export {answerConsent, returnFromLogin} from './consent';
export {eventually} from './eventually';
export {ManualClock} from './manualClock';
export {type Rig, type RigOptions, startRig} from './rig';
export {requestCode, type Seller} from './seller';
export {freePort, runBuilt} from './servers';
export {MESSAGE, type Shop, type Story} from './shop';
export {listen} from './socket';

/** Where most tests begin: a signed-in seller with one connected account. */
export const openShop = async (platform: Platform, options?: RigOptions) => {
  const rig = await startRig(options);
  const seller = await rig.signIn();
  const shop = await seller.openShop(platform);
  return {rig, meta: rig.meta, clock: rig.clock, seller, shop};
};
