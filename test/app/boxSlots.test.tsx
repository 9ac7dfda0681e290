import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../support/renderApp";
import { addSighting, createTestJournal } from "../support/testJournal";

beforeEach(async () => {
  const journal = await createTestJournal({ cutout: "reject" });
  for (const takenAt of ["2026-06-01T12:00:00", "2025-03-04T12:00:00"])
    await addSighting(journal, {
      categoryId: "bird",
      takenAt,
      values: { "bird-kind": "bird-kind-robin" },
    });
  await renderApp(journal);
  await pressButton(/^Bird/);
});

it("shows the sighting count and the first date on a filled slot", () => {
  expect(screen.getByRole("button", { name: /^Robin/ })).toHaveTextContent(/×2.*4 Mar 2025/);
});

it("shows the first date and the sighting count above a slot's list", async () => {
  await pressButton(/^Robin/);

  expect(screen.getByText("First seen 4 Mar 2025 · 2 encounters")).toBeOnTheScreen();
});

it("updates the summary of a slot's list after a deletion", async () => {
  await pressButton(/^Robin/);
  await pressButton(/4 Mar 2025/);
  await pressButton("Edit");

  await pressButton("Delete encounter");
  await pressButton("Delete");

  expect(screen.getByText("First seen 1 Jun 2026 · 1 encounter")).toBeOnTheScreen();
});
