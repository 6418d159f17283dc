import {
  type Shop,
  SHOP_FAULTS,
  type ShopFault,
} from '@replywren/contract/dev/playground';
import type {ReactElement} from 'react';
import {CommandSwitch} from '../Controls/CommandSwitch';
import {CommandRow} from './CommandRow';

const FAULT_TEXTS: Record<ShopFault, {label: string; hint: string}> = {
  throttled: {label: 'Throttle', hint: 'Sends are refused as too many.'},
  refusesButtons: {
    label: 'Refuse buttons',
    hint: 'Only plain text gets through.',
  },
  dropsNextWebhook: {
    label: 'Drop the next webhook',
    hint: 'The catch-up finds the comment.',
  },
};

interface ShopControlsProps {
  shop: Shop;
}

export const ShopControls = ({
  shop: {id: shopId, platform, faults},
}: ShopControlsProps): ReactElement => (
  <>
    <CommandRow
      label="Publish a post"
      verb="Publish"
      hint="A new piece goes up."
      done="It is first under Posts."
      command={{act: 'publish', shopId}}
    />
    <CommandRow
      label="Use up quota"
      verb="Use up"
      hint="Spends the seller's replies for this month."
      done="Now comment on a post."
      command={{act: 'useUpQuota', shopId}}
    />
    <CommandRow
      label="Revoke token"
      verb="Revoke"
      hint="As after a new password: comments still arrive."
      done="Now comment on a post."
      command={{act: 'revokeToken', shopId}}
    />
    <CommandRow
      label="Remove app"
      verb="Remove"
      hint="As in the platform's settings: comments stop."
      done="See Accounts on the phone."
      command={{act: 'removeApp', shopId}}
    />
    {SHOP_FAULTS.filter(
      fault => fault !== 'refusesButtons' || platform === 'instagram',
    ).map(fault => (
      <CommandSwitch
        key={fault}
        {...FAULT_TEXTS[fault]}
        on={faults[fault]}
        commandFor={on => ({act: 'fault', shopId, fault, on})}
      />
    ))}
  </>
);
