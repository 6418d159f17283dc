import {
  connectionChoiceSchema,
  connectionRequestSchema,
} from '@replywren/contract';
import {Router} from 'express';
import {parseInput} from '../lib/Helpers/input';
import {
  connectAccounts,
  listChoices,
} from '../lib/Services/accounts/connecting';
import {beginLogin} from '../lib/Services/accounts/login';
import type {Context} from '../lib/Services/context';
import {answer, wholeList} from './respond';

export const connectionRoutes = (context: Context): Router =>
  Router()
    .post(
      '/connections',
      answer(async (userId, {body}) => {
        const {platform} = parseInput(connectionRequestSchema, body);
        return {authorizeUrl: await beginLogin(context, userId, platform)};
      }),
    )
    .get(
      '/connections/:ticket',
      answer((userId, {params}) =>
        wholeList(listChoices(context, userId, params.ticket)),
      ),
    )
    .post(
      '/connections/:ticket',
      answer(async (userId, {params, body}) => {
        const {externalIds} = parseInput(connectionChoiceSchema, body);
        return wholeList(
          await connectAccounts(context, userId, params.ticket, externalIds),
        );
      }),
    );
