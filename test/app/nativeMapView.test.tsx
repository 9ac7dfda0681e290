import {
  buildTrailPath,
  type Coordinates,
  getDistanceMeters,
  getRegionAround,
} from "@oftmet/domain";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { getMapView } from "../../apps/mobile/src/native/getMapView";
import { NativeMapView } from "../../apps/mobile/src/native/NativeMapView";
import type { MapPin, MapViewProps } from "../../apps/mobile/src/services/mapView";
import { flushUpdates, pressButton, pressByRole, renderApp } from "../support/renderApp";
import { createTestJournal, openTestJournal } from "../support/testJournal";
import { addSightingAt, getPlace } from "../support/testPlaces";

const mockAnimateToRegion = jest.fn();

// Each of the library's native views becomes a host view that keeps its props.
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const BEIJING = { lat: 39.9087, lng: 116.3975 };
const SEOUL = { lat: 37.5665, lng: 126.978 };
const HONG_KONG = { lat: 22.3193, lng: 114.1694 };

function createPin(coordinates: Coordinates, rank = 1): MapPin {
  return {
    id: "place",
    coordinates,
    rank,
    label: "Porch",
    image: { key: "porch", uri: "data:image/png;base64,AAAA" },
    onPress: jest.fn(),
  };
}

function createMap(props: Partial<MapViewProps>) {
  return <NativeMapView colorScheme="light" targetRegion={null} {...props} />;
}

function getProps(testId: "map" | "marker" | "polyline") {
  return screen.getByTestId(testId).props;
}

function getMarkerShiftMeters(point: Coordinates) {
  render(createMap({ pins: [createPin(point)] }));
  const { latitude: lat, longitude: lng } = getProps("marker").coordinate;
  return getDistanceMeters(point, { lat, lng });
}

describe("markers", () => {
  it("passes a pin as an image with its rank and no custom view", () => {
    const pin = createPin(SEOUL, 3);
    render(createMap({ pins: [pin] }));
    expect(getProps("marker")).toMatchObject({ image: { uri: pin.image.uri }, zIndex: 3 });
    expect(screen.getByTestId("marker")).toBeEmptyElement();
  });

  it("recreates a marker when its rank changes", () => {
    render(createMap({ pins: [createPin(SEOUL, 1)] }));
    const firstMarker = screen.getByTestId("marker");
    screen.rerender(createMap({ pins: [createPin(SEOUL, 2)] }));
    expect(screen.getByTestId("marker") === firstMarker).toBe(false);
  });

  it("draws a marker in Beijing 500 to 600 m from its stored point", () => {
    const shiftMeters = getMarkerShiftMeters(BEIJING);
    expect(shiftMeters).toBeGreaterThan(500);
    expect(shiftMeters).toBeLessThan(600);
  });

  it.each([
    ["Seoul", SEOUL],
    ["Hong Kong", HONG_KONG],
  ])("does not shift a marker in %s", (_name, point) => {
    expect(getMarkerShiftMeters(point)).toBe(0);
  });

  it("reports a marker press to its pin and not as a map press", () => {
    const pin = createPin(SEOUL);
    const onPress = jest.fn();
    render(createMap({ pins: [pin], onPress }));
    const event = { nativeEvent: { action: "marker-press" } };
    fireEvent.press(screen.getByTestId("marker"), event);
    fireEvent.press(screen.getByTestId("map"), event);
    expect(pin.onPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe("the trail", () => {
  it("passes the sampled curve as one polyline", () => {
    const points = [SEOUL, HONG_KONG];
    render(createMap({ trail: { points, color: "#aa4411" } }));
    expect(getProps("polyline")).toMatchObject({
      strokeColor: "#aa4411",
      coordinates: buildTrailPath(points).map(({ lat, lng }) => ({
        latitude: lat,
        longitude: lng,
      })),
    });
  });

  it("ends on the shifted marker in Beijing", () => {
    render(
      createMap({
        pins: [createPin(BEIJING)],
        trail: { points: [SEOUL, BEIJING], color: "#aa4411" },
      }),
    );
    expect(getProps("polyline").coordinates.at(-1)).toEqual(getProps("marker").coordinate);
  });

  it("is omitted for a single place", () => {
    render(createMap({ trail: { points: [SEOUL, SEOUL], color: "#aa4411" } }));
    expect(screen.queryByTestId("polyline")).toBeNull();
  });
});

it("follows track B", () => {
  render(createMap({ colorScheme: "dark" }));
  expect(getProps("map").userInterfaceStyle).toBe("dark");
});

it("moves to targetRegion only once the map is ready and has a size", () => {
  render(createMap({ targetRegion: getRegionAround(SEOUL) }));
  fireEvent(screen.getByTestId("map"), "mapReady");
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 640 } },
  });
  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: SEOUL.lat });
});

it("is unavailable on Android without an API key", () => {
  expect(getMapView()).toBe(Platform.OS === "android" ? null : NativeMapView);
});

it("keeps a point in Beijing unchanged when Adjust point is confirmed without a drag", async () => {
  const journal = await createTestJournal({ cutout: "reject" });
  const { sightingId } = await addSightingAt(journal, BEIJING, { profileName: "Ginger" });
  const environment = await renderApp(journal, { MapView: NativeMapView });
  await pressByRole("tab", "Timeline");
  await pressButton(/^Ginger/);
  await pressButton("Edit");
  await pressButton("Adjust point");

  // A map reports its first region with the center rounded to a pixel.
  const { initialRegion } = getProps("map");
  const roundedRegion = { ...initialRegion, latitude: initialRegion.latitude + 0.000003 };
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", roundedRegion);
  await flushUpdates();
  await pressButton("Use this point");
  await pressButton("Save");

  screen.unmount();
  await flushUpdates();
  expect(await getPlace(await openTestJournal(environment), sightingId)).toMatchObject(BEIJING);
});
