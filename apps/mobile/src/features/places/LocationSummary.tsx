import type { TFunction } from "i18next";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { DottedTile } from "../../ui/DottedTile";
import { useTheme } from "../../ui/theme";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { MiniMap } from "./MiniMap";
import type { DraftPlace } from "./useDraftPlace";

function describePlace(draftPlace: DraftPlace, t: TFunction): { title: string; detail: string } {
  switch (draftPlace.status) {
    case "loading":
      return { title: t("common.loading"), detail: "" };
    case "locating":
      return { title: t("places.locatingTitle"), detail: t("places.locatingMessage") };
    case "denied":
      return { title: t("places.deniedTitle"), detail: t("places.deniedMessage") };
    case "missing":
    case "removed":
      return { title: t("places.missingTitle"), detail: t("places.missingMessage") };
    case "located": {
      const { name, district } = draftPlace.place;
      if (name) return { title: name, detail: district };
      if (draftPlace.isLookingUp) return { title: t("places.lookingUp"), detail: district };
      return { title: t("places.unnamed"), detail: district || t("places.namePending") };
    }
  }
}

function LocationPicture({ draftPlace }: { draftPlace: DraftPlace }): ReactNode {
  const { palette } = useTheme();
  return draftPlace.status === "located" ? (
    <MiniMap coordinates={draftPlace.place} style={styles.picture} />
  ) : (
    <DottedTile aria-hidden style={[styles.picture, styles.placeholder]}>
      {draftPlace.status === "locating" ? (
        <ActivityIndicator color={palette.accentText} />
      ) : (
        <MapPinIcon size={30} weight="duotone" color={palette.secondaryText} />
      )}
    </DottedTile>
  );
}

/** The visible part of the location card. `children` are its actions. */
export function LocationSummary({
  draftPlace,
  children,
}: {
  draftPlace: DraftPlace;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { title, detail } = describePlace(draftPlace, t);
  return (
    <Card style={styles.card}>
      {!isLargeText && <LocationPicture draftPlace={draftPlace} />}
      <View style={styles.body}>
        <AppText variant="name" numberOfLines={3}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
        {draftPlace.status === "located" && draftPlace.isApproximate && (
          <AppText variant="strongCaption" color="secondaryText">
            {t("places.approximate")}
          </AppText>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 100, flexDirection: "row" },
  picture: { width: "28%" },
  placeholder: { alignItems: "center", justifyContent: "center", borderRadius: 0 },
  body: { flex: 1, justifyContent: "center", paddingTop: 12, paddingHorizontal: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 16 },
});
