import { type ColorScheme, derivePalette, deriveTileColors, getContrastRatio } from "@oftmet/color";
import { type ColorSlot, createDefaultThemeSettings } from "@oftmet/domain";
import { maxBy, minBy, range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CHANNEL_RANGES, type ColorChannel } from "./colorChannels";

const TEXT_TOKENS = ["text", "secondaryText", "accentText", "dangerText"] as const;
const SURFACE_TOKENS = ["background", "bar", "highlight", "card"] as const;

function createChannelArbitrary(channel: ColorChannel) {
  const { max, fractionDigits } = CHANNEL_RANGES[channel];
  const scale = 10 ** fractionDigits;
  return fc.nat(Math.round(max * scale)).map((position) => position / scale);
}

/** Checks a grid that includes both ends of every slider, then 3,000 random positions. */
function assertForSliderPositions(assertion: (slot: ColorSlot) => void) {
  const examples = range(0, 361, 15).flatMap((h) =>
    range(11).flatMap((tenths) =>
      [0, 0.1, CHANNEL_RANGES.c.max].map((c): [ColorSlot] => [{ h, l: tenths / 10, c }]),
    ),
  );
  const slotArbitrary = fc.record({
    h: createChannelArbitrary("h"),
    l: createChannelArbitrary("l"),
    c: createChannelArbitrary("c"),
  });
  fc.assert(fc.property(slotArbitrary, assertion), { examples, numRuns: examples.length + 3000 });
}

function getLowestTextContrast(slot: ColorSlot, scheme: ColorScheme, surfaceHexes: string[]) {
  const palette = derivePalette(slot, scheme);
  return Math.min(
    ...TEXT_TOKENS.flatMap((token) =>
      surfaceHexes.map((hex) => getContrastRatio(palette[token], hex)),
    ),
  );
}

describe.each([
  { track: "A", scheme: "light", expectedTextOnAccent: "#ffffff" },
  { track: "B", scheme: "dark", expectedTextOnAccent: "#14110f" },
] as const)("track $track", ({ track, scheme, expectedTextOnAccent }) => {
  const presetSlots = createDefaultThemeSettings("en").slots[track];
  const tiles = range(360).map((hue) => deriveTileColors(hue, scheme));

  it("has 20 distinct presets", () => {
    expect(new Set(presetSlots.map((slot) => derivePalette(slot, scheme).accent)).size).toBe(20);
  });

  it(`uses ${expectedTextOnAccent} as the text on the accent`, () => {
    expect(derivePalette(presetSlots[0]!, scheme).textOnAccent).toBe(expectedTextOnAccent);
  });

  it.each(presetSlots)("passes 4.5:1 on the preset with hue $h", (slot) => {
    const { accent, textOnAccent } = derivePalette(slot, scheme);
    expect(getContrastRatio(accent, textOnAccent)).toBeGreaterThanOrEqual(4.5);
  });

  it("keeps every text color at 4.5:1 on every surface, at any slider position", () => {
    assertForSliderPositions((slot) => {
      const palette = derivePalette(slot, scheme);
      const surfaceHexes = SURFACE_TOKENS.map((token) => palette[token]);
      expect(getLowestTextContrast(slot, scheme, surfaceHexes)).toBeGreaterThanOrEqual(4.5);
    });
  });

  it("keeps every text color at 4.5:1 on the darkest and lightest tile, at any slider position", () => {
    const backgrounds = tiles.map(({ background }) => background);
    const getContrastWithBlack = (hex: string) => getContrastRatio(hex, "#000000");
    const extremeHexes = [
      minBy(backgrounds, getContrastWithBlack)!,
      maxBy(backgrounds, getContrastWithBlack)!,
    ];
    assertForSliderPositions((slot) => {
      expect(getLowestTextContrast(slot, scheme, extremeHexes)).toBeGreaterThanOrEqual(4.5);
    });
  });

  it("keeps a tile's foreground at 4.5:1 on its background, for every hue", () => {
    const ratios = tiles.map(({ foreground, background }) =>
      getContrastRatio(foreground, background),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
