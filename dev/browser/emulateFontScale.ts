import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from "react-native";

/** The part of a React fiber that leads from a DOM element to its component's props. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";
const SHRINK_FACTOR = 0.95;
const WIDTH_TOLERANCE = 0.05;
/** Glyph boxes can be taller than their line. */
const MAX_GLYPH_HEIGHT_RATIO = 1.2;

function findTextProps(element: HTMLElement): TextProps | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
  let fiber = fiberEntry?.[1] as Fiber | null | undefined;
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) fiber = fiber.return;
  return fiber?.memoizedProps;
}

function setTextSize(element: HTMLElement, style: TextStyle, scale: number): void {
  if (style.fontSize) element.style.fontSize = `${style.fontSize * scale}px`;
  if (style.lineHeight) element.style.lineHeight = `${style.lineHeight * scale}px`;
}

/** Measures a range, because `scrollWidth` rounds off an overflow that still draws an ellipsis. */
function isOverflowing(element: Element): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  const textBounds = range.getBoundingClientRect();
  const { width, height } = element.getBoundingClientRect();
  return (
    textBounds.width > width + WIDTH_TOLERANCE ||
    textBounds.height > height * MAX_GLYPH_HEIGHT_RATIO
  );
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const props = findTextProps(element);
  if (!props) return;
  const { adjustsFontSizeToFit, maxFontSizeMultiplier, minimumFontScale = 0.3 } = props;
  const style = StyleSheet.flatten(props.style);
  let scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const minScale = adjustsFontSizeToFit ? scale * minimumFontScale : scale;
  setTextSize(element, style, scale);
  while (scale > minScale && isOverflowing(element)) {
    scale *= SHRINK_FACTOR;
    setTextSize(element, style, scale);
  }
}

/** Sizes text as a phone does. react-native-web ignores the font scale and `adjustsFontSizeToFit`. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
      scaleText(element, fontScale);
    observer.takeRecords();
  });
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
}
