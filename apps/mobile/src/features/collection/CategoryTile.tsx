import type { CategoryOverview } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { DottedTile } from "../../ui/DottedTile";
import { PressTarget } from "../../ui/PressTarget";
import { StickerImage } from "../../ui/StickerImage";
import { useTheme } from "../../ui/theme";
import { GRID_CELL_PADDING } from "../../ui/tokens";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { getCategoryAppearance } from "../categories/categoryAppearance";

/** With `isCompact` the tile is shorter and has no progress line. */
export function CategoryTile({
  overview,
  isCompact,
}: {
  overview: CategoryOverview;
  isCompact: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatNumber } = useFormatter();
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { CategoryIcon, hue } = getCategoryAppearance(overview);
  const { foreground } = useTheme().getTileColors(hue);
  const {
    id: categoryId,
    mode,
    cover,
    sightingCount,
    profileCount,
    filledCount,
    optionCount,
  } = overview;
  const name = formatName(overview);

  function formatProgress(): string {
    if (mode === "box") return t("collection.setProgress", { filledCount, optionCount });
    return profileCount === 0
      ? t("collection.noProfiles")
      : t("collection.profileCount", { count: profileCount });
  }

  return (
    <PressTarget
      label={t("common.labelAndValue", {
        label: name,
        value: t("common.sightingCount", { count: sightingCount }),
      })}
      onPress={() =>
        navigation.navigate(mode === "bond" ? "ProfileList" : "BoxCompletion", { categoryId })
      }
      style={[styles.cell, isLargeText && styles.fullWidthCell]}
    >
      <DottedTile hue={hue} style={[styles.tile, isCompact && styles.compactTile]}>
        {cover ? (
          <StickerImage photo={cover} style={styles.sticker} />
        ) : (
          <View style={styles.icon}>
            <CategoryIcon size={60} weight="duotone" color={foreground} />
          </View>
        )}
        <View>
          <AppText variant="title" numberOfLines={1}>
            {name}
          </AppText>
          {!isCompact && (
            <AppText variant="caption" color="secondaryText">
              {formatProgress()}
            </AppText>
          )}
        </View>
        <AppText variant={sightingCount < 1000 ? "display" : "title"} style={{ color: foreground }}>
          {formatNumber(sightingCount)}
        </AppText>
      </DottedTile>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  cell: { width: "50%", padding: GRID_CELL_PADDING },
  fullWidthCell: { width: "100%" },
  tile: {
    minHeight: 160,
    justifyContent: "space-between",
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 6,
  },
  compactTile: { minHeight: 110 },
  sticker: {
    position: "absolute",
    right: 4,
    bottom: 2,
    width: "58%",
    minWidth: 88,
    maxWidth: 118,
    aspectRatio: 1,
  },
  icon: { position: "absolute", right: 12, bottom: 10 },
});
