import type { PhotoPreview } from "@oftmet/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MediaImage } from "../../ui/MediaImage";
import { useTheme } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { getCategoryAppearance } from "../categories/categoryAppearance";

interface ThumbnailProps {
  photo: PhotoPreview | null;
  /** Its icon stands in when `photo` is null. */
  category: { id: string; icon: string };
  size: number;
  isRound?: boolean;
}

export function Thumbnail({ photo, category, size, isRound }: ThumbnailProps): ReactNode {
  const { CategoryIcon, hue } = getCategoryAppearance(category);
  const { background, foreground } = useTheme().getTileColors(hue);
  const frame = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.round : RADIUS.control,
  };

  if (photo) return <MediaImage path={photo.thumbnailUri} style={frame} />;
  return (
    <View
      style={[
        frame,
        { alignItems: "center", justifyContent: "center", backgroundColor: background },
      ]}
    >
      <CategoryIcon size={size / 2} weight="duotone" color={foreground} />
    </View>
  );
}
