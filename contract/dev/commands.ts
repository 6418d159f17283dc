import * as z from 'zod/mini';
import {requiredText} from '../fields';
import {SHOP_FAULTS} from './playground';

const atShop = {shopId: z.string()};
const asVisitor = {...atShop, handle: z.string()};
const text = requiredText(2200);
const on = z.boolean();

export const commandSchema = z.discriminatedUnion('act', [
  z.object({act: z.literal('comment'), ...asVisitor, postId: z.string(), text}),
  z.object({act: z.literal('write'), ...asVisitor, text}),
  z.object({act: z.literal('tap'), ...asVisitor, messageId: z.string()}),
  z.object({act: z.literal('follow'), ...asVisitor, on}),
  z.object({act: z.literal('block'), ...asVisitor, on}),
  z.object({
    act: z.literal('fault'),
    ...atShop,
    fault: z.enum(SHOP_FAULTS),
    on,
  }),
  z.object({act: z.literal('publish'), ...atShop}),
  z.object({act: z.literal('revokeToken'), ...atShop}),
  z.object({act: z.literal('removeApp'), ...atShop}),
  z.object({act: z.literal('useUpQuota'), ...atShop}),
]);
export type Command = z.infer<typeof commandSchema>;
