import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";

it("shows six categories at 0 and the empty-state prompt on a fresh install", async () => {
  await renderApp();

  const tiles = screen.getAllByRole("button", { name: /encounters$/ });
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(
    ["Cat", "Dog", "Bird", "Insect", "Person", "Cloud"].map((name) => `${name}, 0 encounters`),
  );
  expect(screen.getByText("No encounters yet")).toBeOnTheScreen();
});
