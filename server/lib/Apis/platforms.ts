import type {Platform} from '@replywren/contract';
import type {PlatformApi} from '../../types/platform';
import type {Settings} from '../../types/settings';
import {createFacebook} from './facebook';
import {createTransport} from './graphTransport';
import {createInstagram} from './instagram';

export interface Platforms {
  /** A platform is here only when its app id and secret are set. */
  apis: Partial<Record<Platform, PlatformApi>>;
  /** Drops the connections. Calls still in flight end as failures. */
  close(): Promise<void>;
}

type PlatformSettings = Pick<
  Settings,
  'instagram' | 'facebook' | 'graphVersion' | 'graphTimeoutMs'
>;

export const createPlatforms = ({
  instagram,
  facebook,
  graphVersion,
  graphTimeoutMs,
}: PlatformSettings): Platforms => {
  const transport = createTransport(graphTimeoutMs);
  const apis: Platforms['apis'] = {};
  if (instagram) {
    apis.instagram = createInstagram(transport, instagram, graphVersion);
  }
  if (facebook) {
    apis.facebook = createFacebook(transport, facebook, graphVersion);
  }
  return {apis, close: transport.close};
};
