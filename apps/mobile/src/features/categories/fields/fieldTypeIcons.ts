import type { FieldDef } from "@oftmet/domain";
import type { Icon } from "phosphor-react-native";
import { CheckSquareIcon } from "phosphor-react-native/src/icons/CheckSquare";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { TextAaIcon } from "phosphor-react-native/src/icons/TextAa";

export const FIELD_TYPE_ICONS: Record<FieldDef["type"], Icon> = {
  text: TextAaIcon,
  number: HashIcon,
  select: ListBulletsIcon,
  bool: CheckSquareIcon,
};
