import {EventEmitter, once} from 'node:events';
import type {Cancel} from '../../types/adapters';
import type {GraphError} from './errors';
import type {MetaRequest, Reply, Silence} from './http';
import type {Account} from './records';

export type CallKind =
  | 'exchangeCode'
  | 'extendToken'
  | 'refreshToken'
  | 'profile'
  | 'permissions'
  | 'pages'
  | 'revoke'
  | 'subscribe'
  | 'subscriptions'
  | 'unsubscribe'
  | 'posts'
  | 'post'
  | 'comments'
  | 'replies'
  | 'publicReply'
  | 'message'
  | 'followCheck'
  | 'conversations'
  | 'conversation';

export interface Call extends MetaRequest {
  kind: CallKind;
  /** Null for the calls of a login, which concern no one account. */
  accountId: string | null;
  receivedAt: number;
}

/** How to answer one call. An empty one is Meta's ordinary answer. */
export interface Answer {
  error?: GraphError;
  raw?: Reply;
  connection?: Silence;
  /** The call takes effect on arrival, whatever is answered and however late. */
  delivered?: boolean;
  /** In real time. */
  delayMs?: number;
  until?: Promise<unknown>;
}

export interface Gate {
  /** Resolves once this many calls have arrived at the gate. */
  reached(count?: number): Promise<void>;
  release(): void;
}

type Rule = (call: Call) => Answer | undefined;

const keyOf = (accountId: string | null | undefined, kind: CallKind): string =>
  `${accountId ?? 'any'} ${kind}`;

/** The calls received, and the answers planned. A null account means any. */
export class Script {
  private readonly planned = new Map<string, Answer[]>();
  private readonly rules = new Map<string, Rule>();
  private readonly received = new Map<string | null, Call[]>();

  /** Plans the answers to the next calls, one each. */
  next = (
    account: Account | null,
    kind: CallKind,
    ...answers: Answer[]
  ): void => {
    const key = keyOf(account?.id, kind);
    this.planned.set(key, [...(this.planned.get(key) ?? []), ...answers]);
  };

  always = (
    account: Account | null,
    kind: CallKind,
    answer: Answer | Rule,
  ): Cancel => {
    const key = keyOf(account?.id, kind);
    this.rules.set(key, typeof answer === 'function' ? answer : () => answer);
    return () => this.rules.delete(key);
  };

  /** Keeps every such call waiting for its answer until the gate is released. */
  hold = (account: Account | null, kind: CallKind, answer?: Answer): Gate => {
    const gate = new EventEmitter();
    const until = once(gate, 'released');
    let arrived = 0;
    const cancel = this.always(account, kind, () => {
      arrived += 1;
      gate.emit('arrived');
      return {...answer, until};
    });
    return {
      reached: async (count = 1) => {
        while (arrived < count) {
          await once(gate, 'arrived');
        }
      },
      release: () => {
        cancel();
        gate.emit('released');
      },
    };
  };

  /** An account's calls, oldest first; for null, those of logins. */
  calls = (account: Account | null, kind?: CallKind): Call[] =>
    (this.received.get(account?.id ?? null) ?? []).filter(
      call => !kind || call.kind === kind,
    );

  receive(call: Call): Answer {
    const earlier = this.received.get(call.accountId) ?? [];
    earlier.push(call);
    this.received.set(call.accountId, earlier);
    const answerUnder = (key: string): Answer | undefined =>
      this.planned.get(key)?.shift() ?? this.rules.get(key)?.(call);
    return (
      answerUnder(keyOf(call.accountId, call.kind)) ??
      answerUnder(keyOf(null, call.kind)) ??
      {}
    );
  }
}
