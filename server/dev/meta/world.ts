import type {Clock} from '../../types/adapters';
import type {
  Account,
  Comment,
  LoginCode,
  Message,
  Owner,
  Person,
  Post,
  Row,
  Token,
} from './records';
import {Table} from './table';

const FIRST_ID = 17841400000000001n;

/** Everything that Meta would know. */
export class World {
  idsIssued = 0;

  readonly owners = new Table<Owner, 'platform'>({
    platform: owner => owner.platform,
  });

  readonly accounts = new Table<Account, 'owner'>({
    owner: account => account.ownerId,
  });

  readonly posts = new Table<Post, 'account'>({
    account: post => (post.originalId ? null : post.accountId),
  });

  readonly people = new Table<Person, 'account'>({
    account: person => person.accountId,
  });

  readonly comments = new Table<
    Comment,
    'post' | 'topLevelOf' | 'parent' | 'appOf'
  >({
    post: comment => comment.postId,
    topLevelOf: comment => (comment.parentId ? null : comment.postId),
    parent: comment => comment.parentId,
    appOf: comment => (comment.author === 'app' ? comment.accountId : null),
  });

  readonly messages = new Table<Message, 'person' | 'appOf' | 'privateReplyOf'>(
    {
      person: message => message.personId,
      appOf: message => (message.author === 'app' ? message.accountId : null),
      privateReplyOf: ({author, commentId, accountId}) =>
        author === 'app' && commentId ? accountId : null,
    },
  );

  readonly tokens = new Table<Token, 'owner'>({owner: token => token.ownerId});

  readonly loginCodes = new Table<LoginCode>({});

  constructor(readonly clock: Pick<Clock, 'now'>) {}

  /** Every id is odd and past 2^53, so a reader that rounds it gets it wrong. */
  newRow(idPrefix = ''): Row {
    const id = FIRST_ID + 2n * BigInt(this.idsIssued++);
    return {id: `${idPrefix}${id}`, createdAt: this.clock.now()};
  }

  accountOf({accountId}: {accountId: string}): Account {
    return this.accounts.get(accountId);
  }
}
