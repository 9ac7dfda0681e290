import { getContrastRatio, MIN_CONTRAST_RATIO } from "@oftmet/color";
import type { ThemeSettings } from "@oftmet/domain";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseGuard } from "../../navigation/useCloseGuard";
import { useUpdateThemeSettingsMutation } from "../../store/settingsEndpoints";
import { ActionButton } from "../../ui/ActionButton";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { DiscardSheet } from "../../ui/DiscardSheet";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { useTheme } from "../../ui/theme";
import { ContrastStatus } from "./ContrastStatus";
import { formatContrastRatio } from "./formatContrastRatio";

/** Checks, saves or discards `draft`. It must be inside the `ThemeProvider` that previews `draft`. */
export function ThemeEditorFooter({
  draft: { track, slots, activeSlot },
  hasChanges,
}: {
  draft: ThemeSettings;
  hasChanges: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const [updateThemeSettings] = useUpdateThemeSettingsMutation();
  // Always enabled, because enabling it at the first change would render the navigator mid-drag.
  const closeGuard = useCloseGuard(true);
  const [isConfirmingLowContrast, setIsConfirmingLowContrast] = useState(false);
  const contrastRatio = getContrastRatio(palette.accent, palette.textOnAccent);
  const isReadable = contrastRatio >= MIN_CONTRAST_RATIO;

  useEffect(() => {
    if (closeGuard.isConfirming && !hasChanges) closeGuard.leaveScreen();
  }, [closeGuard, hasChanges]);

  async function saveDraft(): Promise<void> {
    const { error } = await updateThemeSettings({ track, slots, activeSlot });
    setIsConfirmingLowContrast(false);
    if (!error) closeGuard.leaveScreen();
  }

  async function submitDraft(): Promise<void> {
    closeGuard.cancelClose();
    if (isReadable) await saveDraft();
    else setIsConfirmingLowContrast(true);
  }

  return (
    <ScreenFooter>
      <ContrastStatus contrastRatio={contrastRatio} />
      <ActionButton
        label={t("theme.apply")}
        variant={isReadable ? "primary" : "danger"}
        onPress={submitDraft}
      />
      {isConfirmingLowContrast && (
        <ConfirmSheet
          title={t("theme.lowContrastTitle")}
          message={t(`theme.lowContrastMessages.${track}`, {
            ratio: formatContrastRatio(contrastRatio),
            minRatio: MIN_CONTRAST_RATIO,
          })}
          actions={[{ label: t("theme.applyAnyway"), variant: "danger", onPress: saveDraft }]}
          onClose={() => setIsConfirmingLowContrast(false)}
        />
      )}
      {closeGuard.isConfirming && hasChanges && (
        <DiscardSheet
          title={t("theme.discardTitle")}
          message={t("theme.discardMessage")}
          discardLabel={t("theme.discard")}
          saveAction={{ label: t("common.save"), onPress: submitDraft }}
          onDiscard={() => closeGuard.leaveScreen()}
          onClose={closeGuard.cancelClose}
        />
      )}
    </ScreenFooter>
  );
}
