export const comments = {
  title: 'Recent comments',
  intro:
    'How “{{name}}” does on the last 7 days of comments. Nothing is sent unless you ask.',
  paused: 'This automation is paused. Answers wait until you turn it on.',
  partial:
    'There are more comments than can be read at once. These are the newest.',
  empty: {
    title: 'No comments in the last 7 days',
    text: 'Look again once people have commented on the posts this automation watches.',
  },
  verdicts: {
    match: 'Match',
    near_miss: 'Nearly match',
    no_match: 'No match',
    answered: 'Answered',
  },
  tickAll: 'Tick all',
  untickAll: 'Untick all',
  addWord: 'Add “{{word}}” as a trigger word',
  added: '“{{word}}” is now a trigger word',
  atMost: 'That is the most you can answer at once.',
  answer_zero: 'Tick comments to answer',
  answer_one: 'Answer {{count, number}} comment',
  answer_other: 'Answer {{count, number}} comments',
  confirm: {
    title_one: 'Answer {{count, number}} comment?',
    title_other: 'Answer {{count, number}} comments?',
    text: "Each person is answered as if they had just written your trigger word. Messages count toward your plan and can't be taken back.",
    quota_zero:
      'You have no replies left this month, so these go on your waiting list.',
    quota_one:
      'You have {{count, number}} reply left this month. The rest go on your waiting list.',
    quota_other:
      'You have {{count, number}} replies left this month. The rest go on your waiting list.',
    send: 'Send',
  },
  queued_zero: 'Nothing to send. Activity says why.',
  queued_one: '{{count, number}} reply is on its way',
  queued_other: '{{count, number}} replies are on their way',
};
