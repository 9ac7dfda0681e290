// A column marked "derived" is kept current by a trigger or a repository, and is not in backups.
export const INITIAL_TABLES = `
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
CREATE INDEX places_by_tile ON places (
  (CAST((lat + 90) * 32 AS INTEGER) << 32) + CAST((lng + 180) * 32 AS INTEGER),
  lat, lng, sightingCount, lastCategoryId, lastTakenAt);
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
CREATE INDEX sightings_by_place_and_category ON sightings (placeId, categoryId, takenAt);
CREATE INDEX sightings_by_place_and_profile ON sightings (placeId, profileId, takenAt);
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
