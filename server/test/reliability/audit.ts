import type {FailureCode, ReplyEvent} from '@replywren/contract';
import type {Account, Comment, MetaStandIn} from '../../dev/meta';
import {DAY, HOUR, MESSAGE, type Seller} from '../support';

/** An event, beside what really happened at Meta. */
interface Case {
  meta: MetaStandIn;
  event: ReplyEvent;
  comment: Comment;
  /** All of that person's events, this one among them. */
  theirs: ReplyEvent[];
}

const isSent = ({status}: ReplyEvent) => status === 'sent';
const isUnconfirmed = ({failureCode}: ReplyEvent) =>
  failureCode === 'unconfirmed';
/** The seller's message, as opposed to a prompt. */
const isOffer = ({text}: {text: string}) => text.startsWith(MESSAGE);

const authorOf = ({meta, comment}: Case) =>
  meta.world.people.get(comment.personId!);
const inboxOf = (it: Case) => it.meta.messagesTo(authorOf(it));
const privateReplyOf = (it: Case) =>
  inboxOf(it).find(({commentId}) => commentId === it.comment.id);

const callsSince = (meta: MetaStandIn, comment: Comment) =>
  meta
    .calls(meta.world.accountOf(comment))
    .filter(({receivedAt}) => receivedAt >= comment.createdAt);

export const countLookUps = (meta: MetaStandIn, comment: Comment) =>
  callsSince(meta, comment).filter(
    ({kind, path, params}) =>
      params.user_id === comment.personId ||
      (kind === 'replies' && path.includes(comment.parentId ?? comment.id)),
  ).length;

/** Whether the server had no way to learn what became of a send. */
const wasOutOfSight = ({meta, comment}: Case) =>
  countLookUps(meta, comment) >= 3 ||
  callsSince(meta, comment).some(({kind}) => kind === 'unsubscribe');

/** On a second try, the seller's own private reply passes for ours. It is a stated limit. */
const wasOvertakenByHand = (meta: MetaStandIn, comment: Comment) =>
  meta.world.messages
    .by('person', comment.personId!)
    .some(
      ({author, commentId}) => author === 'seller' && commentId === comment.id,
    ) &&
  callsSince(meta, comment).filter(({params}) =>
    params.recipient?.includes(comment.id),
  ).length > 1;

const GROUNDS: Partial<Record<FailureCode, (it: Case) => unknown>> = {
  already_replied: ({theirs}) => theirs.length > 1,
  blocked: it => authorOf(it).blocksMessages,
  follow_expired: privateReplyOf,
  unconfirmed: it =>
    it.comment.anonymous ||
    wasOutOfSight(it) ||
    (countLookUps(it.meta, it.comment) >= 2 &&
      !isOffer(privateReplyOf(it) ?? {text: ''})),
};

const BREACHES: Record<string, (it: Case) => unknown> = {
  'did not ask for the price': ({comment}) => comment.text !== 'price?',
  'never ended': ({event}) => !isSent(event) && !event.failureCode,
  'logged as sent, but that text never arrived': it =>
    isSent(it.event) &&
    inboxOf(it).filter(({text}) => text === it.event.messageSent).length <
      it.theirs.filter(
        other => isSent(other) && other.messageSent === it.event.messageSent,
      ).length,
  'the person got more messages than the log admits': it =>
    inboxOf(it).filter(isOffer).length >
    it.theirs.filter(other => isSent(other) || isUnconfirmed(other)).length,
  'messaged twice in a day': ({event, theirs}) =>
    theirs.some(
      other =>
        other !== event &&
        event.commenterId !== '' &&
        other.automationId === event.automationId &&
        other.postId === event.postId &&
        [event, other].every(isSent) &&
        Math.abs(Date.parse(other.sentAt!) - Date.parse(event.sentAt!)) < DAY,
    ),
  'reminded to follow more than once': it => {
    const prompts = inboxOf(it).filter(message => !isOffer(message));
    return (
      prompts.length > 2 * prompts.filter(({commentId}) => commentId).length
    );
  },
  'its reason is untrue': it => {
    const grounds = it.event.failureCode && GROUNDS[it.event.failureCode];
    return grounds && !grounds(it);
  },
  'answered in public twice': ({meta, comment}) =>
    meta.repliesTo(comment).length > 1,
  'promised a message in public, and got none': it =>
    it.meta.repliesTo(it.comment).length > 0 && !privateReplyOf(it),
  'its public reply is misreported': it =>
    it.meta.repliesTo(it.comment).length > 0
      ? it.event.publicReplyStatus !== 'sent' && !wasOutOfSight(it)
      : it.event.publicReplyStatus === 'sent',
};

/**
 * Holds a seller's finished log against what Meta delivered, and lists every
 * broken promise. Each comment in `owed` must have an event.
 */
export const audit = async (
  meta: MetaStandIn,
  seller: Seller,
  owed: Comment[],
) => {
  const events = await seller.events();
  const {repliesUsed, repliesLimit} = await seller.me();
  const commentOf = ({commentId}: ReplyEvent) =>
    meta.world.comments.get(commentId);

  const findings = events.flatMap(event => {
    const comment = commentOf(event);
    const theirs = events.filter(
      other => commentOf(other).personId === comment.personId,
    );
    if (theirs.some(each => wasOvertakenByHand(meta, commentOf(each)))) {
      return [];
    }
    return Object.entries(BREACHES)
      .filter(([, isBreach]) => isBreach({meta, event, comment, theirs}))
      .map(
        ([breach]) =>
          `${comment.id} (${event.failureCode ?? event.status}): ${breach}`,
      );
  });
  for (const comment of new Set([...owed, ...events.map(commentOf)])) {
    const count = events.filter(
      ({commentId}) => commentId === comment.id,
    ).length;
    if (count !== 1) {
      findings.push(`${comment.id} has ${count} events`);
    }
  }
  const sent = events.filter(isSent).length;
  if (repliesUsed !== sent || sent > (repliesLimit ?? Infinity)) {
    findings.push(`${sent} sent, counted as ${repliesUsed} of ${repliesLimit}`);
  }
  return findings;
};

/** The most private replies that an account sent in any 60 minutes. */
export const busiestHour = (meta: MetaStandIn, account: Account) => {
  const times = meta
    .messages(account)
    .filter(({commentId}) => commentId)
    .map(({createdAt}) => createdAt);
  return times.reduce(
    (most, time, index) =>
      time - times[index - most]! < HOUR ? most + 1 : most,
    0,
  );
};
