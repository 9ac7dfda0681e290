import { getLocalDateTime, type LocalDateTime } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useDevice } from "../../../services/DeviceContext";
import { ActionButton } from "../../../ui/ActionButton";
import { BottomSheet } from "../../../ui/BottomSheet";
import { ListRow } from "../../../ui/ListRow";

interface DateTimeRowProps {
  label: string;
  value: LocalDateTime | null;
  onChange: (value: LocalDateTime) => void;
}

/** A missing `value` opens the picker on the current time, and stays missing until Done. */
export function DateTimeRow({ label, value, onChange }: DateTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const { clock, DateTimePicker } = useDevice();
  const [pendingValue, setPendingValue] = useState<LocalDateTime | null>(null);

  function confirmValue(confirmedValue: LocalDateTime): void {
    onChange(confirmedValue);
    setPendingValue(null);
  }

  return (
    <>
      <ListRow
        label={label}
        value={value ? formatRelativeDateTime(value) : t("common.noDate")}
        onPress={() => setPendingValue(value ?? getLocalDateTime(clock.getNow()))}
      />
      {pendingValue !== null && (
        <BottomSheet
          title={label}
          onClose={() => setPendingValue(null)}
          footer={
            <ActionButton label={t("common.done")} onPress={() => confirmValue(pendingValue)} />
          }
        >
          <DateTimePicker value={pendingValue} onChange={setPendingValue} />
        </BottomSheet>
      )}
    </>
  );
}
