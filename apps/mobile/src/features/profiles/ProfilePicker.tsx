import { type Category, parseOptionalName, type ProfileChoice } from "@oftmet/domain";
import type { ProfileSummary, SuggestionLocation } from "@oftmet/use-cases";
import { skipToken } from "@reduxjs/toolkit/query";
import { compact, uniqBy } from "es-toolkit";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useValidator } from "../../i18n/useValidator";
import { AppText } from "../../ui/AppText";
import { HorizontalScrollRow } from "../../ui/HorizontalScrollRow";
import { LabeledInput } from "../../ui/LabeledInput";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { Thumbnail } from "../sightings/Thumbnail";
import { useGetProfileDetailQuery, useSuggestProfilesQuery } from "./profileEndpoints";
import { ProfileSheet } from "./ProfileSheet";

interface AvatarButtonProps {
  label: string;
  /** Undefined for a button that is not a choice. */
  isChecked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

interface ProfilePickerProps {
  category: Category;
  /** Without it, the profiles are ordered by recency alone. */
  location?: SuggestionLocation;
  value: ProfileChoice;
  onChange: (value: ProfileChoice) => void;
}

const AVATAR_SIZE = 54;

function AvatarButton({ label, isChecked, onPress, children }: AvatarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressTarget
      role={isChecked === undefined ? "button" : "radio"}
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.ring, isChecked && styles.checkedRing]}>
        <View style={styles.avatar}>{children}</View>
      </View>
      <AppText
        variant={isChecked ? "badge" : "footnote"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

/** A row of covers to choose an existing profile or a new one. It never chooses by itself. */
export function ProfilePicker({
  category,
  location,
  value,
  onChange,
}: ProfilePickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const getErrorMessage = useValidator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedId = value.kind === "existing" ? value.profileId : null;
  // A profile that was not chosen from this row goes first, where it is visible without scrolling.
  const [leadingId, setLeadingId] = useState(selectedId);
  const { data: suggestions } = useSuggestProfilesQuery({ categoryId: category.id, location });
  const { currentData: leadingProfile } = useGetProfileDetailQuery(leadingId ?? skipToken);
  const { currentData: selectedProfile } = useGetProfileDetailQuery(selectedId ?? skipToken);
  const profiles = uniqBy(
    compact([leadingProfile, ...(suggestions?.profiles ?? []), selectedProfile]),
    ({ id }) => id,
  ).filter(({ categoryId }) => categoryId === category.id);

  function selectFromSheet({ id }: ProfileSummary): void {
    onChange({ kind: "existing", profileId: id });
    setLeadingId(id);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {t(
          suggestions?.hasNearbyProfiles
            ? "sightingForm.nearbyProfilePrompt"
            : "sightingForm.profilePrompt",
        )}
      </AppText>
      <HorizontalScrollRow key={profiles[0]?.id}>
        <AvatarButton
          label={t("sightingForm.newProfileShort")}
          isChecked={value.kind === "new"}
          onPress={() => onChange(value.kind === "new" ? value : { kind: "new", name: "" })}
        >
          <PlusIcon size={24} color={palette.accentText} />
        </AvatarButton>
        {profiles.map((profile) => (
          <AvatarButton
            key={profile.id}
            label={profile.name}
            isChecked={profile.id === selectedId}
            onPress={() => onChange({ kind: "existing", profileId: profile.id })}
          >
            <Thumbnail photo={profile.cover} category={category} size={AVATAR_SIZE} isRound />
          </AvatarButton>
        ))}
        {suggestions?.hasMoreProfiles && (
          <AvatarButton label={t("sightingForm.allProfiles")} onPress={() => setIsSheetOpen(true)}>
            <MagnifyingGlassIcon size={24} color={palette.accentText} />
          </AvatarButton>
        )}
      </HorizontalScrollRow>
      {value.kind === "new" && (
        <LabeledInput
          label={t("profiles.name")}
          placeholder={t("sightingForm.profileNamePlaceholder")}
          autoCapitalize="words"
          defaultValue={value.name}
          onChangeText={(name) => onChange({ kind: "new", name })}
          errorMessage={getErrorMessage(() => parseOptionalName(value.name))}
        />
      )}
      {isSheetOpen && (
        <ProfileSheet
          title={t("sightingForm.profilePrompt")}
          category={category}
          selectedId={selectedId}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: 8 },
  button: { width: AVATAR_SIZE + 10, alignItems: "center", gap: 2 },
  label: { maxWidth: "100%" },
  ring: {
    padding: 2,
    borderWidth: 2.5,
    borderColor: palette.background,
    borderRadius: RADIUS.round,
  },
  checkedRing: { borderColor: palette.accentText },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.highlight,
  },
}));
