import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../ui/AppText";
import { FIXED_COLORS } from "../../ui/tokens";
import { splitAtMatch } from "./splitAtMatch";

interface HighlightedTextProps {
  /** The first one that contains `searchText` is shown. */
  texts: string[];
  searchText: string;
  variant: "name" | "note";
}

/** A longer prefix is cut, so that the match stays within the two visible lines. */
const MAX_PREFIX_LENGTH = 20;
const MAX_SUFFIX_LENGTH = 160;

function shortenPrefix(prefix: string): string {
  const characters = Array.from(prefix.replace(/\s+/g, " "));
  if (characters.length <= MAX_PREFIX_LENGTH) return characters.join("");
  const lastCharacters = characters.slice(-MAX_PREFIX_LENGTH).join("");
  // Drops the rest of a word that the cut has split.
  return `…${lastCharacters.replace(/^\S* /, "")}`;
}

export function HighlightedText({ texts, searchText, variant }: HighlightedTextProps): ReactNode {
  const parts = texts.map((text) => splitAtMatch(text, searchText)).find(Boolean);
  if (!parts) return null;
  return (
    <AppText variant={variant} numberOfLines={2}>
      <AppText variant={variant}>{shortenPrefix(parts.prefix)}</AppText>
      <AppText variant={variant} style={styles.match}>
        {parts.match}
      </AppText>
      <AppText variant={variant}>{parts.suffix.slice(0, MAX_SUFFIX_LENGTH)}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { color: FIXED_COLORS.darkSurface, backgroundColor: FIXED_COLORS.sealBackground },
});
