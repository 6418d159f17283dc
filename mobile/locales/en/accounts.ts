export const accounts = {
  empty: {
    title: 'Connect an account to start',
    text: 'Use an Instagram business or creator account, or a Facebook Page that you manage.',
  },
  connect: {
    instagram: 'Connect Instagram',
    facebook: 'Connect Facebook Page',
  },
  promise:
    'Replywren only messages people who comment first. It never publishes posts or follows anyone.',
  status: {
    connected: 'Connected',
    needs_reconnect: 'Needs reconnect',
    disconnected: 'Disconnected',
  },
  connecting: 'Connecting your account…',
  justConnected_one: 'Account connected.',
  justConnected_other: '{{count, number}} accounts connected.',
  notConnected: "Couldn't connect",
  loginErrors: {
    access_denied:
      "The login was cancelled, so nothing changed. Try again when you're ready.",
    expired: 'That login has expired or was already used. Start it again.',
    missing_permissions:
      'Replywren needs to read comments and send messages. Try again and leave every permission on.',
    no_pages:
      'Facebook shared no Page. Try again and select a Page that you manage.',
    platform_failed:
      "Instagram or Facebook didn't finish the login. Try again in a moment.",
  },
  picker: {
    title: 'Choose Pages',
    connect: 'Connect',
  },
  nextStep: {
    text: 'One step left: pick a word and write your message.',
    action: 'Create an automation',
  },
  reconnect: {
    text: 'Replywren lost access, so no replies are going out. Log in again to restart them.',
    action: 'Reconnect',
    label: 'Reconnect {{name}}',
  },
  resume: {
    text_one:
      '{{count, number}} automation was paused when this account was disconnected.',
    text_other:
      '{{count, number}} automations were paused when this account was disconnected.',
    action_one: 'Resume it',
    action_other: 'Resume them',
  },
  textOnly: {
    label: 'Send links as text',
    hint: 'Instagram refused a button from this account. Turn this off to try buttons again.',
  },
  backlog: {
    title: '{{waiting, number}} waiting, about {{duration}}',
    text: 'Meta limits how fast {{name}} can send. Replies go out by themselves, oldest first.',
  },
  disconnect: {
    action: 'Disconnect',
    label: 'Disconnect {{name}}',
    title: 'Disconnect {{name}}?',
    text: "Its automations will pause, and replies still waiting won't be sent. Your activity stays.",
  },
};
