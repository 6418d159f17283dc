import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DAY} from '../../lib/Helpers/time';
import type {Account, MetaStandIn} from '../meta';

export const INSTAGRAM_NAME = 'juniper.clay';
const PAGE_NAMES = ['Juniper Clay', 'Juniper Workshops'];

/** In the order that they are posted. */
const PIECES = [
  ['planter', 'Fluted planter with its own saucer. Plant not included.'],
  ['bowls', 'Nesting bowls, a set of three. Dishwasher safe.'],
  ['vase', 'The terracotta bud vase is back, twelve this time.'],
  ['mug', 'Lagoon mugs, fresh from the kiln. Comment PRICE for details.'],
  ['teapot', 'Moss teapot with a cane handle. Pours four cups.'],
  ['candles', 'Candle holders for long evenings, sold as a pair.'],
] as const;
const POSTED_AT_FIRST = 4;

const readPicture = (name: string): string =>
  readFileSync(path.join(__dirname, 'pictures', `${name}.svg`), 'utf8');

/** Posts the next piece, and starts over when all have been shown. */
export const publishPost = (
  meta: MetaStandIn,
  account: Account,
  daysAgo = 0,
): void => {
  const posted = meta.world.posts.by('account', account.id).length;
  const [picture, caption] = PIECES[posted % PIECES.length] ?? PIECES[0];
  meta.addPost(account, {
    caption,
    picture: readPicture(picture),
    createdAt: meta.world.clock.now() - daysAgo * DAY,
  });
};

/** A pottery studio: one Instagram account, and two Pages under one login. */
export const openSampleShop = (meta: MetaStandIn): void => {
  const picture = readPicture('profile');
  meta.addAccount({platform: 'instagram', name: INSTAGRAM_NAME, picture});
  let ownerId: string | undefined;
  for (const name of PAGE_NAMES) {
    ({ownerId} = meta.addAccount({
      platform: 'facebook',
      name,
      picture,
      ownerId,
    }));
  }
  for (const account of meta.world.accounts.all()) {
    for (let daysAgo = POSTED_AT_FIRST; daysAgo > 0; daysAgo--) {
      publishPost(meta, account, daysAgo);
    }
  }
};
