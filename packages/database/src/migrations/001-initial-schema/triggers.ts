type TriggerRow = "NEW" | "OLD";

/** The NEW row of a sighting adds to a count, and its OLD row subtracts from it. */
const COUNT_DELTAS = { NEW: "+ 1", OLD: "- 1" };

function buildCategoryUpdate(row: TriggerRow): string {
  return `UPDATE categories SET sightingCount = sightingCount ${COUNT_DELTAS[row]}
    WHERE id = ${row}.categoryId;`;
}

function buildProfileUpdate(row: TriggerRow): string {
  return `UPDATE profiles SET meetCount = meetCount ${COUNT_DELTAS[row]},
    lastMetAt = (SELECT max(takenAt) FROM sightings WHERE profileId = ${row}.profileId)
    WHERE id = ${row}.profileId;`;
}

function buildPlaceUpdate(row: TriggerRow): string {
  return `UPDATE places SET sightingCount = sightingCount ${COUNT_DELTAS[row]},
    (lastTakenAt, lastCategoryId) = (SELECT takenAt, categoryId FROM sightings
      WHERE placeId = ${row}.placeId ORDER BY takenAt DESC LIMIT 1)
    WHERE id = ${row}.placeId;`;
}

const INSERT_SIGHTING_VALUES = `
  INSERT INTO sighting_values
  SELECT NEW.id, field.id, iif(field.type = 'text', searchable.value, stored.value),
    NEW.profileId, NEW.takenAt
  FROM json_each(NEW."values") stored
  CROSS JOIN json_each(NEW.searchValues) searchable ON searchable.key = stored.key
  CROSS JOIN field_defs field ON field.id = stored.key AND field.categoryId = NEW.categoryId;`;

const UPDATE_HAS_SET_OPTION = `
  UPDATE sightings SET hasSetOption = EXISTS (
    SELECT 1 FROM sighting_values entry
    CROSS JOIN field_defs field ON field.id = entry.fieldId
    CROSS JOIN field_options option ON option.id = entry.value
    WHERE entry.sightingId = sightings.id AND field.isSetField
      AND field.deletedAt IS NULL AND option.deletedAt IS NULL)`;

// No screen lists a place without sightings, so the user could not remove its coordinates.
const DELETE_UNUSED_PLACE = `
  DELETE FROM places WHERE id = OLD.placeId AND sightingCount = 0;`;

const DERIVED_DATA_TRIGGERS = `
CREATE TRIGGER sighting_inserted AFTER INSERT ON sightings BEGIN
  ${buildCategoryUpdate("NEW")}
  ${buildProfileUpdate("NEW")}
  ${buildPlaceUpdate("NEW")}
  ${INSERT_SIGHTING_VALUES}
  ${UPDATE_HAS_SET_OPTION} WHERE id = NEW.id;
END;
CREATE TRIGGER sighting_category_updated AFTER UPDATE OF categoryId ON sightings BEGIN
  ${buildCategoryUpdate("OLD")}
  ${buildCategoryUpdate("NEW")}
END;
CREATE TRIGGER sighting_profile_updated AFTER UPDATE OF profileId, takenAt ON sightings BEGIN
  ${buildProfileUpdate("OLD")}
  ${buildProfileUpdate("NEW")}
  UPDATE sighting_values SET profileId = NEW.profileId, takenAt = NEW.takenAt
    WHERE sightingId = NEW.id;
END;
CREATE TRIGGER sighting_place_updated AFTER UPDATE OF placeId, takenAt, categoryId ON sightings BEGIN
  ${buildPlaceUpdate("OLD")}
  ${buildPlaceUpdate("NEW")}
  ${DELETE_UNUSED_PLACE}
END;
CREATE TRIGGER sighting_values_updated AFTER UPDATE OF "values", categoryId ON sightings BEGIN
  DELETE FROM sighting_values WHERE sightingId = OLD.id;
  ${INSERT_SIGHTING_VALUES}
  ${UPDATE_HAS_SET_OPTION} WHERE id = NEW.id;
END;
CREATE TRIGGER sighting_deleted AFTER DELETE ON sightings BEGIN
  ${buildCategoryUpdate("OLD")}
  ${buildProfileUpdate("OLD")}
  ${buildPlaceUpdate("OLD")}
  ${DELETE_UNUSED_PLACE}
END;
CREATE TRIGGER sighting_value_inserted AFTER INSERT ON sighting_values BEGIN
  UPDATE field_options SET sightingCount = sightingCount + 1
    WHERE id = NEW.value AND fieldId = NEW.fieldId;
END;
CREATE TRIGGER sighting_value_deleted AFTER DELETE ON sighting_values BEGIN
  UPDATE field_options SET sightingCount = sightingCount - 1
    WHERE id = OLD.value AND fieldId = OLD.fieldId;
END;
CREATE TRIGGER set_field_changed AFTER UPDATE OF isSetField, deletedAt ON field_defs
WHEN NEW.isSetField != OLD.isSetField OR (NEW.isSetField AND NEW.deletedAt IS NOT OLD.deletedAt)
BEGIN
  ${UPDATE_HAS_SET_OPTION} WHERE categoryId = NEW.categoryId;
END;
CREATE TRIGGER option_removal_changed AFTER UPDATE OF deletedAt ON field_options
WHEN NEW.deletedAt IS NOT OLD.deletedAt BEGIN
  ${UPDATE_HAS_SET_OPTION}
    WHERE id IN (SELECT sightingId FROM sighting_values WHERE fieldId = NEW.fieldId AND value = NEW.id);
END;
CREATE TRIGGER photo_inserted AFTER INSERT ON photos BEGIN
  UPDATE sightings SET hasPhoto = 1 WHERE id = NEW.sightingId;
END;
CREATE TRIGGER photo_deleted AFTER DELETE ON photos BEGIN
  UPDATE sightings SET hasPhoto = 0 WHERE id = OLD.sightingId;
END;
`;

const NEW_PHOTO_PATHS = "NEW.fileUri, NEW.thumbnailUri, NEW.stickerUri, NEW.cutoutUri";
const OLD_PHOTO_PATHS = "OLD.fileUri, OLD.thumbnailUri, OLD.stickerUri, OLD.cutoutUri";

function buildFileRetention(paths: string): string {
  return `DELETE FROM pending_file_deletions WHERE path IN (${paths});`;
}

function buildFileRelease(paths: string): string {
  return `INSERT INTO pending_file_deletions
    SELECT value, 'released' FROM json_each(json_array(${paths})) WHERE value IS NOT NULL
    ON CONFLICT DO NOTHING;`;
}

// These also fire for cascading deletes, so no statement can drop a reference and leave its file.
const FILE_REFERENCE_TRIGGERS = `
CREATE TRIGGER photo_files_referenced AFTER INSERT ON photos BEGIN
  ${buildFileRetention(NEW_PHOTO_PATHS)}
END;
CREATE TRIGGER photo_files_replaced
AFTER UPDATE OF fileUri, thumbnailUri, stickerUri, cutoutUri ON photos BEGIN
  ${buildFileRelease(OLD_PHOTO_PATHS)}
  ${buildFileRetention(NEW_PHOTO_PATHS)}
END;
CREATE TRIGGER photo_files_released AFTER DELETE ON photos BEGIN
  ${buildFileRelease(OLD_PHOTO_PATHS)}
END;
CREATE TRIGGER negative_files_referenced AFTER INSERT ON negatives BEGIN
  ${buildFileRetention("NEW.photoUri, NEW.thumbnailUri")}
END;
CREATE TRIGGER negative_files_released AFTER DELETE ON negatives
WHEN NOT EXISTS (SELECT 1 FROM photos WHERE contentHash = OLD.contentHash AND fileUri = OLD.photoUri)
BEGIN
  ${buildFileRelease("OLD.photoUri, OLD.thumbnailUri")}
END;
`;

export const INITIAL_TRIGGERS = DERIVED_DATA_TRIGGERS + FILE_REFERENCE_TRIGGERS;
