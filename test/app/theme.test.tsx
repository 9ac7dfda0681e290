import { derivePalette } from "@oftmet/color";
import { getPresetSlot } from "@oftmet/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { difference } from "es-toolkit";
import { StatusBar } from "expo-status-bar";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ThemeEditorScreen } from "../../apps/mobile/src/features/theme/ThemeEditorScreen";
import {
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from "../support/renderApp";
import { addProfile, createTestJournal } from "../support/testJournal";

const SLIDER_WIDTH = 330;
const THUMB_RADIUS = 15;
const DEFAULT_PALETTE = derivePalette(getPresetSlot("A", 0), "light");
const NIGHT_9_PALETTE = derivePalette(getPresetSlot("B", 8), "dark");

async function openThemeEditor() {
  await pressByRole("tab", "Me");
  await pressButton(/^Theme/);
}

async function renderThemeEditor(...parameters: Parameters<typeof renderApp>) {
  const environment = await renderApp(...parameters);
  await openThemeEditor();
  return environment;
}

function getSlider(name: string) {
  return screen.getByRole("adjustable", { name });
}

/** Drags the thumb from the slider's middle to `ratio` of its range. */
async function dragSlider(name: string, ratio: number) {
  fireEvent(getSlider(name), "layout", { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  await flushUpdates();
  const start = { x: SLIDER_WIDTH / 2 };
  const end = { x: THUMB_RADIUS + ratio * (SLIDER_WIDTH - 2 * THUMB_RADIUS) };
  await act(async () => fireGestureHandler(getByGestureTestId(name), [start, start, end, end]));
  await flushUpdates();
}

async function applyTrackBSlot() {
  await pressByRole("radio", "Night");
  await pressByRole("radio", "Night 9");
  await pressButton("Use this colour");
}

async function expectAppliedAccent(expectedAccent: string) {
  await pressByRole("tab", "Collection");
  expect(screen.getByRole("button", { name: "Capture" })).toHaveStyle({
    backgroundColor: expectedAccent,
  });
}

/** Counts the elements outside the editor that receive a new props object during `action`. */
async function countRendersOutsideEditor(action: () => Promise<void>) {
  const elements = difference(
    screen.UNSAFE_root.findAll(() => true),
    screen.UNSAFE_getByType(ThemeEditorScreen).findAll(() => true),
  );
  const initialProps = elements.map(({ props }) => props);
  await action();
  return elements.filter(({ props }, index) => props !== initialProps[index]).length;
}

describe("sliders", () => {
  it("previews the dragged color", async () => {
    await renderThemeEditor();
    await dragSlider("Hue", 0.75);

    expect(screen.getByRole("button", { name: "Use this colour" })).toHaveStyle({
      backgroundColor: derivePalette({ h: 270, l: 0.5, c: 0.13 }, "light").accent,
    });
  });

  it("re-renders only the editor during a drag", async () => {
    await renderThemeEditor();

    const renderCount = await countRendersOutsideEditor(() => dragSlider("Hue", 0.75));

    expect(getSlider("Hue")).toHaveAccessibilityValue({ text: "270°" });
    expect(renderCount).toBe(0);
  });

  it("clamps a drag beyond the end of the range", async () => {
    await renderThemeEditor();
    await dragSlider("Chroma", 1.4);

    expect(getSlider("Chroma")).toHaveAccessibilityValue({ text: "0.25" });
  });

  it.each([
    ["Hue", "increment", "48°"],
    ["Lightness", "decrement", "48%"],
  ])("steps %s on the accessibility action %s", async (name, actionName, expectedText) => {
    await renderThemeEditor();
    fireEvent(getSlider(name), "accessibilityAction", { nativeEvent: { actionName } });
    await flushUpdates();

    expect(getSlider(name)).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe("slots", () => {
  it("previews the theme on the user's own profile", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger");
    await renderThemeEditor(journal);

    expect(screen.getByText("Ginger")).toBeOnTheScreen();
  });

  it("applies the selected slot to other screens", async () => {
    await renderThemeEditor();
    await applyTrackBSlot();

    await expectAppliedAccent(NIGHT_9_PALETTE.accent);
  });

  it("applies track B to the status bar and the system controls", async () => {
    const applySystemAppearance = jest.fn();
    await renderThemeEditor(undefined, { applySystemAppearance });
    await applyTrackBSlot();

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
    expect(applySystemAppearance).toHaveBeenLastCalledWith("dark", NIGHT_9_PALETTE.background);
  });

  it("renders no other theme before the stored one at launch", async () => {
    const journal = await createTestJournal();
    await journal.useCases.updateThemeSettings({ track: "B", activeSlot: 8 });
    const applySystemAppearance = jest.fn();
    await renderApp(journal, { applySystemAppearance });

    expect(applySystemAppearance.mock.calls).toEqual([["dark", NIGHT_9_PALETTE.background]]);
  });

  it("keeps an edited slot after a restart", async () => {
    const environment = await renderThemeEditor();
    await dragSlider("Hue", 0.75);
    await pressButton("Use this colour");
    await restartApp(environment);
    await openThemeEditor();

    expect(getSlider("Hue")).toHaveAccessibilityValue({ text: "270°" });
  });

  it("leaves the other track's slot unchanged", async () => {
    await renderThemeEditor();
    await dragSlider("Hue", 0.75);
    await pressByRole("radio", "Night");

    expect(getSlider("Hue")).toHaveAccessibilityValue({ text: "42°" });
  });

  it("resets an edited slot to its preset", async () => {
    await renderThemeEditor();
    await pressByRole("radio", "Day 2");
    await dragSlider("Hue", 0.75);
    await pressButton("Reset");

    expect(getSlider("Hue")).toHaveAccessibilityValue({ text: "60°" });
  });

  it("closes without a confirmation when the draft is unchanged", async () => {
    await renderThemeEditor();
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Theme, Day 1" })).toBeOnTheScreen();
  });

  it("keeps the stored theme when the draft is discarded", async () => {
    await renderThemeEditor();
    await dragSlider("Hue", 0.75);
    await pressButton("Back");
    await pressButton("Discard changes");

    await expectAppliedAccent(DEFAULT_PALETTE.accent);
  });
});

describe("a slot below 4.5:1", () => {
  beforeEach(async () => {
    await renderThemeEditor();
    await dragSlider("Lightness", 1);
  });

  it("shows a warning with the ratio", () => {
    expect(screen.getByText("Contrast 1.0:1, hard to read")).toBeOnTheScreen();
  });

  it("is applied after a confirmation", async () => {
    await pressButton("Use this colour");
    await pressButton("Use it anyway");

    await expectAppliedAccent("#ffffff");
  });

  it("is not applied when the confirmation is cancelled", async () => {
    await pressButton("Use this colour");
    await pressButton("Cancel");
    await pressButton("Back");
    await pressButton("Discard changes");

    await expectAppliedAccent(DEFAULT_PALETTE.accent);
  });
});
