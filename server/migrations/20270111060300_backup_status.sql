-- +goose Up

-- One row. deploy/adret-backup writes last_backup_at.
CREATE TABLE backup_status (
  last_backup_at timestamptz,
  -- The organisations whose admins were told of the current failure.
  alerted_org_ids uuid[] NOT NULL DEFAULT '{}'
);
CREATE UNIQUE INDEX backup_status_single_row ON backup_status ((true));
INSERT INTO backup_status DEFAULT VALUES;
