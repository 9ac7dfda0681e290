import { WORLD_REGION } from "@oftmet/domain";
import { PIN_SIZE } from "@oftmet/graphics/pins";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { type MapPin, type MapViewProps, TRAIL_WIDTH } from "../services/mapView";
import {
  buildMapTrail,
  convertFromMapRegion,
  convertToMapPoint,
  convertToMapRegion,
} from "./mapCoordinates";

const CAMERA_TRANSITION_MS = 350;
/** Apple Maps centers an image on its point, whereas Google Maps anchors its bottom center. */
const PIN_CENTER_OFFSET = { x: 0, y: -PIN_SIZE.height / 2 };

function TrailLine({ points, color }: NonNullable<MapViewProps["trail"]>): ReactNode {
  const coordinates = useMemo(() => buildMapTrail(points), [points]);
  if (coordinates.length < 2) return null;
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={TRAIL_WIDTH} />;
}

function PinMarker({ pin }: { pin: MapPin }): ReactNode {
  const { lat, lng } = pin.coordinates;
  const coordinate = useMemo(() => convertToMapPoint({ lat, lng }), [lat, lng]);
  return (
    <Marker
      coordinate={coordinate}
      image={{ uri: pin.image.uri }}
      centerOffset={PIN_CENTER_OFFSET}
      zIndex={pin.rank}
      tracksViewChanges={false}
      accessibilityLabel={pin.label}
      onPress={pin.onPress}
    />
  );
}

function PlatformMap({
  colorScheme,
  targetRegion,
  pins = [],
  trail,
  userPosition,
  onRegionChange,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToMapRegion(targetRegion ?? WORLD_REGION));
  const [isReady, setIsReady] = useState(false);
  // Google Maps throws when it has to fit a region before its view has a size.
  const [hasSize, setHasSize] = useState(false);
  const transitionMs = useReducedMotion() ? 0 : CAMERA_TRANSITION_MS;

  useEffect(() => {
    if (isReady && hasSize && targetRegion)
      mapRef.current?.animateToRegion(convertToMapRegion(targetRegion), transitionMs);
  }, [isReady, hasSize, targetRegion, transitionMs]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromMapRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") onPress?.();
      }}
    >
      {trail && <TrailLine {...trail} />}
      {/* Android reads zIndex only at creation, and iOS fits a new image into the old one's frame. */}
      {pins.map((pin) => (
        <PinMarker key={`${pin.id} ${pin.rank} ${pin.image.key}`} pin={pin} />
      ))}
    </MapView>
  );
}

/** Apple Maps on iOS and Google Maps on Android, which reads its color scheme only at creation. */
export function NativeMapView(props: MapViewProps): ReactNode {
  return <PlatformMap key={Platform.OS === "android" ? props.colorScheme : undefined} {...props} />;
}
