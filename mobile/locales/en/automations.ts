export const automations = {
  title: 'Automations',
  new: 'New automation',
  connectFirst: 'Connect an account',
  insights: 'Insights',
  empty: {
    title: 'No automations yet',
    text: 'Pick a word, write a message, and whoever comments that word gets it.',
  },
  active: 'Active',
  paused: 'Paused',
  toggle: 'Active: {{name}}',
  disconnected: 'Account disconnected',
  scope: {
    all: 'All posts',
    selected_one: '{{count, number}} post',
    selected_other: '{{count, number}} posts',
    next: 'My next post',
  },
  replies_zero: 'No replies this month',
  replies_one: '{{count, number}} reply this month',
  replies_other: '{{count, number}} replies this month',
  menuFor: 'More for {{name}}',
  menu: {
    edit: {
      label: 'Edit',
      hint: 'Change the words or the message',
    },
    comments: {
      label: 'Recent comments',
      hint: 'Try it on the last 7 days',
    },
    insights: {
      label: 'Insights',
      hint: 'Replies, top posts and clicks',
    },
    duplicate: {
      label: 'Duplicate',
      hint: 'On this account or another',
    },
  },
  quota: {
    low: {
      title: '{{used, number}} of {{limit, number}} replies used',
      text: 'At the limit, replies stop until {{date}}.',
    },
    spent: {
      title: 'Monthly limit reached',
      text: 'Replies start again on {{date}}, or as soon as you upgrade.',
    },
    action: 'See plans',
  },
  stopped: {
    text_one: 'Replies from {{name}} have stopped.',
    text_other: 'Replies from {{count, number}} accounts have stopped.',
    action: 'Fix it',
  },
};
