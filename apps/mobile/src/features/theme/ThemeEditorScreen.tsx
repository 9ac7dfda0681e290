import { type ColorSlot, getActiveSlot, getPresetSlot, type ThemeSettings } from "@oftmet/domain";
import { isEqual } from "es-toolkit";
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useGetThemeSettingsQuery } from "../../store/settingsEndpoints";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TextButton } from "../../ui/TextButton";
import { ThemeProvider } from "../../ui/theme";
import { ThemedStatusBar } from "../../ui/ThemedStatusBar";
import { SlotGrid } from "./SlotGrid";
import { SlotSliders } from "./SlotSliders";
import { ThemeEditorFooter } from "./ThemeEditorFooter";
import { ThemePreviewCard } from "./ThemePreviewCard";
import { updateActiveSlot } from "./updateActiveSlot";

/** The draft is local state under a nested `ThemeProvider`, so an edit renders only this screen. */
function ThemeEditor({ savedSettings }: { savedSettings: ThemeSettings }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(savedSettings);
  const slot = getActiveSlot(draft);
  const presetSlot = getPresetSlot(draft.track, draft.activeSlot);

  function editSlot(changes: Partial<ColorSlot>): void {
    setDraft((current) => updateActiveSlot(current, changes));
  }

  const resetButton = !isEqual(slot, presetSlot) && (
    <TextButton
      label={t("theme.reset")}
      onPress={() => editSlot(presetSlot)}
      style={styles.resetButton}
    />
  );

  return (
    <ThemeProvider track={draft.track} slot={slot}>
      <ThemedStatusBar />
      <Screen title={t("theme.title")} actions={resetButton}>
        <ScreenScrollView>
          <SegmentedControl
            segments={[
              { value: "A", label: t("theme.tracks.A"), icon: SunIcon },
              { value: "B", label: t("theme.tracks.B"), icon: MoonStarsIcon },
            ]}
            selectedValue={draft.track}
            onSelect={(track) => setDraft((current) => ({ ...current, track }))}
          />
          <ThemePreviewCard />
          <SlotGrid
            track={draft.track}
            slots={draft.slots[draft.track]}
            selectedIndex={draft.activeSlot}
            onSelect={(activeSlot) => setDraft((current) => ({ ...current, activeSlot }))}
          />
          <SlotSliders slot={slot} onChange={editSlot} />
        </ScreenScrollView>
        <ThemeEditorFooter draft={draft} hasChanges={!isEqual(draft, savedSettings)} />
      </Screen>
    </ThemeProvider>
  );
}

export function ThemeEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetThemeSettingsQuery();
  if (query.data) return <ThemeEditor savedSettings={query.data} />;
  return (
    <Screen title={t("theme.title")}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ resetButton: { paddingHorizontal: 10 } });
