import {createHmac, timingSafeEqual} from 'node:crypto';
import {type Platform, PLATFORMS} from '@replywren/contract';
import * as z from 'zod/mini';
import type {Settings} from '../../types/settings';
import {epochTime, maybe, metaId, parseJson} from './graphShapes';

const HUB_SIGNATURE = /^sha256=([\da-f]{64})$/i;
const SIGNED_REQUEST = /^([\w-]{43})=?\.([\w-]+={0,2})$/;

type Apps = Pick<Settings, Platform>;

export interface SignedRequest {
  platform: Platform;
  /** The person's app-scoped id, or on Instagram perhaps the account's. */
  userId: string;
  issuedAt: number | null;
}

const signedContent = z.object({
  algorithm: z.string().check(z.regex(/^HMAC-SHA256$/i)),
  user_id: metaId,
  issued_at: maybe(epochTime),
});

/** The platform whose app secret made this 32-byte signature. */
const findSigner = (
  content: Buffer | string,
  signature: Buffer,
  apps: Apps,
): Platform | undefined =>
  PLATFORMS.find(platform => {
    const app = apps[platform];
    return (
      app !== null &&
      timingSafeEqual(
        createHmac('sha256', app.appSecret).update(content).digest(),
        signature,
      )
    );
  });

/**
 * Checks `X-Hub-Signature-256` against the raw body. Either secret will do,
 * since Meta does not document which one signs Instagram's events.
 */
export const isSignedByMeta = (
  body: Buffer,
  header: string | undefined,
  apps: Apps,
): boolean => {
  const hex = header?.match(HUB_SIGNATURE)?.[1];
  return (
    hex !== undefined &&
    findSigner(body, Buffer.from(hex, 'hex'), apps) !== undefined
  );
};

/** The `signed_request` of a deauthorize or deletion callback, if Meta made it. */
export const readSignedRequest = (
  value: unknown,
  apps: Apps,
): SignedRequest | null => {
  const [, signature, encoded] =
    (typeof value === 'string' && value.match(SIGNED_REQUEST)) || [];
  if (!signature || !encoded) {
    return null;
  }
  const platform = findSigner(
    encoded,
    Buffer.from(signature, 'base64url'),
    apps,
  );
  if (!platform) {
    return null;
  }
  const {data} = signedContent.safeParse(
    parseJson(Buffer.from(encoded, 'base64url')),
  );
  return data
    ? {platform, userId: data.user_id, issuedAt: data.issued_at}
    : null;
};
