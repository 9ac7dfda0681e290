import { containsChinese } from "@oftmet/domain";
import { type ReactNode, use } from "react";
import { Text, type TextProps } from "react-native";
import { MaxFontScaleContext } from "./MaxFontScaleContext";
import { useTheme } from "./theme";
import { CHINESE_SERIF_FAMILY, TEXT_VARIANTS } from "./tokens";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: "text" | "secondaryText" | "accentText" | "dangerText" | "textOnAccent";
  isCentered?: boolean;
}

/** Display text grows less than body text, as in the type scales of iOS and Android. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const { palette } = useTheme();
  const maxFontScale =
    use(MaxFontScaleContext) ?? (variant === "display" ? MAX_DISPLAY_FONT_SCALE : undefined);
  const variantStyle = TEXT_VARIANTS[variant];
  const usesChineseSerif =
    variantStyle.fontFamily === TEXT_VARIANTS.title.fontFamily &&
    typeof children === "string" &&
    containsChinese(children);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        variantStyle,
        { color: palette[color] },
        usesChineseSerif && { fontFamily: CHINESE_SERIF_FAMILY },
        isCentered && { textAlign: "center" },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
