import { remove } from "es-toolkit";
import { createJpeg } from "../support/testImages";
import { addNegative, restartJournal } from "../support/testJournal";
import { createEmptyModel, getCoverSightingId, type JournalModel } from "./journalModel";
import {
  type ActionContext,
  createUniqueName,
  pickDefinition,
  pickDraft,
  pickPhotoId,
  pickSelectField,
  pickTrigger,
  pickVisibleProfile,
} from "./randomChoices";

/** Performs one write on both the journal and the model. */
type Action = (context: ActionContext) => Promise<unknown>;

function registerProfile({ profiles }: JournalModel, id: string | null, categoryId: string) {
  if (id && !profiles.some((profile) => profile.id === id))
    profiles.push({ id, categoryId, unlockedNames: new Set() });
}

export const SIGHTING_ACTIONS: Record<string, Action> = {
  async createNegativeFromCamera({ journal, model }) {
    model.negativeIds.push(
      await journal.useCases.createNegativeFromCamera({
        sourceUri: await journal.environment.writeJpeg(),
      }),
    );
  },
  async createSightingsFromNegatives(context) {
    const { journal, model } = context;
    const { draft } = await pickDraft(context);
    const negativeIds = [await addNegative(journal), ...model.negativeIds.splice(0, 2)];
    const { profileId } = await journal.useCases.createSightingsFromNegatives({
      negativeIds,
      draft,
    });
    registerProfile(model, profileId, draft.categoryId);
    model.sightings.push(...negativeIds.map((id) => ({ ...draft, id, profileId, hasPhoto: true })));
  },
  async createRepeatSighting(context) {
    const { journal, model, pickOne } = context;
    const { id: profileId, categoryId } = await pickVisibleProfile(context);
    const { sightingIds, isUndoable } = await journal.useCases.createRepeatSighting({
      categoryId,
      profileIds: [profileId],
    });
    if (isUndoable && pickOne([true, false, false]))
      await journal.useCases.undoRepeatSighting(sightingIds);
    else
      model.sightings.push({
        id: sightingIds[0]!,
        categoryId,
        profileId,
        takenAt: "2027-01-09T17:40:00",
        hasPhoto: false,
        values: {},
      });
  },
  async updateSighting(context) {
    const { journal, model, pickOne } = context;
    const sighting = pickOne(model.sightings);
    const { mode, draft } = await pickDraft(context);
    await journal.useCases.updateSighting({ sightingId: sighting.id, changes: draft });

    if (mode === "bond" && draft.profile.kind === "new") {
      sighting.profileId = (
        await journal.useCases.getSightingDetail(sighting.id)
      ).sighting.profileId;
      registerProfile(model, sighting.profileId, draft.categoryId);
    } else if (mode === "bond") {
      sighting.profileId = draft.profile.kind === "existing" ? draft.profile.profileId : null;
    } else if (draft.categoryId !== sighting.categoryId) {
      sighting.profileId = null;
    }
    Object.assign(sighting, draft, { values: { ...sighting.values, ...draft.values } });
  },
};

export const RECORD_ACTIONS: Record<string, Action> = {
  deleteNegatives: ({ journal, model }) =>
    journal.useCases.deleteNegatives(model.negativeIds.splice(0, 1)),
  async deleteSighting({ journal, model, pickOne }) {
    const { id } = pickOne(model.sightings);
    await journal.useCases.deleteSighting(id);
    remove(model.sightings, (sighting) => sighting.id === id);
  },
  async reassignSighting(context) {
    const { id: profileId, categoryId } = await pickVisibleProfile(context);
    const sighting = context.pickOne(
      context.model.sightings.filter((candidate) => candidate.categoryId === categoryId),
    );
    await context.journal.useCases.reassignSighting({
      sightingId: sighting.id,
      profile: { kind: "existing", profileId },
    });
    sighting.profileId = profileId;
  },
  async retryCutout(context) {
    await context.journal.useCases.retryCutout((await pickPhotoId(context)).photoId);
  },
  async saveManualCutout(context) {
    const { photoId } = await pickPhotoId(context);
    const bytes = createJpeg(context.journal.environment.skia);
    await context.journal.useCases.saveManualCutout({
      photoId,
      stickerBytes: bytes,
      cutoutBytes: bytes,
    });
  },
  renameProfile: ({ journal, model, pickOne }) =>
    journal.useCases.renameProfile({ profileId: pickOne(model.profiles).id, name: "Tom" }),
  async toggleCoverFollowsLatest({ journal, model, pickOne }) {
    const profile = pickOne(model.profiles);
    const coverFollowsLatest = pickOne([true, false]);
    await journal.useCases.updateProfileCover({ profileId: profile.id, coverFollowsLatest });
    profile.pinnedSightingId = coverFollowsLatest ? undefined : getCoverSightingId(model, profile);
  },
  async pinCover(context) {
    const { journal, model, pickOne } = context;
    const profile = pickOne(model.profiles);
    const { sightingId, photoId } = await pickPhotoId(
      context,
      model.sightings.filter(({ profileId }) => profileId === profile.id),
    );
    await journal.useCases.updateProfileCover({
      profileId: profile.id,
      coverFollowsLatest: false,
      photoId,
    });
    profile.pinnedSightingId = sightingId;
  },
  async deleteProfile({ journal, model, pickOne }) {
    const { id } = pickOne(model.profiles);
    const includesSightings = pickOne([true, false]);
    await journal.useCases.deleteProfile({ profileId: id, includesSightings });
    remove(model.profiles, (profile) => profile.id === id);
    const sightings = remove(model.sightings, ({ profileId }) => profileId === id);
    if (!includesSightings)
      model.sightings.push(...sightings.map((sighting) => ({ ...sighting, profileId: null })));
  },
  async mergeProfiles(context) {
    const { journal, model, pickOne } = context;
    const target = await pickVisibleProfile(context);
    const source = pickOne(
      model.profiles.filter(
        (profile) => profile !== target && profile.categoryId === target.categoryId,
      ),
    );
    await journal.useCases.mergeProfiles({ sourceId: source.id, targetId: target.id });
    remove(model.profiles, (profile) => profile === source);
    for (const name of source.unlockedNames) target.unlockedNames.add(name);
    for (const sighting of model.sightings)
      if (sighting.profileId === source.id) sighting.profileId = target.id;
  },
};

export const DEFINITION_ACTIONS: Record<string, Action> = {
  createCategory: ({ journal, pickOne }) =>
    journal.useCases.createCategory({
      ...createUniqueName(),
      icon: "star",
      mode: pickOne(["bond", "box"]),
    }),
  async updateCategoryMode(context) {
    const { category } = await pickDefinition(context);
    await context.journal.useCases.updateCategoryMode({
      categoryId: category.id,
      mode: category.mode === "bond" ? "box" : "bond",
    });
  },
  async moveCategory(context) {
    await context.journal.useCases.moveCategory({
      id: (await pickDefinition(context)).category.id,
      direction: "next",
    });
  },
  async renameAndMoveDefinitions(context) {
    const { useCases } = context.journal;
    const { id: fieldId, categoryId, options } = await pickSelectField(context);
    const { id: optionId } = context.pickOne(options.filter(({ deletedAt }) => !deletedAt));
    await useCases.updateCategory({ categoryId, icon: "leaf", ...createUniqueName() });
    await useCases.renameField({ fieldId, ...createUniqueName() });
    await useCases.moveField({ id: fieldId, direction: "first" });
    await useCases.renameOption({ optionId, labelEn: crypto.randomUUID(), labelZh: "" });
    await useCases.moveOption({ id: optionId, direction: "first" });
  },
  async deleteCategory(context) {
    const { category } = await pickDefinition(context);
    await context.journal.useCases.deleteCategory(category.id);
    remove(context.model.profiles, ({ categoryId }) => categoryId === category.id);
    remove(context.model.sightings, ({ categoryId }) => categoryId === category.id);
  },
  async createSelectField(context) {
    const { useCases } = context.journal;
    const { category } = await pickDefinition(context);
    const fieldId = await useCases.createField({
      categoryId: category.id,
      type: "text",
      ...createUniqueName(),
    });
    await useCases.updateFieldType({ fieldId, type: "select" });
    await useCases.createOptions({
      fieldId,
      labels: [
        { labelEn: "First", labelZh: "" },
        { labelEn: "Second", labelZh: "" },
      ],
    });
  },
  async assignSetField(context) {
    await context.journal.useCases.assignSetField((await pickSelectField(context)).id);
  },
  async deleteField(context) {
    const { fields } = await pickDefinition(context);
    await context.journal.useCases.deleteField(
      context.pickOne(fields.filter(({ isSetField }) => !isSetField)).id,
    );
  },
  async deleteOptions(context) {
    const { options } = await pickSelectField(context);
    await context.journal.useCases.deleteOptions([context.pickOne(options.slice(0, 3)).id]);
  },
  async createMilestone(context) {
    const { category } = await pickDefinition(context);
    await context.journal.useCases.createMilestone({
      categoryId: category.id,
      ...createUniqueName(),
      ...pickTrigger(context),
    });
  },
  async updateMilestone(context) {
    const { id, nameEn, nameZh } = context.pickOne((await pickDefinition(context)).milestones);
    await context.journal.useCases.updateMilestone({
      milestoneId: id,
      nameEn,
      nameZh,
      ...pickTrigger(context),
    });
  },
  async deleteMilestone(context) {
    await context.journal.useCases.deleteMilestone(
      context.pickOne((await pickDefinition(context)).milestones).id,
    );
  },
};

export const JOURNAL_ACTIONS: Record<string, Action> = {
  async restartJournal({ journal }) {
    Object.assign(journal, await restartJournal(journal));
  },
  async eraseAndMaybeRestore({ journal: { environment, useCases }, model, pickOne }) {
    const sourceUri = `${environment.rootDirectory}/picked.zip`;
    await environment.fileStore.copyFile((await useCases.exportBackup())!.archiveUri, sourceUri);
    await useCases.deleteAllData();
    if (pickOne([true, true, true, false]))
      await useCases.restoreBackup((await useCases.stageBackup({ sourceUri }))!);
    else Object.assign(model, createEmptyModel());
  },
};
