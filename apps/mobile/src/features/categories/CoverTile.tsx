import type { PhotoPreview } from "@oftmet/domain";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { DottedTile } from "../../ui/DottedTile";
import { StickerImage } from "../../ui/StickerImage";
import { useTheme } from "../../ui/theme";
import { getCategoryAppearance } from "./categoryAppearance";

interface CoverTileProps {
  photo: PhotoPreview | null;
  /** Its icon stands in when `photo` is null. */
  category: { id: string; icon: string };
  hue: number;
  style: StyleProp<ViewStyle>;
}

export function CoverTile({ photo, category, hue, style }: CoverTileProps): ReactNode {
  const { foreground } = useTheme().getTileColors(hue);
  const { CategoryIcon } = getCategoryAppearance(category);
  return (
    <DottedTile hue={hue} style={[styles.tile, style]}>
      {photo ? (
        <StickerImage photo={photo} style={styles.sticker} />
      ) : (
        <CategoryIcon size={64} weight="duotone" color={foreground} />
      )}
    </DottedTile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  sticker: { height: "94%", maxWidth: "90%", aspectRatio: 1.2 },
});
