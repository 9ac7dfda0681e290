import type { Photo } from "@oftmet/domain";
import type { SightingSummary } from "@oftmet/use-cases";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { StackScreenProps } from "../../navigation/routes";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { getNameVariant } from "../../ui/getNameVariant";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { getStableHue } from "../../ui/stableVariation";
import { getCategoryAppearance } from "../categories/categoryAppearance";
import { formatSightingTitle } from "../sightings/formatSightingTitle";
import { useGetSightingDetailQuery } from "../sightings/sightingEndpoints";
import { NoPhotoView } from "./NoPhotoView";
import { StickerExportButton } from "./StickerExportButton";
import { StickerPreview } from "./StickerPreview";
import { useCutoutRetry } from "./useCutoutRetry";

function StickerDetails({ photo, summary }: { photo: Photo; summary: SightingSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { requestRetry, confirmSheet } = useCutoutRetry(photo);
  const name = formatSightingTitle(summary, formatter);
  const hue = summary.profile
    ? getStableHue(summary.profile.id)
    : getCategoryAppearance(summary.category).hue;

  return (
    <ScreenScrollView>
      <StickerPreview photo={photo} name={name} hue={hue} />
      <View>
        <AppText variant={getNameVariant(name)} isCentered>
          {name}
        </AppText>
        <AppText variant="detail" color="secondaryText" isCentered>
          {formatter.formatDate(summary.takenAt, "long")}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ActionButton
          variant="secondary"
          icon={ArrowsClockwiseIcon}
          label={t("stickers.retry")}
          blockedReason={photo.cutoutState === "pending" ? t("stickers.retryBlocked") : null}
          onPress={requestRetry}
          style={styles.action}
        />
        <ActionButton
          variant="secondary"
          icon={ScissorsIcon}
          label={t("stickers.editor.title")}
          onPress={() => navigation.navigate("MaskEditor", { sightingId: summary.id })}
          style={styles.action}
        />
      </View>
      {confirmSheet}
    </ScreenScrollView>
  );
}

export function StickerScreen({ navigation, route }: StackScreenProps<"Sticker">): ReactNode {
  const { t } = useTranslation();
  const { sightingId } = route.params;
  const query = useGetSightingDetailQuery(sightingId);
  const photo = query.data?.photo;

  return (
    <Screen
      title={t("stickers.title")}
      actions={photo && <StickerExportButton stickerUri={photo.stickerUri} />}
    >
      <QueryView query={query}>
        {({ summary }) => (
          <>
            {photo ? <StickerDetails photo={photo} summary={summary} /> : <NoPhotoView />}
            <ScreenFooter>
              <ActionButton
                icon={ExportIcon}
                iconWeight="bold"
                label={t("common.share")}
                onPress={() => navigation.navigate("Share", { sightingId })}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", paddingHorizontal: 4 },
});
