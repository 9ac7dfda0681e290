import { SHARE_TEMPLATES } from "@oftmet/domain";
import type { CardTemplateName } from "@oftmet/graphics/cards";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type NativeScrollEvent, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { RADIUS, SCREEN_PADDING, SHADOWS } from "../../ui/tokens";
import { CARD_ASPECT_RATIO, CardView } from "./CardView";
import { TemplatePicker } from "./TemplatePicker";
import type { PreviewCards } from "./useRenderedCards";

interface CardPagerProps {
  cards: PreviewCards;
  title: string;
  maxCardHeight: number;
  selectedName: CardTemplateName;
  onSelect: (templateName: CardTemplateName) => void;
}

const CARD_GAP = 16;
/** The space on each side of the selected card, in which its neighbors show. */
const MIN_SIDE_INSET = 36;

/** The swipeable previews, above a row of thumbnails that jumps to one. */
export function CardPager({
  cards,
  title,
  maxCardHeight,
  selectedName,
  onSelect,
}: CardPagerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [pagerWidth, setPagerWidth] = useState(useWindowDimensions().width);
  const cardWidth = Math.floor(
    Math.min(pagerWidth - 2 * MIN_SIDE_INSET, maxCardHeight * CARD_ASPECT_RATIO),
  );
  const pageWidth = cardWidth + CARD_GAP;

  function scrollToTemplate(templateName: CardTemplateName): void {
    // An animated scroll would select every template on its way.
    scrollRef.current?.scrollTo({
      x: SHARE_TEMPLATES.indexOf(templateName) * pageWidth,
      animated: false,
    });
  }

  function selectTemplate(templateName: CardTemplateName | undefined): void {
    if (templateName && templateName !== selectedName) onSelect(templateName);
  }

  function selectCenteredTemplate({ contentOffset }: NativeScrollEvent): void {
    selectTemplate(SHARE_TEMPLATES[Math.round(contentOffset.x / pageWidth)]);
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToInterval={pageWidth}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => selectCenteredTemplate(nativeEvent)}
        onLayout={({ nativeEvent }) => setPagerWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => scrollToTemplate(selectedName)}
        style={styles.pager}
        contentContainerStyle={[styles.pages, { paddingHorizontal: (pagerWidth - cardWidth) / 2 }]}
      >
        {SHARE_TEMPLATES.map((name) => (
          <View
            key={name}
            accessible
            role="img"
            aria-label={t("sharing.preview", { template: t(`sharing.templates.${name}`), title })}
            aria-busy={!cards[name]}
            style={[styles.page, { width: cardWidth, height: cardWidth / CARD_ASPECT_RATIO }]}
          >
            <View style={styles.clip}>
              {cards[name] ? (
                <CardView card={cards[name]} width={cardWidth} />
              ) : (
                <ActivityIndicator color={palette.accentText} />
              )}
            </View>
          </View>
        ))}
      </ScrollView>
      <TemplatePicker
        cards={cards}
        selectedName={selectedName}
        onSelect={(name) => {
          selectTemplate(name);
          scrollToTemplate(name);
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pager: { marginHorizontal: -SCREEN_PADDING, marginTop: -SCREEN_PADDING, marginBottom: -16 },
  pages: { gap: CARD_GAP, paddingTop: SCREEN_PADDING, paddingBottom: 28 },
  page: {
    borderRadius: RADIUS.control,
    backgroundColor: palette.highlight,
    boxShadow: SHADOWS.floating,
  },
  clip: { flex: 1, justifyContent: "center", overflow: "hidden", borderRadius: RADIUS.control },
}));
