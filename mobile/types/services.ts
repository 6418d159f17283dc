import type {
  Entitlement,
  PushMessage,
  ServerEvents,
  Tier,
} from '@replywren/contract';

export type Unsubscribe = () => void;

export interface SessionStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface SystemLinks {
  /** Opens a platform's login, which returns through a link to the app. */
  openLogin(url: string): Promise<void>;
  /** Opens a page or a download beside the app. */
  openPage(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports each link that opens the app, the one that started it included. */
  onLink(listener: (url: string) => void): Unsubscribe;
}

export interface RealtimeListeners extends ServerEvents {
  /** Called on every connection, since events may have been missed before it. */
  connect: () => void;
}

export interface Realtime {
  listen(token: string, listeners: RealtimeListeners): Unsubscribe;
}

export type PaidTier = Exclude<Tier, 'free'>;

export interface Product {
  tier: PaidTier;
  /** The monthly price, as the store writes it. */
  price: string;
}

/** The server takes the receipt, never the app's word for the tier. */
export interface Purchase extends Entitlement {
  receipt: string;
}

export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Null when the person cancels. Rejects when the store fails. */
  buy(tier: PaidTier): Promise<Purchase | null>;
  /** Null when there is nothing to restore. */
  restore(): Promise<Purchase | null>;
  currentEntitlement(): Promise<Purchase | null>;
}

export type PushPermission = 'granted' | 'denied' | 'undecided';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** Reports each notification that the person taps. */
  onNotification(listener: (message: PushMessage) => void): Unsubscribe;
}

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  /** The device's language tag, such as `pt-BR`. */
  locale: string;
  sessionStore: SessionStore;
  links: SystemLinks;
  realtime: Realtime;
  /** Null in a build that has no store billing. */
  billing: BillingService | null;
  /** Null in a build that has no push. */
  push: PushService | null;
  /** How a full-screen modal is presented. A browser needs it transparent. */
  modalPresentation: 'fullScreenModal' | 'transparentModal';
}
