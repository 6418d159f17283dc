import type {Platform} from './account';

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
