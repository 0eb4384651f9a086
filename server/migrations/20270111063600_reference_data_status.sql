-- +goose Up

-- One row: the checksum of the bundled data with which the stored operations were last evaluated.
CREATE TABLE reference_data_status (
  checksum text NOT NULL DEFAULT ''
);
CREATE UNIQUE INDEX reference_data_status_single_row ON reference_data_status ((true));
INSERT INTO reference_data_status DEFAULT VALUES;
