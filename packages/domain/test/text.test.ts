import {
  getLocalizedName,
  parseBilingualName,
  parseName,
  parseNumber,
  parseText,
} from "@oftmet/domain";
import { describe, expect, it } from "vitest";

function matchErrorCode(code: string) {
  return expect.objectContaining({ code });
}

describe("parseName", () => {
  it("trims ASCII and ideographic spaces", () => {
    expect(parseName("\u3000 Ginger ")).toBe("Ginger");
  });

  it("treats only spaces as empty", () => {
    expect(() => parseName("   ")).toThrow(matchErrorCode("nameRequired"));
  });

  it("counts an emoji as one of the 80 characters", () => {
    expect(parseName("🐈".repeat(80))).toBe("🐈".repeat(80));
  });

  it("rejects 81 characters", () => {
    expect(() => parseName("a".repeat(81))).toThrow(matchErrorCode("nameTooLong"));
  });
});

describe("parseText", () => {
  it("rejects 10,001 characters", () => {
    expect(() => parseText("a".repeat(10_001))).toThrow(matchErrorCode("textTooLong"));
  });
});

describe("parseNumber", () => {
  it.each([
    [" 3 ", 3],
    ["２．５", 2.5],
    ["2,5", 2.5],
    ["2，5", 2.5],
    ["2。5", 2.5],
    ["0,125", 0.125],
    ["−4", -4],
    [".5", 0.5],
  ])("reads %s as %d", (input, expectedNumber) => {
    expect(parseNumber(input)).toBe(expectedNumber);
  });

  it.each(["three", "1.2.3", "0x10", "Infinity", "1".repeat(16)])("rejects %s", (input) => {
    expect(() => parseNumber(input)).toThrow(matchErrorCode("invalidNumber"));
  });

  it("rejects a comma that could also group thousands", () => {
    expect(() => parseNumber("1,234")).toThrow(matchErrorCode("ambiguousNumber"));
  });
});

describe("bilingual names", () => {
  it("requires one language", () => {
    expect(() => parseBilingualName({ nameEn: " ", nameZh: "" })).toThrow(
      matchErrorCode("nameRequired"),
    );
  });

  it.each([
    [{ nameEn: "Cat", nameZh: "" }, "zh", "Cat"],
    [{ nameEn: "", nameZh: "猫" }, "en", "猫"],
  ] as const)("falls back from %o in %s", (name, language, expectedName) => {
    expect(getLocalizedName(name, language)).toBe(expectedName);
  });
});
