import { useIsFocused } from "@react-navigation/native";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { MIN_TARGET_SIZE, RADIUS, SHADOWS } from "../../ui/tokens";
import { useHardwareBackPress } from "../../ui/useHardwareBackPress";
import { SightingPages } from "./SightingPages";
import type { PagerContent } from "./usePagerContent";

interface PlacePagerProps {
  content: PagerContent;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Pages through the sightings of one place, newest first. */
export function PlacePager({ content, onIndexChange, onClose }: PlacePagerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const { palette } = useTheme();
  const { place, index } = content;
  const lastIndex = place.sightingCount - 1;
  const isFocused = useIsFocused();

  useHardwareBackPress(isFocused, onClose);

  return (
    <View onAccessibilityEscape={onClose} style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.names}>
            <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {formatPlaceName(place)}
            </AppText>
            {place.district ? (
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {place.district}
              </AppText>
            ) : null}
          </View>
          {lastIndex > 0 && (
            <>
              <IconButton
                isRepeatable
                icon={CaretLeftIcon}
                size={18}
                weight={index > 0 ? "bold" : "regular"}
                color={index > 0 ? palette.accentText : palette.secondaryText}
                label={t("map.newer")}
                onPress={() => onIndexChange(Math.max(0, index - 1))}
              />
              <AppText
                aria-live="polite"
                variant="detail"
                color="secondaryText"
                maxFontSizeMultiplier={1.2}
                style={styles.position}
              >
                {t("map.pagePosition", { position: index + 1, total: place.sightingCount })}
              </AppText>
              <IconButton
                isRepeatable
                icon={CaretRightIcon}
                size={18}
                weight={index < lastIndex ? "bold" : "regular"}
                color={index < lastIndex ? palette.accentText : palette.secondaryText}
                label={t("map.older")}
                onPress={() => onIndexChange(Math.min(lastIndex, index + 1))}
              />
            </>
          )}
        </View>
        <SightingPages content={content} onIndexChange={onIndexChange} />
      </Card>
      <PressTarget label={t("common.close")} onPress={onClose} style={styles.closeTarget}>
        <View style={styles.closeDisc}>
          <XIcon size={14} weight="bold" color={palette.secondaryText} />
        </View>
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The padding holds the close button, since Android ignores touches outside a parent.
  container: {
    marginTop: -22,
    marginRight: -14,
    paddingTop: 22,
    paddingRight: 14,
    pointerEvents: "box-none",
  },
  card: { paddingTop: 12, paddingBottom: 8, boxShadow: SHADOWS.floating },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 14, paddingBottom: 4 },
  names: { flex: 1 },
  position: { marginHorizontal: -8, fontVariant: ["tabular-nums"], pointerEvents: "none" },
  closeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  closeDisc: {
    padding: 6,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
}));
