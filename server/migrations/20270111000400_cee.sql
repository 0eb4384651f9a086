-- Sheets, contractors, operations, grants, batches, settlements and stored files.

-- +goose Up

CALL create_record_table('sheets', 'sheet', 'admin');
ALTER TABLE sheets
  ADD code text NOT NULL,
  ADD version text NOT NULL,
  ADD valid_from date NOT NULL,
  ADD valid_to date,
  ADD params jsonb NOT NULL,
  ADD forfait_table jsonb NOT NULL,
  ADD criteria jsonb NOT NULL,
  ADD precarity_factors jsonb NOT NULL,
  ADD details jsonb NOT NULL,
  ADD UNIQUE (org_id, code, version),
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);

CALL create_record_table('reference_overrides', 'referenceOverride', 'admin');
ALTER TABLE reference_overrides
  ADD table_name text NOT NULL,
  ADD row_key text NOT NULL,
  ADD value jsonb NOT NULL,
  ADD UNIQUE (org_id, table_name, row_key),
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);

CALL create_record_table('contractors', 'contractor', 'editor');
ALTER TABLE contractors
  ADD name text NOT NULL,
  ADD siren text NOT NULL CHECK (siren ~ '^[0-9]{9}$'),
  ADD siret text,
  ADD qualifications jsonb NOT NULL DEFAULT '[]',
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);
ALTER TABLE organisations
  ADD FOREIGN KEY (org_id, default_contractor_id) REFERENCES contractors ON DELETE SET NULL (default_contractor_id);

CALL create_record_table('obligated_parties', 'obligatedParty', 'admin');
ALTER TABLE obligated_parties
  ADD name text NOT NULL,
  ADD siren text NOT NULL CHECK (siren ~ '^[0-9]{9}$'),
  ADD registry_account_id text NOT NULL,
  ADD price_per_mwhc amount NOT NULL,
  ADD precarity_price_per_mwhc amount,
  ADD incentive_price_per_mwhc amount,
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);

CALL create_record_table('batches', 'batch', 'editor');
ALTER TABLE batches
  ADD obligated_party_id uuid NOT NULL,
  ADD reference text,
  ADD name text,
  ADD status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'exported', 'validated', 'paid')),
  ADD closed_at timestamptz(3),
  ADD closed_by text,
  ADD exported_at timestamptz(3),
  ADD validated_at date,
  ADD registry_reference text,
  ADD operation_count integer NOT NULL DEFAULT 0,
  ADD total_cumac amount NOT NULL DEFAULT 0,
  ADD standard_cumac amount NOT NULL DEFAULT 0,
  ADD precarity_cumac amount NOT NULL DEFAULT 0,
  ADD rejected_cumac amount NOT NULL DEFAULT 0,
  ADD expected_amount amount NOT NULL DEFAULT 0,
  ADD settled_amount amount NOT NULL DEFAULT 0,
  ADD xml_file_uri text,
  ADD party_snapshot jsonb,
  ADD CONSTRAINT batches_closed_at_matches_status CHECK ((status = 'open') = (closed_at IS NULL)),
  ADD UNIQUE (org_id, reference),
  ADD FOREIGN KEY (org_id, obligated_party_id) REFERENCES obligated_parties;

-- sheet_id has no foreign key, since bundled sheets have no row.
CALL create_record_table('operations', 'operation', 'editor', '{eligibility,warnings,snapshot}');
ALTER TABLE operations
  ADD project_id uuid NOT NULL,
  ADD reference text,
  ADD sheet_code text NOT NULL,
  ADD sheet_id uuid,
  ADD sheet_version text,
  ADD params jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(params) = 'object'),
  ADD contractor_id uuid,
  ADD obligated_party_id uuid,
  ADD visited_at date,
  ADD incentive_offered_at date,
  ADD signed_at date,
  ADD works_started_at date,
  ADD completed_at date,
  ADD filed_at date,
  ADD cost_amount amount,
  ADD incentive_amount amount,
  ADD grant_amount amount,
  ADD base_cumac amount,
  ADD precarity_factor amount,
  ADD final_cumac amount,
  ADD bonus_code text,
  ADD certificate_class text NOT NULL DEFAULT 'standard' CHECK (certificate_class IN ('standard', 'precarity')),
  ADD eligibility jsonb NOT NULL DEFAULT '[]',
  ADD warnings jsonb NOT NULL DEFAULT '[]',
  ADD acknowledged_warnings jsonb NOT NULL DEFAULT '[]',
  ADD is_eligible boolean NOT NULL DEFAULT false,
  ADD status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'eligible', 'batched', 'validated', 'paid', 'rejected')),
  ADD batch_id uuid,
  ADD is_rejected boolean NOT NULL DEFAULT false,
  ADD rejection_reason text,
  ADD resubmitted_from_id uuid,
  ADD snapshot jsonb,
  ADD UNIQUE (org_id, reference),
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects ON DELETE CASCADE,
  ADD FOREIGN KEY (org_id, contractor_id) REFERENCES contractors,
  ADD FOREIGN KEY (org_id, obligated_party_id) REFERENCES obligated_parties,
  ADD FOREIGN KEY (org_id, batch_id) REFERENCES batches ON DELETE SET NULL (batch_id),
  ADD FOREIGN KEY (org_id, resubmitted_from_id) REFERENCES operations ON DELETE SET NULL (resubmitted_from_id);
CREATE INDEX ON operations (org_id, project_id);
CREATE INDEX ON operations (org_id, batch_id) WHERE batch_id IS NOT NULL;
CREATE INDEX ON operations (org_id, contractor_id) WHERE contractor_id IS NOT NULL;
CREATE INDEX ON operations (org_id, resubmitted_from_id) WHERE resubmitted_from_id IS NOT NULL;

CALL create_record_table('grant_applications', 'grantApplication', 'editor');
ALTER TABLE grant_applications
  ADD operation_id uuid NOT NULL,
  ADD project_id uuid NOT NULL,
  ADD application_number text,
  ADD status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'granted', 'refused', 'paid', 'withdrawn')),
  ADD submitted_at date,
  ADD amount amount,
  ADD paid_at date,
  ADD UNIQUE (org_id, operation_id),
  ADD FOREIGN KEY (org_id, operation_id) REFERENCES operations ON DELETE CASCADE,
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects ON DELETE CASCADE;
CREATE INDEX ON grant_applications (org_id, project_id);

CALL create_record_table('settlements', 'settlement', 'editor');
ALTER TABLE settlements
  ADD batch_id uuid NOT NULL,
  ADD amount amount NOT NULL,
  ADD paid_at date NOT NULL,
  ADD reference text NOT NULL,
  ADD void_reason text,
  ADD voided_at timestamptz(3),
  ADD FOREIGN KEY (org_id, batch_id) REFERENCES batches;
CREATE INDEX ON settlements (org_id, batch_id);
REVOKE UPDATE, DELETE ON settlements FROM adret_runtime;
GRANT UPDATE (void_reason, voided_at, field_edits) ON settlements TO adret_runtime;

CREATE TABLE stored_files (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  proposal_id uuid,
  batch_id uuid,
  name text NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  CHECK (num_nonnulls(proposal_id, batch_id) = 1),
  UNIQUE (org_id, proposal_id, name),
  UNIQUE (org_id, batch_id, name),
  FOREIGN KEY (org_id, proposal_id) REFERENCES proposals ON DELETE CASCADE,
  FOREIGN KEY (org_id, batch_id) REFERENCES batches
);
CALL allow_tenant_reads('stored_files');
CALL allow_tenant_writes('stored_files', 'editor', 'INSERT');

-- A counter never goes back, so a deleted record's reference is not given to another.
CREATE TABLE reference_counters (
  org_id uuid NOT NULL REFERENCES organisations (id),
  prefix text NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (org_id, prefix)
);
CALL allow_tenant_reads('reference_counters');

-- +goose StatementBegin
-- TG_ARGV holds the prefix and the minimum digit count.
CREATE FUNCTION assign_reference() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  digits text;
BEGIN
  PERFORM lock_organisation(NEW.org_id);
  INSERT INTO reference_counters AS counter VALUES (NEW.org_id, TG_ARGV[0], 1)
  ON CONFLICT (org_id, prefix) DO UPDATE SET last_number = counter.last_number + 1
  RETURNING last_number INTO digits;
  NEW.reference := TG_ARGV[0] || '-' || lpad(digits, greatest(length(digits), TG_ARGV[1]::integer), '0');
  RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER assign_reference BEFORE INSERT ON operations
  FOR EACH ROW WHEN (NEW.reference IS NULL) EXECUTE FUNCTION assign_reference('OP', 6);
CREATE TRIGGER assign_reference BEFORE INSERT ON batches
  FOR EACH ROW WHEN (NEW.reference IS NULL) EXECUTE FUNCTION assign_reference('LOT', 4);
