import type { CardFonts } from "@oftmet/graphics/cards";
import { useEffect, useState } from "react";
import { useDevice } from "../../services/DeviceContext";
import { type ApiError, convertToApiError } from "../../store/api";

interface CardFontsResult {
  data?: CardFonts;
  error?: ApiError;
}

/** Has the shape of an endpoint's query, but keeps the fonts, which are native objects, out of the store. */
export function useCardFontsQuery(): CardFontsResult & { refetch: () => void } {
  const { loadCardFonts, reportError } = useDevice();
  const [result, setResult] = useState<CardFontsResult | null>(null);

  useEffect(() => {
    if (result) return;
    loadCardFonts().then(
      (data) => setResult({ data }),
      (error: unknown) => {
        reportError(error);
        setResult({ error: convertToApiError(error) });
      },
    );
  }, [result, loadCardFonts, reportError]);

  return { ...result, refetch: () => setResult(null) };
}
