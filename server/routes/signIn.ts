import {codeRequestSchema, sessionRequestSchema} from '@replywren/contract';
import {Router} from 'express';
import {parseInput} from '../lib/Helpers/input';
import type {Context} from '../lib/Services/context';
import {sendCode, signIn} from '../lib/Services/users/signIn';
import {limitSignIns, readSmallJson} from './guards';

export const signInRoutes = (context: Context): Router =>
  Router()
    .post(
      '/auth/code',
      limitSignIns(),
      readSmallJson,
      async ({body}, response) => {
        await sendCode(context, parseInput(codeRequestSchema, body));
        response.sendStatus(204);
      },
    )
    .post(
      '/auth/session',
      limitSignIns(),
      readSmallJson,
      async ({body}, response) => {
        response.json(
          await signIn(context, parseInput(sessionRequestSchema, body)),
        );
      },
    );
