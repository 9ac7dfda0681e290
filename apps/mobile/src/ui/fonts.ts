import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { NotoSerifSC_600SemiBold } from "@expo-google-fonts/noto-serif-sc/600SemiBold";

export const INTERFACE_FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
  NotoSerifSC_600SemiBold,
};
