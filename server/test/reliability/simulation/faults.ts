import type {Account, Answer, CallKind, MetaStandIn} from '../../../dev/meta';
import {ERRORS} from '../../support';
import {Dice} from './dice';

const UNCLEAR: Answer[] = [
  {error: ERRORS.unknown},
  {raw: {status: 502, body: 'Bad Gateway'}},
  {connection: 'drop'},
];
const refusals = (...names: (keyof typeof ERRORS)[]) =>
  names.map(name => ({error: ERRORS[name]}));

const READ_FAULTS = [...UNCLEAR, ...refusals('rateLimited')];
const SEND_FAULTS = [
  ...READ_FAULTS,
  ...UNCLEAR.map(answer => ({...answer, delivered: true})),
  ...refusals('actionBlocked', 'missingPermission'),
];

// Dead tokens, blocks, spent replies and refused buttons come from the world's own state.
const FAULTS: Partial<Record<CallKind, Answer[]>> = {
  message: [
    ...SEND_FAULTS,
    ...refusals('messagesOff', 'otherApp', 'invalidComment'),
  ],
  publicReply: SEND_FAULTS,
  followCheck: READ_FAULTS,
  conversations: READ_FAULTS,
  replies: READ_FAULTS,
  posts: READ_FAULTS,
  comments: READ_FAULTS,
};

/** Makes each of an account's calls go wrong, as often as `percent` says at the time. */
export const injectFaults = (
  meta: MetaStandIn,
  account: Account,
  seed: string,
  percent: () => number,
) => {
  for (const [kind, faults] of Object.entries(FAULTS)) {
    // Dice of their own, so that calls which race do not change each other's luck.
    const dice = new Dice(`${seed} ${account.name} ${kind}`);
    meta.always(account, kind as CallKind, () =>
      dice.percent(percent()) ? dice.pick(faults) : {},
    );
  }
};
