import {
  pushTokenSchema,
  receiptSchema,
  userChangeSchema,
} from '@replywren/contract';
import {Router} from 'express';
import {parseInput} from '../lib/Helpers/input';
import type {Context} from '../lib/Services/context';
import {eraseUser} from '../lib/Services/erasure';
import {
  changeLanguage,
  readUser,
  redeemReceipt,
} from '../lib/Services/users/profile';
import {registerPushToken, signOut} from '../lib/Services/users/sessions';
import {answer} from './respond';

export const meRoutes = (context: Context): Router =>
  Router()
    .get(
      '/me',
      answer(userId => readUser(context, userId)),
    )
    .patch(
      '/me',
      answer((userId, {body}) =>
        changeLanguage(
          context,
          userId,
          parseInput(userChangeSchema, body).language,
        ),
      ),
    )
    .delete(
      '/me',
      answer(userId => eraseUser(context, userId)),
    )
    .post(
      '/me/entitlement',
      answer((userId, {body}) =>
        redeemReceipt(context, userId, parseInput(receiptSchema, body).receipt),
      ),
    )
    .put('/me/push-token', async ({body}, response) => {
      await registerPushToken(
        context,
        response.locals.session,
        parseInput(pushTokenSchema, body).pushToken,
      );
      response.sendStatus(204);
    })
    .delete('/auth/session', async (_request, response) => {
      await signOut(context, response.locals.session);
      response.sendStatus(204);
    });
