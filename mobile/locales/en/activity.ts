export const activity = {
  search: 'Search by name',
  clearSearch: 'Clear search',
  export: 'Export as CSV',
  filter: {
    status: 'Status',
    allStatuses: 'All statuses',
    automation: 'Automation',
    allAutomations: 'All automations',
    clear: 'Clear filters',
  },
  empty: {
    title: 'No replies yet',
    text: 'When someone comments one of your words, it shows up here. To try it, comment from another account.',
  },
  noMatch: 'No replies match',
  unseen_one: '{{count, number}} new reply',
  unseen_other: '{{count, number}} new replies',
  reply: {
    title: 'Reply',
    comment: 'Comment',
    message: 'Your message',
    prompt: 'Your request to follow',
    account: 'Account',
    word: 'Matched',
    publicReply: 'Public reply',
    publicReplyStatus: {
      none: 'None',
      sent: 'Posted',
      failed: "Couldn't be posted",
    },
    errorCode: "Meta's error code",
    traceId: "Meta's reference",
  },
  advice: {
    queued:
      'This reply is in line. It goes out by itself, as long as its automation is active.',
    waiting_follow:
      'They were asked to follow you. Your message goes out once they do and confirm it, within 7 days.',
    already_replied:
      "This person was answered for another comment on the same post, so they weren't messaged twice. There is nothing to do.",
    limit_reached:
      'Your plan had no replies left. Upgrade, then answer this person from the waiting list within 7 days of their comment.',
    stopped:
      'The automation was deleted, or its account disconnected, while this reply waited. You can still answer the comment yourself.',
    no_details:
      "Fill in this post's price or link in the automation, then answer this person from the waiting list.",
    reconnect:
      'Replywren had lost access to this account. Reconnect it, then answer this person from the waiting list.',
    blocked:
      "Their settings don't allow messages from you. Reply under their comment and ask them to write first.",
    busy: 'We tried several times and the platform stayed busy. You can send it again from the waiting list.',
    too_old:
      'Meta allows one private reply to a comment, within 7 days. You can still write to this person yourself.',
    follow_expired:
      "They didn't confirm a follow within 7 days. If they comment again, they get another chance.",
    unconfirmed:
      "Meta never said whether it arrived. Look in your inbox, and write to this person if it isn't there.",
    button_refused:
      'This account now sends links as text, so the next replies should arrive. Write to this person yourself.',
    messages_off:
      "In Instagram's settings, open Messages and story replies, then Message controls, and turn on “Allow access to messages”.",
    other_app:
      "In Meta's conversation routing settings, make Replywren the default app, or disconnect the other tool.",
    refused:
      'The comment may have been deleted, or Meta may object to the message or its link. If it keeps happening, send support the details below.',
  },
  fixes: {
    plan: 'See plans',
    accounts: 'Go to Accounts',
    editor: 'Edit automation',
    waitingList: 'Open waiting list',
  },
  waiting: {
    title: 'Waiting list',
    missed_one:
      '{{count, number}} person missed your reply and can still be reached.',
    missed_other:
      '{{count, number}} people missed your reply and can still be reached.',
    answerable_one:
      '{{count, number}} person who missed your reply can be answered now.',
    answerable_other:
      '{{count, number}} people who missed your reply can be answered now.',
    explanation:
      'These people commented and got no message. There is still time to reach them, and nothing goes out until you say so.',
    timeLeft: '{{duration}} left',
    blocked: 'Nobody can be answered yet. Tap a person to see what to fix.',
    release_one: 'Answer {{count, number}} person now',
    release_other: 'Answer {{count, number}} people now',
    released_zero: 'Nobody could be answered just now.',
    released_one: '{{count, number}} reply is on its way.',
    released_other: '{{count, number}} replies are on their way.',
    empty: {
      title: 'Nobody is waiting',
      text: 'Anyone who misses a reply for a reason you can fix is kept here.',
    },
  },
};
