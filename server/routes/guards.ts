import express, {type RequestHandler} from 'express';
import {type Options, rateLimit} from 'express-rate-limit';
import {ApiError} from '../lib/Helpers/errors';
import {MINUTE} from '../lib/Helpers/time';
import type {Context} from '../lib/Services/context';
import {resumeSession} from '../lib/Services/users/sessions';
import type {SessionRecord} from '../types/records';

declare global {
  namespace Express {
    interface Locals {
      /** Set on every route behind `requireSession`. */
      session: SessionRecord;
    }
  }
}

const limitRate = (options: Partial<Options>): RequestHandler =>
  rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    // Without TRUST_PROXY, the forwarding headers are rightly ignored.
    validate: {xForwardedForHeader: false, forwardedHeader: false},
    handler: (_request, _response, next) => next(new ApiError('rate_limited')),
    ...options,
  });

/** Many phones can share one carrier address, so these are generous. */
export const limitSignIns = (): RequestHandler =>
  limitRate({limit: 200, windowMs: 15 * MINUTE});

export const limitClients = (): RequestHandler =>
  limitRate({limit: 600, windowMs: MINUTE});

export const limitUsers = (): RequestHandler =>
  limitRate({
    limit: 600,
    windowMs: MINUTE,
    keyGenerator: (_request, response) => response.locals.session.userId,
  });

export const readSmallJson = express.json({limit: '10kb'});

/** Room for an automation with a price and a link on each of 3,000 posts. */
export const readJson = express.json({limit: '1mb'});

export const requireSession =
  (context: Context): RequestHandler =>
  (request, response, next) => {
    const [, token] =
      /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '') ?? [];
    const session = token && resumeSession(context, token);
    if (!session) {
      throw new ApiError('unauthorized');
    }
    response.locals.session = session;
    next();
  };

export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('cache-control', 'no-store');
  next();
};
