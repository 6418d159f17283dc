import type {Platform} from '@replywren/contract';
import * as z from 'zod/mini';
import {ERRORS, Refusal} from '../errors';
import type {MessageContent} from '../records';

// Meta's limits are spelled out here, so that a wrong one in the product shows.
const upTo = (characters: number): z.ZodMiniString<string> =>
  z.string().check(
    z.minLength(1),
    z.refine(text => [...text].length <= characters),
  );

const title = upTo(20);
const payload = upTo(1000);

const button = z.union([
  z.strictObject({type: z.literal('web_url'), title, url: z.url()}),
  z.strictObject({type: z.literal('postback'), title, payload}),
]);

const quickReplies = z.optional(
  z
    .array(z.object({content_type: z.literal('text'), title, payload}))
    .check(z.minLength(1), z.maxLength(13)),
);

const buttonTemplate = z.object({
  type: z.literal('template'),
  payload: z.object({
    template_type: z.literal('button'),
    text: upTo(640),
    buttons: z.array(button).check(z.minLength(1), z.maxLength(3)),
  }),
});

const messageSchema = z.union([
  z.strictObject({text: upTo(Infinity), quick_replies: quickReplies}),
  z.strictObject({attachment: buttonTemplate, quick_replies: quickReplies}),
]);

const isTooLong = (platform: Platform, text: string): boolean =>
  platform === 'instagram'
    ? Buffer.byteLength(text) > 1000
    : [...text].length >= 2000;

/** What the person would see of a Send API `message`, if Meta accepts it. */
export const readMessageContent = (
  platform: Platform,
  json = 'null',
): MessageContent => {
  const {data: message} = messageSchema.safeParse(JSON.parse(json));
  if (!message) {
    throw new Refusal(ERRORS.badMessage);
  }
  const {text, buttons} =
    'attachment' in message
      ? message.attachment.payload
      : {text: message.text, buttons: []};
  if (isTooLong(platform, text)) {
    throw new Refusal(ERRORS.textTooLong);
  }
  return {text, buttons, quickReplies: message.quick_replies ?? []};
};
