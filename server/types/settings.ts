export interface MetaAppSettings {
  appId: string;
  appSecret: string;
  /** Base addresses, without a trailing slash. They may carry a path. */
  loginUrl: string;
  graphUrl: string;
}

export interface InstagramSettings extends MetaAppSettings {
  tokenUrl: string;
}

export interface FacebookSettings extends MetaAppSettings {
  /** Set for Facebook Login for Business, which takes it in place of scopes. */
  loginConfigId: string | null;
}

export interface Settings {
  publicUrl: string;
  host: string;
  port: number;
  trustProxy: number;
  appReturnUrl: string;
  databasePath: string;
  encryptionKey: string;
  smtpUrl: string;
  mailFrom: string;
  operatorName: string;
  supportEmail: string;
  logLevel: string;
  webhookVerifyToken: string;
  graphVersion: string;
  graphTimeoutMs: number;
  hourlyReplyCap: number;
  sweepMs: number;
  instagram: InstagramSettings | null;
  facebook: FacebookSettings | null;
}
