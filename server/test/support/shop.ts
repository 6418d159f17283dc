import type {
  Automation,
  AutomationFields,
  ConnectedAccount,
  ReplyEvent,
} from '@replywren/contract';
import type {
  Account,
  Comment,
  CommentOptions,
  PersonDraft,
  Post,
  TapOptions,
} from '../../dev/meta';
import {type Api, ok} from './api';
import type {Surroundings} from './surroundings';

export const MESSAGE = 'The mug is $24, shipped.';

/** A connected account, seen from both sides. Each act waits for what it causes. */
export class Shop {
  constructor(
    private readonly rig: Surroundings,
    private readonly api: Api,
    /** The server's id for the account. Meta's is `account.id`. */
    readonly id: string,
    readonly account: Account,
    readonly post: Post,
  ) {}

  /** The account as the app lists it now. */
  async connection() {
    const accounts = await this.api.list<ConnectedAccount>('/accounts');
    return accounts.find(account => account.id === this.id);
  }

  /** An automation for the word "price", ready to save. */
  draft(fields?: object) {
    return {
      accountId: this.id,
      triggerWords: ['price'],
      message: MESSAGE,
      ...fields,
    };
  }

  /** The fields of an automation that tells this price for the shop's post. */
  pricedAt(price: string) {
    const postDetails = [{postId: this.post.id, price, link: null}];
    return {message: 'It is {price}', postDetails};
  }

  automate(fields?: Partial<AutomationFields>) {
    return ok(this.api.post<Automation>('/automations', this.draft(fields)));
  }

  publish(draft?: Partial<Post>) {
    return this.rig.meta.addPost(this.account, draft);
  }

  visitor(draft?: PersonDraft) {
    return this.rig.meta.addPerson(this.account, draft);
  }

  async comment(
    text: string | null = 'price?',
    {on = this.post, ...options}: CommentOptions & {on?: Post} = {},
  ) {
    const comment = await this.rig.meta.comment(on, text, options);
    await this.rig.settle();
    return this.storyOf(comment);
  }

  /** Comments from that many new people, in batched webhooks. It does not wait. */
  async rush(count: number, text = 'price?') {
    const {meta} = this.rig;
    const comments = await Promise.all(
      Array.from({length: count}, () =>
        meta.comment(this.post, text, {webhook: 'hold'}),
      ),
    );
    await meta.webhooks.release();
    return comments.map(comment => this.storyOf(comment));
  }

  /** A rush, and everything that it causes. */
  async crowd(count: number, text?: string) {
    const stories = await this.rush(count, text);
    await this.rig.settle();
    return stories;
  }

  /** What became of one comment, and what its author can do next. */
  storyOf(comment: Comment) {
    const {meta, settle} = this.rig;
    const person = meta.world.people.get(comment.personId!);
    return {
      comment,
      person,
      event: async () => {
        const events = await this.api.list<ReplyEvent>('/events', {limit: 100});
        return events.find(event => event.commentId === comment.id);
      },
      /** All that the person got, for this comment or any other. */
      messages: () => meta.messagesTo(person),
      texts: () => meta.messagesTo(person).map(message => message.text),
      publicReplies: () => meta.repliesTo(comment).map(reply => reply.text),
      tap: (options?: TapOptions) => meta.tap(person, options).then(settle),
      type: (text = 'done') => meta.type(person, text).then(settle),
    };
  }
}

export type Story = ReturnType<Shop['storyOf']>;
