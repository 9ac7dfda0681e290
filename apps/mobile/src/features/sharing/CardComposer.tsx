import type { Preferences } from "@oftmet/domain";
import type { CardFonts } from "@oftmet/graphics/cards";
import type { PhotoFiles, ShareableSighting } from "@oftmet/use-cases";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useUpdatePreferencesMutation } from "../../store/settingsEndpoints";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { useScreenLayout } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { CardPager } from "./CardPager";
import { createCardModel } from "./createCardModel";
import { useCardExport } from "./useCardExport";
import { useRenderedCards } from "./useRenderedCards";

type CardOptions = Pick<Preferences, "shareTemplate" | "isDistrictHidden">;

export interface CardComposerProps {
  sighting: ShareableSighting;
  files: PhotoFiles;
  fonts: CardFonts;
  initialOptions: CardOptions;
}

/** The height of all that is under the card, at the default text size. Larger text scrolls. */
const CONTROLS_HEIGHT = 304;
const MIN_CARD_HEIGHT = 224;

export function CardComposer({
  sighting,
  files,
  fonts,
  initialOptions,
}: CardComposerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { topInset, bottomInset } = useScreenLayout();
  const availableHeight = useWindowDimensions().height - topInset - bottomInset - CONTROLS_HEIGHT;
  const [updatePreferences] = useUpdatePreferencesMutation();
  const [{ shareTemplate, isDistrictHidden }, setOptions] = useState(initialOptions);

  const model = useMemo(
    () => createCardModel(sighting, { t, formatter, fonts, isDistrictHidden }),
    [sighting, t, formatter, fonts, isDistrictHidden],
  );
  const { previewCards, getCurrentCard } = useRenderedCards(fonts, files, model, shareTemplate);
  const { captureTarget, isCapturing, shareCard } = useCardExport();

  function updateOptions(changes: Partial<CardOptions>): void {
    setOptions((options) => ({ ...options, ...changes }));
    void updatePreferences(changes);
  }

  return (
    <>
      {captureTarget}
      <ScreenScrollView>
        <CardPager
          cards={previewCards}
          title={model.title}
          maxCardHeight={Math.max(MIN_CARD_HEIGHT, availableHeight)}
          selectedName={shareTemplate}
          onSelect={(name) => updateOptions({ shareTemplate: name })}
        />
        <View style={styles.details}>
          {sighting.photo && !files.photo && (
            <AppText variant="caption" color="dangerText" isCentered>
              {t("sharing.photoMissing")}
            </AppText>
          )}
          {sighting.district !== null && (
            <Card>
              <ChoiceRow
                role="checkbox"
                label={t("sharing.showDistrict", { district: sighting.district })}
                isChecked={!isDistrictHidden}
                onPress={() => updateOptions({ isDistrictHidden: !isDistrictHidden })}
              />
            </Card>
          )}
          <AppText variant="caption" color="secondaryText" isCentered>
            {t(model.district ? "sharing.privacyWithDistrict" : "sharing.privacyWithoutDistrict")}
          </AppText>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton
          icon={ExportIcon}
          iconWeight="bold"
          label={t(isCapturing ? "sharing.preparingCard" : "sharing.shareCard")}
          onPress={async () => shareCard(getCurrentCard(shareTemplate))}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: 8, marginTop: -4 } });
