import {createHmac} from 'node:crypto';
import {readWebhook} from '../../lib/Apis/webhookPayloads';

export const SENT_AT = 1799344800000;
export const NOW = SENT_AT + 60_000;

export const ACCOUNT = '17841400000000011';
export const PERSON = '1500000000000031';

export const read = (content: unknown) =>
  readWebhook(
    Buffer.from(
      typeof content === 'string' ? content : JSON.stringify(content),
    ),
    NOW,
  );

export const instagramComment = (changes?: object) => ({
  field: 'comments',
  value: {
    id: '18000000000000021',
    text: 'price?',
    from: {id: PERSON, username: 'mira.buys'},
    media: {id: '18100000000000041', media_product_type: 'REELS'},
    ...changes,
  },
});

export const feedComment = (changes?: object) => ({
  field: 'feed',
  value: {
    item: 'comment',
    verb: 'add',
    created_time: SENT_AT / 1000 - 4,
    message: 'price?',
    from: {id: PERSON, name: 'Mira Holt'},
    post_id: `${ACCOUNT}_61`,
    parent_id: `${ACCOUNT}_61`,
    comment_id: '61_71',
    ...changes,
  },
});

export const fromPerson = (event: object) => ({
  sender: {id: PERSON},
  recipient: {id: ACCOUNT},
  timestamp: SENT_AT - 300,
  ...event,
});

export const entry = (content: object) => ({
  id: ACCOUNT,
  time: SENT_AT / 1000,
  ...content,
});

export const webhook = (object: string, content: object) => ({
  object,
  entry: [entry(content)],
});

const app = {appId: '1', loginUrl: '', graphUrl: ''};

export const APPS = {
  instagram: {...app, appSecret: 'instagram-secret', tokenUrl: ''},
  facebook: {...app, appSecret: 'facebook-secret', loginConfigId: null},
};

export const hubSignature = (secret: string, body: Buffer) =>
  `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;

export const signedRequest = (secret: string, payload: string) => {
  const encoded = Buffer.from(payload).toString('base64url');
  return `${createHmac('sha256', secret).update(encoded).digest('base64url')}.${encoded}`;
};
