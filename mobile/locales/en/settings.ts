export const settings = {
  notifications: {
    on: 'Notifications on',
    off: 'Notifications off',
    granted: "Change in your phone's settings",
    denied: "Turn on in your phone's settings",
    undecided: 'Turn on to hear when replies stop',
    byEmail: 'Notices reach you by email instead',
  },
  support: 'Contact support',
  signOut: 'Sign out',
  stillNotified: {
    title: "Couldn't reach Replywren",
    text: 'If you sign out now, this phone keeps getting your notifications until you turn them off in its settings. Signing out online stops them.',
    stay: 'Stay signed in',
    leave: 'Sign out anyway',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    text: 'Replies stop, and your automations, activity and connections are erased for good.',
    instagram:
      'Instagram lists Replywren until you remove it there, under Settings, Website permissions, Apps and websites.',
    subscription:
      "This doesn't cancel your subscription. Cancel it in your phone's store.",
    word: 'DELETE',
    prompt: 'Type {{word}} to confirm',
    done: 'Your account was deleted.',
  },
};
