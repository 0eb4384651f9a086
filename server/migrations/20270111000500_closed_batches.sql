-- Closed batches are frozen for every role, the owner included. SQLSTATE AD001 is batch_closed
-- and AD002 is conflict. Each trigger lists the columns that may change, so a new column is frozen.

-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION is_batch_closed(batch_org_id uuid, batch_id uuid) RETURNS boolean
LANGUAGE plpgsql STRICT AS $$
BEGIN
  PERFORM lock_organisation(batch_org_id);
  RETURN EXISTS (SELECT FROM batches WHERE org_id = batch_org_id AND id = batch_id AND status <> 'open');
END $$;

CREATE FUNCTION protect_closed_operation() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  allowed operations := OLD;
  editable_fields CONSTANT text[] := '{isRejected,rejectionReason}';
BEGIN
  IF is_batch_closed(OLD.org_id, OLD.batch_id) THEN
    allowed.is_rejected := NEW.is_rejected;
    allowed.rejection_reason := NEW.rejection_reason;
    IF NEW.status IN ('batched', 'validated', 'paid', 'rejected') THEN
      allowed.status := NEW.status;
    END IF;
    IF NEW.field_edits - editable_fields = OLD.field_edits - editable_fields THEN
      allowed.field_edits := NEW.field_edits;
    END IF;
    IF TG_OP = 'DELETE' OR NEW IS DISTINCT FROM allowed THEN
      RAISE 'operation % is in closed batch %', OLD.id, OLD.batch_id USING ERRCODE = 'AD001';
    END IF;
  ELSIF NEW.batch_id IS DISTINCT FROM OLD.batch_id AND is_batch_closed(NEW.org_id, NEW.batch_id) THEN
    RAISE 'operation % cannot join closed batch %', NEW.id, NEW.batch_id USING ERRCODE = 'AD001';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE FUNCTION protect_closed_batch() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  allowed batches := OLD;
BEGIN
  IF NEW.status <> 'open' THEN
    allowed.status := NEW.status;
  END IF;
  allowed.exported_at := NEW.exported_at;
  allowed.xml_file_uri := NEW.xml_file_uri;
  allowed.validated_at := NEW.validated_at;
  allowed.registry_reference := NEW.registry_reference;
  allowed.rejected_cumac := NEW.rejected_cumac;
  allowed.expected_amount := NEW.expected_amount;
  allowed.settled_amount := NEW.settled_amount;
  allowed.field_edits := NEW.field_edits;
  IF TG_OP = 'DELETE' OR NEW IS DISTINCT FROM allowed THEN
    RAISE 'batch % is closed', OLD.id USING ERRCODE = 'AD001';
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION protect_settlement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM batches WHERE org_id = NEW.org_id AND id = NEW.batch_id AND status = 'open') THEN
    RAISE 'batch % is open and takes no settlement', NEW.batch_id USING ERRCODE = 'AD002';
  END IF;
  IF OLD.void_reason IS NOT NULL AND (NEW.void_reason, NEW.voided_at) IS DISTINCT FROM (OLD.void_reason, OLD.voided_at) THEN
    RAISE 'settlement % is already void', OLD.id USING ERRCODE = 'AD002';
  END IF;
  RETURN NEW;
END $$;
-- +goose StatementEnd

-- Triggers fire in name order, so these run before stamp_insert and stamp_update.
CREATE TRIGGER protect_closed BEFORE INSERT OR UPDATE OR DELETE ON operations
  FOR EACH ROW EXECUTE FUNCTION protect_closed_operation();
CREATE TRIGGER protect_closed BEFORE UPDATE OR DELETE ON batches
  FOR EACH ROW WHEN (OLD.status <> 'open') EXECUTE FUNCTION protect_closed_batch();
CREATE TRIGGER protect_settlement BEFORE INSERT OR UPDATE ON settlements
  FOR EACH ROW EXECUTE FUNCTION protect_settlement();
