import type { Category } from "@oftmet/domain";
import type { BoxSlot } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatCompactDate } from "../../i18n/formatCompactDate";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { DottedTile } from "../../ui/DottedTile";
import { PressTarget } from "../../ui/PressTarget";
import { StickerImage } from "../../ui/StickerImage";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { GRID_CELL_PADDING, RADIUS } from "../../ui/tokens";
import { getCategoryAppearance } from "../categories/categoryAppearance";
import { useGetOptionCoverQuery } from "./collectionEndpoints";

interface BoxSlotCellProps {
  category: Category;
  slot: BoxSlot;
  index: number;
  onPress: () => void;
}

export function BoxSlotCell({ category, slot, index, onPress }: BoxSlotCellProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette, getTileColors } = useTheme();
  const formatter = useFormatter();
  const label = formatter.formatOption(slot);
  const firstSeenDate =
    slot.firstSeenAt === null ? null : formatCompactDate(slot.firstSeenAt, formatter);
  const { CategoryIcon, hue } = getCategoryAppearance(category);
  const isFilled = slot.sightingCount > 0;
  const { currentData: cover } = useGetOptionCoverQuery(slot.optionId, { skip: !isFilled });
  const ordinal = (
    <AppText
      variant="footnote"
      color="secondaryText"
      maxFontSizeMultiplier={1.3}
      style={[styles.ordinal, isFilled && { backgroundColor: getTileColors(hue).background }]}
    >
      {String(index + 1).padStart(2, "0")}
    </AppText>
  );

  return (
    <PressTarget
      label={
        isFilled
          ? t("common.labelAndValue", {
              label,
              value: t("common.sightingCount", { count: slot.sightingCount }),
            })
          : t("collection.emptySlot", { label })
      }
      accessibilityHint={
        firstSeenDate === null ? undefined : t("collection.firstSeen", { date: firstSeenDate })
      }
      onPress={onPress}
      style={styles.cell}
    >
      {isFilled ? (
        <DottedTile hue={hue} style={styles.slot}>
          {cover && <StickerImage photo={cover} style={styles.sticker} />}
          {cover === null && (
            <CategoryIcon size={52} weight="duotone" color={getTileColors(hue).foreground} />
          )}
          {ordinal}
          <View style={styles.countBadge}>
            <AppText variant="badge" maxFontSizeMultiplier={1.3}>
              {t("collection.slotCount", { sightingCount: slot.sightingCount })}
            </AppText>
          </View>
        </DottedTile>
      ) : (
        <View style={[styles.slot, styles.emptySlot]}>
          {ordinal}
          <CategoryIcon size={40} weight="fill" color={palette.border} />
        </View>
      )}
      <AppText
        variant={isFilled ? "smallName" : "note"}
        color={isFilled ? "text" : "secondaryText"}
        numberOfLines={label.includes(" ") ? 2 : 1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        isCentered
      >
        {label}
      </AppText>
      {firstSeenDate !== null && (
        <AppText variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.3} isCentered>
          {firstSeenDate}
        </AppText>
      )}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { padding: GRID_CELL_PADDING },
  slot: { aspectRatio: 1, alignItems: "center", justifyContent: "center", marginBottom: 4 },
  emptySlot: {
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: palette.border,
    borderRadius: RADIUS.card,
  },
  ordinal: { position: "absolute", top: 4, left: 5, paddingHorizontal: 3, borderRadius: 8 },
  countBadge: {
    position: "absolute",
    right: 5,
    bottom: 5,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
  sticker: { width: "86%", height: "86%", marginTop: 8 },
}));
