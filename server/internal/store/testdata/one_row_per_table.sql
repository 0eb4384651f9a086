-- One row in every tenant table that triggers do not fill. It runs as an admin of a new
-- organisation, whose id is reused as the id of each row.
INSERT INTO invitations (email, role, invited_by, expires_at) VALUES ('new@example.com', 'editor', current_user_id(), now());
INSERT INTO projects (id, client_name, address, postcode, departement, climate_zone, income_bracket, household_size)
  VALUES (current_org_id(), 'Martin', '12 rue Garibaldi', '69003', '69', 'H1', 'modest', 3);
INSERT INTO roof_faces (id, project_id, vertices, tilt, azimuth) VALUES (current_org_id(), current_org_id(), '[]', 30, 0);
INSERT INTO shade_zones (roof_face_id, project_id, vertices, loss_pct) VALUES (current_org_id(), current_org_id(), '[]', 50);
INSERT INTO simulations (id, project_id, buy_price, sell_price) VALUES (current_org_id(), current_org_id(), 0.2, 0.04);
INSERT INTO proposals (id, project_id, simulation_id, inputs_hash, kwp, annual_kwh)
  VALUES (current_org_id(), current_org_id(), current_org_id(), 'hash', 4, 5123);
INSERT INTO stored_files (proposal_id, name, content_type, content) VALUES (current_org_id(), 'proposal.pdf', 'application/pdf', '%PDF');
INSERT INTO sheets (code, version, valid_from, params, forfait_table, criteria, precarity_factors, details)
  VALUES ('BAR-EN-101', 'custom', '2026-01-01', '{}', '{}', '[]', '[]', '{}');
INSERT INTO reference_overrides (table_name, row_key, value) VALUES ('yield', '69', '{}');
INSERT INTO contractors (name, siren) VALUES ('Isolation du Rhône', '732829320');
INSERT INTO obligated_parties (id, name, siren, registry_account_id, price_per_mwhc)
  VALUES (current_org_id(), 'Énergie du Sud', '552081317', '0042OB', 8);
INSERT INTO operations (id, project_id, sheet_code) VALUES (current_org_id(), current_org_id(), 'BAR-EN-101');
INSERT INTO grant_applications (operation_id, project_id) VALUES (current_org_id(), current_org_id());
INSERT INTO batches (id, obligated_party_id, status, closed_at) VALUES (current_org_id(), current_org_id(), 'closed', now());
INSERT INTO settlements (batch_id, amount, paid_at, reference) VALUES (current_org_id(), 100, '2026-12-01', 'VIR-1');
INSERT INTO contractors (id, name, siren) VALUES (current_org_id(), 'Deleted, for its tombstone', '732829320');
DELETE FROM contractors WHERE id = current_org_id();
SELECT save_mutation_results(jsonb_build_array(jsonb_build_object('id', gen_random_uuid(), 'status', 200)));
