import type { SkPoint } from "@shopify/react-native-skia";
import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

interface StrokeGesture {
  gesture: PanGesture;
  /** The stroke in progress, or null. */
  strokePoints: SkPoint[] | null;
  /** Discards the stroke in progress and ignores the rest of its drag. */
  cancelStroke: () => void;
}

interface StrokeRecorder {
  startStroke(point: SkPoint): void;
  /** Does nothing when no stroke is in progress. */
  appendPoint(point: SkPoint): void;
  /** Returns the stroke's points, or null when none was in progress. */
  endStroke(): SkPoint[] | null;
}

const ACTIVATION_DISTANCE = 3;

/** Holds the points outside React state, because several events can arrive between two renders. */
function createStrokeRecorder(onChange: (points: SkPoint[] | null) => void): StrokeRecorder {
  let points: SkPoint[] | null = null;

  function setPoints(nextPoints: SkPoint[] | null): void {
    points = nextPoints;
    onChange(nextPoints);
  }

  return {
    startStroke: (point) => setPoints([point]),
    appendPoint: (point) => setPoints(points && [...points, point]),
    endStroke() {
      const strokePoints = points;
      setPoints(null);
      return strokePoints;
    },
  };
}

/** Records a one-finger drag, and calls `onStrokeEnd` with its points when the finger lifts. */
export function useStrokeGesture(onStrokeEnd: (points: SkPoint[]) => void): StrokeGesture {
  const [strokePoints, setStrokePoints] = useState<SkPoint[] | null>(null);
  const [recorder] = useState(() => createStrokeRecorder(setStrokePoints));

  const gesture = Gesture.Pan()
    .withTestId("mask-stroke")
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => recorder.startStroke({ x, y }))
    .onUpdate(({ x, y }) => recorder.appendPoint({ x, y }))
    .onFinalize((_event, isCompleted) => {
      const points = recorder.endStroke();
      if (isCompleted && points) onStrokeEnd(points);
    });

  return { gesture, strokePoints, cancelStroke: recorder.endStroke };
}
