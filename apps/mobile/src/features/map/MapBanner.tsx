import type { Icon } from "phosphor-react-native";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import type { PressHandler } from "../../ui/PressTarget";
import { TextButton } from "../../ui/TextButton";
import { useTheme } from "../../ui/theme";
import { SHADOWS } from "../../ui/tokens";

interface MapBannerProps {
  icon: Icon;
  title: string;
  message: string;
  action: { label: string; onPress: PressHandler };
  onClose?: () => void;
}

/** Explains a state of the map without blocking it. */
export function MapBanner({
  icon: BannerIcon,
  title,
  message,
  action,
  onClose,
}: MapBannerProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <Card style={[styles.banner, !onClose && styles.withoutButton]}>
      <View style={styles.icon}>
        <BannerIcon size={24} weight="duotone" color={palette.accentText} />
      </View>
      <View style={styles.body}>
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          <AppText variant="name" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
            {message}
          </AppText>
        </View>
        <TextButton {...action} style={styles.action} />
      </View>
      {onClose && (
        <IconButton
          icon={XIcon}
          size={18}
          color={palette.secondaryText}
          label={t("common.close")}
          onPress={onClose}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", boxShadow: SHADOWS.floating },
  withoutButton: { paddingRight: 14 },
  icon: { paddingTop: 12, paddingLeft: 14, paddingRight: 12 },
  body: { flex: 1, paddingTop: 12 },
  text: { gap: 2 },
  action: { alignSelf: "flex-start", alignItems: "flex-start" },
});
