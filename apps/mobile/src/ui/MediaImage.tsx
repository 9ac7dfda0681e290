import { Image } from "expo-image";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useDevice } from "../services/DeviceContext";
import { AppText } from "./AppText";
import { createThemedStyles, useTheme } from "./theme";

interface MediaImageProps {
  /** Relative to the document directory, as rows hold it. */
  path: string;
  contentFit?: "cover" | "contain";
  /** False decodes the picture at full size, for zooming. */
  allowDownscaling?: boolean;
  /** True where the placeholder has room to say that the photo is missing. */
  hasCaption?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Above the center, where a portrait photo usually has its subject's head. */
const CROP_POSITION = { top: "30%", left: "50%" };

/** A stored picture, or a placeholder when its file is missing. */
export function MediaImage({
  path,
  contentFit = "cover",
  allowDownscaling = true,
  hasCaption = false,
  style,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { resolveMediaUri } = useDevice();
  // Holds the path, not a flag, because list cells are recycled.
  const [missingPath, setMissingPath] = useState<string | null>(null);

  if (missingPath === path) {
    return (
      <View
        accessible
        role="img"
        aria-label={t("common.photoMissing")}
        style={[styles.placeholder, style]}
      >
        <ImageBrokenIcon size={28} weight="duotone" color={palette.secondaryText} />
        {hasCaption && (
          <AppText variant="caption" color="secondaryText">
            {t("common.photoMissing")}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri: resolveMediaUri(path) }}
        recyclingKey={path}
        cachePolicy="memory"
        contentFit={contentFit}
        contentPosition={contentFit === "cover" ? CROP_POSITION : "center"}
        allowDownscaling={allowDownscaling}
        onError={() => setMissingPath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { overflow: "hidden" },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    backgroundColor: palette.highlight,
  },
}));
