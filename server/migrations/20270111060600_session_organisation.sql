-- A session stays with the first organisation that it is used in, since a device holds that
-- organisation's cache and queue.

-- +goose Up
ALTER TABLE sessions ADD org_id uuid;
