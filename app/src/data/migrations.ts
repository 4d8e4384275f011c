/** Run in order, each once. A released step is never edited: a change adds a step. */
export const migrations = [
  `
  create table preferences (json text not null);

  create table replica_state (cursor text, profile text not null);
  create table products (id text primary key, name text not null, search text not null, json text not null);
  create index products_name on products (name, search);
  create index products_barcode on products (json ->> 'barcode');
  create index products_sku on products (upper(json ->> 'sku'));
  create table parties (id text primary key, name text not null, search text not null, json text not null);
  create index parties_name on parties (name, search);
  create table open_items (id text primary key, party_id text not null, json text not null);
  create index open_items_party on open_items (party_id);

  create table cached_queries (key text primary key, json text not null, saved_at integer not null);

  create table counted_lines (
    user_id text not null,
    branch_id text not null,
    product_id text not null,
    json text not null,
    primary key (user_id, branch_id, product_id)
  );

  create table outbox (
    seq integer primary key,
    key text not null unique,
    attempt integer not null default 0,
    company_id text not null,
    user_id text not null,
    user_name text not null,
    state text not null,
    refusal text,
    may_be_in_replica integer not null default false,
    kind text not null,
    record_id text not null,
    depends_on text not null,
    body text not null,
    title text not null,
    amount integer,
    made_at text not null,
    photo blob
  );
  create index outbox_state on outbox (user_id, state);
  create index outbox_record on outbox (record_id, user_id);
  `,
];
