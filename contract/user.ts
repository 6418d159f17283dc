import * as z from 'zod/mini';
import type {Platform} from './account';
import {requiredText} from './fields';

export const LANGUAGES = ['en', 'es', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TIERS = ['free', 'pro', 'unlimited'] as const;
export type Tier = (typeof TIERS)[number];

/** Replies per period; null is no cap. */
export const TIER_LIMITS: Record<Tier, number | null> = {
  free: 100,
  pro: 2000,
  unlimited: null,
};

export const SIGN_IN_CODE_LENGTH = 6;

export interface User {
  id: string;
  authSubject: string;
  email: string;
  language: Language;
  createdAt: string;
  tier: Tier;
  periodStart: string;
  periodEnd: string;
  repliesUsed: number;
  repliesLimit: number | null;
  pushToken: string | null;
}

export interface Session {
  token: string;
  user: User;
}

export interface Entitlement {
  tier: Tier;
  expiresAt: string | null;
  source: string;
}

/** What `GET /about` tells anyone about this server. */
export interface About {
  platforms: Platform[];
  operatorName: string;
  supportEmail: string;
}

export const LEGAL_PATHS = {
  privacy: '/privacy',
  terms: '/terms',
  deletion: '/data-deletion',
} as const;

export const emailField = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.minLength(1, 'required'),
    z.maxLength(254, 'too_long'),
    z.regex(
      /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
      'invalid_email',
    ),
  );

export const codeRequestSchema = z.object({
  email: emailField,
  language: z.optional(z.enum(LANGUAGES)),
});

export const sessionRequestSchema = z.extend(codeRequestSchema, {
  code: z.string().check(
    z.overwrite(code => code.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '')),
    z.length(SIGN_IN_CODE_LENGTH, 'invalid'),
  ),
});

export const userChangeSchema = z.object({language: z.enum(LANGUAGES)});

export const pushTokenSchema = z.object({
  pushToken: z.nullable(requiredText(4096)),
});

export const receiptSchema = z.object({receipt: requiredText(100_000)});
