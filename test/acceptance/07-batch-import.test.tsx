import { screen } from "@testing-library/react-native";
import { importFromNegativeList, openNegativeList } from "../support/negativeListActions";
import { pressButton, pressByRole, renderApp } from "../support/renderApp";

it("saves 3 imported photos as 3 Bird sightings and leaves no negative", async () => {
  const environment = await renderApp();
  const sourceUris = await Promise.all(
    ["08", "09", "10"].map((hour) =>
      environment.writeJpeg({ dateTime: `2024:04:10 ${hour}:15:00` }),
    ),
  );
  await openNegativeList();
  await importFromNegativeList(environment, sourceUris);
  await pressButton("Done");

  await pressButton("Select day, 10 Apr 2024");
  await pressButton("Quick develop 3");
  await pressByRole("radio", "Bird");
  await pressButton("Develop 3 negatives");

  expect(screen.getByText("The Darkroom is empty")).toBeOnTheScreen();
  await pressButton("Back");
  await pressByRole("tab", "Timeline");
  expect(screen.getAllByRole("button", { name: /^Bird, \d\d:15/ })).toHaveLength(3);
});
