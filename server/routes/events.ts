import {pipeline} from 'node:stream/promises';
import {
  type EventFilters,
  eventFiltersSchema,
  insightsQuerySchema,
  pageQuerySchema,
} from '@replywren/contract';
import {type Response, Router} from 'express';
import {parseInput} from '../lib/Helpers/input';
import type {Context} from '../lib/Services/context';
import {
  EXPORT_PATH,
  issueExportLink,
  writeCsv,
} from '../lib/Services/log/csvExport';
import {readEvent, readLog} from '../lib/Services/log/eventLog';
import {readInsights} from '../lib/Services/log/insights';
import {
  readWaitingList,
  releaseWaitingList,
} from '../lib/Services/log/waitingList';
import {answer} from './respond';

export const sendCsv = async (
  context: Context,
  response: Response,
  userId: string,
  filters: EventFilters,
): Promise<void> =>
  pipeline(
    writeCsv(context, userId, filters),
    response.attachment('replywren-activity.csv'),
  );

export const eventRoutes = (context: Context): Router =>
  Router()
    .get(
      '/events',
      answer((userId, {query}) =>
        readLog(
          context,
          userId,
          parseInput(eventFiltersSchema, query),
          parseInput(pageQuerySchema, query),
        ),
      ),
    )
    .get(
      '/events/:id',
      answer((userId, {params}) => readEvent(context, userId, params.id)),
    )
    .get('/events.csv', ({query}, response) =>
      sendCsv(
        context,
        response,
        response.locals.session.userId,
        parseInput(eventFiltersSchema, query),
      ),
    )
    .post(
      EXPORT_PATH,
      answer(async (userId, {body}) => ({
        url: await issueExportLink(
          context,
          userId,
          parseInput(eventFiltersSchema, body),
        ),
      })),
    )
    .get(
      '/insights',
      answer((userId, {query}) =>
        readInsights(context, userId, parseInput(insightsQuerySchema, query)),
      ),
    )
    .get(
      '/waiting-list',
      answer((userId, {query}) =>
        readWaitingList(context, userId, parseInput(pageQuerySchema, query)),
      ),
    )
    .post(
      '/waiting-list/release',
      answer(async userId => ({
        released: await releaseWaitingList(context, userId),
      })),
    );
