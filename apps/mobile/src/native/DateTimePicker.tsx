import { addDays, formatUtcFields, parseAsUtcDate } from "@oftmet/domain";
import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useFormatter } from "../i18n/useFormatter";
import type { DateTimePickerProps } from "../services/Services";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { useTheme } from "../ui/theme";

export function DateTimePicker({ value, onChange }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, localeTag, today } = useFormatter();
  const { palette, scheme } = useTheme();
  // In UTC the picker edits wall-clock fields, with no daylight-saving gaps.
  const pickerProps = {
    value: parseAsUtcDate(value),
    timeZoneName: "UTC",
    // The end of tomorrow, since a photo's time zone can be ahead of the phone's.
    maximumDate: parseAsUtcDate(addDays(today, 2)),
    onValueChange: (_event: unknown, date: Date) => onChange(formatUtcFields(date)),
  };

  if (Platform.OS === "ios") {
    return (
      <SystemDateTimePicker
        {...pickerProps}
        mode="datetime"
        display="inline"
        locale={localeTag}
        accentColor={palette.accentText}
        themeVariant={scheme}
        style={{ alignSelf: "center" }}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        label={t("sightingForm.date")}
        value={formatDate(value, "long")}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: "date" })}
      />
      <ListRow
        label={t("sightingForm.time")}
        value={formatTime(value)}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: "time", is24Hour: true })}
      />
    </RowGroup>
  );
}
