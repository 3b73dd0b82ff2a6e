-- GET /sync selects rows by change_xid. Triggers maintain it, so that edits made directly in the database sync too.

CREATE FUNCTION mark_row_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  NEW.updated_at := now();
  RETURN NEW;
END $$;
CREATE TRIGGER mark_changed BEFORE UPDATE ON inspections FOR EACH ROW EXECUTE FUNCTION mark_row_changed();
CREATE TRIGGER mark_changed BEFORE UPDATE ON sites FOR EACH ROW EXECUTE FUNCTION mark_row_changed();

-- In the functions below, OLD is null on INSERT and NEW is null on DELETE. The comparison with pg_current_xact_id()
-- updates a parent once a transaction, however many of its children change.

CREATE FUNCTION mark_inspection_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE inspections SET change_xid = pg_current_xact_id()
  WHERE id IN (OLD.inspection_id, NEW.inspection_id) AND change_xid <> pg_current_xact_id();
  RETURN NULL;
END $$;
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON assignments
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON violations
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON notes
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON photos
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON field_values
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON corrections
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();
CREATE TRIGGER mark_inspection AFTER INSERT OR UPDATE OR DELETE ON signatures
  FOR EACH ROW EXECUTE FUNCTION mark_inspection_changed();

CREATE FUNCTION mark_site_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sites SET change_xid = pg_current_xact_id()
  WHERE id IN (OLD.site_id, NEW.site_id) AND change_xid <> pg_current_xact_id();
  RETURN NULL;
END $$;
CREATE TRIGGER mark_site AFTER INSERT OR UPDATE OR DELETE ON field_values
  FOR EACH ROW EXECUTE FUNCTION mark_site_changed();
-- A submitted inspection is part of its site's history.
CREATE TRIGGER mark_site_on_write AFTER INSERT OR UPDATE ON inspections
  FOR EACH ROW WHEN (NEW.submitted_at IS NOT NULL) EXECUTE FUNCTION mark_site_changed();
CREATE TRIGGER mark_site_on_delete AFTER DELETE ON inspections
  FOR EACH ROW WHEN (OLD.submitted_at IS NOT NULL) EXECUTE FUNCTION mark_site_changed();

CREATE FUNCTION mark_parcel_sites_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sites SET change_xid = pg_current_xact_id() WHERE parcel_id IN (SELECT id FROM changed_rows);
  RETURN NULL;
END $$;
CREATE TRIGGER mark_sites AFTER UPDATE ON parcels REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION mark_parcel_sites_changed();

CREATE FUNCTION mark_contact_sites_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sites SET change_xid = pg_current_xact_id() WHERE owner_contact_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER mark_sites AFTER UPDATE ON contacts FOR EACH ROW EXECUTE FUNCTION mark_contact_sites_changed();

CREATE FUNCTION mark_agency_row_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END $$;
CREATE TRIGGER mark_changed BEFORE UPDATE ON agencies FOR EACH ROW EXECUTE FUNCTION mark_agency_row_changed();

CREATE FUNCTION mark_settings_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE agencies SET change_xid = pg_current_xact_id()
  WHERE id IN (OLD.agency_id, NEW.agency_id) AND change_xid <> pg_current_xact_id();
  RETURN NULL;
END $$;
CREATE TRIGGER mark_settings AFTER INSERT OR UPDATE OF email, display_name, role, active OR DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION mark_settings_changed();
CREATE TRIGGER mark_settings AFTER INSERT OR UPDATE OR DELETE ON inspection_types
  FOR EACH ROW EXECUTE FUNCTION mark_settings_changed();
CREATE TRIGGER mark_settings AFTER INSERT OR UPDATE OR DELETE ON field_definitions
  FOR EACH ROW EXECUTE FUNCTION mark_settings_changed();

CREATE FUNCTION mark_library_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE agencies SET library_change_xid = pg_current_xact_id()
  WHERE id IN (OLD.agency_id, NEW.agency_id) AND library_change_xid <> pg_current_xact_id();
  RETURN NULL;
END $$;
CREATE TRIGGER mark_library AFTER INSERT OR UPDATE OR DELETE ON library_items
  FOR EACH ROW EXECUTE FUNCTION mark_library_changed();

-- An UPDATE that sets only assigned_user_id still needs an Assignment: without one the previous inspector would lose
-- the right to upload the work that is still on their phone.
CREATE FUNCTION record_direct_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE new_assignment_id uuid := gen_random_uuid();
BEGIN
  INSERT INTO assignments (id, inspection_id, from_user_id, to_user_id, source)
  VALUES (new_assignment_id, NEW.id, OLD.assigned_user_id, NEW.assigned_user_id, 'manual');
  UPDATE inspections SET assignment_id = new_assignment_id, version = version + 1 WHERE id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER record_assignment AFTER UPDATE OF assigned_user_id ON inspections FOR EACH ROW
  WHEN (NEW.assigned_user_id <> OLD.assigned_user_id AND NEW.assignment_id = OLD.assignment_id)
  EXECUTE FUNCTION record_direct_assignment();

CREATE FUNCTION mark_field_form_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.has_changed_form := true;
  RETURN NEW;
END $$;
CREATE TRIGGER mark_form_changed BEFORE UPDATE ON field_definitions FOR EACH ROW
  WHEN ((NEW.type, NEW.choices) IS DISTINCT FROM (OLD.type, OLD.choices)) EXECUTE FUNCTION mark_field_form_changed();
