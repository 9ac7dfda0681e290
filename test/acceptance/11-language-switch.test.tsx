import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp } from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";

it("shows the interface and a custom category's name in Chinese without a restart", async () => {
  const journal = await createTestJournal();
  await journal.useCases.createCategory({
    nameEn: "Wildflower",
    nameZh: "野花",
    icon: "flower",
    mode: "box",
  });
  await renderApp(journal);
  expect(screen.getByText("Wildflower")).toBeOnTheScreen();

  await pressByRole("tab", "Me");
  await pressButton("Language, English");
  await pressByRole("radio", "简体中文");

  expect(screen.getByRole("button", { name: "语言，简体中文" })).toBeOnTheScreen();
  await pressByRole("tab", "图鉴");
  expect(screen.getByText("野花")).toBeOnTheScreen();
  expect(screen.queryByText("Wildflower")).not.toBeOnTheScreen();
});
