import type {Platform} from '../account';
import type {PushMessage} from '../realtime';

export const DEFAULT_PORT = 4000;

/** Everything in development is reached through the page's one address. */
export const API_PATH = '/api';
export const META_PATH = '/meta';
export const CONTROL_PATH = '/control';
export const CONTROL_SOCKET_PATH = `${CONTROL_PATH}/socket`;
export const APP_PAGE_PATH = '/app.html';

export const TEST_SELLER_EMAIL = 'nora@juniperclay.example';

/** Where the app page keeps its session in `localStorage`. */
export const SESSION_KEY = 'phone.sessionToken';

export interface InboxMail {
  to: string;
  subject: string;
  text: string;
  signInCode: string | null;
}

export interface Visitor {
  handle: string;
  name: string;
}

export interface ShopComment {
  id: string;
  author: string;
  text: string;
  replies: ShopComment[];
}

export interface ShopPost {
  id: string;
  caption: string;
  pictureUrl: string;
  comments: ShopComment[];
}

/** A button either opens a link or reports a tap to the shop. */
export interface ChatButton {
  label: string;
  url: string | null;
}

export interface ChatMessage {
  id: string;
  fromShop: boolean;
  text: string;
  button: ChatButton | null;
}

/** How one visitor stands with one shop. */
export interface Chat {
  visitor: Visitor;
  follows: boolean;
  blocks: boolean;
  messages: ChatMessage[];
}

export const SHOP_FAULTS = [
  'throttled',
  'refusesButtons',
  'dropsNextWebhook',
] as const;
export type ShopFault = (typeof SHOP_FAULTS)[number];

export interface Shop {
  id: string;
  platform: Platform;
  name: string;
  pictureUrl: string;
  /** The platform sends this shop's comments to the server. */
  subscribed: boolean;
  faults: Record<ShopFault, boolean>;
  /** Newest first. */
  posts: ShopPost[];
  chats: Chat[];
}

/** Everything outside the app, as the playground shows it. */
export interface Scene {
  /** Newest first. */
  mails: InboxMail[];
  shops: Shop[];
}

export interface ControlEvents {
  scene: (scene: Scene) => void;
  /** Only for a client that connected with `auth: {pushToken}`. */
  push: (message: PushMessage) => void;
}
