import { filterOptions, parseThreshold } from "@oftmet/domain";
import { describe, expect, it } from "vitest";

describe("parseThreshold", () => {
  it.each([
    ["1", 1],
    [" 25 ", 25],
    ["１０", 10],
    ["1,000", 1000],
  ])("parses %j as %i", (input, expected) => {
    expect(parseThreshold(input)).toBe(expected);
  });

  it.each(["", " ", "0", "-3", "2.5", "2,5", "ten", "1e3", "9999999999"])("rejects %j", (input) => {
    expect(() => parseThreshold(input)).toThrow(
      expect.objectContaining({ code: "invalidThreshold" }),
    );
  });
});

describe("filterOptions", () => {
  const owl = { labelEn: "Barn Owl", labelZh: "仓鸮" };
  const crow = { labelEn: "Crow", labelZh: "乌鸦" };

  it.each(["owl", " ＯＷＬ ", "鸮"])("matches %j in either language", (filterText) => {
    expect(filterOptions([owl, crow], filterText)).toEqual([owl]);
  });

  it("returns every option for blank text", () => {
    expect(filterOptions([owl, crow], " ")).toEqual([owl, crow]);
  });
});
