import {
  type AutomationFields,
  completeLink,
  composeMessage,
  composePrompt,
  countBytes,
  countCharacters,
  LIMITS,
  META_LIMITS,
  type PlaceholderValues,
  type PostDetails,
  type Sender,
} from '@replywren/contract';

export interface TextUsage {
  used: number;
  limit: number;
}

const COMPOSERS = {message: composeMessage, followPrompt: composePrompt};

export const typedUsage = (text: string | null, limit: number): TextUsage => ({
  used: countCharacters(text?.trim() ?? ''),
  limit,
});

const longestDetails = (list: PostDetails[]): PlaceholderValues =>
  list
    .map(({price, link}) => ({
      price: price?.trim() ?? '',
      link: completeLink(link ?? ''),
    }))
    .reduce(
      (longest, next) =>
        (next.price + next.link).length > (longest.price + longest.link).length
          ? next
          : longest,
      {price: '', link: ''},
    );

/**
 * A direct message has two limits: ours on what is typed, and Meta's on what is
 * sent, with details filled in and the link written out. This is the nearer one.
 */
export const sentUsage = (
  field: keyof typeof COMPOSERS,
  fields: AutomationFields,
  sender: Sender,
): TextUsage => {
  const {text} = COMPOSERS[field](fields, {
    ...sender,
    values: longestDetails(fields.postDetails),
    textOnly: true,
  });
  const typed = typedUsage(fields[field], LIMITS[field]);
  const sent =
    sender.platform === 'instagram'
      ? {used: countBytes(text), limit: META_LIMITS.instagramTextBytes}
      : {used: countCharacters(text), limit: META_LIMITS.facebookText};
  return sent.limit - sent.used < typed.limit - typed.used ? sent : typed;
};
