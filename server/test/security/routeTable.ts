/** The ids of one user's records. */
export interface Records {
  accountId: string;
  postId: string;
  automationId: string;
  eventId: string;
  commentId: string;
  ticket: string;
  offeredId: string;
}

export interface Call {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

const draft = ({accountId}: Records) => ({
  accountId,
  triggerWords: ['size'],
  message: 'One size.',
});

/** Open to anyone. Those that touch a user's data take a secret or a signature. */
export const PUBLIC = [
  'GET /',
  'GET /health',
  'GET /about',
  'GET /privacy',
  'GET /terms',
  'GET /data-deletion',
  'GET /data-deletion/:code',
  'GET /connections/callback/:platform',
  'GET /l/:code',
  'GET /exports/:secret',
  'POST /auth/code',
  'POST /auth/session',
  'GET /webhooks/meta',
  'POST /webhooks/meta',
  'POST /webhooks/meta/deauthorize',
  'POST /webhooks/meta/data-deletion',
];

type Row = [route: string, call: (theirs: Records, own: Records) => Call];

const plain = () => ({});

/** These act on whoever calls, whatever they are told of someone else. */
export const ON_THE_CALLER: Row[] = [
  ['GET /me', plain],
  ['PATCH /me', () => ({body: {language: 'es'}})],
  ['DELETE /me', plain],
  ['POST /me/entitlement', () => ({body: {receipt: 'sandbox:pro'}})],
  ['PUT /me/push-token', () => ({body: {pushToken: 'another-phone'}})],
  ['DELETE /auth/session', plain],
  ['POST /connections', () => ({body: {platform: 'instagram'}})],
  ['GET /accounts', plain],
  ['GET /backlog', plain],
  ['GET /automations', plain],
  ['GET /events', plain],
  ['GET /events', ({automationId}) => ({query: {automationId}})],
  [
    'GET /events',
    ({automationId}) => ({query: {automationId, search: 'visitor'}}),
  ],
  ['GET /events.csv', ({automationId}) => ({query: {automationId}})],
  ['POST /exports', ({automationId}) => ({body: {automationId}})],
  ['GET /insights', plain],
  ['GET /waiting-list', plain],
  ['POST /waiting-list/release', plain],
];

/** These name a record, and someone else's is not found. */
export const ON_A_RECORD: Row[] = [
  ['GET /connections/:ticket', ({ticket}) => ({params: {ticket}})],
  [
    'POST /connections/:ticket',
    ({ticket, offeredId}) => ({
      params: {ticket},
      body: {externalIds: [offeredId]},
    }),
  ],
  [
    'PATCH /accounts/:id',
    ({accountId: id}) => ({params: {id}, body: {textOnly: true}}),
  ],
  ['DELETE /accounts/:id', ({accountId: id}) => ({params: {id}})],
  ['POST /accounts/:id/resume', ({accountId: id}) => ({params: {id}})],
  ['GET /accounts/:id/posts', ({accountId: id}) => ({params: {id}})],
  [
    'GET /accounts/:id/posts/:postId',
    ({accountId: id, postId}) => ({params: {id, postId}}),
  ],
  ['POST /automations', theirs => ({body: draft(theirs)})],
  [
    'POST /automations/try',
    theirs => ({body: {text: 'size', draft: draft(theirs)}}),
  ],
  [
    'POST /automations/try',
    ({automationId}, own) => ({
      body: {text: 'size', draft: draft(own), automationId},
    }),
  ],
  ['GET /automations/:id', ({automationId: id}) => ({params: {id}})],
  [
    'PATCH /automations/:id',
    ({automationId: id}, own) => ({params: {id}, body: draft(own)}),
  ],
  [
    'PATCH /automations/:id',
    (theirs, {automationId: id}) => ({params: {id}, body: draft(theirs)}),
  ],
  ['DELETE /automations/:id', ({automationId: id}) => ({params: {id}})],
  [
    'GET /automations/:id/recent-comments',
    ({automationId: id}) => ({params: {id}}),
  ],
  [
    'POST /automations/:id/answer',
    ({automationId: id, commentId}) => ({
      params: {id},
      body: {commentIds: [commentId]},
    }),
  ],
  ['GET /events/:id', ({eventId: id}) => ({params: {id}})],
  ['GET /insights', ({automationId}) => ({query: {automationId}})],
];
