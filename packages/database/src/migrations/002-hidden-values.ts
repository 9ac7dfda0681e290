function buildHiddenValueInsert(condition: string): string {
  return `INSERT INTO hidden_values
    SELECT sighting.id, stored.key FROM sightings sighting, json_each(sighting."values") stored
    WHERE ${condition} AND NOT EXISTS (
      SELECT 1 FROM field_defs WHERE id = stored.key AND categoryId = sighting.categoryId);`;
}

export const HIDDEN_VALUES = `
-- Derived: the keys of sightings."values" whose field is not in the sighting's category.
CREATE TABLE hidden_values (
  sightingId TEXT NOT NULL REFERENCES sightings ON DELETE CASCADE,
  fieldId TEXT NOT NULL,
  PRIMARY KEY (sightingId, fieldId)
) STRICT, WITHOUT ROWID;
CREATE INDEX hidden_values_by_field ON hidden_values (fieldId);

CREATE TRIGGER hidden_values_inserted AFTER INSERT ON sightings BEGIN
  ${buildHiddenValueInsert("sighting.id = NEW.id")}
END;
CREATE TRIGGER hidden_values_updated AFTER UPDATE OF "values", categoryId ON sightings BEGIN
  DELETE FROM hidden_values WHERE sightingId = OLD.id;
  ${buildHiddenValueInsert("sighting.id = NEW.id")}
END;

${buildHiddenValueInsert("TRUE")}
`;
