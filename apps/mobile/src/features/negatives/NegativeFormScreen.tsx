import { type Negative, parseCoordinates } from "@oftmet/domain";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { useCloseGuard } from "../../navigation/useCloseGuard";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { FIXED_COLORS, RADIUS, SHADOWS } from "../../ui/tokens";
import { useToast } from "../../ui/useToast";
import { LocationCard } from "../places/LocationCard";
import { ProfilePicker } from "../profiles/ProfilePicker";
import { useDraftSuggestions } from "../profiles/useDraftSuggestions";
import { SightingForm } from "../sightings/form/SightingForm";
import { useDraftValidation } from "../sightings/form/useDraftValidation";
import { PhotoButton } from "../sightings/PhotoButton";
import { useAchievementToast } from "../sightings/useAchievementToast";
import {
  useCreateSightingsFromNegativesMutation,
  useDeleteNegativesMutation,
  useGetNegativeQuery,
} from "./negativeEndpoints";
import { useAutosavedDraft } from "./useAutosavedDraft";

function NegativeForm({
  negative,
  isNewShot,
}: {
  negative: Negative;
  isNewShot: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const showAchievements = useAchievementToast();
  const [createSightings] = useCreateSightingsFromNegativesMutation();
  const [deleteNegatives] = useDeleteNegativesMutation();
  const [storedDraft, updateStoredDraft] = useAutosavedDraft(negative);
  const { draft, updateDraft, suggestionLocation, freezeSuggestions } = useDraftSuggestions(
    storedDraft,
    updateStoredDraft,
    parseCoordinates(negative),
  );
  const { definition, blockedReason } = useDraftValidation(draft, {
    isDated: negative.takenAt !== null,
    requiresProfile: true,
  });
  const { isConfirming, cancelClose, leaveScreen } = useCloseGuard(isNewShot);

  function showSavedSighting(profileId: string | null): void {
    const { categoryId } = draft;
    if (!isNewShot || !categoryId) navigation.goBack();
    else if (profileId) navigation.popTo("ProfileDetail", { profileId });
    else navigation.popTo("BoxCompletion", { categoryId });
  }

  async function saveSighting(): Promise<void> {
    const { data } = await createSightings({ negativeIds: [negative.id], draft });
    if (!data) return;
    showAchievements(data.achievements);
    leaveScreen(() => showSavedSighting(data.profileId));
  }

  function keepNegative(): void {
    updateStoredDraft({ categoryId: draft.categoryId });
    showToast({ kind: "success", message: t("negatives.kept") });
    leaveScreen();
  }

  async function discardNegative(): Promise<void> {
    const { error } = await deleteNegatives([negative.id]);
    if (!error) leaveScreen();
  }

  return (
    <>
      <View onTouchStart={freezeSuggestions} style={styles.body}>
        <ScreenScrollView>
          <PhotoButton path={negative.photoUri} style={styles.photo} />
          <SightingForm
            draft={draft}
            onChange={updateDraft}
            definition={definition}
            originalTakenAt={negative.takenAt}
          >
            {definition?.category.mode === "bond" && (
              <ProfilePicker
                category={definition.category}
                location={suggestionLocation}
                value={draft.profile}
                onChange={(profile) => updateDraft({ profile })}
              />
            )}
            <LocationCard
              source={{ kind: "negative", negative }}
              value={draft.location}
              onChange={(location) => updateDraft({ location })}
            />
          </SightingForm>
        </ScreenScrollView>
      </View>
      <ScreenFooter>
        <View style={styles.actions}>
          <ActionButton
            label={t("common.save")}
            blockedReason={blockedReason}
            onPress={saveSighting}
            style={styles.saveButton}
          />{" "}
          <IconButton
            icon={FilmStripIcon}
            weight="fill"
            size={28}
            color={FIXED_COLORS.accentOnDark}
            label={t("negatives.keep")}
            onPress={keepNegative}
            style={styles.keepButton}
          />
        </View>
      </ScreenFooter>
      {isConfirming && (
        <ConfirmSheet
          title={t("negatives.closeTitle")}
          message={t("negatives.closeMessage")}
          actions={[
            { icon: FilmStripIcon, label: t("negatives.keep"), onPress: keepNegative },
            { variant: "danger", label: t("negatives.discard"), onPress: discardNegative },
          ]}
          onClose={cancelClose}
        />
      )}
    </>
  );
}

export function NegativeFormScreen({ route }: StackScreenProps<"NegativeForm">): ReactNode {
  const { t } = useTranslation();
  const { negativeId, isNewShot } = route.params;
  const query = useGetNegativeQuery(negativeId);
  return (
    <Screen title={t("negatives.formTitle")} dismissIcon="close">
      <QueryView query={query}>
        {(negative) => <NegativeForm key={negative.id} negative={negative} isNewShot={isNewShot} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  photo: { aspectRatio: 2.6, borderRadius: RADIUS.card },
  actions: { flexDirection: "row", gap: 12 },
  saveButton: { flex: 1 },
  // It floats over the footer's edge, where it hides no row and stays above the keyboard.
  keepButton: {
    width: 58,
    height: 58,
    marginTop: -24,
    borderWidth: 1,
    borderColor: FIXED_COLORS.darkOutline,
    backgroundColor: FIXED_COLORS.darkSurface,
    boxShadow: SHADOWS.floating,
  },
});
