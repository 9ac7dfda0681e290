import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import {
  closeCategoryEditor,
  openCategoryEditor,
  previewOptionList,
} from "../support/categoryEditor";
import { pressButton, pressByRole, renderApp, takePhoto, typeText } from "../support/renderApp";
import { addSighting, createTestJournal } from "../support/testJournal";

describe("a set field with a value", () => {
  beforeEach(async () => {
    const journal = await createTestJournal({ cutout: "reject" });
    await addSighting(journal, {
      categoryId: "bird",
      values: { "bird-kind": "bird-kind-kingfisher" },
    });
    await renderApp(journal);
    await openCategoryEditor("Bird");
    await pressButton("Kind");
  });

  it("explains why its type is fixed", async () => {
    await pressButton("Type, List");

    expect(screen.getByRole("alert")).toHaveTextContent(/already holds values/);
  });

  it("explains why it cannot be deleted", async () => {
    await pressButton("Delete field");

    expect(screen.getByRole("alert")).toHaveTextContent(/Choose another list to collect first/);
  });

  it("adds a pasted list without its blank lines and repeats", async () => {
    await previewOptionList("Hoopoe\t戴胜\r\n\r\nOWL\r\nWarbler, Yellow，黄林莺\r\nhoopoe\r\n");
    expect(screen.getByText("2 repeats will be skipped.")).toBeOnTheScreen();

    await pressButton("Add 2 options");

    expect(screen.getByRole("heading", { name: "14 options" })).toBeOnTheScreen();
  });

  it("undoes a pasted list", async () => {
    await previewOptionList("Hoopoe\nOwl\nWren");
    await pressButton("Add 2 options");

    await pressButton("Undo");

    expect(screen.getByRole("heading", { name: "12 options" })).toBeOnTheScreen();
  });

  it("names the line of a pasted label that is too long", async () => {
    await previewOptionList(`Hoopoe\n${"Very long ".repeat(9)}`);

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Line 2 (“Very long Very long …”) is too long. A name can have up to 80 characters.",
    );
  });

  it("renames an option", async () => {
    await pressButton(/^Kingfisher/);
    await typeText("English name", "Pied kingfisher");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Pied kingfisher, 翠鸟" })).toBeOnTheScreen();
  });

  it("refuses the label of another option", async () => {
    await pressButton("Add option");
    await typeText("Chinese name", "麻雀");

    expect(screen.getByRole("alert")).toHaveTextContent("That option is already on the list.");
  });

  it("marks a removed option on its sighting", async () => {
    await pressButton(/^Kingfisher/);
    await pressButton("Remove option");
    await pressButton("Remove");
    await pressButton("Back");
    await closeCategoryEditor();

    await pressByRole("tab", "Timeline");

    expect(screen.getByText("Kingfisher (removed)")).toBeOnTheScreen();
  });
});

describe("a field without values", () => {
  beforeEach(async () => {
    await renderApp();
    await openCategoryEditor("Cloud");
    await pressButton("Looks like");
  });

  it("takes a new name", async () => {
    await pressButton("Name, Looks like");
    await typeText("English name", "Shape");
    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Shape" })).toBeOnTheScreen();
  });

  it("can become the set field after a change to the list type", async () => {
    await pressButton("Type, Text");
    await pressByRole("radio", "List");
    await pressButton("Save");

    await pressByRole("checkbox", "Collect this list");

    expect(screen.getByRole("checkbox", { name: "Collect this list" })).toBeChecked();
  });
});

describe("adding an option in the entry form", () => {
  async function openOptionSheet() {
    await takePhoto();
    await pressByRole("radio", "Bird");
    await pressButton(/^Kind, /);
  }

  it.each([
    ["the new option", "Hoopoe", "Kind, Hoopoe"],
    ["the existing option for a repeat", "owl", "Kind, Owl"],
  ])("selects %s", async (_description, label, expectedRowName) => {
    await renderApp();
    await openOptionSheet();

    await pressButton("Add option");
    await typeText("English name", label);
    await pressButton("Save");

    expect(screen.getByRole("button", { name: expectedRowName })).toBeOnTheScreen();
  });

  it("offers the text of a search that matches nothing in a long list", async () => {
    const journal = await createTestJournal();
    const labels = range(30).map((index) => ({ labelEn: `Species ${index}`, labelZh: "" }));
    await journal.useCases.createOptions({ fieldId: "bird-kind", labels });
    await renderApp(journal);
    await openOptionSheet();

    await typeText("Search", "戴胜");
    await pressButton("Add “戴胜”");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Kind, 戴胜" })).toBeOnTheScreen();
  });
});
