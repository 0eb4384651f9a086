-- Sync versions, tombstones, mutation results and the audit log.

-- +goose Up

-- CACHE 1 makes versions increase across connections. They are drawn under the organisation's
-- write lock, so within an organisation they also follow commit order.
CREATE SEQUENCE sync_versions CACHE 1;

-- One row. A restore replaces the epoch, which tells clients to pull everything again.
CREATE TABLE sync_epoch (epoch uuid NOT NULL);
CREATE UNIQUE INDEX sync_epoch_single_row ON sync_epoch ((true));
INSERT INTO sync_epoch VALUES (gen_random_uuid());
GRANT SELECT ON sync_epoch TO adret_runtime;

CREATE TABLE tombstones (
  org_id uuid NOT NULL,
  entity text NOT NULL,
  id uuid NOT NULL,
  sync_version bigint NOT NULL,
  PRIMARY KEY (org_id, entity, id)
);
CREATE INDEX ON tombstones (org_id, sync_version);
CALL allow_tenant_reads('tombstones');

CREATE TABLE mutation_results (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  result jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, user_id, id)
);
CALL allow_tenant_reads('mutation_results');

-- Entries have no foreign key, so they outlive their record and their author. field and the keys
-- of a whole record are column names.
CREATE TABLE audit_entries (
  org_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY (CACHE 1),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sync_version bigint,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  user_id uuid,
  user_email text,
  device_id uuid,
  mutation_id uuid,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  action text NOT NULL,
  field text,
  old_value jsonb,
  new_value jsonb,
  is_superseded boolean NOT NULL DEFAULT false,
  project_id uuid,
  batch_id uuid,
  PRIMARY KEY (org_id, sequence)
);
CREATE INDEX ON audit_entries (org_id, project_id, sequence) WHERE project_id IS NOT NULL;
CREATE INDEX ON audit_entries (org_id, batch_id, sequence) WHERE batch_id IS NOT NULL;
CALL allow_tenant_reads('audit_entries');

-- +goose StatementBegin
CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = 'audit entries cannot be changed';
END $$;

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();

-- Also takes the write lock, for an owner's write that names no tenant. PostgreSQL sends
-- identical notifications once per transaction, at commit.
CREATE FUNCTION draw_sync_version(org_id uuid) RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_organisation(org_id), pg_notify('sync_required', org_id::text);
  RETURN nextval('sync_versions');
END $$;

CREATE FUNCTION stamp_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    IF NEW.id <> OLD.id OR NEW.org_id <> OLD.org_id THEN
      RAISE insufficient_privilege USING MESSAGE = 'id and org_id cannot be changed';
    END IF;
    NEW.created_at := OLD.created_at;
  END IF;
  NEW.sync_version := draw_sync_version(NEW.org_id);
  NEW.updated_at := now();
  RETURN NEW;
END $$;

-- Writes the audit entries and the tombstone of a changed row. TG_ARGV holds the entity name,
-- then the derived columns that are too large to audit.
CREATE FUNCTION record_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  entity_name text := TG_ARGV[0];
  omitted text[] := TG_ARGV[1:] || '{sync_version,field_edits}'::text[];
  old_row jsonb := to_jsonb(OLD) - omitted;
  new_row jsonb := to_jsonb(NEW) - omitted;
  row_org_id uuid := coalesce(NEW.org_id, OLD.org_id);
  row_id uuid := coalesce(NEW.id, OLD.id);
  row_version bigint := NEW.sync_version;
  row_project_id uuid := CASE entity_name WHEN 'project' THEN row_id ELSE (coalesce(new_row, old_row) ->> 'project_id')::uuid END;
  row_batch_id uuid := CASE entity_name WHEN 'batch' THEN row_id ELSE coalesce(new_row ->> 'batch_id', old_row ->> 'batch_id')::uuid END;
BEGIN
  IF TG_OP = 'UPDATE' THEN
    old_row := old_row - 'updated_at';
    new_row := new_row - 'updated_at';
    IF old_row = new_row THEN
      RETURN NULL;
    END IF;
    IF entity_name = 'operation' AND old_row -> 'params' <> new_row -> 'params' THEN
      -- Each parameter is audited as the field params.<key>. A removed one becomes null.
      SELECT (old_row - 'params') || jsonb_object_agg('params.' || key, old_param.value),
             (new_row - 'params') || jsonb_object_agg('params.' || key, new_param.value)
      INTO old_row, new_row
      FROM jsonb_each(old_row -> 'params') old_param FULL JOIN jsonb_each(new_row -> 'params') new_param USING (key);
    END IF;
    INSERT INTO audit_entries (org_id, sync_version, user_id, user_email, device_id, mutation_id,
      entity, entity_id, action, field, old_value, new_value, project_id, batch_id)
    SELECT row_org_id, row_version, current_user_id(), (SELECT email FROM users WHERE id = current_user_id()),
      get_uuid_setting('adret.device_id'), get_uuid_setting('adret.mutation_id'),
      entity_name, row_id, 'update', key, old_row -> key, value, row_project_id, row_batch_id
    FROM jsonb_each(new_row) WHERE value IS DISTINCT FROM old_row -> key;
    RETURN NULL;
  END IF;

  IF TG_OP = 'INSERT' THEN
    DELETE FROM tombstones WHERE org_id = row_org_id AND entity = entity_name AND id = row_id;
  ELSE
    row_version := draw_sync_version(row_org_id);
    INSERT INTO tombstones (org_id, entity, id, sync_version) VALUES (row_org_id, entity_name, row_id, row_version);
  END IF;
  INSERT INTO audit_entries (org_id, sync_version, user_id, user_email, device_id, mutation_id,
    entity, entity_id, action, old_value, new_value, project_id, batch_id)
  VALUES (row_org_id, row_version, current_user_id(), (SELECT email FROM users WHERE id = current_user_id()),
    get_uuid_setting('adret.device_id'), get_uuid_setting('adret.mutation_id'),
    entity_name, row_id, CASE TG_OP WHEN 'INSERT' THEN 'create' ELSE 'delete' END, old_row, new_row,
    row_project_id, row_batch_id);
  RETURN NULL;
END $$;

-- Logs writes that lost to a later edit. writes is an array of {field, old_value, new_value}.
CREATE FUNCTION log_superseded_writes(entity text, entity_id uuid, project_id uuid, batch_id uuid, writes jsonb)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_organisation(current_org_id());
  IF get_authorised_org_id('editor') IS NULL THEN
    RAISE insufficient_privilege USING MESSAGE = 'logging a write requires role editor';
  END IF;
  INSERT INTO audit_entries (org_id, user_id, user_email, device_id, mutation_id,
    entity, entity_id, action, field, old_value, new_value, is_superseded, project_id, batch_id)
  SELECT current_org_id(), current_user_id(), (SELECT email FROM users WHERE id = current_user_id()),
    get_uuid_setting('adret.device_id'), get_uuid_setting('adret.mutation_id'),
    entity, entity_id, 'update', write ->> 'field', write -> 'old_value', write -> 'new_value', true, project_id, batch_id
  FROM jsonb_array_elements(writes) write;
END $$;

-- Stores the results of the current user's mutations. It also serves a viewer's refusals, and a
-- push whose author has just left the organisation.
CREATE FUNCTION save_mutation_results(results jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO mutation_results (org_id, user_id, id, result)
  SELECT current_org_id(), current_user_id(), (result ->> 'id')::uuid, result FROM jsonb_array_elements(results) result;
END $$;

-- Creates the table of a synchronised entity: the common columns, row-level security, the write
-- lock, versions and audit. Columns that are added later need no other change.
CREATE PROCEDURE create_record_table(table_name text, entity text, write_role text, unaudited_columns text[] DEFAULT '{}')
LANGUAGE plpgsql AS $$
DECLARE
  trigger_arguments text := (SELECT string_agg(quote_literal(argument), ', ') FROM unnest(entity || unaudited_columns) argument);
BEGIN
  EXECUTE format($sql$
    CREATE TABLE %1$I (
      org_id uuid NOT NULL DEFAULT current_org_id(),
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      sync_version bigint NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL,
      field_edits jsonb NOT NULL DEFAULT '{}',
      PRIMARY KEY (org_id, id)
    );
    CREATE INDEX ON %1$I (org_id, sync_version);
    CREATE TRIGGER stamp_insert BEFORE INSERT ON %1$I FOR EACH ROW EXECUTE FUNCTION stamp_version();
    CREATE TRIGGER stamp_update BEFORE UPDATE ON %1$I
      FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*) EXECUTE FUNCTION stamp_version();
    CREATE TRIGGER record_insert_or_delete AFTER INSERT OR DELETE ON %1$I FOR EACH ROW EXECUTE FUNCTION record_change(%2$s);
    CREATE TRIGGER record_update AFTER UPDATE ON %1$I
      FOR EACH ROW WHEN (OLD.sync_version <> NEW.sync_version) EXECUTE FUNCTION record_change(%2$s);
  $sql$, table_name, trigger_arguments);
  CALL allow_tenant_reads(table_name::regclass);
  CALL allow_tenant_writes(table_name::regclass, write_role, 'INSERT, UPDATE, DELETE');
END $$;
-- +goose StatementEnd
