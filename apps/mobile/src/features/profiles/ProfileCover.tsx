import type { ProfileSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { getStableHue } from "../../ui/stableVariation";
import { CoverTile } from "../categories/CoverTile";

interface ProfileCoverProps {
  profile: Pick<ProfileSummary, "id" | "cover">;
  category: { id: string; icon: string };
  style: StyleProp<ViewStyle>;
}

export function ProfileCover({ profile, category, style }: ProfileCoverProps): ReactNode {
  return (
    <CoverTile
      photo={profile.cover}
      category={category}
      hue={getStableHue(profile.id)}
      style={style}
    />
  );
}
