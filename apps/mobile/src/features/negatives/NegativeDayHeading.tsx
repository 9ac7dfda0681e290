import type { LocalDate } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { PressTarget } from "../../ui/PressTarget";
import { SectionHeading } from "../../ui/SectionHeading";
import { MIN_TARGET_SIZE } from "../../ui/tokens";
import { useFindNegativePlaceNameQuery } from "./negativeEndpoints";
import type { NegativeSelection } from "./useNegativeSelection";

interface NegativeDayHeadingProps {
  date: LocalDate | null;
  negativeIds: string[];
  selection: NegativeSelection;
}

/** Bounds the place lookups of a day with many negatives. */
const MAX_LOOKUP_COUNT = 9;

export function NegativeDayHeading({
  date,
  negativeIds,
  selection,
}: NegativeDayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const lookupIds = negativeIds.slice(0, MAX_LOOKUP_COUNT);
  const { currentData: placeName } = useFindNegativePlaceNameQuery(lookupIds, { skip: !date });
  const day = date ? formatRelativeDate(date) : t("common.noDate");
  const action = t(
    selection.includesAll(negativeIds) ? "negatives.deselectDay" : "negatives.selectDay",
  );

  return (
    <SectionHeading
      title={placeName ? t("common.detailPair", { first: day, second: placeName }) : day}
    >
      <PressTarget
        label={t("common.labelAndValue", { label: action, value: day })}
        onPress={() => selection.toggleAll(negativeIds)}
        style={styles.button}
      >
        <AppText variant="link" color="accentText" maxFontSizeMultiplier={1.4}>
          {action}
        </AppText>
      </PressTarget>
    </SectionHeading>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
