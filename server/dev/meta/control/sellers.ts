import type {Context} from '../context';
import type {Reply} from '../http';
import {killTokens, revokeGrant} from '../login/tokens';
import type {Account, Comment, Message, Owner} from '../records';
import {messageAsAccount, replyAsAccount} from '../writing';

/** What a seller does on the platform itself, and what befalls their account. */
export interface SellerActs {
  replyByHand(comment: Comment, text: string): Promise<Comment>;
  /** Spends the comment's one private reply. */
  messageByHand(comment: Comment, text: string): Promise<Message>;
  /** As a new password does: the tokens die, and comments keep arriving. */
  revokeToken(account: Account): void;
  /** The tokens die, the webhooks stop, and the deauthorize callback fires. */
  removeApp(account: Account): Promise<Reply>;
  requestDeletion(account: Account): Promise<Reply>;
  dropSubscription(account: Account): void;
  /** Refuses the account's every call for this long. Zero lifts it. */
  throttle(account: Account, ms: number): void;
  setUsage(account: Account, percent: number): void;
}

export const createSellerActs = (context: Context): SellerActs => {
  const {world, webhooks} = context;
  const ownerOf = (account: Account): Owner =>
    world.owners.get(account.ownerId);

  return {
    replyByHand: async (comment, text) => {
      const reply = replyAsAccount(context, comment, {author: 'seller', text});
      await webhooks.idle();
      return reply;
    },
    messageByHand: async ({id, personId}, text) => {
      const person = world.people.get(personId ?? '');
      const draft = {author: 'seller', text, commentId: id} as const;
      const message = messageAsAccount(context, person, draft);
      await webhooks.idle();
      return message;
    },
    revokeToken: account =>
      killTokens(world, ownerOf(account), 'passwordChanged'),
    removeApp: account => {
      revokeGrant(world, ownerOf(account));
      return webhooks.callBack('deauthorize', ownerOf(account));
    },
    requestDeletion: account =>
      webhooks.callBack('data-deletion', ownerOf(account)),
    dropSubscription: account => {
      account.subscribedFields = [];
    },
    throttle: (account, ms) => {
      account.throttledUntil = world.clock.now() + ms;
    },
    setUsage: (account, percent) => {
      account.usagePercent = percent;
    },
  };
};
