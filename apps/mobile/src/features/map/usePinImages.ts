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

/** Rendering blocks the JavaScript thread, so touches are handled between batches. */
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
    return [kind, countText, thumbnailUri, Boolean(typeface), ...Object.values(colors)].join(" ");
  }

  const batch = uniqBy(appearances, getCacheKey)
    .filter((appearance) => !urisByKey.has(getCacheKey(appearance)))
    .slice(0, BATCH_SIZE);
  const batchKey = batch.map(getCacheKey).join();

  const renderBatch = useEffectEvent(async (): Promise<[key: string, uri: string][]> => {
    const photos = await readPinPhotos(batch.map(({ thumbnailUri }) => thumbnailUri)).unwrap();
    const style = { colors, typeface, pixelRatio: PixelRatio.get() };
    return batch.map((appearance, index) => [
      getCacheKey(appearance),
      renderPin(Skia, { ...appearance, photoBytes: photos[index] ?? null }, style),
    ]);
  });

  useEffect(() => {
    if (!batchKey) return;
    renderBatch().then((entries) => {
      setUrisByKey((current) => new Map([...current, ...entries].slice(-MAX_CACHED_IMAGE_COUNT)));
    }, reportError);
  }, [batchKey, reportError]);

  return (appearance) => {
    const key = getCacheKey(appearance);
    const uri = urisByKey.get(key);
    return uri ? { key, uri } : null;
  };
}
