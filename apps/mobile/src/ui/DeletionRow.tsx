import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { Card } from "./Card";
import { DeletionSheet, type DeletionSheetProps } from "./DeletionSheet";
import { ListRow } from "./ListRow";

interface DeletionRowProps extends Omit<DeletionSheetProps, "onClose"> {
  label: string;
}

/** A row that opens a `DeletionSheet`. */
export function DeletionRow({ label, ...sheetProps }: DeletionRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <ListRow icon={TrashIcon} label={label} isDestructive onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeletionSheet {...sheetProps} onClose={() => setIsConfirming(false)} />}
    </Card>
  );
}
