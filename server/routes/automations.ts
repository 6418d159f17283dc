import {answerSchema, trialSchema} from '@replywren/contract';
import {Router} from 'express';
import {parseInput} from '../lib/Helpers/input';
import {
  changeAutomation,
  createAutomation,
  listAutomations,
  readAutomation,
  removeAutomation,
} from '../lib/Services/automations/automations';
import {tryComment} from '../lib/Services/automations/trial';
import type {Context} from '../lib/Services/context';
import {
  answerComments,
  listRecentComments,
} from '../lib/Services/intake/recentComments';
import {answer, wholeList} from './respond';

export const automationRoutes = (context: Context): Router =>
  Router()
    .get(
      '/automations',
      answer(userId => wholeList(listAutomations(context, userId))),
    )
    .post(
      '/automations',
      answer((userId, {body}) => createAutomation(context, userId, body), 201),
    )
    .post(
      '/automations/try',
      answer((userId, {body}) =>
        tryComment(context, userId, parseInput(trialSchema, body)),
      ),
    )
    .get(
      '/automations/:id',
      answer((userId, {params}) => readAutomation(context, userId, params.id)),
    )
    .patch(
      '/automations/:id',
      answer((userId, {params, body}) =>
        changeAutomation(context, userId, params.id, body),
      ),
    )
    .delete(
      '/automations/:id',
      answer((userId, {params}) =>
        removeAutomation(context, userId, params.id),
      ),
    )
    .get(
      '/automations/:id/recent-comments',
      answer((userId, {params}) =>
        listRecentComments(context, userId, params.id),
      ),
    )
    .post(
      '/automations/:id/answer',
      answer(async (userId, {params, body}) => {
        const {commentIds} = parseInput(answerSchema, body);
        return {
          queued: await answerComments(context, userId, params.id, commentIds),
        };
      }),
    );
