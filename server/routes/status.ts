import {type About, PLATFORMS} from '@replywren/contract';
import {Router} from 'express';
import {ApiError} from '../lib/Helpers/errors';
import type {Context} from '../lib/Services/context';

/** What monitors, the app and Meta ask of the server itself. */
export const statusRoutes = ({
  settings,
  sealer,
  platforms,
  outbox,
}: Context): Router =>
  Router()
    .get('/health', (_request, response) => {
      if (outbox.isStuck()) {
        throw new ApiError('unavailable');
      }
      response.json({status: 'ok'});
    })
    .get('/about', (_request, response) => {
      response.json({
        platforms: PLATFORMS.filter(platform => platforms[platform]),
        operatorName: settings.operatorName,
        supportEmail: settings.supportEmail,
      } satisfies About);
    })
    .get('/webhooks/meta', ({query}, response) => {
      // Comparing digests keeps the time taken from revealing the token.
      const isOurs =
        sealer.digest(String(query['hub.verify_token'])) ===
        sealer.digest(settings.webhookVerifyToken);
      if (query['hub.mode'] !== 'subscribe' || !isOurs) {
        throw new ApiError('forbidden');
      }
      response.type('text').send(String(query['hub.challenge'] ?? ''));
    });
