import { localDateTimeSchema } from "@oftmet/domain";
import type { ReactNode } from "react";
import type { DateTimePickerProps } from "../../apps/mobile/src/services/Services";
import { LabeledInput } from "../../apps/mobile/src/ui/LabeledInput";

export function FakeDateTimePicker({ value, onChange }: DateTimePickerProps): ReactNode {
  function handleTextChange(text: string): void {
    if (localDateTimeSchema.safeParse(text).success) onChange(text);
  }
  return (
    <LabeledInput label="System date picker" defaultValue={value} onChangeText={handleTextChange} />
  );
}
