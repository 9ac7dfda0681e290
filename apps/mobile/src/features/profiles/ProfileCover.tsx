import type { ProfileSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { DottedTile } from "../../ui/DottedTile";
import { getStableHue } from "../../ui/stableVariation";
import { StickerImage } from "../../ui/StickerImage";
import { useTheme } from "../../ui/theme";
import { getCategoryAppearance } from "../categories/categoryAppearance";

interface ProfileCoverProps {
  profile: Pick<ProfileSummary, "id" | "cover">;
  category: { id: string; icon: string };
  style: StyleProp<ViewStyle>;
}

export function ProfileCover({ profile, category, style }: ProfileCoverProps): ReactNode {
  const hue = getStableHue(profile.id);
  const { foreground } = useTheme().getTileColors(hue);
  const { CategoryIcon } = getCategoryAppearance(category);
  return (
    <DottedTile hue={hue} style={[styles.tile, style]}>
      {profile.cover ? (
        <StickerImage photo={profile.cover} style={styles.sticker} />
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
