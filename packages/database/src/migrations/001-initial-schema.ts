// A column marked "derived" is kept current by a trigger or a repository, and is not in backups.
const TABLES = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  nameEn TEXT NOT NULL,
  nameZh TEXT NOT NULL,
  mode TEXT NOT NULL,
  icon TEXT NOT NULL,
  builtIn INTEGER NOT NULL,
  sort INTEGER NOT NULL,
  sightingCount INTEGER NOT NULL DEFAULT 0 -- derived
) STRICT;

CREATE TABLE field_defs (
  id TEXT PRIMARY KEY,
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
  nameEn TEXT NOT NULL,
  nameZh TEXT NOT NULL,
  type TEXT NOT NULL,
  isSetField INTEGER NOT NULL,
  sort INTEGER NOT NULL,
  deletedAt TEXT
) STRICT;
CREATE INDEX field_defs_by_category ON field_defs (categoryId, sort);

CREATE TABLE field_options (
  id TEXT PRIMARY KEY,
  fieldId TEXT NOT NULL REFERENCES field_defs ON DELETE CASCADE,
  labelEn TEXT NOT NULL,
  labelZh TEXT NOT NULL,
  sort INTEGER NOT NULL,
  deletedAt TEXT,
  searchText TEXT NOT NULL, -- derived
  sightingCount INTEGER NOT NULL DEFAULT 0 -- derived
) STRICT;
CREATE INDEX field_options_by_field ON field_options (fieldId, sort);

CREATE TABLE milestone_defs (
  id TEXT PRIMARY KEY,
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
  nameEn TEXT NOT NULL,
  nameZh TEXT NOT NULL,
  triggerType TEXT NOT NULL,
  threshold INTEGER,
  fieldId TEXT REFERENCES field_defs ON DELETE CASCADE
) STRICT;
CREATE INDEX milestone_defs_by_category ON milestone_defs (categoryId);
CREATE INDEX milestone_defs_by_field ON milestone_defs (fieldId);

CREATE TABLE places (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  district TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  userRenamed INTEGER NOT NULL,
  isGeocoded INTEGER NOT NULL,
  searchText TEXT NOT NULL, -- derived
  sightingCount INTEGER NOT NULL DEFAULT 0, -- derived
  lastTakenAt TEXT, -- derived
  lastCategoryId TEXT -- derived: the category of the sighting at lastTakenAt
) STRICT;
CREATE INDEX places_by_position ON places (lat, lng, sightingCount, lastCategoryId, lastTakenAt);
CREATE INDEX places_by_longitude ON places (lng, lat, sightingCount, lastCategoryId, lastTakenAt);
CREATE INDEX places_by_time ON places (lastTakenAt, id, sightingCount, lastCategoryId, searchText);
CREATE INDEX places_to_geocode ON places (lastTakenAt) WHERE NOT isGeocoded;

CREATE TABLE profiles (
  id TEXT PRIMARY KEY,
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
  name TEXT NOT NULL,
  coverPhotoId TEXT REFERENCES photos ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  coverFollowsLatest INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  searchText TEXT NOT NULL, -- derived
  meetCount INTEGER NOT NULL DEFAULT 0, -- derived
  lastMetAt TEXT -- derived
) STRICT;
CREATE INDEX profiles_by_time ON profiles (categoryId, coalesce(lastMetAt, ''), id);
CREATE INDEX profiles_by_meet_count ON profiles (categoryId, meetCount, id);
CREATE INDEX profiles_by_name ON profiles (categoryId, searchText, id);
CREATE INDEX profiles_by_cover ON profiles (coverPhotoId);

CREATE TABLE sightings (
  id TEXT PRIMARY KEY,
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
  profileId TEXT REFERENCES profiles ON DELETE SET NULL,
  placeId TEXT REFERENCES places ON DELETE SET NULL,
  isPlaceUserSet INTEGER NOT NULL,
  accuracyMeters REAL,
  takenAt TEXT NOT NULL,
  utcOffset TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  hasPhoto INTEGER NOT NULL DEFAULT 0, -- derived
  hasSetOption INTEGER NOT NULL DEFAULT 0, -- derived; a removed option does not count
  searchText TEXT NOT NULL, -- derived from note
  searchValues TEXT NOT NULL, -- derived from "values"
  "values" TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX sightings_by_time ON sightings (takenAt, id, searchText);
CREATE INDEX sightings_by_creation ON sightings (createdAt);
CREATE INDEX sightings_by_category ON sightings (categoryId, takenAt, id);
CREATE INDEX sightings_by_profile ON sightings (profileId, takenAt, id, placeId, categoryId);
CREATE INDEX sightings_by_place ON sightings (placeId, takenAt, id, profileId, categoryId);
CREATE INDEX unassigned_sightings ON sightings (categoryId, profileId, takenAt, id)
  WHERE profileId IS NULL;
CREATE INDEX sightings_without_set_option ON sightings (categoryId, hasSetOption, takenAt, id)
  WHERE hasSetOption = 0;
CREATE INDEX photo_sightings_by_category ON sightings (categoryId, takenAt, id) WHERE hasPhoto;
CREATE INDEX photo_sightings_by_profile ON sightings (profileId, takenAt, id) WHERE hasPhoto;
CREATE INDEX photo_sightings_by_place ON sightings (placeId, takenAt, id) WHERE hasPhoto;

-- Derived: the entries of sightings."values" whose field is in the sighting's category.
-- The value of a text field is its search text.
CREATE TABLE sighting_values (
  sightingId TEXT NOT NULL REFERENCES sightings ON DELETE CASCADE,
  fieldId TEXT NOT NULL,
  value ANY,
  profileId TEXT,
  takenAt TEXT NOT NULL,
  PRIMARY KEY (sightingId, fieldId)
) STRICT, WITHOUT ROWID;
CREATE INDEX sighting_values_by_value ON sighting_values (fieldId, value, takenAt, sightingId);
CREATE INDEX true_values_by_profile ON sighting_values (profileId, fieldId, takenAt, sightingId)
  WHERE value = 1;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  sightingId TEXT NOT NULL UNIQUE REFERENCES sightings ON DELETE CASCADE,
  fileUri TEXT NOT NULL,
  thumbnailUri TEXT NOT NULL,
  stickerUri TEXT,
  cutoutUri TEXT,
  cutoutState TEXT NOT NULL,
  cutoutPriority INTEGER NOT NULL,
  contentHash TEXT NOT NULL,
  lat REAL,
  lng REAL,
  exifTakenAt TEXT
) STRICT;
CREATE INDEX photos_by_hash ON photos (contentHash);
CREATE INDEX photos_to_cut_out ON photos (cutoutPriority) WHERE cutoutState = 'pending';

CREATE TABLE milestone_unlocks (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  milestoneId TEXT REFERENCES milestone_defs ON DELETE SET NULL,
  sightingId TEXT REFERENCES sightings ON DELETE SET NULL,
  nameEn TEXT NOT NULL,
  nameZh TEXT NOT NULL,
  unlockedAt TEXT NOT NULL,
  UNIQUE (profileId, milestoneId)
) STRICT;
CREATE INDEX milestone_unlocks_by_milestone ON milestone_unlocks (milestoneId);
CREATE INDEX milestone_unlocks_by_sighting ON milestone_unlocks (sightingId);

CREATE TABLE negatives (
  id TEXT PRIMARY KEY,
  photoUri TEXT NOT NULL,
  thumbnailUri TEXT NOT NULL,
  contentHash TEXT NOT NULL,
  source TEXT NOT NULL,
  lat REAL,
  lng REAL,
  accuracyMeters REAL,
  isLocating INTEGER NOT NULL,
  placeLookup TEXT,
  takenAt TEXT,
  utcOffset TEXT,
  createdAt TEXT NOT NULL,
  effectiveTakenAt TEXT NOT NULL, -- derived: draft.takenAt, else takenAt, else ''
  draft TEXT NOT NULL
) STRICT;
CREATE INDEX negatives_by_hash ON negatives (contentHash);
CREATE INDEX negatives_by_time ON negatives (effectiveTakenAt, id);

CREATE TABLE settings (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

-- reason is 'unfinishedWrite' or 'released'.
CREATE TABLE pending_file_deletions (path TEXT PRIMARY KEY, reason TEXT NOT NULL) STRICT;
`;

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

export const INITIAL_SCHEMA = TABLES + DERIVED_DATA_TRIGGERS + FILE_REFERENCE_TRIGGERS;
