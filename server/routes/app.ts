import express, {type Express} from 'express';
import helmet from 'helmet';
import {ApiError} from '../lib/Helpers/errors';
import type {Context} from '../lib/Services/context';
import {accountRoutes} from './accounts';
import {automationRoutes} from './automations';
import {browserRoutes} from './browser';
import {connectionRoutes} from './connections';
import {eventRoutes} from './events';
import {forbidCaching, limitUsers, readJson, requireSession} from './guards';
import {meRoutes} from './me';
import {respondWithError} from './respond';
import {signInRoutes} from './signIn';
import {statusRoutes} from './status';
import {webhookRoutes} from './webhooks';

export const createApp = (context: Context): Express => {
  const app = express();
  app.set('trust proxy', context.settings.trustProxy);
  app.disable('x-powered-by').disable('etag');

  // First, because it is the busiest and no browser reads its answers.
  app.use(webhookRoutes(context));

  app.use(helmet(), forbidCaching);
  app.use(statusRoutes(context));
  app.use(browserRoutes(context));
  app.use(signInRoutes(context));

  app.use(requireSession(context), limitUsers(), readJson);
  app.use(meRoutes(context));
  app.use(connectionRoutes(context));
  app.use(accountRoutes(context));
  app.use(automationRoutes(context));
  app.use(eventRoutes(context));

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(respondWithError(context));
  return app;
};
