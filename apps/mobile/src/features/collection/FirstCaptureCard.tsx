import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconSticker } from "../../ui/IconSticker";
import { CaptureButton } from "../capture/CaptureButton";
import { getCategoryAppearance } from "../categories/categoryAppearance";

const ILLUSTRATIONS = [
  { id: "cat", rotate: "-8deg", translateY: 4 },
  { id: "bird", rotate: "0deg", translateY: -4 },
  { id: "cloud", rotate: "8deg", translateY: 4 },
];

/** The prompt of a journal without sightings. */
export function FirstCaptureCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.illustrations}>
        {ILLUSTRATIONS.map(({ id, rotate, translateY }) => {
          const { CategoryIcon, hue } = getCategoryAppearance({ id, icon: id });
          return (
            <IconSticker
              key={id}
              icon={CategoryIcon}
              hue={hue}
              size={62}
              style={{ marginHorizontal: -4, transform: [{ rotate }, { translateY }] }}
            />
          );
        })}
      </View>
      <AppText variant="title" isCentered maxFontSizeMultiplier={1.7} style={styles.title}>
        {t("collection.emptyTitle")}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered style={styles.message}>
        {t("collection.emptyMessage")}
      </AppText>
      <CaptureButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  illustrations: { flexDirection: "row", justifyContent: "center", marginTop: 4, marginBottom: 10 },
  title: { fontSize: 22, lineHeight: 30 },
  message: { marginBottom: 14 },
});
