import { buildTrailPath, type Coordinates, WORLD_REGION } from "@oftmet/domain";
import { PIN_SIZE } from "@oftmet/graphics/pins";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Image, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Polyline } from "react-native-svg";
import { type MapViewProps, TRAIL_WIDTH } from "../../apps/mobile/src/services/mapView";
import { FakeMapBackground } from "./FakeMapBackground";
import {
  fitCamera,
  getVisibleRegion,
  type MapCamera,
  panCamera,
  type Point,
  projectToView,
  zoomCamera,
} from "./mapCamera";

/** The size until the first layout event, which a test renderer never sends. */
const DEFAULT_SIZE = { width: 390, height: 640 };
const WHEEL_DELTA_PER_DOUBLING = 300;

/** Pans by drag, and zooms by pinch or mouse wheel. */
export function FakeMapView({
  colorScheme,
  targetRegion,
  pins = [],
  trail,
  userPosition,
  onRegionChange,
  onPress,
}: MapViewProps): ReactNode {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [fittedRegion, setFittedRegion] = useState(targetRegion ?? WORLD_REGION);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  if (targetRegion && targetRegion !== fittedRegion) {
    setFittedRegion(targetRegion);
    setMovedCamera(null);
  }

  const camera = movedCamera ?? fitCamera(fittedRegion, size);
  const reportRegion = useEffectEvent(() => onRegionChange?.(getVisibleRegion(camera, size)));
  useEffect(() => {
    if (!isDragging) reportRegion();
  }, [camera.x, camera.y, camera.scale, size, isDragging]);

  const zoomBy = (factor: number): void =>
    setMovedCamera((current) => zoomCamera(current ?? camera, factor));
  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange)),
    Gesture.Pan()
      .withTestId(onRegionChange ? "map-drag" : "static-map-drag")
      .runOnJS(true)
      .maxPointers(1)
      .onStart(() => setIsDragging(true))
      .onChange(({ changeX: x, changeY: y }) =>
        setMovedCamera((current) => panCamera(current ?? camera, { x, y })),
      )
      .onFinalize(() => setIsDragging(false)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(() => onPress?.()),
  );
  // React Native's types lack onWheel, which react-native-web forwards.
  const wheelProps = {
    onWheel: ({ deltaY }: WheelEvent) => zoomBy(2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING)),
  };

  const projectPoint = (coordinates: Coordinates): Point =>
    projectToView(coordinates, camera, size);
  const trailPath = buildTrailPath(trail?.points ?? []).map(projectPoint);
  const userPoint = userPosition && projectPoint(userPosition);

  return (
    <View
      {...wheelProps}
      style={[StyleSheet.absoluteFill, styles.frame]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <FakeMapBackground camera={camera} size={size} colorScheme={colorScheme} />
            {trail && trailPath.length > 1 && (
              <Polyline
                testID="map-trail"
                points={trailPath.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ")}
                fill="none"
                stroke={trail.color}
                strokeWidth={TRAIL_WIDTH}
                strokeLinejoin="round"
              />
            )}
            {userPoint && (
              <Circle
                testID="map-user-position"
                cx={userPoint.x}
                cy={userPoint.y}
                r={8}
                fill="#2f7cf6"
                stroke="#ffffff"
                strokeWidth={3}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      {pins.map(({ id, coordinates, rank, label, image, onPress: onPinPress }) => {
        const { x, y } = projectPoint(coordinates);
        return (
          <Pressable
            key={id}
            testID="map-pin"
            role="button"
            aria-label={label}
            onPress={onPinPress}
            style={[
              styles.pin,
              { left: x - PIN_SIZE.width / 2, top: y - PIN_SIZE.height, zIndex: rank },
            ]}
          >
            <Image source={{ uri: image.uri }} style={PIN_SIZE} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  pin: { position: "absolute" },
});
