import {
  convertHexToOklch,
  convertOklchToHex,
  ensureContrast,
  getContrastRatio,
  mixColors,
} from "@oftmet/color";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

describe("convertOklchToHex", () => {
  it.each([
    [{ l: 0, c: 0, h: 0 }, "#000000"],
    [{ l: 1, c: 0, h: 0 }, "#ffffff"],
    [{ l: 0.62796, c: 0.25768, h: 29.2339 }, "#ff0000"],
    [{ l: 0.45201, c: 0.31321, h: 264.052 }, "#0000ff"],
  ])("converts %o to %s", (color, expectedHex) => {
    expect(convertOklchToHex(color)).toBe(expectedHex);
  });

  it("preserves the lightness and hue of an out-of-gamut color", () => {
    const mapped = convertHexToOklch(convertOklchToHex({ l: 0.5, c: 0.37, h: 200 }));
    expect(mapped.l).toBeCloseTo(0.5, 2);
    expect(Math.abs(mapped.h - 200)).toBeLessThan(2);
  });

  it("inverts convertHexToOklch for any sRGB color", () => {
    fc.assert(
      fc.property(fc.nat(0xffffff), (value) => {
        const hex = `#${value.toString(16).padStart(6, "0")}`;
        expect(convertOklchToHex(convertHexToOklch(hex))).toBe(hex);
      }),
    );
  });
});

describe("getContrastRatio", () => {
  it.each([
    ["#000000", "#ffffff", 21],
    ["#ffffff", "#767676", 4.54],
    ["#336699", "#336699", 1],
  ])("rates %s against %s at %d", (hexA, hexB, expectedRatio) => {
    expect(getContrastRatio(hexA, hexB)).toBeCloseTo(expectedRatio, 2);
  });

  it("rejects a value that is not #rrggbb", () => {
    expect(() => getContrastRatio("red", "#ffffff")).toThrow('hex is "red"');
  });
});

describe("mixColors", () => {
  it("interpolates lightness in OKLab", () => {
    expect(convertHexToOklch(mixColors("#000000", "#ffffff", 0.5)).l).toBeCloseTo(0.5, 2);
  });
});

describe("ensureContrast", () => {
  it("returns a readable color unchanged", () => {
    expect(ensureContrast("#221c17", ["#ffffff"], "darker")).toBe("#221c17");
  });

  it("darkens a pale color to 4.5:1", () => {
    const textHex = ensureContrast("#ffe08a", ["#ffffff"], "darker");
    expect(getContrastRatio(textHex, "#ffffff")).toBeGreaterThanOrEqual(4.5);
  });
});
