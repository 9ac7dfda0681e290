import type { OptionMatch, PlaceMatch, ProfileMatch, SightingMatch } from "@oftmet/use-cases";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { PressTarget } from "../../ui/PressTarget";
import { rowStyles } from "../../ui/rowStyles";
import { formatSightingTitle } from "../sightings/formatSightingTitle";
import { Thumbnail } from "../sightings/Thumbnail";
import { HighlightedText } from "./HighlightedText";

export interface MatchRowProps<Match> {
  match: Match;
  searchText: string;
}

interface MatchRowViewProps extends Pick<ComponentProps<typeof Thumbnail>, "photo" | "category"> {
  label: string;
  details: [first: string, second: string];
  onPress: () => void;
  children: ReactNode;
}

function MatchRowView({
  label,
  details: [first, second],
  photo,
  category,
  onPress,
  children,
}: MatchRowViewProps): ReactNode {
  const { t } = useTranslation();
  const caption = first ? t("common.detailPair", { first, second }) : second;
  return (
    <PressTarget label={label} accessibilityHint={caption} onPress={onPress} style={rowStyles.row}>
      <Thumbnail photo={photo} category={category} size={52} />
      <View style={rowStyles.label}>
        {children}
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </PressTarget>
  );
}

export function ProfileMatchRow({ match, searchText }: MatchRowProps<ProfileMatch>): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();
  return (
    <MatchRowView
      label={match.name}
      details={[formatName(match.category), t("profiles.meetCount", { count: match.meetCount })]}
      photo={match.cover}
      category={match.category}
      onPress={() => navigation.navigate("ProfileDetail", { profileId: match.id })}
    >
      <HighlightedText variant="name" texts={[match.name]} searchText={searchText} />
    </MatchRowView>
  );
}

export function OptionMatchRow({ match, searchText }: MatchRowProps<OptionMatch>): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatOption } = useFormatter();
  const navigation = useStackNavigation();
  const { id, fieldId, labelEn, labelZh, category, sightingCount } = match;
  const title = formatOption(match);
  return (
    <MatchRowView
      label={title}
      details={[formatName(category), t("common.sightingCount", { count: sightingCount })]}
      photo={null}
      category={category}
      onPress={() =>
        navigation.navigate("SightingList", { title, filter: { option: { id, fieldId } } })
      }
    >
      <HighlightedText
        variant="name"
        texts={[title, t("common.detailPair", { first: labelEn, second: labelZh })]}
        searchText={searchText}
      />
    </MatchRowView>
  );
}

export function PlaceMatchRow({ match, searchText }: MatchRowProps<PlaceMatch>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <MatchRowView
      label={match.name}
      details={[match.district, t("common.sightingCount", { count: match.sightingCount })]}
      photo={match.cover}
      category={{ id: match.id, icon: "house" }}
      onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { placeId: match.id } })}
    >
      <HighlightedText variant="name" texts={[match.name]} searchText={searchText} />
    </MatchRowView>
  );
}

export function SightingMatchRow({ match, searchText }: MatchRowProps<SightingMatch>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const label = formatSightingTitle(match, formatter);
  const value = formatter.formatRelativeDateTime(match.takenAt);
  return (
    <MatchRowView
      label={t("common.labelAndValue", { label, value })}
      details={[label, value]}
      photo={match.photo}
      category={match.category}
      onPress={() => navigation.navigate("SightingDetail", { sightingId: match.id })}
    >
      <HighlightedText variant="note" texts={match.texts} searchText={searchText} />
    </MatchRowView>
  );
}
