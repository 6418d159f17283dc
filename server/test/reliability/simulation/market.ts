import type {Automation, AutomationFields, Platform} from '@replywren/contract';
import type {Comment} from '../../../dev/meta';
import {GATED} from '../../rules/followGate';
import {
  MINUTE,
  type Rig,
  type Seller,
  type Shop,
  startRig,
} from '../../support';
import {REPLYING_PUBLICLY} from '../mishaps';
import {Dice} from './dice';
import {injectFaults} from './faults';

export const HOURLY_CAP = 25;

/** One account and its one automation, and what the simulation knows they owe. */
export interface Stall {
  seller: Seller;
  shop: Shop;
  fields: Partial<AutomationFields>;
  automation: Automation;
  comments: Comment[];
  /** Matching comments that the server was told of, or had the chance to find. */
  owed: Comment[];
  /** Matching comments that it can only find by sweeping. */
  unheard: Comment[];
}

export interface Market {
  rig: Rig;
  dice: Dice;
  stalls: Stall[];
  faultPercent: number;
}

export const openStall = async (
  market: Market,
  seller: Seller,
  platform: Platform,
  extras?: Partial<AutomationFields>,
) => {
  const shop = await seller.openShop(platform);
  const fields = {...REPLYING_PUBLICLY, ...extras};
  const automation = await shop.automate(fields);
  injectFaults(
    market.rig.meta,
    shop.account,
    market.dice.seed,
    () => market.faultPercent,
  );
  return {
    seller,
    shop,
    fields,
    automation,
    comments: [],
    owed: [],
    unheard: [],
  };
};

/** Two accounts that share a free quota, and one behind a follow requirement. */
export const openMarket = async (seed: number) => {
  const dice = new Dice(String(seed));
  const rig = await startRig({
    database: 'file',
    settings: {HOURLY_REPLY_CAP: String(HOURLY_CAP)},
    quirks: {echoes: dice.percent(50)},
  });
  const market: Market = {
    rig,
    dice,
    stalls: [],
    faultPercent: dice.pick([10, 25, 50]),
  };
  const [potter, baker] = await Promise.all([rig.signIn(), rig.signIn()]);
  const button = {buttonLabel: 'Shop', buttonUrl: 'https://shop.example'};
  market.stalls = [
    await openStall(market, potter, 'instagram', button),
    await openStall(market, potter, 'facebook'),
    await openStall(market, baker, 'instagram', GATED),
  ];
  return market;
};

/** A spell without faults, long enough for a sweep to find whatever was missed. */
export const calmDown = async (market: Market) => {
  const {rig, stalls, faultPercent} = market;
  market.faultPercent = 0;
  await rig.clock.advance(20 * MINUTE);
  stalls.forEach(({owed, unheard}) => owed.push(...unheard.splice(0)));
  market.faultPercent = faultPercent;
};
