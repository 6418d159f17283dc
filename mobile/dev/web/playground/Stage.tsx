import type {Scene} from '@replywren/contract/dev/playground';
import {type ReactNode, useState} from 'react';
import {Backstage} from './Backstage/Backstage';
import {Feed} from './Buyer/Feed';
import {Messages} from './Buyer/Messages';
import {Panel} from './Controls/Panel';
import {Select} from './Controls/Select';

const PLATFORM_NAMES = {instagram: 'Instagram', facebook: 'Facebook'};

interface StageProps {
  scene: Scene;
  onRelaunch: () => void;
}

/** The other side of the story, for one shop and one visitor at a time. */
export const Stage = ({scene, onRelaunch}: StageProps): ReactNode => {
  const [shopId, setShopId] = useState<string>();
  const [handle, setHandle] = useState<string>();

  const shop =
    scene.shops.find(({id}) => id === shopId) ??
    scene.shops.find(({subscribed}) => subscribed) ??
    scene.shops[0];
  const chat =
    shop?.chats.find(({visitor}) => visitor.handle === handle) ??
    shop?.chats[0];
  if (!shop || !chat) {
    return null;
  }

  return (
    <>
      <Panel
        title="Posts"
        picker={
          <Select
            label="Shop account"
            value={shop.id}
            options={scene.shops.map(({id, platform, name}) => [
              id,
              `${PLATFORM_NAMES[platform]}: ${name}`,
            ])}
            onChange={setShopId}
          />
        }>
        {/* A new shop or a new post starts the feed at its top. */}
        <Feed key={shop.posts[0]?.id} shop={shop} visitor={chat.visitor} />
      </Panel>
      <Panel
        title="Messages"
        picker={
          <Select
            label="Visitor"
            value={chat.visitor.handle}
            options={shop.chats.map(({visitor}) => [
              visitor.handle,
              `As ${visitor.name}`,
            ])}
            onChange={setHandle}
          />
        }>
        <Messages shop={shop} chat={chat} />
      </Panel>
      <Backstage mails={scene.mails} shop={shop} onRelaunch={onRelaunch} />
    </>
  );
};
