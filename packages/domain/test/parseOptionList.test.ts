import { parseOptionList } from "@oftmet/domain";
import { range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

function parseLabels(text: string) {
  return parseOptionList(text, []).entries.map(({ labelEn, labelZh }) => [labelEn, labelZh]);
}

function buildLines(lineCount: number) {
  return range(lineCount)
    .map((index) => `Species ${index}`)
    .join("\n");
}

describe("one line", () => {
  it.each([
    ["a comma", "Hoopoe,戴胜"],
    ["a comma and a space", "Hoopoe, 戴胜"],
    ["a full-width comma", "Hoopoe，戴胜"],
    ["a semicolon", "Hoopoe;戴胜"],
    ["a tab", "Hoopoe\t戴胜"],
    ["the Chinese label first", "戴胜，Hoopoe"],
    ["quoted cells", '"Hoopoe", "戴胜"'],
    ["quoted cells between tabs", '"Hoopoe"\t"戴胜"'],
    ["trailing empty cells", "Hoopoe,戴胜,,"],
    ["empty cells between tabs", "\tHoopoe\t\t戴胜\t\t"],
    ["a byte order mark", '\ufeff"Hoopoe",戴胜'],
    ["no-break, ideographic and zero-width spaces", "\u00a0Hoopoe\u200b,\u3000戴胜\u3000"],
    ["a bullet", "• Hoopoe, 戴胜"],
    ["an item number", "12.\tHoopoe, 戴胜"],
    ["a row number column", "12\tHoopoe\t戴胜"],
    ["a scientific name column", "Hoopoe\tUpupa epops\t戴胜"],
  ])("reads both labels with %s", (_description, line) => {
    expect(parseLabels(line)).toEqual([["Hoopoe", "戴胜"]]);
  });

  it.each([
    ["Hoopoe", "Hoopoe", ""],
    ["Hoopoe,", "Hoopoe", ""],
    ["戴胜", "", "戴胜"],
    [",戴胜", "", "戴胜"],
    ["Grebe, 䴙䴘", "Grebe", "䴙䴘"],
    ["Buzzard, 𫛭", "Buzzard", "𫛭"],
    ["Warbler, Yellow", "Warbler, Yellow", ""],
    ["Warbler, Yellow, 黄林莺", "Warbler, Yellow", "黄林莺"],
    ["Warbler, Yellow\t黄林莺", "Warbler, Yellow", "黄林莺"],
    ['"Warbler, Yellow",黄林莺', "Warbler, Yellow", "黄林莺"],
    ["Egret，白鹭，繁殖羽", "Egret", "白鹭，繁殖羽"],
    ['"The ""Flying"" Scotsman"', 'The "Flying" Scotsman', ""],
    ['"Kumlien’s" Gull', '"Kumlien’s" Gull', ""],
    ["737, 波音737", "737", "波音737"],
    ["2.5 litre", "2.5 litre", ""],
  ])("reads %j as labelEn %j and labelZh %j", (line, labelEn, labelZh) => {
    expect(parseLabels(line)).toEqual([[labelEn, labelZh]]);
  });
});

describe("a list", () => {
  it.each(["\n", "\r\n", "\r", "\u2028"])("numbers the lines between %j", (lineBreak) => {
    const { entries } = parseOptionList(["Owl", "", "Crow"].join(lineBreak), []);

    expect(entries.map(({ lineNumber }) => lineNumber)).toEqual([1, 3]);
  });

  it("skips lines without a label", () => {
    expect(parseLabels('\n  \n\t\t\n,,\n"",""\n')).toEqual([]);
  });

  it("skips a Markdown code fence", () => {
    expect(parseLabels("```csv\nOwl\n```")).toEqual([["Owl", ""]]);
  });

  it("joins a quoted cell that contains a line break", () => {
    const { entries } = parseOptionList('"Yellow\r\nWarbler"\t黄林莺\r\n"Owl"\r\n"Crow"', []);

    expect(entries).toMatchObject([
      { lineNumber: 1, labelEn: "Yellow Warbler", labelZh: "黄林莺" },
      { lineNumber: 3, labelEn: "Owl" },
      { lineNumber: 4, labelEn: "Crow" },
    ]);
  });

  it("keeps an unclosed quote from consuming later lines", () => {
    expect(parseLabels('"Owl\nCrow')).toHaveLength(2);
  });

  it.each([
    ["letter case", "Barn Owl\nbarn owl"],
    ["width", "Owl\nＯｗｌ"],
    ["spacing", "Barn Owl\nBarn   Owl"],
    ["apostrophe style", "Cetti's Warbler\nCetti’s Warbler"],
    ["the presence of an English label", "Owl, 猫头鹰\n猫头鹰"],
  ])("marks a duplicate that differs in %s", (_description, text) => {
    const { entries } = parseOptionList(text, []);

    expect(entries.map(({ isDuplicate }) => isDuplicate)).toEqual([false, true]);
  });

  it("marks a duplicate of an existing option in either language", () => {
    const { entries } = parseOptionList("OWL\n猫头鹰\nCrow", [
      { labelEn: "Owl", labelZh: "猫头鹰" },
    ]);

    expect(entries.map(({ isDuplicate }) => isDuplicate)).toEqual([true, true, false]);
  });

  it("returns only trimmed labels with at least one language", () => {
    const unit = fc.constantFrom(
      "a",
      "1",
      "鸟",
      " ",
      ",",
      "，",
      ";",
      "\t",
      '"',
      "\n",
      "\ufeff",
      "-",
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: "max" }), (text) => {
        for (const labels of parseLabels(text)) {
          expect(labels.join("")).not.toBe("");
          expect(labels).toEqual(labels.map((label) => label.trim()));
        }
      }),
    );
  });
});

describe("limits", () => {
  it("accepts a label of 80 characters outside the basic plane", () => {
    expect(parseOptionList("𫛭".repeat(80), []).error).toBeNull();
  });

  it.each([81, 5_000_000])("names the line of a label of %i characters", (length) => {
    const { error } = parseOptionList(`Owl\n\n${"a".repeat(length)}`, []);

    expect(error).toEqual({
      code: "labelTooLong",
      lineNumber: 3,
      excerpt: `${"a".repeat(20)}…`,
      limit: 80,
    });
  });

  it("accepts 2,000 options and any duplicates of them", () => {
    expect(parseOptionList(`${buildLines(2000)}\n${buildLines(5)}`, []).error).toBeNull();
  });

  it("names the first line past 2,000 options, counting the existing ones", () => {
    const { error } = parseOptionList(buildLines(100_000), [{ labelEn: "Owl", labelZh: "" }]);

    expect(error).toEqual({
      code: "tooManyOptions",
      lineNumber: 2000,
      excerpt: "Species 1999",
      limit: 2000,
    });
  });

  it("stops after 10,000 lines of duplicates", () => {
    const { error } = parseOptionList("Owl\n".repeat(1_000_000), []);

    expect(error).toEqual({
      code: "tooManyLines",
      lineNumber: 10_001,
      excerpt: "Owl",
      limit: 10_000,
    });
  });
});
