import {
  accountChangeSchema,
  postParamsSchema,
  postsQuerySchema,
} from '@replywren/contract';
import {Router} from 'express';
import {parseInput} from '../lib/Helpers/input';
import {
  listAccounts,
  listBacklogs,
  listPosts,
  ownAccount,
  readPost,
  resumeAutomations,
  setTextOnly,
} from '../lib/Services/accounts/accounts';
import {disconnectAccount} from '../lib/Services/accounts/disconnecting';
import type {Context} from '../lib/Services/context';
import {answer, wholeList} from './respond';

export const accountRoutes = (context: Context): Router =>
  Router()
    .get(
      '/accounts',
      answer(userId => wholeList(listAccounts(context, userId))),
    )
    .patch(
      '/accounts/:id',
      answer((userId, {params, body}) =>
        setTextOnly(
          context,
          userId,
          params.id,
          parseInput(accountChangeSchema, body).textOnly,
        ),
      ),
    )
    .delete(
      '/accounts/:id',
      answer((userId, {params}) =>
        disconnectAccount(context, userId, params.id),
      ),
    )
    .post(
      '/accounts/:id/resume',
      answer((userId, {params}) =>
        resumeAutomations(context, userId, params.id),
      ),
    )
    .get(
      '/accounts/:id/posts',
      answer((userId, {params, query}) =>
        listPosts(
          context,
          ownAccount(context, userId, params.id),
          parseInput(postsQuerySchema, query).cursor,
        ),
      ),
    )
    .get(
      '/accounts/:id/posts/:postId',
      answer((userId, {params}) =>
        readPost(
          context,
          ownAccount(context, userId, params.id),
          parseInput(postParamsSchema, params).postId,
        ),
      ),
    )
    .get(
      '/backlog',
      answer(userId => wholeList(listBacklogs(context, userId))),
    );
