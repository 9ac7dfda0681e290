import { screen } from "@testing-library/react-native";
import {
  closeCategoryEditor,
  openCategoryEditor,
  openCategoryList,
} from "../support/categoryEditor";
import { pressButton, pressByRole, renderApp, typeText } from "../support/renderApp";
import { addProfile, addSighting, createTestJournal } from "../support/testJournal";

describe("a new category", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("New category");
  });

  it("appears on Collection under its only name", async () => {
    await typeText("Chinese name", "野花");
    await pressButton("Create category");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "野花, 0 encounters" })).toBeOnTheScreen();
  });

  it("prompts for options, and opens their editor", async () => {
    await typeText("English name", "Flowers");
    await pressByRole("radio", "Collect box");
    await pressButton("Create category");
    await pressButton("Back");

    await pressButton(/^Flowers/);
    await pressButton("Add options");

    expect(screen.getByRole("button", { name: "Paste a list" })).toBeOnTheScreen();
  });

  it("needs a name", async () => {
    await typeText("English name", "   ");
    await pressButton("Create category");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  });

  it("shows the name limit beside the input", async () => {
    await typeText("English name", "a".repeat(81));

    expect(screen.getByRole("alert")).toHaveTextContent("A name can have up to 80 characters.");
  });

  it("asks before it discards typed text", async () => {
    await typeText("English name", "Flowers");
    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a saved category", () => {
  beforeEach(async () => {
    const journal = await createTestJournal({ cutout: "reject" });
    await addProfile(journal, "Ginger", 2);
    await renderApp(journal);
    await openCategoryEditor("Cat");
  });

  it("takes a new name and icon", async () => {
    await pressButton("Name and icon");
    await typeText("English name", "Strays");
    await pressByRole("radio", "Paw print");
    await pressButton("Save");

    await pressButton("Name and icon");
    expect(screen.getByText("Strays")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Paw print" })).toBeChecked();
  });

  it("keeps the text of a sheet when its discard is cancelled", async () => {
    await pressButton("Name and icon");
    await typeText("English name", "Strays");
    await pressButton("Close");
    await pressButton("Cancel");

    expect(screen.getByText("Strays")).toBeOnTheScreen();
  });

  it("shows its set field after a switch to box mode", async () => {
    await pressByRole("radio", "Collect box");
    await pressButton("Switch");

    expect(screen.getByText("Fills the box · 8 options")).toBeOnTheScreen();
  });

  it("takes a milestone on a new yes/no field", async () => {
    await pressButton("Add a field");
    await typeText("English name", "Purred");
    await pressByRole("radio", "Yes/no");
    await pressButton("Create field");

    await pressButton("Add a milestone");
    await typeText("English name", "First purr");
    await pressByRole("radio", "Yes/no field");
    await pressByRole("radio", /Purred/);
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "First purr" })).toHaveTextContent(
      /When “Purred” is first ticked/,
    );
  });

  it("changes the threshold of a milestone", async () => {
    await pressButton("Regulars");
    await typeText("Meetings needed", "５");
    await pressButton("Save");

    expect(screen.getByText("After 5 meetings")).toBeOnTheScreen();
  });

  it("deletes a milestone", async () => {
    await pressButton("Regulars");
    await pressButton("Delete milestone");
    await pressButton("Delete");

    expect(screen.getByText("Old friends")).toBeOnTheScreen();
    expect(screen.queryByText("Regulars")).toBeNull();
  });

  it("deletes a field with its milestone", async () => {
    await pressButton("Fed");
    await pressButton("Delete field");
    await pressButton("Delete");

    expect(screen.getByText("Coat")).toBeOnTheScreen();
    expect(screen.queryByText(/fed/i)).toBeNull();
  });

  it("states its sighting count before it is deleted", async () => {
    await pressButton("Delete category");

    expect(screen.getByText(/^2 encounters and their photos will be deleted/)).toBeOnTheScreen();
  });

  it("leaves the list when it is deleted", async () => {
    await pressButton("Delete category");
    await pressButton("Delete");

    expect(screen.getByRole("button", { name: "Dog" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cat" })).toBeNull();
  });
});

it("shows a moved category in its new position on Collection", async () => {
  await renderApp();
  await openCategoryList();
  await pressButton("Reorder");
  await pressByRole("radio", "Bird");
  await pressButton("To top");
  await pressButton("Close");
  await pressButton("Back");

  await pressByRole("tab", "Collection");

  const [firstTile] = screen.getAllByRole("button", { name: /, 0 encounters$/ });
  expect(firstTile).toHaveAccessibleName("Bird, 0 encounters");
});

it("lists the sightings of a box category as unassigned after a switch to bond mode", async () => {
  const journal = await createTestJournal();
  await addSighting(journal, { categoryId: "bird" });
  await renderApp(journal);
  await openCategoryEditor("Bird");

  await pressByRole("radio", "Bond cards");
  await pressButton("Switch");

  await closeCategoryEditor();
  await pressByRole("tab", "Collection");
  await pressButton(/^Bird/);
  expect(screen.getByRole("button", { name: /^Not assigned yet/ })).toBeOnTheScreen();
});
