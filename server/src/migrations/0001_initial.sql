-- Binds a share token to the device that first wrote to it. Every writer of a ride locks this
-- row. After the purge it is the ride's tombstone.
create table share_tokens (
  token_hash bytea primary key,
  device_hash bytea not null,
  purged_at timestamptz
);

create table rides (
  token_hash bytea primary key references share_tokens,
  token text not null,
  device_hash bytea not null,
  rider_name text not null,
  rider_phone text,
  push_token text,
  time_zone text not null default 'UTC',
  units text not null default 'km' check (units in ('km', 'mi')),
  contacts jsonb not null default '[]',
  alarm_enabled boolean not null default false,
  inactivity_min integer,
  heartbeat_timeout_min integer not null,
  state text not null default 'recording' check (state in ('recording', 'paused', 'finished')),
  started_at timestamptz not null,
  ended_at timestamptz,
  point_count integer not null default 0,
  distance_m double precision not null default 0,
  battery_pct double precision,
  latest_fix jsonb,
  latest_fix_received_at timestamptz,
  route_version integer not null default 0,
  last_heartbeat_at timestamptz not null,
  signal_deadline_at timestamptz,
  signal_lost_at timestamptz,
  expected_return_at timestamptz,
  late_notice_at timestamptz,
  purge_at timestamptz
);
create index rides_signal_deadline on rides (signal_deadline_at)
  where alarm_enabled and ended_at is null;
create index rides_expected_return on rides (expected_return_at)
  where alarm_enabled and ended_at is null and late_notice_at is null;
create index rides_last_heartbeat on rides (last_heartbeat_at) where purge_at is null;
create index rides_purge on rides (purge_at) where purge_at is not null;

create table ride_routes (
  token_hash bytea primary key references rides on delete cascade,
  points jsonb not null
);

-- The new points of one batch, with indexes from start_index up to but excluding end_index.
create table track_chunks (
  token_hash bytea not null references rides on delete cascade,
  start_index integer not null,
  end_index integer not null,
  points json not null,
  primary key (token_hash, end_index)
);

-- References share_tokens because a cancel can arrive before the request that creates the ride.
create table alarms (
  token_hash bytea not null references share_tokens,
  alarm_id text not null,
  state text not null check (state in ('countdown', 'open', 'cancelled')),
  reason text check (reason in ('inactivity', 'manual')),
  triggered_at timestamptz,
  deadline_at timestamptz,
  raised_at timestamptz,
  cancelled_at timestamptz,
  primary key (token_hash, alarm_id)
);
create index alarms_deadline on alarms (deadline_at) where state = 'countdown';

create table recipients (
  address_hash bytea primary key,
  unsubscribe_key text not null unique,
  unsubscribed_at timestamptz
);

-- The outbox. token_hash is null for a test message.
create table deliveries (
  id bigint generated always as identity primary key,
  token_hash bytea references share_tokens,
  message_type text not null,
  message_key text not null,
  message_id uuid not null default gen_random_uuid(),
  content jsonb not null,
  priority smallint not null,
  channel text not null check (channel in ('email', 'sms')),
  address text not null,
  address_hash bytea not null references recipients,
  contact_ids text[] not null,
  contact_name text not null,
  status text not null check (status in ('queued', 'sent', 'failed', 'unsubscribed', 'dropped')),
  acknowledgement_key text unique,
  acknowledged_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  next_attempt_at timestamptz not null,
  unique (token_hash, message_type, message_key, address_hash)
);
create index deliveries_due on deliveries (priority, next_attempt_at, id) where status = 'queued';
create index deliveries_address_queue on deliveries (address_hash, id) where status = 'queued';

-- Committed before the SMTP dialogue, outside the transaction that locks the delivery, so that
-- it survives a crash. It decides who gets a cancel.
create table delivery_attempts (
  delivery_id bigint primary key references deliveries on delete cascade,
  attempt_count integer not null
);

create table quota_counters (
  key_hash bytea primary key,
  use_count integer not null,
  expires_at timestamptz not null
);

-- Exactly one row, shared by all server processes.
create table watchdog_state (
  last_run_at timestamptz,
  suspended_until timestamptz
);
insert into watchdog_state default values;
