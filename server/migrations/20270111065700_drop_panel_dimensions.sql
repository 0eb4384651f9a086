-- The app derives a panel's size from its power.

-- +goose Up
ALTER TABLE organisations DROP panel_length_m, DROP panel_width_m;
