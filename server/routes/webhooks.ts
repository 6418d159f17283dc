import {LEGAL_PATHS} from '@replywren/contract';
import express, {type Request, Router} from 'express';
import {readWebhook} from '../lib/Apis/webhookPayloads';
import {isSignedByMeta, readSignedRequest} from '../lib/Apis/webhookSignatures';
import {ApiError} from '../lib/Helpers/errors';
import {deauthorize} from '../lib/Services/accounts/health';
import type {Context} from '../lib/Services/context';
import {erasePlatformIdentity} from '../lib/Services/erasure';
import {takeUpdates} from '../lib/Services/intake/updates';

/** Room for 1,000 comments of 2,200 characters, each one escaped. */
const readBytes = express.raw({
  type: () => true,
  limit: '16mb',
  inflate: false,
});
const readForm = express.urlencoded({limit: '10kb'});

/** What Meta posts. None of it is rate limited, since each update may be a buyer. */
export const webhookRoutes = (context: Context): Router => {
  const {settings} = context;

  const signedRequestOf = (
    request: Request,
  ): NonNullable<ReturnType<typeof readSignedRequest>> => {
    const signed = readSignedRequest(request.body?.signed_request, settings);
    if (!signed) {
      throw new ApiError('invalid_input', {signed_request: 'invalid'});
    }
    return signed;
  };

  return Router()
    .post('/webhooks/meta', readBytes, async (request, response) => {
      const body = request.body ?? Buffer.alloc(0);
      if (!isSignedByMeta(body, request.get('x-hub-signature-256'), settings)) {
        throw new ApiError('unauthorized');
      }
      const updates = readWebhook(body, context.clock.now());
      if (!updates) {
        throw new ApiError('invalid_input', {body: 'invalid'});
      }
      await takeUpdates(context, updates);
      response.end();
    })
    .post('/webhooks/meta/deauthorize', readForm, async (request, response) => {
      const {platform, userId, issuedAt} = signedRequestOf(request);
      await deauthorize(context, platform, userId, issuedAt);
      response.end();
    })
    .post(
      '/webhooks/meta/data-deletion',
      readForm,
      async (request, response) => {
        const {platform, userId} = signedRequestOf(request);
        const code = await erasePlatformIdentity(context, platform, userId);
        response.json({
          url: `${settings.publicUrl}${LEGAL_PATHS.deletion}/${code}`,
          confirmation_code: code,
        });
      },
    );
};
