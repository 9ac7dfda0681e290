import { addDays, addMonths, getLocalMonth, type LocalDate, parseAsUtcDate } from "@oftmet/domain";
import type { DaySummary } from "@oftmet/use-cases";
import { range } from "es-toolkit";
import { CaretDoubleLeftIcon } from "phosphor-react-native/src/icons/CaretDoubleLeft";
import { CaretDoubleRightIcon } from "phosphor-react-native/src/icons/CaretDoubleRight";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { BottomSheet } from "../../ui/BottomSheet";
import { IconButton } from "../../ui/IconButton";
import { LoadErrorView } from "../../ui/LoadErrorView";
import { MIN_TARGET_SIZE } from "../../ui/tokens";
import { CalendarDayCell, COLUMN_WIDTH, DAYS_PER_WEEK } from "./CalendarDayCell";
import { useListCalendarDaysQuery } from "./timelineEndpoints";

interface CalendarSheetProps {
  initialDate: LocalDate;
  categoryId: string | undefined;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** Weeks start on the weekday of this date. */
const REFERENCE_MONDAY = "2024-01-01";
const MAX_WEEK_COUNT = 6;

function MonthGrid({
  days,
  onSelect,
}: {
  days: DaySummary[];
  onSelect: (date: LocalDate) => void;
}): ReactNode {
  const firstWeekday = parseAsUtcDate(days[0]?.date ?? REFERENCE_MONDAY).getUTCDay();
  const leadingCellCount = (firstWeekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return (
    <View style={styles.grid}>
      {range(leadingCellCount).map((index) => (
        <View key={index} style={styles.column} />
      ))}
      {days.map((day) => (
        <CalendarDayCell key={day.date} day={day} onPress={() => onSelect(day.date)} />
      ))}
    </View>
  );
}

export function CalendarSheet({
  initialDate,
  categoryId,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(getLocalMonth(initialDate));
  const { data: days = [], error, refetch } = useListCalendarDaysQuery({ month, categoryId });

  return (
    <BottomSheet title={t("timeline.calendar")} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            isRepeatable
            icon={CaretDoubleLeftIcon}
            size={18}
            label={t("timeline.previousYear")}
            onPress={() => setMonth(addMonths(month, -12))}
          />
          <IconButton
            isRepeatable
            icon={CaretLeftIcon}
            size={18}
            label={t("timeline.previousMonth")}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <AppText
            aria-live="polite"
            variant="name"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.month}
          >
            {formatDate(`${month}-01`, "monthYear")}
          </AppText>
          <IconButton
            isRepeatable
            icon={CaretRightIcon}
            size={18}
            label={t("timeline.nextMonth")}
            onPress={() => setMonth(addMonths(month, 1))}
          />
          <IconButton
            isRepeatable
            icon={CaretDoubleRightIcon}
            size={18}
            label={t("timeline.nextYear")}
            onPress={() => setMonth(addMonths(month, 12))}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {range(DAYS_PER_WEEK).map((index) => (
            <AppText
              key={index}
              variant="footnote"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.column}
            >
              {formatDate(addDays(REFERENCE_MONDAY, index), "narrowWeekday")}
            </AppText>
          ))}
        </View>
        {error ? (
          <LoadErrorView error={error} onRetry={refetch} />
        ) : (
          <MonthGrid days={days} onSelect={onSelect} />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // In a 320-point window it extends into the sheet's padding.
  calendar: {
    width: "100%",
    minWidth: DAYS_PER_WEEK * MIN_TARGET_SIZE,
    alignSelf: "center",
    gap: 4,
  },
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  grid: {
    aspectRatio: DAYS_PER_WEEK / MAX_WEEK_COUNT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    alignItems: "flex-start",
  },
  column: { width: COLUMN_WIDTH },
});
