import type {Chat, Shop} from '@replywren/contract/dev/playground';
import type {ReactElement} from 'react';
import {useCommand} from '../control';
import {CommandSwitch} from '../Controls/CommandSwitch';
import {Empty} from '../Controls/Empty';
import {Problem} from '../Controls/Problem';
import {Bubble} from './Bubble';
import {Composer} from './Composer';
import styles from './Messages.module.css';
import {Thread} from './Thread';

interface MessagesProps {
  shop: Shop;
  chat: Chat;
}

export const Messages = ({
  shop,
  chat: {visitor, follows, blocks, messages},
}: MessagesProps): ReactElement => {
  const tap = useCommand();
  const who = {shopId: shop.id, handle: visitor.handle};

  return (
    <>
      <div className={styles.standing}>
        {shop.platform === 'instagram' && (
          <CommandSwitch
            label="Follow"
            on={follows}
            commandFor={on => ({act: 'follow', ...who, on})}
          />
        )}
        <CommandSwitch
          label="Block"
          on={blocks}
          commandFor={on => ({act: 'block', ...who, on})}
        />
      </div>
      <Thread label="Conversation" length={messages.length}>
        {messages.length === 0 ? (
          <Empty icon="send">
            {shop.subscribed
              ? `Comment on a post, and the answer from ${shop.name} lands here.`
              : `Once ${shop.name} is connected, its answers to ${visitor.name} land here.`}
          </Empty>
        ) : (
          <div className={styles.sender}>
            <img src={shop.pictureUrl} alt="" />
            <b>{shop.name}</b>
          </div>
        )}
        {messages.map(message => (
          <Bubble
            key={message.id}
            message={message}
            onTap={() =>
              tap.mutate({act: 'tap', ...who, messageId: message.id})
            }
          />
        ))}
        <Problem error={tap.error} />
      </Thread>
      <Composer
        label="Write to the shop"
        commandFor={text => ({act: 'write', ...who, text})}
      />
    </>
  );
};
