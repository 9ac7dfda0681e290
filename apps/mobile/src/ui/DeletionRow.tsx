import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { DeletionSheet, type DeletionSheetProps } from "./DeletionSheet";
import { ListRow } from "./ListRow";

interface DeletionRowProps extends Omit<DeletionSheetProps, "onClose"> {
  label: string;
}

/** A row for a `Card` or a `RowGroup`, which opens a `DeletionSheet`. */
export function DeletionRow({ label, ...sheetProps }: DeletionRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={TrashIcon} label={label} isDestructive onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeletionSheet {...sheetProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
