import { type ComponentProps, type ReactNode, useState } from "react";
import { BottomSheet } from "./BottomSheet";
import { DiscardSheet } from "./DiscardSheet";

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  isDirty: boolean;
}

/** A `BottomSheet` that asks before it closes with unsaved input. */
export function FormSheet({ isDirty, onClose, ...props }: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet {...props} onClose={isDirty ? () => setIsConfirming(true) : onClose} />
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
