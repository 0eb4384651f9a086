-- Organisations and their members, projects, roofs, simulations and proposals.

-- +goose Up

CREATE DOMAIN amount AS numeric CHECK (VALUE >= 0 AND VALUE < 'Infinity');
CREATE DOMAIN percentage AS double precision CHECK (VALUE BETWEEN 0 AND 100);

CALL create_record_table('organisations', 'organisation', 'admin');
ALTER TABLE organisations
  ADD name text NOT NULL,
  ADD siren text NOT NULL CHECK (siren ~ '^[0-9]{9}$'),
  ADD address text,
  ADD postcode text,
  ADD city text,
  ADD phone text,
  ADD email text,
  ADD rge_number text,
  ADD logo text,
  ADD buy_price amount NOT NULL DEFAULT 0.2001,
  ADD buy_price_date date NOT NULL DEFAULT '2026-08-01',
  ADD sell_price amount NOT NULL DEFAULT 0.011,
  ADD sell_price_date date NOT NULL DEFAULT '2026-06-05',
  ADD panel_wp integer NOT NULL DEFAULT 400,
  ADD panel_length_m double precision NOT NULL DEFAULT 1.722,
  ADD panel_width_m double precision NOT NULL DEFAULT 1.134,
  ADD system_loss_pct percentage NOT NULL DEFAULT 14,
  ADD proposal_validity_days integer NOT NULL DEFAULT 30,
  ADD default_contractor_id uuid,
  ADD UNIQUE (id),
  ADD CHECK (id = org_id);
REVOKE INSERT, DELETE ON organisations FROM adret_runtime;

CALL create_record_table('members', 'member', 'admin');
ALTER TABLE members
  ADD user_id uuid NOT NULL UNIQUE REFERENCES users,
  ADD email text NOT NULL,
  ADD role text NOT NULL CHECK (role IN ('admin', 'editor', 'viewer')),
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);
-- Users join through an invitation that they accept, which runs as the owner.
REVOKE INSERT, UPDATE ON members FROM adret_runtime;
GRANT UPDATE (role, field_edits) ON members TO adret_runtime;

CALL create_record_table('invitations', 'invitation', 'admin');
ALTER TABLE invitations
  ADD email text NOT NULL,
  ADD role text NOT NULL CHECK (role IN ('admin', 'editor', 'viewer')),
  ADD invited_by uuid NOT NULL,
  ADD expires_at timestamptz(3) NOT NULL,
  ADD sent_at timestamptz(3),
  ADD UNIQUE (email, org_id),
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);

CALL create_record_table('projects', 'project', 'editor');
ALTER TABLE projects
  ADD client_name text NOT NULL,
  ADD client_first_name text,
  ADD address text NOT NULL,
  ADD postcode text NOT NULL CHECK (postcode ~ '^[0-9]{5}$'),
  ADD city text,
  ADD departement text NOT NULL,
  ADD climate_zone text NOT NULL CHECK (climate_zone IN ('H1', 'H2', 'H3')),
  ADD phone text,
  ADD email text,
  ADD income_bracket text NOT NULL CHECK (income_bracket IN ('very_modest', 'modest', 'intermediate', 'high')),
  ADD household_size integer NOT NULL CHECK (household_size > 0),
  ADD reference_income amount,
  ADD housing_type text NOT NULL DEFAULT 'house' CHECK (housing_type IN ('house', 'apartment')),
  ADD construction_year integer,
  ADD is_main_residence boolean NOT NULL DEFAULT true,
  ADD status text NOT NULL DEFAULT 'lead' CHECK (status IN ('lead', 'study', 'signed', 'works_done', 'closed')),
  ADD FOREIGN KEY (org_id) REFERENCES organisations (id);
CREATE INDEX ON projects (org_id, postcode);

CALL create_record_table('roof_faces', 'roofFace', 'editor');
ALTER TABLE roof_faces
  ADD project_id uuid NOT NULL,
  ADD name text,
  ADD sort_index integer NOT NULL DEFAULT 0,
  ADD vertices jsonb NOT NULL,
  ADD tilt double precision NOT NULL CHECK (tilt BETWEEN 0 AND 90),
  ADD azimuth double precision NOT NULL CHECK (azimuth BETWEEN -180 AND 180),
  ADD panel_count integer NOT NULL DEFAULT 0 CHECK (panel_count >= 0),
  ADD panel_orientation text NOT NULL DEFAULT 'portrait' CHECK (panel_orientation IN ('portrait', 'landscape')),
  ADD setback_m double precision NOT NULL DEFAULT 0.3,
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects ON DELETE CASCADE;
CREATE INDEX ON roof_faces (org_id, project_id);

CALL create_record_table('shade_zones', 'shadeZone', 'editor');
ALTER TABLE shade_zones
  ADD roof_face_id uuid NOT NULL,
  ADD project_id uuid NOT NULL,
  ADD name text,
  ADD vertices jsonb NOT NULL,
  ADD loss_pct percentage NOT NULL,
  ADD FOREIGN KEY (org_id, roof_face_id) REFERENCES roof_faces ON DELETE CASCADE,
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects ON DELETE CASCADE;
CREATE INDEX ON shade_zones (org_id, roof_face_id);
CREATE INDEX ON shade_zones (org_id, project_id);

CALL create_record_table('simulations', 'simulation', 'editor');
ALTER TABLE simulations
  ADD project_id uuid NOT NULL,
  ADD panel_wp integer NOT NULL DEFAULT 400,
  ADD system_loss_pct percentage NOT NULL DEFAULT 14,
  ADD consumption_kwh double precision,
  ADD daytime_share_pct percentage,
  ADD daytime_share_source text NOT NULL DEFAULT 'standard_profile'
    CHECK (daytime_share_source IN ('manual', 'standard_profile', 'load_curve')),
  ADD load_curve jsonb,
  ADD buy_price amount NOT NULL,
  ADD sell_price amount NOT NULL,
  ADD system_cost amount,
  ADD kwp double precision NOT NULL DEFAULT 0,
  ADD annual_kwh double precision NOT NULL DEFAULT 0,
  ADD monthly_kwh jsonb,
  ADD self_cons_pct percentage,
  ADD annual_savings amount,
  ADD payback_years double precision,
  ADD CONSTRAINT simulations_id_equals_project_id CHECK (id = project_id),
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects ON DELETE CASCADE;
CREATE INDEX ON simulations (org_id, project_id);

CALL create_record_table('proposals', 'proposal', 'editor', '{html}');
ALTER TABLE proposals
  ADD project_id uuid NOT NULL,
  ADD simulation_id uuid NOT NULL,
  ADD inputs_hash text NOT NULL,
  ADD kwp double precision NOT NULL,
  ADD annual_kwh double precision NOT NULL,
  ADD system_cost amount,
  ADD version integer,
  ADD valid_until date,
  ADD created_by text,
  ADD file_uri text,
  ADD html text,
  ADD UNIQUE (org_id, project_id, version),
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects ON DELETE CASCADE,
  ADD FOREIGN KEY (org_id, simulation_id) REFERENCES simulations;
CREATE INDEX ON proposals (org_id, simulation_id);
REVOKE UPDATE, DELETE ON proposals FROM adret_runtime;
GRANT UPDATE (file_uri) ON proposals TO adret_runtime;
