import type { MilestoneDef } from "@oftmet/domain";
import type { Icon } from "phosphor-react-native";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import { HandWavingIcon } from "phosphor-react-native/src/icons/HandWaving";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { StarIcon } from "phosphor-react-native/src/icons/Star";

const CROWN_THRESHOLD = 50;

export function getMilestoneIcon(milestone: Pick<MilestoneDef, "threshold"> | null): Icon {
  if (!milestone?.threshold) return StarIcon;
  if (milestone.threshold === 1) return HandWavingIcon;
  return milestone.threshold < CROWN_THRESHOLD ? HeartIcon : CrownIcon;
}
