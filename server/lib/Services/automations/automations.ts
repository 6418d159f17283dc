import {randomUUID} from 'node:crypto';
import {
  type Automation,
  type AutomationFields,
  automationFieldsSchema,
  automationSchemaFor,
  LIMITS,
} from '@replywren/contract';
import {TEXTS} from '../../../locales';
import type {AutomationRecord} from '../../../types/records';
import {ApiError, owned} from '../../Helpers/errors';
import {parseInput} from '../../Helpers/input';
import {compileTrigger} from '../../Helpers/matching';
import {planAt} from '../../Helpers/plan';
import {toIso} from '../../Helpers/time';
import {findAccount} from '../../Store/accounts';
import {
  deleteAutomation,
  findAutomation,
  listUserAutomations,
  measureUserAutomations,
  saveAutomation,
} from '../../Store/automations';
import {insertTally, repliesInPeriod} from '../../Store/tallies';
import {getUser} from '../../Store/users';
import type {Context} from '../context';
import {reviewWaitingJobs, reviseAutomation} from './revision';

type Draft = Record<string, unknown>;

const FIELDS = Object.keys(
  automationFieldsSchema.shape,
) as (keyof AutomationFields)[];

const toAutomation = (
  {db, clock}: Context,
  record: AutomationRecord,
): Automation => {
  const {periodStart} = planAt(getUser(db, record.userId), clock.now());
  return {
    ...(Object.fromEntries(
      FIELDS.map(field => [field, record[field]]),
    ) as AutomationFields),
    id: record.id,
    userId: record.userId,
    name: record.name,
    createdAt: toIso(record.createdAt),
    updatedAt: toIso(record.updatedAt),
    repliesThisMonth: repliesInPeriod(db, record.id, periodStart),
  };
};

/** Applies Save's rules, and those that only the server can. */
const checkDraft = (
  {db}: Context,
  userId: string,
  draft: Draft,
): AutomationFields & {name: string} => {
  const {accountId} = draft;
  const account =
    typeof accountId === 'string' ? findAccount(db, accountId) : undefined;
  if (account?.userId !== userId) {
    // Bad fields are reported before an unknown account is.
    parseInput(automationFieldsSchema, draft);
    throw new ApiError('not_found');
  }
  const {language} = getUser(db, userId);
  const fields = parseInput(
    automationSchemaFor({
      platform: account.platform,
      accountName: account.name,
      language,
    }),
    draft,
  );
  for (const field of ['triggerWords', 'excludedWords'] as const) {
    if (!fields[field].every(compileTrigger)) {
      throw new ApiError('invalid_input', {[field]: 'no_token'});
    }
  }
  if (fields.active && account.status === 'disconnected') {
    throw new ApiError('reconnect');
  }
  return {
    ...fields,
    name: fields.name ?? fields.triggerWords[0] ?? TEXTS[language].anyComment,
    postIds: fields.scope === 'selected' ? fields.postIds : [],
  };
};

/** Called after a save, which the refusal then rolls back. */
const assertWithinLimits = ({db}: Context, userId: string): void => {
  const {count, postListBytes} = measureUserAutomations(db, userId);
  if (
    count > LIMITS.automationsPerUser ||
    postListBytes > LIMITS.postListBytesPerUser
  ) {
    throw new ApiError('too_many_automations');
  }
};

export const ownAutomation = (
  {db}: Context,
  userId: string,
  id: string,
): AutomationRecord => owned(findAutomation(db, id), userId);

export const listAutomations = (
  context: Context,
  userId: string,
): Automation[] =>
  listUserAutomations(context.db, userId).map(record =>
    toAutomation(context, record),
  );

export const readAutomation = (
  context: Context,
  userId: string,
  id: string,
): Automation => toAutomation(context, ownAutomation(context, userId, id));

export const createAutomation = (
  context: Context,
  userId: string,
  draft: Draft = {},
): Promise<Automation> => {
  const {db, clock} = context;
  return db.write(() => {
    const now = clock.now();
    const record = {
      ...checkDraft(context, userId, draft),
      id: randomUUID(),
      userId,
      pausedByDisconnect: false,
      watchingSince: now,
      scopeSince: now,
      createdAt: now,
      updatedAt: now,
    };
    saveAutomation(db, record);
    assertWithinLimits(context, userId);
    insertTally(db, record.id);
    return toAutomation(context, record);
  });
};

export const changeAutomation = (
  context: Context,
  userId: string,
  id: string,
  changes: Draft,
): Promise<Automation> =>
  context.db.write(() => {
    const before = ownAutomation(context, userId, id);
    const fields = checkDraft(context, userId, {...before, ...changes});
    const after = reviseAutomation(context, before, fields);
    assertWithinLimits(context, userId);
    return toAutomation(context, after);
  });

export const removeAutomation = (
  context: Context,
  userId: string,
  id: string,
): Promise<void> =>
  context.db.write(() => {
    reviewWaitingJobs(context, ownAutomation(context, userId, id));
    deleteAutomation(context.db, id);
  });
