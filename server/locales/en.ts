export interface Notice {
  title: string;
  body: string;
}

export const en = {
  someone: 'Someone',
  anyComment: 'Any comment',
  questions: (operator: string, email: string): string =>
    `Questions? Write to ${operator} at ${email}.`,
  signIn: (code: string): Notice => ({
    title: `${code} is your Replywren code`,
    body: `Your sign-in code is ${code}. It works once, for ten minutes.\n\nIf you did not ask for it, you can ignore this mail.`,
  }),
  replied: (handle: string, others: number): Notice => ({
    title:
      others === 0
        ? `Replied to ${handle}`
        : `Replied to ${handle} and ${others} ${others === 1 ? 'other' : 'others'}`,
    body: `${handle} got your message. See Activity in Replywren for details.`,
  }),
  limitReached: (resetDate: string): Notice => ({
    title: 'Monthly limit reached',
    body: `You have used all your replies until ${resetDate}. New commenters stay on your waiting list for 7 days. Upgrade under Settings, Plan to answer them.`,
  }),
  reconnect: (account: string): Notice => ({
    title: `Reconnect your account ${account}`,
    body: `Replywren has lost access to ${account}, so its replies have stopped. Open Accounts and tap Reconnect.`,
  }),
  messages_off: (account: string): Notice => ({
    title: `Replies from ${account} have stopped`,
    body: `Access to messages is turned off for ${account}. Turn it on in the account's message settings, then answer the people on your waiting list.`,
  }),
  other_app: (account: string): Notice => ({
    title: `Replies from ${account} have stopped`,
    body: `Another app is handling the messages of ${account}. Disconnect that app or make Replywren the default one, then answer the people on your waiting list.`,
  }),
  textOnly: (account: string): Notice => ({
    title: `Instagram refused a button from ${account}`,
    body: `Replies from ${account} now go as text, with the link written out. You can switch buttons back on under Accounts.`,
  }),
  csvHeaders: {
    createdAt: 'Time (UTC)',
    platform: 'Platform',
    automation: 'Automation',
    commenter: 'Commenter',
    comment: 'Comment',
    word: 'Matched word',
    status: 'Status',
    reason: 'Reason',
    message: 'Message sent',
    sentAt: 'Sent at (UTC)',
    publicReply: 'Public reply',
    postId: 'Post id',
  },
};

export type Texts = typeof en;
