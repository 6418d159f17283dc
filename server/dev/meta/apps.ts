import {createHmac} from 'node:crypto';
import type {Platform} from '@replywren/contract';

interface MetaApp {
  id: string;
  secret: string;
  /** The scopes that exist, each as the consent page words it. */
  scopes: Record<string, string>;
  webhookFields: string[];
}

export const WEBHOOK_VERIFY_TOKEN = 'stand-in-verify-token';

/** Instagram Login has its own id and secret, apart from the Meta app's. */
export const APPS: Record<Platform, MetaApp> = {
  instagram: {
    id: '990000000000001',
    secret: 'stand-in-instagram-secret',
    scopes: {
      instagram_business_basic: 'See your profile and posts',
      instagram_business_manage_comments: 'Read and answer comments',
      instagram_business_manage_messages: 'Read and send messages',
    },
    webhookFields: [
      'comments',
      'live_comments',
      'messages',
      'messaging_postbacks',
      'messaging_seen',
    ],
  },
  facebook: {
    id: '880000000000002',
    secret: 'stand-in-facebook-secret',
    scopes: {
      public_profile: 'See your name and picture',
      pages_show_list: 'List your Pages',
      pages_manage_metadata: 'Hear about activity on your Pages',
      pages_messaging: 'Send messages as your Pages',
      pages_manage_engagement: 'Answer comments as your Pages',
      pages_read_engagement: 'Read your Pages’ posts',
      pages_read_user_content: 'Read visitors’ comments',
      business_management: 'See the Pages of your business',
    },
    webhookFields: [
      'feed',
      'messages',
      'message_echoes',
      'message_reads',
      'messaging_postbacks',
    ],
  },
};

export const signAs = (
  platform: Platform,
  text: string,
  encoding: 'hex' | 'base64url' = 'hex',
): string =>
  createHmac('sha256', APPS[platform].secret).update(text).digest(encoding);
