import type { SightingDetail } from "@oftmet/use-cases";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../../i18n/useFormatter";
import { AppText } from "../../../ui/AppText";
import { DottedTile } from "../../../ui/DottedTile";
import { getNameVariant } from "../../../ui/getNameVariant";
import { IconSticker } from "../../../ui/IconSticker";
import { Seal } from "../../../ui/Seal";
import { FIXED_COLORS, RADIUS } from "../../../ui/tokens";
import { getCategoryAppearance } from "../../categories/categoryAppearance";
import { formatSightingTitle } from "../formatSightingTitle";
import { PhotoButton } from "../PhotoButton";

/** The photo, title, time and unlocks of a sighting. */
export function SightingHero({
  detail: { summary, photo },
}: {
  detail: SightingDetail;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { CategoryIcon, hue } = getCategoryAppearance(summary.category);
  const title = formatSightingTitle(summary, formatter);
  return (
    <>
      {photo ? (
        <PhotoButton path={photo.fileUri} style={styles.photo} />
      ) : (
        <DottedTile hue={hue} style={styles.placeholder}>
          <IconSticker icon={CategoryIcon} hue={hue} size={88} />
          <AppText variant="caption">{t("sightings.noPhoto")}</AppText>
        </DottedTile>
      )}
      <View>
        <AppText role="heading" variant={getNameVariant(title)}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t("common.detailPair", {
            first: formatter.formatDayHeading(summary.takenAt),
            second: formatter.formatTime(summary.takenAt),
          })}
        </AppText>
        {summary.unlocks.length > 0 && (
          <View style={styles.unlocks}>
            {summary.unlocks.map((unlock, index) => (
              <View key={index} style={styles.unlock}>
                <Seal icon={StarIcon} size={22} />
                <AppText variant="strongCaption" style={styles.unlockName}>
                  {formatter.formatName(unlock)}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: RADIUS.hero },
  placeholder: { alignItems: "center", gap: 12, padding: 28, borderRadius: RADIUS.hero },
  unlocks: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 10 },
  unlock: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 4,
    paddingRight: 12,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.sealBackground,
  },
  unlockName: { flexShrink: 1, color: FIXED_COLORS.textOnSeal },
});
