import {
  type Chat,
  type ChatMessage,
  META_PATH,
  type Scene,
  type Shop,
  type ShopComment,
  type Visitor,
} from '@replywren/contract/dev/playground';
import type {Account, Comment, Message, MetaStandIn, Post} from '../meta';
import type {Backstage} from './backstage';
import {signInCodeIn} from './testLogin';
import {personAt, VISITORS} from './visitors';

const pictureUrlOf = ({id}: Account | Post): string =>
  `${META_PATH}/pictures/${id}.svg`;

const showComment = (meta: MetaStandIn, comment: Comment): ShopComment => {
  const {world} = meta;
  const {id, personId, text} = comment;
  return {
    id,
    author: (personId ? world.people.get(personId) : world.accountOf(comment))
      .name,
    text: text ?? '',
    replies: world.comments
      .by('parent', id)
      .map(reply => showComment(meta, reply)),
  };
};

const showMessage = ({
  id,
  author,
  text,
  buttons: [button],
}: Message): ChatMessage => ({
  id,
  fromShop: author !== 'person',
  text,
  button: button ? {label: button.title, url: button.url ?? null} : null,
});

const showChat = (
  meta: MetaStandIn,
  account: Account,
  visitor: Visitor,
): Chat => {
  const person = personAt(meta, account, visitor.handle);
  return {
    visitor,
    follows: person.followShowsAt !== null,
    blocks: person.blocksMessages,
    messages: meta.world.messages.by('person', person.id).map(showMessage),
  };
};

const showShop = ({meta, faults}: Backstage, account: Account): Shop => ({
  id: account.id,
  platform: account.platform,
  name: account.name,
  pictureUrl: pictureUrlOf(account),
  subscribed: account.subscribedFields.length > 0,
  faults: faults.of(account),
  posts: meta.world.posts
    .by('account', account.id)
    .toReversed()
    .map(post => ({
      id: post.id,
      caption: post.caption ?? '',
      pictureUrl: pictureUrlOf(post),
      comments: meta.world.comments
        .by('topLevelOf', post.id)
        .map(comment => showComment(meta, comment)),
    })),
  chats: VISITORS.map(visitor => showChat(meta, account, visitor)),
});

export const showScene = (backstage: Backstage): Scene => ({
  mails: backstage.mailbox.mails
    .toReversed()
    .map(mail => ({...mail, signInCode: signInCodeIn(mail)})),
  shops: backstage.meta.world.accounts
    .all()
    .map(account => showShop(backstage, account)),
});
