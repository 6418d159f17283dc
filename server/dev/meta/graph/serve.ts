import {setTimeout as sleep} from 'node:timers/promises';
import type {Platform} from '@replywren/contract';
import {MINUTE} from '../../../lib/Helpers/time';
import type {Context} from '../context';
import {ERRORS} from '../errors';
import {
  errorReply,
  type MetaRequest,
  refusalReply,
  type Reply,
  type Silence,
} from '../http';
import type {Account} from '../records';
import type {Script} from '../script';
import {type Operation, resolveOperation} from './resolve';

/** Usage is in percent and the wait in minutes. A quiet account gets neither. */
const usageHeaders = (account: Account, waitMs: number): Reply['headers'] => {
  const percent = waitMs > 0 ? 100 : account.usagePercent;
  const usage = {
    type: account.platform === 'instagram' ? 'instagram' : 'pages',
    call_count: percent,
    total_cputime: 1,
    total_time: 1,
    estimated_time_to_regain_access: Math.ceil(waitMs / MINUTE),
  };
  return percent > 0
    ? {'x-business-use-case-usage': JSON.stringify({[account.id]: [usage]})}
    : {};
};

const attempt = ({perform}: Operation): Reply => {
  try {
    return perform();
  } catch (error) {
    return refusalReply(error);
  }
};

const ordinaryReply = ({world}: Context, operation: Operation): Reply => {
  const {account} = operation;
  if (!account) {
    return attempt(operation);
  }
  const waitMs = Math.max(account.throttledUntil - world.clock.now(), 0);
  const reply =
    waitMs > 0
      ? errorReply(ERRORS[`${account.platform}Throttled`])
      : attempt(operation);
  const headers = {...reply.headers, ...usageHeaders(account, waitMs)};
  return {...reply, headers};
};

/** Answers one API call: as Meta would, or as the script says. */
export const serveGraph = async (
  context: Context,
  script: Script,
  platform: Platform,
  request: MetaRequest,
): Promise<Reply | Silence> => {
  const operation = resolveOperation(context, platform, request);
  const answer = script.receive({
    ...request,
    kind: operation.kind,
    accountId: operation.account?.id ?? null,
    receivedAt: context.world.clock.now(),
  });
  const early = answer.delivered ? ordinaryReply(context, operation) : null;
  const delayMs = answer.delayMs ?? context.quirks.latencyMs;
  if (delayMs > 0) {
    await sleep(delayMs);
  }
  await answer.until;
  return (
    answer.connection ??
    answer.raw ??
    (answer.error && errorReply(answer.error)) ??
    early ??
    ordinaryReply(context, operation)
  );
};
