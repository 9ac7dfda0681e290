import { type Coordinates, getRegionAround } from "@oftmet/domain";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useDevice } from "../../services/DeviceContext";
import { DottedTile } from "../../ui/DottedTile";
import { useTheme } from "../../ui/theme";
import { CenterPin } from "./CenterPin";

interface MiniMapProps {
  coordinates: Coordinates;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

const RADIUS_METERS = 120;

/** A static map with a pin at `coordinates`, or the pin on a tile where no map is available. */
export function MiniMap({ coordinates: { lat, lng }, style }: MiniMapProps): ReactNode {
  const { MapView } = useDevice();
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {MapView ? (
        <MapView colorScheme={scheme} targetRegion={getRegionAround({ lat, lng }, RADIUS_METERS)} />
      ) : (
        <DottedTile style={styles.tile} />
      )}
      <CenterPin size={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  tile: { flex: 1, borderRadius: 0 },
});
