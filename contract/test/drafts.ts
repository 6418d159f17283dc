import {automationFieldsSchema, type Sender} from '..';

export const INSTAGRAM: Sender = {
  platform: 'instagram',
  accountName: 'mira.makes',
  language: 'en',
};
export const FACEBOOK: Sender = {...INSTAGRAM, platform: 'facebook'};

export const SMALLEST_DRAFT = {
  accountId: 'account',
  triggerWords: ['price'],
  message: 'It is $20',
};

export const BUTTON = {buttonLabel: 'Shop', buttonUrl: 'https://shop.example'};
export const WRITTEN_OUT_BUTTON = '\n\nShop: https://shop.example';

export const automation = (fields = {}) =>
  automationFieldsSchema.parse({...SMALLEST_DRAFT, ...fields});
