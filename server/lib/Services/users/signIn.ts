import {randomInt, randomUUID} from 'node:crypto';
import {
  type Language,
  type Session,
  SIGN_IN_CODE_LENGTH,
} from '@replywren/contract';
import {TEXTS} from '../../../locales';
import {ApiError} from '../../Helpers/errors';
import {periodAt} from '../../Helpers/plan';
import {MINUTE} from '../../Helpers/time';
import {
  insertCode,
  listCodesAfter,
  setTriesLeft,
} from '../../Store/signInCodes';
import {findUserByEmail, insertUser, setLanguage} from '../../Store/users';
import type {Context} from '../context';
import {queueMail} from './notices';
import {readUser} from './profile';
import {openSession} from './sessions';

const CODE_LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES_PER_WINDOW = 5;
export const CODE_WINDOW = 15 * MINUTE;

interface Applicant {
  email: string;
  language?: Language;
}

export const sendCode = (
  context: Context,
  {email, language}: Applicant,
): Promise<void> => {
  const {db, clock, sealer} = context;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  return db.write(() => {
    const createdAt = clock.now();
    if (
      listCodesAfter(db, email, createdAt - CODE_WINDOW).length >=
      CODES_PER_WINDOW
    ) {
      throw new ApiError('rate_limited');
    }
    insertCode(db, {
      email,
      codeDigest: sealer.digest(code + email),
      triesLeft: TRIES_PER_CODE,
      createdAt,
    });
    const reader = {
      email,
      language: language ?? findUserByEmail(db, email)?.language ?? 'en',
    };
    queueMail(
      context,
      reader,
      TEXTS[reader.language].signIn(code),
      CODE_LIFETIME,
    );
  });
};

/** Only the newest code works. A wrong guess costs a try; the right one, all. */
const spendCode = (
  {db, clock, sealer}: Context,
  email: string,
  code: string,
): boolean => {
  const [newest] = listCodesAfter(db, email, clock.now() - CODE_LIFETIME);
  if (!newest?.triesLeft) {
    return false;
  }
  const isRight = newest.codeDigest === sealer.digest(code + email);
  setTriesLeft(db, newest.id, isRight ? 0 : newest.triesLeft - 1);
  return isRight;
};

const createUser = ({db, clock}: Context, email: string): string => {
  const id = randomUUID();
  const createdAt = clock.now();
  insertUser(db, {
    id,
    email,
    language: 'en',
    createdAt,
    tier: 'free',
    tierExpiresAt: null,
    tierSource: 'free',
    repliesUsed: 0,
    ...periodAt(createdAt, createdAt),
  });
  return id;
};

export const signIn = async (
  context: Context,
  {email, code, language}: Applicant & {code: string},
): Promise<Session> => {
  const {db} = context;
  // The refusal is thrown outside the write, so that the spent try is kept.
  const session = await db.write(() => {
    if (!spendCode(context, email, code)) {
      return null;
    }
    const userId = findUserByEmail(db, email)?.id ?? createUser(context, email);
    if (language) {
      setLanguage(db, userId, language);
    }
    return {
      token: openSession(context, userId),
      user: readUser(context, userId),
    };
  });
  if (!session) {
    throw new ApiError('wrong_code', {code: 'invalid'});
  }
  return session;
};
