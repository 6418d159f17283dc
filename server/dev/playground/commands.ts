import type {Command} from '@replywren/contract/dev/commands';
import type {Account, Person} from '../meta';
import type {Backstage} from './backstage';
import {spendQuota} from './quota';
import {publishPost} from './sampleShop';
import {personAt} from './visitors';

type VisitorCommand = Extract<Command, {handle: string}>;

const actAsVisitor = async (
  {meta, faults}: Backstage,
  person: Person,
  command: VisitorCommand,
): Promise<unknown> => {
  switch (command.act) {
    case 'comment': {
      const account = meta.world.accountOf(person);
      const webhook = faults.of(account).dropsNextWebhook ? 'drop' : 'send';
      faults.set.dropsNextWebhook(account, false);
      const post = meta.world.posts.get(command.postId);
      return meta.comment(post, command.text, {from: person, webhook});
    }
    case 'write':
      return meta.type(person, command.text);
    case 'tap': {
      const [button] = meta.world.messages.get(command.messageId).buttons;
      return meta.tap(person, {payload: button?.payload});
    }
    case 'follow':
      return command.on ? meta.follow(person) : meta.unfollow(person);
    case 'block':
      return meta.block(person, command.on);
  }
};

const actOnShop = async (
  {meta, faults, databasePath}: Backstage,
  account: Account,
  command: Exclude<Command, VisitorCommand>,
): Promise<unknown> => {
  switch (command.act) {
    case 'fault':
      return faults.set[command.fault](account, command.on);
    case 'publish':
      return publishPost(meta, account);
    case 'revokeToken':
      return meta.revokeToken(account);
    case 'removeApp':
      return meta.removeApp(account);
    case 'useUpQuota':
      return spendQuota(databasePath, account);
  }
};

/** Resolves once the server has answered any webhook that the command causes. */
export const runCommand = async (
  backstage: Backstage,
  command: Command,
): Promise<void> => {
  const {meta} = backstage;
  const account = meta.world.accounts.get(command.shopId);
  await ('handle' in command
    ? actAsVisitor(backstage, personAt(meta, account, command.handle), command)
    : actOnShop(backstage, account, command));
};
