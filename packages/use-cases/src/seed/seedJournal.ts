import {
  categoryRepository,
  fieldDefRepository,
  fieldOptionRepository,
  milestoneDefRepository,
  settingsRepository,
  type SqlExecutor,
} from "@oftmet/database";
import { type BilingualName, createDefaultThemeSettings, type Language } from "@oftmet/domain";
import { buildDefaultMilestones } from "./buildDefaultMilestones";
import {
  BUILT_IN_CATEGORIES,
  type CategorySeed,
  type FieldSeed,
  type NamePair,
} from "./builtInCategories";

/** Built-in rows have fixed ids made of their English names, such as `cat-coat-tabby`. */
function createIdentity(
  [nameEn, nameZh]: NamePair,
  parentId?: string,
): BilingualName & { id: string } {
  const slug = nameEn.toLowerCase().replaceAll(" ", "-");
  return { id: parentId ? `${parentId}-${slug}` : slug, nameEn, nameZh };
}

async function seedField(
  executor: SqlExecutor,
  categoryId: string,
  seed: FieldSeed,
  sort: number,
): Promise<void> {
  const { type, isSetField = false, options = [], milestoneName } = seed;
  const identity = createIdentity(seed.name, categoryId);
  const fieldId = identity.id;
  await fieldDefRepository.insert(executor, {
    ...identity,
    categoryId,
    type,
    isSetField,
    sort,
    deletedAt: null,
  });
  await fieldOptionRepository.insertMany(
    executor,
    options.map((label, index) => {
      const { id, nameEn, nameZh } = createIdentity(label, fieldId);
      return { id, fieldId, labelEn: nameEn, labelZh: nameZh, sort: index, deletedAt: null };
    }),
  );
  if (!milestoneName) return;
  await milestoneDefRepository.insert(executor, {
    ...createIdentity(milestoneName, categoryId),
    categoryId,
    triggerType: "fieldTrue",
    threshold: null,
    fieldId,
  });
}

async function seedCategory(
  executor: SqlExecutor,
  { name, mode, icon, fields }: CategorySeed,
  sort: number,
): Promise<void> {
  const identity = createIdentity(name);
  const categoryId = identity.id;
  await categoryRepository.insert(executor, { ...identity, mode, icon, builtIn: true, sort });
  for (const [index, field] of fields.entries())
    await seedField(executor, categoryId, field, index);
  if (mode === "box") return;
  await milestoneDefRepository.insertMany(
    executor,
    buildDefaultMilestones(
      categoryId,
      (milestoneName) => createIdentity(milestoneName, categoryId).id,
    ),
  );
}

/** Fills an empty database with the built-in categories and the default theme. */
export async function seedJournal(executor: SqlExecutor, language: Language): Promise<void> {
  for (const [index, seed] of BUILT_IN_CATEGORIES.entries())
    await seedCategory(executor, seed, index);
  await settingsRepository.setThemeSettings(executor, createDefaultThemeSettings(language));
}
