import { profileRepository, settingsRepository, type SqlExecutor } from "@oftmet/database";
import {
  type Category,
  DomainError,
  getLocalizedName,
  parseOptionalName,
  type Profile,
  type ProfileChoice,
} from "@oftmet/domain";
import type { UseCaseContext } from "../context";

/** Returns an unused name such as "Cat 3", in the app's language. */
async function createDefaultName(executor: SqlExecutor, category: Category): Promise<string> {
  const { language } = await settingsRepository.getThemeSettings(executor);
  const prefix = getLocalizedName(category, language);
  let ordinal = (await profileRepository.countByCategory(executor, category.id)) + 1;
  while (await profileRepository.hasName(executor, category.id, `${prefix} ${ordinal}`))
    ordinal += 1;
  return `${prefix} ${ordinal}`;
}

/** Throws `profileCategoryMismatch` when `profile` is not in `categoryId`. */
export function assertProfileCategory(profile: Profile, categoryId: string): void {
  if (profile.categoryId === categoryId) return;
  throw new DomainError(
    "profileCategoryMismatch",
    `profileId "${profile.id}" belongs to categoryId "${profile.categoryId}", expected "${categoryId}"`,
  );
}

/** Returns the profile that `choice` names, inserting it if it is new. A box category has none. */
export async function resolveProfile(
  { clock, createId }: UseCaseContext,
  executor: SqlExecutor,
  category: Category,
  choice: ProfileChoice,
): Promise<Profile | null> {
  if (category.mode === "box" || choice.kind === "none") return null;
  if (choice.kind === "existing") {
    const profile = await profileRepository.getById(executor, choice.profileId);
    assertProfileCategory(profile, category.id);
    return profile;
  }

  const profile: Profile = {
    id: createId(),
    categoryId: category.id,
    name: parseOptionalName(choice.name) || (await createDefaultName(executor, category)),
    coverPhotoId: null,
    coverFollowsLatest: true,
    createdAt: clock.getNow().toISOString(),
  };
  await profileRepository.insert(executor, profile);
  return profile;
}
