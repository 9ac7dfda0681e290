import type { Icon } from "phosphor-react-native";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "./AppText";
import { type PressHandler, PressTarget } from "./PressTarget";
import { rowStyles } from "./rowStyles";
import { useTheme } from "./theme";
import { useIsLargeText } from "./useIsLargeText";

interface ListRowProps {
  label: string;
  onPress: PressHandler;
  icon?: Icon;
  /** Custom content before the label. */
  leading?: ReactNode;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

/** A row that opens a screen or a sheet. With large text its value goes below the label. */
export function ListRow({
  label,
  onPress,
  icon: RowIcon,
  leading,
  description,
  value,
  isDestructive,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <AppText
      variant="detail"
      color="secondaryText"
      numberOfLines={2}
      style={!isLargeText && rowStyles.value}
    >
      {value}
    </AppText>
  ) : null;

  return (
    <PressTarget
      label={value ? t("common.labelAndValue", { label, value }) : label}
      accessibilityHint={description}
      onPress={onPress}
      style={rowStyles.row}
    >
      {RowIcon && !isLargeText && (
        <RowIcon
          size={22}
          weight="duotone"
          color={isDestructive ? palette.dangerText : palette.accentText}
        />
      )}
      {leading}
      <View style={rowStyles.label}>
        <AppText color={isDestructive ? "dangerText" : "text"}>{label}</AppText>
        {isLargeText && valueText}
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {!isLargeText && valueText}
      <CaretRightIcon size={16} color={palette.secondaryText} />
    </PressTarget>
  );
}
