import { SHARE_TEMPLATES } from "@oftmet/domain";
import {
  type CardFonts,
  type CardModel,
  type CardRenderer,
  type CardTemplateName,
  createCardRenderer,
  type RenderedCard,
} from "@oftmet/graphics/cards";
import type { PhotoFiles } from "@oftmet/use-cases";
import { Skia } from "@shopify/react-native-skia";
import { minBy } from "es-toolkit";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useErrorToast } from "../../ui/useErrorToast";

/** A template that has not been drawn yet is absent. */
export type PreviewCards = Partial<Record<CardTemplateName, RenderedCard>>;

interface RenderedCards {
  /** An outdated card stays until its replacement is drawn, so the preview does not flash. */
  previewCards: PreviewCards;
  /** Never returns an outdated card, which could still show a hidden district. */
  getCurrentCard: (templateName: CardTemplateName) => RenderedCard;
}

interface CacheEntry extends RenderedCard {
  renderer: CardRenderer;
  model: CardModel;
}

/** The pause before each card that is not selected, in which presses are handled. */
const BACKGROUND_RENDER_DELAY_MS = 120;

/** Draws one card at a time, nearest to `selectedName` first. */
export function useRenderedCards(
  fonts: CardFonts,
  files: PhotoFiles,
  model: CardModel,
  selectedName: CardTemplateName,
): RenderedCards {
  const showError = useEffectEvent(useErrorToast());
  const [cache, setCache] = useState<Partial<Record<CardTemplateName, CacheEntry>>>({});
  const renderer = useMemo(() => createCardRenderer(Skia, fonts, files), [fonts, files]);
  useEffect(() => () => renderer.dispose(), [renderer]);

  function findCurrentCard(templateName: CardTemplateName): RenderedCard | null {
    const entry = cache[templateName];
    return entry?.renderer === renderer && entry.model === model ? entry : null;
  }

  const nextName = minBy(
    SHARE_TEMPLATES.filter((name) => !findCurrentCard(name)),
    (name) => Math.abs(SHARE_TEMPLATES.indexOf(name) - SHARE_TEMPLATES.indexOf(selectedName)),
  );
  const delayMs = nextName === selectedName ? 0 : BACKGROUND_RENDER_DELAY_MS;

  useEffect(() => {
    if (!nextName) return undefined;
    const timer = setTimeout(() => {
      try {
        const entry = { ...renderer.renderCard(nextName, model), renderer, model };
        setCache((previousCache) => ({ ...previousCache, [nextName]: entry }));
      } catch (error) {
        showError(error);
      }
    }, delayMs);
    return () => clearTimeout(timer);
  }, [renderer, model, nextName, delayMs]);

  return {
    previewCards: cache,
    getCurrentCard: (name) => findCurrentCard(name) ?? renderer.renderCard(name, model),
  };
}
