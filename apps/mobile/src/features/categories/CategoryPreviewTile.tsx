import type { Category } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { DottedTile } from "../../ui/DottedTile";
import { getNameVariant } from "../../ui/getNameVariant";
import { IconSticker } from "../../ui/IconSticker";
import { getCategoryAppearance } from "./categoryAppearance";

/** An unsaved category has no `id`, and therefore no hue yet. */
type PreviewedCategory = Pick<Category, "nameEn" | "nameZh" | "icon" | "mode"> & { id?: string };

export function CategoryPreviewTile({ category }: { category: PreviewedCategory }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { id, icon, mode } = category;
  const appearance = getCategoryAppearance({ id: id ?? "", icon });
  const hue = id === undefined ? undefined : appearance.hue;
  const names = { nameEn: category.nameEn.trim(), nameZh: category.nameZh.trim() };
  const name = formatName(names);
  const otherName = Object.values(names).find((text) => text !== name);
  const modeName = t(`categories.modes.${mode}.name`);
  return (
    <DottedTile hue={hue} style={styles.tile}>
      <View style={styles.text}>
        <AppText
          variant={getNameVariant(name)}
          color={name ? "text" : "secondaryText"}
          numberOfLines={3}
        >
          {name || t("categories.unnamed")}
        </AppText>
        <AppText variant="detail" color="secondaryText" numberOfLines={2}>
          {otherName ? t("common.detailPair", { first: otherName, second: modeName }) : modeName}
        </AppText>
      </View>
      <IconSticker icon={appearance.CategoryIcon} hue={hue} size={80} style={styles.sticker} />
    </DottedTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", alignItems: "center", gap: 12, padding: 16 },
  text: { flex: 1 },
  sticker: { transform: [{ rotate: "6deg" }] },
});
