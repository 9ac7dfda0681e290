import type { Achievement } from "@oftmet/use-cases";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useDevice } from "../../services/DeviceContext";
import { useToast } from "../../ui/useToast";
import type { Toast } from "../../ui/useToast";
import { getMilestoneIcon } from "../profiles/getMilestoneIcon";

/** The first kind that is present gives the toast its title. */
const KIND_ORDER: Achievement["kind"][] = ["milestone", "completeSet", "slot", "level"];
const MAX_LISTED_COUNT = 3;

/** `message` is shown only when there is no achievement. */
type ToastOptions = Partial<Pick<Toast, "message" | "action">>;

/** Returns a function that confirms a save, with one toast for all its achievements. */
export function useAchievementToast(): (
  achievements: Achievement[],
  options?: ToastOptions,
) => void {
  const { t } = useTranslation();
  const { formatName, formatOption } = useFormatter();
  const { playHaptic } = useDevice();
  const showToast = useToast();

  /** Names the profile unless `previous` already has. */
  function describeAchievement(
    achievement: Achievement,
    previous: Achievement | undefined,
  ): string {
    if (achievement.kind === "slot") return formatOption(achievement.option);
    if (achievement.kind === "completeSet") return formatName(achievement.category);
    const detail =
      achievement.kind === "level"
        ? t("profiles.level", { level: achievement.level })
        : formatName(achievement.milestone);
    const isSameProfile =
      previous && "profileName" in previous && previous.profileName === achievement.profileName;
    return isSameProfile
      ? detail
      : t("common.detailPair", { first: achievement.profileName, second: detail });
  }

  function formatList(achievements: Achievement[]): string {
    const list = achievements
      .slice(0, MAX_LISTED_COUNT)
      .map((achievement, index) => describeAchievement(achievement, achievements[index - 1]))
      .reduce((first, second) => t("sightingForm.listPair", { first, second }));
    const remainingCount = achievements.length - MAX_LISTED_COUNT;
    return remainingCount > 0 ? t("sightingForm.listOverflow", { list, remainingCount }) : list;
  }

  return (achievements, { message, action } = {}) => {
    const sortedAchievements = KIND_ORDER.flatMap((kind) =>
      achievements.filter((achievement) => achievement.kind === kind),
    );
    const [primaryAchievement] = sortedAchievements;
    playHaptic(primaryAchievement ? "unlock" : "save");
    if (!primaryAchievement) {
      showToast({ kind: "success", message: message ?? t("sightingForm.saved"), action });
      return;
    }
    const count = achievements.filter(({ kind }) => kind === primaryAchievement.kind).length;
    const defaultIcon = primaryAchievement.kind === "completeSet" ? CrownIcon : StarIcon;
    showToast({
      kind: "celebration",
      title: t(`sightingForm.achievementTitles.${primaryAchievement.kind}`, { count }),
      icon:
        primaryAchievement.kind === "milestone"
          ? getMilestoneIcon(primaryAchievement.milestone)
          : defaultIcon,
      message: formatList(sortedAchievements),
      action,
    });
  };
}
