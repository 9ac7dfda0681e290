import type { Photo } from "@oftmet/domain";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { DottedTile } from "../../ui/DottedTile";
import { StickerImage } from "../../ui/StickerImage";
import { useTheme } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { formatCutoutState } from "./formatCutoutState";

interface StickerPreviewProps {
  photo: Photo;
  name: string;
  hue: number;
}

/** The sticker on a tile that fills the free height, with the state of an unfinished cutout. */
export function StickerPreview({ photo, name, hue }: StickerPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <DottedTile hue={hue} style={styles.tile}>
      <View
        accessible
        role="img"
        aria-label={t("stickers.imageLabel", { name })}
        style={styles.image}
      >
        <StickerImage photo={{ ...photo, thumbnailUri: photo.fileUri }} style={styles.image} />
      </View>
      {photo.cutoutState !== "done" && (
        <Card aria-live="polite" style={styles.status}>
          {photo.cutoutState === "pending" ? (
            <ActivityIndicator color={palette.accentText} />
          ) : (
            <InfoIcon size={20} weight="duotone" color={palette.accentText} />
          )}
          <AppText variant="caption" style={styles.statusText}>
            {formatCutoutState(photo, t)}
          </AppText>
        </Card>
      )}
    </DottedTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 4, padding: 16, borderRadius: RADIUS.hero },
  image: { flexGrow: 1, minHeight: 130 },
  status: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  statusText: { flexShrink: 1 },
});
