import { createSqlMigration } from './sql-migration';

export const accessMigration = createSqlMigration(`
  create table session_tokens (
    token_hash text primary key,
    provider_id record_id not null references providers,
    clinic_id record_id not null references clinics,
    expires_at instant not null
  );
  create index on session_tokens (provider_id);

  create table intake_keys (
    name text primary key,
    key_hash text not null unique,
    created_at instant not null default now()
  );

  create table attempt_counters (
    key_hash text primary key,
    attempt_count integer not null,
    expires_at instant not null
  );

  create function notify_token_changed() returns trigger language plpgsql as $$
  begin
    perform pg_notify('access_changed', old.provider_id);
    return null;
  end $$;

  create trigger notify_changed after update or delete on session_tokens
    for each row execute function notify_token_changed();

  -- A disabled or transferred provider keeps their tokens, so that the API can answer 403.
  -- Enabling the provider or transferring them back must not make those tokens valid again.
  create function apply_access_change() returns trigger language plpgsql as $$
  begin
    if not new.disabled then
      delete from session_tokens where provider_id = new.id and clinic_id = new.clinic_id;
    end if;
    perform pg_notify('access_changed', new.id);
    return null;
  end $$;

  create trigger apply_access_change after update of disabled, clinic_id on providers
    for each row when ((old.disabled, old.clinic_id) <> (new.disabled, new.clinic_id))
    execute function apply_access_change();
`);
