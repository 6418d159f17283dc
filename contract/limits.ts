/** Lengths are in characters (code points) unless the name says bytes. */
export const LIMITS = {
  name: 40,
  triggerWords: 10,
  excludedWords: 20,
  word: 30,
  message: 1000,
  buttonLabel: 20,
  link: 2000,
  followPrompt: 640,
  publicReply: 300,
  publicReplyVariants: 4,
  price: 40,
  posts: 3000,
  pageSize: 100,
  trialComment: 500,
  answersAtOnce: 1000,
  accountsPerUser: 100,
  automationsPerUser: 500,
  postListBytesPerUser: 8_000_000,
} as const;

/** What Meta accepts in one message. */
export const META_LIMITS = {
  buttonText: 640,
  instagramTextBytes: 1000,
  facebookText: 1999,
} as const;
