import { categoryRepository } from "./categoryRepository";
import { fieldDefRepository } from "./fieldDefRepository";
import { fieldOptionRepository } from "./fieldOptionRepository";
import { milestoneDefRepository } from "./milestoneDefRepository";
import { milestoneUnlockRepository } from "./milestoneUnlockRepository";
import { negativeRepository } from "./negativeRepository";
import { photoRepository } from "./photoRepository";
import { placeRepository } from "./placeRepository";
import { profileRepository } from "./profileRepository";
import { sightingRepository } from "./sightingRepository";

export {
  categoryRepository,
  fieldDefRepository,
  fieldOptionRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
  negativeRepository,
  photoRepository,
  placeRepository,
  profileRepository,
  sightingRepository,
};
export { type Repository, TABLE_NAMES, type TableName } from "./createRepository";
export type { SetProgress } from "./fieldOptionRepository";
export { pendingFileDeletionRepository } from "./pendingFileDeletionRepository";
export { settingsRepository } from "./settingsRepository";

/** In an insertion order that satisfies the foreign keys and the triggers. */
export const ENTITY_REPOSITORIES = {
  categories: categoryRepository,
  fieldDefs: fieldDefRepository,
  fieldOptions: fieldOptionRepository,
  milestoneDefs: milestoneDefRepository,
  places: placeRepository,
  profiles: profileRepository,
  sightings: sightingRepository,
  photos: photoRepository,
  milestoneUnlocks: milestoneUnlockRepository,
  negatives: negativeRepository,
};
