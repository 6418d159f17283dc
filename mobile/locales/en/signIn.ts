export const signIn = {
  headline: 'Turn comments into sales',
  explanation:
    'Pick a word and write one message. Whoever comments that word on Instagram or Facebook gets it in seconds.',
  sample: {
    commentLabel: 'Comment on your post',
    comment: "Love it! What's the <word>price</word>?",
    replyLabel: 'Your direct message',
    reply: "Hi Mira! It's $28, and it ships tomorrow.",
  },
  signIn: 'Sign in',
  email: {
    label: 'Email',
    hint: "New or returning, we'll email you a code.",
    invalid: 'Enter an address like name@example.com.',
  },
  code: {
    title: 'Check your email',
    back: 'Change email',
    sentTo:
      "We sent a {{length}}-digit code to {{email}}. If you don't see it, look in spam.",
    label: 'Code',
    incomplete: 'Enter all {{length}} digits.',
    submit: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
};
