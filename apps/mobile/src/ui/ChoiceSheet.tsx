import type { ReactNode } from "react";
import { BottomSheet } from "./BottomSheet";
import { ChoiceRow } from "./ChoiceRow";
import { RowGroup } from "./RowGroup";

interface ChoiceSheetProps<Value> {
  title: string;
  choices: { value: Value; label: string; leading?: ReactNode }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

/** A short list of radio rows. It stays open after `onSelect`. */
export function ChoiceSheet<Value extends string | undefined>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {choices.map(({ value, label, leading }) => (
          <ChoiceRow
            key={value ?? ""}
            role="radio"
            label={label}
            leading={leading}
            isChecked={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
