import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackParamList } from "./routes";

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
