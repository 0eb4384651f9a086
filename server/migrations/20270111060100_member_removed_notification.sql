-- Tells every server instance to check the WebSockets of an organisation that lost a member.

-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION notify_member_removed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('member_removed', OLD.org_id::text);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER notify_removed AFTER DELETE ON members FOR EACH ROW EXECUTE FUNCTION notify_member_removed();
