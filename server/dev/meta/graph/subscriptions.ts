import {APPS} from '../apps';
import {invalid} from '../errors';
import type {Account} from '../records';
import type {Handler} from './call';

export const subscribe: Handler<Account> = ({platform, params}, account) => {
  const fields = params.subscribed_fields?.match(/\w+/g);
  if (!fields?.every(field => APPS[platform].webhookFields.includes(field))) {
    throw invalid('subscribed_fields must name webhook fields');
  }
  account.subscribedFields = [...fields];
  return {success: true};
};

export const listSubscriptions: Handler<Account> = (
  {platform},
  {subscribedFields},
) => ({
  data:
    subscribedFields.length > 0
      ? [{id: APPS[platform].id, subscribed_fields: subscribedFields}]
      : [],
});

export const unsubscribe: Handler<Account> = (_, account) => {
  account.subscribedFields = [];
  return {success: true};
};
