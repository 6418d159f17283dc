import type {Account, Owner, Person, Post} from '../records';
import type {World} from '../world';

export type AccountDraft = Pick<Account, 'platform' | 'name'> &
  Partial<Account>;

export interface PersonDraft {
  name?: string;
  follows?: boolean;
  /** They wrote to the account long ago, so Instagram tells if they follow. */
  hasChatted?: boolean;
}

export interface Population {
  /** Pages that share an `ownerId` come with one login. */
  addAccount(draft: AccountDraft): Account;
  addPost(account: Account, draft?: Partial<Post>): Post;
  addAdCopy(post: Post): Post;
  addPerson(account: Account, draft?: PersonDraft): Person;
}

const addOwner = (world: World, {platform, name}: AccountDraft): Owner =>
  world.owners.add({
    ...world.newRow(),
    platform,
    name: platform === 'instagram' ? `@${name}` : `Admin of ${name}`,
    grantedScopes: [],
    declinedScopes: [],
    sharedPageIds: [],
  });

export const createPopulation = (world: World): Population => {
  const addPost: Population['addPost'] = (account, draft) =>
    world.posts.add({
      ...world.newRow(account.platform === 'facebook' ? `${account.id}_` : ''),
      accountId: account.id,
      caption: null,
      picture: null,
      mediaType: 'IMAGE',
      originalId: null,
      ...draft,
    });

  return {
    addAccount: draft =>
      world.accounts.add({
        ...world.newRow(),
        picture: null,
        tasks: ['CREATE_CONTENT', 'MANAGE', 'MESSAGING', 'MODERATE'],
        inBusiness: false,
        buttonRefusal: null,
        subscribedFields: [],
        throttledUntil: 0,
        usagePercent: 0,
        ...draft,
        ownerId: draft.ownerId ?? addOwner(world, draft).id,
      }),
    addPost,
    addAdCopy: post =>
      addPost(world.accountOf(post), {
        caption: post.caption,
        originalId: post.id,
      }),
    addPerson: (account, {name, follows, hasChatted} = {}) => {
      const number = world.people.by('account', account.id).length + 1;
      const title = account.platform === 'instagram' ? 'visitor.' : 'Visitor ';
      return world.people.add({
        ...world.newRow(),
        accountId: account.id,
        name: name ?? `${title}${number}`,
        followShowsAt: follows ? 0 : null,
        blocksMessages: false,
        lastWroteAt: hasChatted ? 0 : null,
      });
    },
  };
};
