import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, selectOption, takePhoto } from "../support/renderApp";
import { addProfile, addSighting, createTestJournal } from "../support/testJournal";

it("lists several unlocks in one toast", async () => {
  await renderApp();
  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await pressByRole("checkbox", "Fed");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(
    /2 milestones unlocked.*First meeting, First fed/,
  );
});

it("announces a level without an unlock", async () => {
  const journal = await createTestJournal({ cutout: "reject" });
  await addProfile(journal, "Ginger", 3);
  await renderApp(journal);
  await pressButton(/^Cat/);
  await pressButton(/^Ginger/);

  await pressButton("+1 meeting without a photo");

  expect(screen.getByRole("alert")).toHaveTextContent(/Level up.*Ginger · Level 3/);
});

it("announces a complete set when its last slot is filled", async () => {
  const journal = await createTestJournal({ cutout: "reject" });
  const { slots } = await journal.useCases.getBoxCompletion("bird");
  for (const { optionId } of slots.filter((slot) => slot.optionId !== "bird-kind-robin"))
    await addSighting(journal, { categoryId: "bird", values: { "bird-kind": optionId } });
  await renderApp(journal);
  await takePhoto();
  await pressByRole("radio", "Bird");
  await selectOption("Kind", "Robin");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/Box complete.*Bird, Robin/);
});
