import {API_ERRORS, type ApiErrorBody, type Page} from '@replywren/contract';
import type {ErrorRequestHandler, Request, RequestHandler} from 'express';
import {ApiError, errorCodeOf} from '../lib/Helpers/errors';
import type {Context} from '../lib/Services/context';

export const wholeList = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});

const toApiError = (error: {status?: number}): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  // Express gives a 4xx status to a body or a path that it cannot read.
  if (error.status && error.status < 500) {
    return error.status === 413
      ? new ApiError('too_large')
      : new ApiError('invalid_input', {body: 'invalid'});
  }
  return new ApiError(
    errorCodeOf(error).startsWith('SQLITE_') ? 'unavailable' : 'internal',
  );
};

export const respondWithError =
  ({logger}: Context): ErrorRequestHandler =>
  (err, request, response, _next) => {
    const {code, message, fields} = toApiError(err);
    if (err.code !== code && (code === 'internal' || code === 'unavailable')) {
      // The route's pattern, since a real path can hold a ticket.
      logger.error(
        {err, method: request.method, route: request.route?.path},
        'A request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response
        .status(API_ERRORS[code][0])
        .json({error: {code, message, fields}} satisfies ApiErrorBody);
    }
  };

type Params = Record<'id' | 'ticket', string>;

/** A signed-in user's route. What `handle` returns is the JSON; nothing is a 204. */
export const answer =
  (
    handle: (userId: string, request: Request<Params>) => unknown,
    status = 200,
  ): RequestHandler<Params> =>
  async (request, response) => {
    const result = await handle(response.locals.session.userId, request);
    if (result === undefined) {
      response.sendStatus(204);
    } else {
      response.status(status).json(result);
    }
  };
