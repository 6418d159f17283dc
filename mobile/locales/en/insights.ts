export const insights = {
  title: 'Insights',
  overall: 'All automations',
  range: 'Period',
  percent: '{{share, number(style: percent)}}',
  empty: {
    title: 'No replies in this period',
    text: 'Once people comment your words, you will see which posts and words work best.',
  },
  sent: 'Replies sent',
  chart: {
    summary:
      'Chart of replies per day. Replies went out on {{activeDays}} of {{days}} days.',
    best_one: 'Busiest day: {{day}}, with {{count, number}} reply.',
    best_other: 'Busiest day: {{day}}, with {{count, number}} replies.',
  },
  follows: {
    title: 'Prompts that became follows',
    text_one:
      '{{followed, number}} of {{count, number}} person asked to follow went on to get the message.',
    text_other:
      '{{followed, number}} of {{count, number}} people asked to follow went on to get the message.',
  },
  clicks: {
    title: 'Links opened',
    opened_one: '{{opened, number}} of {{count, number}} link opened.',
    opened_other: '{{opened, number}} of {{count, number}} links opened.',
    total_zero: 'No clicks yet.',
    total_one: '{{count, number}} click in all.',
    total_other: '{{count, number}} clicks in all.',
    off: "To see how many people open your link, turn on “Count clicks” under an automation's More options.",
  },
  topPosts: 'Top posts',
  topWords: 'Top words',
  failures: 'Not sent, by reason',
};
