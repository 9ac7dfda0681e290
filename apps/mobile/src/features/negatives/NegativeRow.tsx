import type { NegativeSummary } from "@oftmet/use-cases";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { CheckIndicator } from "../../ui/CheckIndicator";
import { MediaImage } from "../../ui/MediaImage";
import { PressTarget } from "../../ui/PressTarget";
import { FIXED_COLORS, RADIUS } from "../../ui/tokens";
import { NEGATIVES_PER_ROW } from "./buildNegativeListItems";
import type { NegativeSelection } from "./useNegativeSelection";

const PERFORATION_HEIGHT = 17;
const CELL_RADIUS = 4;

function Perforation(): ReactNode {
  return (
    <View style={styles.perforation}>
      <Svg width="100%" height={PERFORATION_HEIGHT}>
        <Line
          x1={0}
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={FIXED_COLORS.textOnDark}
          strokeWidth={6}
          strokeDasharray={[9, 11]}
        />
      </Svg>
    </View>
  );
}

function NegativeCell({
  negative,
  selection,
}: {
  negative: NegativeSummary;
  selection: NegativeSelection;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const navigation = useStackNavigation();
  const { id: negativeId, takenAt, thumbnailUri, hasDraft } = negative;
  const isSelected = selection.includesAll([negativeId]);
  const toggleNegative = (): void => selection.toggleAll([negativeId]);
  const openForm = (): void =>
    navigation.navigate("NegativeForm", { negativeId, isNewShot: false });

  return (
    <PressTarget
      role={selection.isActive ? "checkbox" : "button"}
      label={t("negatives.negative", {
        date: takenAt ? formatRelativeDateTime(takenAt) : t("common.noDate"),
      })}
      accessibilityHint={hasDraft ? t("negatives.hasDraft") : undefined}
      aria-checked={selection.isActive ? isSelected : undefined}
      onPress={selection.isActive ? toggleNegative : openForm}
      onLongPress={toggleNegative}
    >
      <MediaImage path={thumbnailUri} style={styles.image} />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionOutline]} />}
      {selection.isActive && <CheckIndicator isChecked={isSelected} isRound isOverImage />}
      {hasDraft && (
        <View style={styles.draftBadge}>
          <PencilSimpleIcon size={13} weight="fill" color={FIXED_COLORS.accentOnDark} />
        </View>
      )}
    </PressTarget>
  );
}

/** Up to `NEGATIVES_PER_ROW` negatives, drawn as a film strip. */
export function NegativeRow({
  negatives,
  selection,
}: {
  negatives: NegativeSummary[];
  selection: NegativeSelection;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Perforation />
      <View style={styles.cells}>
        {/* An index key lets a recycled row reuse its cells. */}
        {negatives.map((negative, index) => (
          <View key={index} style={styles.cell}>
            <NegativeCell negative={negative} selection={selection} />
          </View>
        ))}
      </View>
      <Perforation />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: 8,
    borderWidth: 1,
    borderColor: FIXED_COLORS.darkControl,
    borderRadius: 8,
    backgroundColor: FIXED_COLORS.darkSurface,
  },
  perforation: { marginHorizontal: 8 },
  cells: { flexDirection: "row", paddingHorizontal: 3 },
  cell: { width: `${100 / NEGATIVES_PER_ROW}%`, paddingHorizontal: 2.5 },
  image: { aspectRatio: 1.15, borderRadius: CELL_RADIUS },
  selectionOutline: {
    borderWidth: 3,
    borderColor: FIXED_COLORS.accentOnDark,
    borderRadius: CELL_RADIUS,
  },
  draftBadge: {
    position: "absolute",
    left: 6,
    bottom: 6,
    padding: 5,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.darkSurface,
  },
});
