import { waitForIdleCallback } from "@oftmet/graphics";
import { type PinContent, renderPin } from "@oftmet/graphics/pins";
import { Skia, useTypeface } from "@shopify/react-native-skia";
import { uniqBy } from "es-toolkit";
import { useEffect, useEffectEvent, useState } from "react";
import { PixelRatio } from "react-native";
import { useDevice } from "../../services/DeviceContext";
import type { MapPin } from "../../services/mapView";
import { INTERFACE_FONTS } from "../../ui/fonts";
import { useTheme } from "../../ui/theme";
import { FIXED_COLORS } from "../../ui/tokens";
import { useReadPinPhotosMutation } from "./mapEndpoints";

export interface PinAppearance extends Omit<PinContent, "photoBytes"> {
  thumbnailUri: string | null;
}

/** The number of pins that one render of the map adds. */
const BATCH_SIZE = 12;
const MAX_CACHED_IMAGE_COUNT = 400;

/** Renders and caches the bitmaps of `appearances`. The returned function gives null until one is ready. */
export function usePinImages(
  appearances: PinAppearance[],
): (appearance: PinAppearance) => MapPin["image"] | null {
  const { palette } = useTheme();
  const { reportError } = useDevice();
  const typeface = useTypeface(INTERFACE_FONTS.Inter_600SemiBold);
  const [readPinPhotos] = useReadPinPhotosMutation({ selectFromResult: () => ({}) });
  const [urisByKey, setUrisByKey] = useState(new Map<string, string>());
  const colors = {
    accent: palette.accent,
    textOnAccent: palette.textOnAccent,
    border: FIXED_COLORS.white,
    placeholder: palette.highlight,
  };

  function getCacheKey({ kind, countText, thumbnailUri }: PinAppearance): string {
    const isCountDrawn = Boolean(countText && typeface);
    return [kind, countText, thumbnailUri, isCountDrawn, ...Object.values(colors)].join(" ");
  }

  const batch = uniqBy(appearances, getCacheKey)
    .filter((appearance) => !urisByKey.has(getCacheKey(appearance)))
    .slice(0, BATCH_SIZE);
  const batchKey = batch.map(getCacheKey).join();

  const renderBatch = useEffectEvent(async (signal: AbortSignal) => {
    const photos = await readPinPhotos(batch.map(({ thumbnailUri }) => thumbnailUri)).unwrap();
    const style = { colors, typeface, pixelRatio: PixelRatio.get() };
    const entries: [key: string, uri: string][] = [];
    for (const [index, appearance] of batch.entries()) {
      // Rendering blocks the JavaScript thread, so touches are handled between pins.
      await waitForIdleCallback();
      if (signal.aborted) return null;
      const content = { ...appearance, photoBytes: photos[index] ?? null };
      entries.push([getCacheKey(appearance), renderPin(Skia, content, style)]);
    }
    return entries;
  });

  useEffect(() => {
    if (!batchKey) return undefined;
    const controller = new AbortController();
    renderBatch(controller.signal).then((entries) => {
      if (!entries) return;
      setUrisByKey((current) => new Map([...current, ...entries].slice(-MAX_CACHED_IMAGE_COUNT)));
    }, reportError);
    return () => controller.abort();
  }, [batchKey, reportError]);

  return (appearance) => {
    const key = getCacheKey(appearance);
    const uri = urisByKey.get(key);
    return uri ? { key, uri } : null;
  };
}
