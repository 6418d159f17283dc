-- Times are milliseconds since 1970. Meta's ids are text: they pass 2^53.

CREATE TABLE key_check (digest TEXT NOT NULL) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  language TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  tier TEXT NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'pro', 'unlimited')),
  tier_expires_at INTEGER,
  tier_source TEXT NOT NULL DEFAULT 'free',
  period_start INTEGER NOT NULL,
  period_end INTEGER NOT NULL,
  replies_used INTEGER NOT NULL DEFAULT 0,
  limit_told_at INTEGER NOT NULL DEFAULT 0,
  -- Replies that the next notification will report, and the latest of them.
  untold_replies INTEGER NOT NULL DEFAULT 0,
  untold_event_id TEXT,
  replies_told_at INTEGER NOT NULL DEFAULT 0,
  erasing INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY,
  email TEXT NOT NULL,
  code_digest TEXT NOT NULL,
  tries_left INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email);

CREATE TABLE sessions (
  digest TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token TEXT UNIQUE,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Short-lived secrets that work once.
CREATE TABLE passes (
  digest TEXT PRIMARY KEY,
  purpose TEXT NOT NULL CHECK (purpose IN ('login', 'ticket', 'export')),
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  sealed_content TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;

CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  platform TEXT NOT NULL CHECK (platform IN ('instagram', 'facebook')),
  external_id TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  name TEXT NOT NULL,
  picture_url TEXT,
  status TEXT NOT NULL CHECK (status IN ('connected', 'needs_reconnect', 'disconnected')),
  connected_at INTEGER NOT NULL,
  sealed_token TEXT,
  renew_token_at INTEGER,
  problem TEXT CHECK (problem IN ('messages_off', 'other_app')),
  text_only INTEGER NOT NULL,
  held_until INTEGER NOT NULL,
  public_held_until INTEGER NOT NULL,
  -- Set while Meta's deletion request with this code is being carried out.
  erasure_code TEXT
) STRICT;
CREATE INDEX accounts_by_user ON accounts (user_id);
CREATE UNIQUE INDEX accounts_in_use ON accounts (external_id, platform) WHERE status != 'disconnected';

CREATE TABLE deletion_requests (code TEXT PRIMARY KEY, completed_at INTEGER) STRICT;

-- The lists are JSON.
CREATE TABLE automations (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name TEXT NOT NULL,
  trigger_words TEXT NOT NULL,
  excluded_words TEXT NOT NULL,
  any_comment INTEGER NOT NULL,
  scope TEXT NOT NULL CHECK (scope IN ('all', 'selected', 'next')),
  post_ids TEXT NOT NULL,
  post_details TEXT NOT NULL,
  message TEXT NOT NULL,
  button_label TEXT,
  button_url TEXT,
  count_clicks INTEGER NOT NULL,
  require_follow INTEGER NOT NULL,
  follow_prompt TEXT,
  follow_button_label TEXT,
  public_reply INTEGER NOT NULL,
  public_reply_text TEXT,
  public_reply_variants TEXT NOT NULL,
  notify INTEGER NOT NULL,
  active INTEGER NOT NULL,
  paused_by_disconnect INTEGER NOT NULL,
  watching_since INTEGER NOT NULL,
  scope_since INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX automations_by_user ON automations (user_id);
CREATE INDEX automations_by_account ON automations (account_id);

-- Apart from automations, whose rows are wide and cached.
CREATE TABLE tallies (
  automation_id TEXT PRIMARY KEY REFERENCES automations ON DELETE CASCADE,
  period_start INTEGER NOT NULL DEFAULT 0,
  replies INTEGER NOT NULL DEFAULT 0,
  public_turns INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

-- What the sweep and "my next post" remember of a post or an ad copy.
CREATE TABLE posts (
  account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  post_key TEXT NOT NULL,
  ad_copy_of TEXT,
  published_at INTEGER,
  comment_count INTEGER,
  read_at INTEGER,
  UNIQUE (account_id, post_key)
) STRICT;

-- An event outlives its automation, and is erased in small steps before its
-- user or account, so it has no foreign keys.
CREATE TABLE events (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL,
  account_id TEXT NOT NULL,
  platform TEXT NOT NULL,
  automation_id TEXT NOT NULL,
  automation_name TEXT NOT NULL,
  comment_id TEXT NOT NULL,
  comment_key TEXT NOT NULL,
  parent_id TEXT,
  post_id TEXT NOT NULL,
  post_key TEXT NOT NULL,
  commenter_id TEXT NOT NULL,
  commenter_handle TEXT NOT NULL,
  handle_key TEXT NOT NULL,
  comment_text TEXT NOT NULL,
  matched_word TEXT NOT NULL,
  -- Skipped on arrival as already replied, so later checks need not read it.
  is_repeat INTEGER NOT NULL,
  commented_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  -- Spelled with OR, because for IN SQLite builds a temporary table at each write.
  status TEXT NOT NULL CHECK (
    status = 'queued' OR status = 'waiting_follow' OR status = 'sent' OR status = 'failed' OR status = 'skipped'
  ),
  failure_code TEXT,
  meta_error TEXT,
  message_sent TEXT NOT NULL DEFAULT '',
  -- Meta's ids for the prompts and the message, each followed by a space.
  message_ids TEXT NOT NULL DEFAULT '',
  recipient_id TEXT,
  sent_at INTEGER,
  prompted_at INTEGER,
  reprompted_at INTEGER,
  tapped_at INTEGER,
  typed_at INTEGER,
  -- When it is on the waiting list.
  listed_from INTEGER,
  listed_until INTEGER,
  public_reply_status TEXT NOT NULL DEFAULT 'none' CHECK (
    public_reply_status = 'none' OR public_reply_status = 'sent' OR public_reply_status = 'failed'
  ),
  public_reply_key TEXT,
  -- Null unless the message has a counted link.
  clicks INTEGER,
  UNIQUE (comment_key, account_id)
) STRICT;
-- Wide on purpose: search and insights read one user's part and no row.
-- Queued events stand apart, so that a reply writes to that part only once.
CREATE INDEX events_by_user ON events (
  user_id, status, seq, automation_id, handle_key, created_at, sent_at,
  prompted_at, clicks, failure_code, post_key, matched_word
) WHERE status != 'queued';
CREATE INDEX events_queued ON events (user_id, seq, automation_id, handle_key) WHERE status = 'queued';
CREATE INDEX events_by_automation ON events (automation_id, status) WHERE status != 'queued';
CREATE INDEX events_by_commenter ON events (commenter_id, post_key) WHERE NOT is_repeat;
CREATE INDEX events_by_public_reply ON events (public_reply_key) WHERE public_reply_key IS NOT NULL;
CREATE INDEX events_listed ON events (user_id, seq, listed_from, listed_until, automation_id)
  WHERE listed_until IS NOT NULL;
CREATE INDEX events_listed_by_post ON events (automation_id, post_key, listed_from, listed_until)
  WHERE listed_until IS NOT NULL;

-- Comments erased on request. Kept for as long as Meta could offer them again.
CREATE TABLE forgotten_comments (comment_key TEXT PRIMARY KEY, commented_at INTEGER NOT NULL) STRICT;

CREATE TABLE links (
  code TEXT PRIMARY KEY,
  event_seq INTEGER NOT NULL REFERENCES events ON DELETE CASCADE,
  url TEXT NOT NULL
) STRICT;
CREATE INDEX links_by_event ON links (event_seq);

-- types/jobs.ts explains the columns.
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  queue TEXT NOT NULL,
  lane INTEGER NOT NULL,
  kind TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  claimed INTEGER NOT NULL DEFAULT 0,
  event_seq INTEGER REFERENCES events ON DELETE CASCADE,
  automation_id TEXT,
  channel TEXT,
  attempted_at INTEGER,
  quota_user_id TEXT,
  place_in_line INTEGER,
  state TEXT NOT NULL
) STRICT;
CREATE INDEX outbox_in_line ON outbox (queue, lane, due_at) WHERE NOT claimed;
CREATE INDEX outbox_by_event ON outbox (event_seq);
CREATE INDEX outbox_by_channel ON outbox (channel);
CREATE INDEX outbox_holding_quota ON outbox (quota_user_id) WHERE quota_user_id IS NOT NULL;

-- The last hour's private replies, so that the pace survives a restart.
CREATE TABLE paced_sends (account_id TEXT NOT NULL, sent_at INTEGER NOT NULL) STRICT;
