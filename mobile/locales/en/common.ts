import {OUTCOME_WORDING} from '@replywren/contract';

export const common = {
  ...OUTCOME_WORDING.en,
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  refresh: 'Refresh',
  retry: 'Try again',
  someone: 'Someone',
  anyComment: 'Any comment',
  number: '{{value, number}}',
  platforms: {instagram: 'Instagram', facebook: 'Facebook Page'},
  cannotOpen: "Couldn't open {{address}}",
  tabs: {
    automations: 'Automations',
    activity: 'Activity',
    accounts: 'Accounts',
    settings: 'Settings',
  },
  legal: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
  },
  offline: {
    title: 'Offline',
    text: 'Editing is off for now.',
    emptyTitle: 'Nothing saved to show',
    emptyText: 'This will load as soon as you are back online.',
  },
  time: {
    now: 'Just now',
    ago: '{{duration}} ago',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    dayPattern: 'MMM d',
  },
  errors: {
    invalid_input: 'Something you entered is not valid.',
    wrong_code: 'That code is wrong or has expired.',
    receipt_refused:
      "We couldn't confirm the purchase. Your plan is unchanged.",
    billing_unavailable: "Buying isn't available yet.",
    too_many_accounts:
      'You have reached the limit of connected accounts. Disconnect one first.',
    too_many_automations:
      'You have reached the limit of automations. Delete one first.',
    unauthorized: 'You were signed out. Sign in again.',
    forbidden: "That isn't allowed.",
    not_found: 'This no longer exists.',
    account_taken:
      'This account is connected to another Replywren user. Disconnect it there, or remove Replywren in its Instagram or Facebook settings, then try again.',
    reconnect: 'Reconnect your account first.',
    too_large: 'That is too much to send at once.',
    rate_limited: 'Too many tries. Wait a few minutes.',
    internal: 'Something went wrong on our side.',
    platform_failed: "Instagram or Facebook didn't accept the request.",
    unavailable: 'Replywren is unavailable right now.',
    unreachable: "Can't reach Replywren. Check your connection.",
    timeout: 'This is taking longer than usual.',
  },
};
