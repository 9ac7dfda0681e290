import { type BilingualName, parseBilingualName } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useValidator } from "../../../i18n/useValidator";
import { ActionButton } from "../../../ui/ActionButton";
import { FormSheet } from "../../../ui/FormSheet";
import { InputError } from "../../../ui/InputError";
import { BilingualNameInputs } from "./BilingualNameInputs";
import { useFormValues } from "./useFormValues";

interface BilingualNameSheetProps {
  title: string;
  initialName: BilingualName;
  /** Throws a `DomainError` for a well-formed name that cannot be saved. */
  validateName?: (name: BilingualName) => unknown;
  onSubmit: (name: BilingualName) => Promise<void>;
  onClose: () => void;
  /** Further actions, below the inputs. */
  children?: ReactNode;
}

export function BilingualNameSheet({
  title,
  initialName: { nameEn, nameZh },
  validateName,
  onSubmit,
  onClose,
  children,
}: BilingualNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const { values: name, updateValues, isDirty } = useFormValues({ nameEn, nameZh });
  const parseErrorMessage = getErrorMessage(() => parseBilingualName(name));
  const validationError = parseErrorMessage ? null : getErrorMessage(() => validateName?.(name));
  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("common.save")}
          blockedReason={parseErrorMessage ?? validationError}
          onPress={() => onSubmit(name)}
        />
      }
    >
      <BilingualNameInputs autoFocus name={name} onChange={updateValues} />
      <InputError message={validationError} />
      {children}
    </FormSheet>
  );
}
