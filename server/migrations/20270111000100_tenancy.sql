-- The runtime role, the tenant of a transaction and the organisation's write lock.

-- +goose Up

-- Roles belong to the cluster, so another database can create or grant this one at the same time.
-- +goose StatementBegin
DO $$
BEGIN
  BEGIN
    IF to_regrole('adret_runtime') IS NULL THEN
      CREATE ROLE adret_runtime NOLOGIN;
    END IF;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
  END;
  BEGIN
    IF current_setting('is_superuser') = 'off' THEN
      GRANT adret_runtime TO CURRENT_USER;
    END IF;
  EXCEPTION
    WHEN unique_violation THEN
      NULL;
    WHEN insufficient_privilege THEN
      IF NOT pg_has_role('adret_runtime', 'MEMBER') THEN
        RAISE;
      END IF;
  END;
END $$;
-- +goose StatementEnd

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- A transaction-local setting reads '' rather than NULL once a pooled connection has used it.
CREATE FUNCTION get_uuid_setting(setting_name text) RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting(setting_name, true), '')::uuid;

CREATE FUNCTION current_org_id() RETURNS uuid LANGUAGE sql STABLE
RETURN get_uuid_setting('adret.org_id');

CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN get_uuid_setting('adret.user_id');

CREATE FUNCTION lock_organisation(org_id uuid) RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(uuid_hash_extended(org_id, 0));

-- +goose StatementBegin
CREATE FUNCTION set_tenant(org_id uuid, user_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('adret.org_id', org_id::text, true),
          set_config('adret.user_id', coalesce(user_id::text, ''), true);
END $$;

-- Switches the transaction to the runtime role, and returns the member row if there is one.
CREATE FUNCTION enter_tenant(tenant_org_id uuid, tenant_user_id uuid, is_writing boolean)
RETURNS TABLE (role text, email text) LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_tenant(tenant_org_id, tenant_user_id), set_config('role', 'adret_runtime', true);
  IF is_writing THEN
    PERFORM lock_organisation(tenant_org_id);
  END IF;
  RETURN QUERY SELECT members.role, members.email FROM members WHERE members.user_id = tenant_user_id;
END $$;

-- Returns the transaction's organisation if its user has at least minimum_role there, else NULL.
CREATE FUNCTION get_authorised_org_id(minimum_role text) RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT org_id FROM members
    WHERE user_id = current_user_id() AND org_id = current_org_id()
      AND (minimum_role = 'viewer' OR role IN ('admin', minimum_role))
  );
END $$;

-- Takes the write lock, then checks the role in TG_ARGV[0]. A policy alone would read the role
-- before waiting for the lock, and would report a refused write as zero rows.
CREATE FUNCTION lock_and_authorise_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_organisation(current_org_id());
  IF row_security_active(TG_RELID) AND get_authorised_org_id(TG_ARGV[0]) IS NULL THEN
    RAISE insufficient_privilege USING MESSAGE = format('writing to %s requires role %s', TG_TABLE_NAME, TG_ARGV[0]);
  END IF;
  RETURN NULL;
END $$;

-- Lets the runtime role read its organisation's rows, and nothing else.
CREATE PROCEDURE allow_tenant_reads(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    ALTER TABLE %1$s ENABLE ROW LEVEL SECURITY;
    GRANT SELECT ON %1$s TO adret_runtime;
    CREATE POLICY tenant_select ON %1$s FOR SELECT USING (org_id = (SELECT get_authorised_org_id('viewer')));
  $sql$, target);
END $$;

-- Lets members with write_role write their organisation's rows, under the write lock.
CREATE PROCEDURE allow_tenant_writes(target regclass, write_role text, privileges text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    GRANT %3$s ON %1$s TO adret_runtime;
    CREATE POLICY tenant_insert ON %1$s FOR INSERT WITH CHECK (org_id = (SELECT get_authorised_org_id(%2$L)));
    CREATE POLICY tenant_update ON %1$s FOR UPDATE USING (org_id = (SELECT get_authorised_org_id(%2$L)));
    CREATE POLICY tenant_delete ON %1$s FOR DELETE USING (org_id = (SELECT get_authorised_org_id(%2$L)));
    CREATE TRIGGER lock_and_authorise BEFORE INSERT OR UPDATE OR DELETE ON %1$s
      FOR EACH STATEMENT EXECUTE FUNCTION lock_and_authorise_statement(%2$L);
  $sql$, target, write_role, privileges);
END $$;
-- +goose StatementEnd
