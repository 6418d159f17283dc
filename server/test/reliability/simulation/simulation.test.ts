import {DAY, HOUR} from '../../support';
import {audit, busiestHour} from '../audit';
import {ACTS} from './acts';
import {calmDown, HOURLY_CAP, type Market, openMarket} from './market';

const ACTS_PER_RUN = 100;
const {SIMULATION_SEED, SIMULATION_RUNS = '8'} = process.env;
const SEEDS = SIMULATION_SEED
  ? [Number(SIMULATION_SEED)]
  : Array.from({length: Number(SIMULATION_RUNS)}, (_, index) => index + 1);

/** Lets the queues empty, and then every wait for a follow run out. */
const closeMarket = async (market: Market) => {
  await calmDown(market);
  market.faultPercent = 0;
  for (const pause of [...Array(12).fill(2 * HOUR), 7 * DAY]) {
    await market.rig.clock.jump(pause);
  }
};

test.each(SEEDS)(
  'every promise is kept with SIMULATION_SEED=%i',
  async seed => {
    const market = await openMarket(seed);
    const {rig, dice, stalls} = market;

    for (let count = 0; count < ACTS_PER_RUN; count++) {
      await dice.weighted(ACTS)(market, dice.pick(stalls));
    }
    await closeMarket(market);

    for (const {seller, shop, owed} of stalls) {
      expect(await audit(rig.meta, seller, owed)).toEqual([]);
      expect(busiestHour(rig.meta, shop.account)).toBeLessThanOrEqual(
        HOURLY_CAP,
      );
    }
    expect(rig.logs.filter(line => JSON.parse(line).err)).toEqual([]);
  },
  120_000,
);
