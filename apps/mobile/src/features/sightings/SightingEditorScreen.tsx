import { EMPTY_DRAFT, type Sighting, type SightingDraft } from "@oftmet/domain";
import type { SightingDetail } from "@oftmet/use-cases";
import { isEqual, takeRightWhile } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { useCloseGuard } from "../../navigation/useCloseGuard";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { DiscardSheet } from "../../ui/DiscardSheet";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { RADIUS } from "../../ui/tokens";
import { LocationCard } from "../places/LocationCard";
import { CutoutStatusRow } from "../stickers/CutoutStatusRow";
import { PhotoLibraryRow } from "./editor/PhotoLibraryRow";
import { ProfileAssignmentRow } from "./editor/ProfileAssignmentRow";
import { SightingDeletionRow } from "./editor/SightingDeletionRow";
import { SightingForm } from "./form/SightingForm";
import { useDraftValidation } from "./form/useDraftValidation";
import { PhotoButton } from "./PhotoButton";
import { useGetSightingDetailQuery, useUpdateSightingMutation } from "./sightingEndpoints";
import { useAchievementToast } from "./useAchievementToast";

function createDraft({ categoryId, profileId, values, note }: Sighting): SightingDraft {
  return {
    ...EMPTY_DRAFT,
    categoryId,
    profile: profileId === null ? { kind: "none" } : { kind: "existing", profileId },
    values,
    note,
  };
}

function SightingEditor({ detail }: { detail: SightingDetail }): ReactNode {
  const { sighting, summary, photo } = detail;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showAchievements = useAchievementToast();
  const [updateSighting] = useUpdateSightingMutation();
  const [changes, setChanges] = useState<Partial<SightingDraft>>({});
  const storedDraft = createDraft(sighting);
  const draft = { ...storedDraft, ...changes };
  const { definition, blockedReason } = useDraftValidation(draft, {
    isDated: true,
    requiresProfile: false,
  });
  const { isConfirming, cancelClose, leaveScreen } = useCloseGuard(!isEqual(draft, storedDraft));

  function updateDraft(update: Partial<SightingDraft>): void {
    // Returning to the stored category restores the profile that the category change cleared.
    const restoresProfile =
      update.categoryId === sighting.categoryId && update.profile?.kind === "none";
    setChanges({ ...changes, ...update, ...(restoresProfile && { profile: storedDraft.profile }) });
  }

  async function saveChanges(): Promise<void> {
    const { data: achievements } = await updateSighting({ sightingId: sighting.id, changes });
    if (!achievements) return;
    showAchievements(achievements, { message: t("sightings.updated") });
    leaveScreen();
  }

  /** Pops this editor and the screens directly below it that show the same sighting. */
  function popSightingScreens(): void {
    const routes = takeRightWhile(navigation.getState().routes, ({ params }) =>
      isEqual(params, { sightingId: sighting.id }),
    );
    navigation.pop(routes.length);
  }

  const saveAction = { label: t("common.save"), blockedReason, onPress: saveChanges };
  return (
    <>
      <ScreenScrollView>
        {photo && <PhotoButton path={photo.fileUri} style={styles.photo} />}
        <SightingForm
          draft={draft}
          onChange={updateDraft}
          definition={definition}
          originalTakenAt={sighting.takenAt}
        >
          {definition?.category.mode === "bond" && (
            <ProfileAssignmentRow
              category={definition.category}
              value={draft.profile}
              onChange={(profile) => updateDraft({ profile })}
            />
          )}
          <LocationCard
            source={{ kind: "sighting", sighting }}
            value={draft.location}
            onChange={(location) => updateDraft({ location })}
          />
        </SightingForm>
        {photo && <CutoutStatusRow sightingId={sighting.id} />}
        <RowGroup>
          {photo && (
            <PhotoLibraryRow
              sighting={sighting}
              hasUnsavedMetadata={
                draft.takenAt !== null || !isEqual(draft.location.point, storedDraft.location.point)
              }
            />
          )}
          <SightingDeletionRow
            sighting={summary}
            onDeleted={() => leaveScreen(popSightingScreens)}
          />
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton {...saveAction} />
      </ScreenFooter>
      {isConfirming && (
        <DiscardSheet
          title={t("sightings.discardTitle")}
          message={t("sightings.discardMessage")}
          discardLabel={t("sightings.discard")}
          saveAction={saveAction}
          onDiscard={() => leaveScreen()}
          onClose={cancelClose}
        />
      )}
    </>
  );
}

export function SightingEditorScreen({ route }: StackScreenProps<"SightingEditor">): ReactNode {
  const { t } = useTranslation();
  const { sightingId } = route.params;
  const query = useGetSightingDetailQuery(sightingId);
  return (
    <Screen title={t("sightings.editorTitle")} dismissIcon="close">
      <QueryView query={query}>
        {(detail) => <SightingEditor key={detail.sighting.id} detail={detail} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.5, borderRadius: RADIUS.card } });
