import { SHARE_TEMPLATES } from "@oftmet/domain";
import type { CardTemplateName } from "@oftmet/graphics/cards";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../ui/AppText";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles } from "../../ui/theme";
import { CARD_ASPECT_RATIO } from "./CardView";
import type { PreviewCards } from "./useRenderedCards";

interface TemplatePickerProps {
  cards: PreviewCards;
  selectedName: CardTemplateName;
  onSelect: (templateName: CardTemplateName) => void;
}

export function TemplatePicker({ cards, selectedName, onSelect }: TemplatePickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <AppText variant="name" isCentered>
        {t(`sharing.templates.${selectedName}`)}
      </AppText>
      <View role="radiogroup" aria-label={t("sharing.templateChoice")} style={styles.row}>
        {SHARE_TEMPLATES.map((name) => (
          <PressTarget
            key={name}
            role="radio"
            label={t(`sharing.templates.${name}`)}
            aria-checked={name === selectedName}
            onPress={() => onSelect(name)}
            style={[styles.option, name === selectedName && styles.selectedOption]}
          >
            <Image source={cards[name]?.imageUri} cachePolicy="none" style={styles.thumbnail} />
          </PressTarget>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  picker: { gap: 8 },
  row: { flexDirection: "row", justifyContent: "center", gap: 4 },
  option: {
    flex: 1,
    maxWidth: 52,
    padding: 2,
    borderWidth: 2,
    borderColor: palette.background,
    borderRadius: 10,
  },
  selectedOption: { borderColor: palette.accentText },
  thumbnail: {
    width: "100%",
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 6,
    backgroundColor: palette.highlight,
  },
}));
