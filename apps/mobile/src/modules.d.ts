/// <reference types="expo/types" />

import "react-native-svg";

declare module "react-native-svg" {
  // phosphor-react-native is imported as source, and passes this prop.
  interface SvgProps {
    className?: string;
  }
}
