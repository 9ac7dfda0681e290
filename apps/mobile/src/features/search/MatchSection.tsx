import type { MatchGroup } from "@oftmet/use-cases";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { RowGroup } from "../../ui/RowGroup";
import { SectionHeading } from "../../ui/SectionHeading";
import { TextButton } from "../../ui/TextButton";
import { MIN_TARGET_SIZE } from "../../ui/tokens";
import type { MatchRowProps } from "./MatchRows";

interface MatchSectionProps<Match> {
  title: string;
  group: MatchGroup<Match>;
  searchText: string;
  Row: ComponentType<MatchRowProps<Match>>;
  /** Opens the complete list of a truncated group. Without it, the section expands. */
  onOpenList?: () => void;
}

const COLLAPSED_ROW_COUNT = 4;

/** The matches of one kind. Renders nothing when there are none. */
export function MatchSection<Match extends { id: string }>({
  title,
  group: { matches, isTruncated },
  searchText,
  Row,
  onOpenList,
}: MatchSectionProps<Match>): ReactNode {
  const { t } = useTranslation();
  const [expandedSearchText, setExpandedSearchText] = useState<string | null>(null);
  const isExpanded = expandedSearchText === searchText;
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT);

  function showAllMatches(): void {
    if (isTruncated && onOpenList) onOpenList();
    else setExpandedSearchText(searchText);
  }

  if (matches.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} style={styles.heading}>
        {visibleMatches.length < matches.length && (
          <TextButton label={t("search.showAll")} onPress={showAllMatches} />
        )}
      </SectionHeading>
      <RowGroup>
        {visibleMatches.map((match) => (
          <Row key={match.id} match={match} searchText={searchText} />
        ))}
      </RowGroup>
      {isExpanded && isTruncated && (
        <AppText variant="caption" color="secondaryText" isCentered style={styles.hint}>
          {t("search.truncated", { matchCount: matches.length })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TARGET_SIZE, marginTop: -8 },
  hint: { marginTop: 8 },
});
