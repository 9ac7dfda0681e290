import { screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { pressButton, pressByRole, renderApp } from "../support/renderApp";

function BrokenCameraPreview(): never {
  throw new Error("render failed");
}

it("recovers from a render error through the retry button", async () => {
  jest.spyOn(console, "error").mockImplementation(noop);
  await renderApp(undefined, { CameraPreview: BrokenCameraPreview });

  await pressByRole("tab", "Capture");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await pressButton("Try again");

  expect(screen.getByText("No encounters yet")).toBeOnTheScreen();
});
