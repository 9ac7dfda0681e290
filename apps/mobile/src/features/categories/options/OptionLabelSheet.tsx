import { type BilingualLabel, type BilingualName, parseUniqueLabel } from "@oftmet/domain";
import type { ReactNode } from "react";
import { BilingualNameSheet } from "../form/BilingualNameSheet";

interface OptionLabelSheetProps {
  title: string;
  initialLabel: BilingualLabel;
  /** The options that the label must not duplicate. */
  otherOptions: BilingualLabel[];
  onSubmit: (label: BilingualLabel) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

function convertToLabel({ nameEn, nameZh }: BilingualName): BilingualLabel {
  return { labelEn: nameEn, labelZh: nameZh };
}

export function OptionLabelSheet({
  initialLabel,
  otherOptions,
  onSubmit,
  ...props
}: OptionLabelSheetProps): ReactNode {
  return (
    <BilingualNameSheet
      {...props}
      initialName={{ nameEn: initialLabel.labelEn, nameZh: initialLabel.labelZh }}
      validateName={(name) => parseUniqueLabel(convertToLabel(name), otherOptions)}
      onSubmit={(name) => onSubmit(convertToLabel(name))}
    />
  );
}
