import {
  type ColorScheme,
  derivePalette,
  deriveTileColors,
  type Palette,
  type TileColors,
} from "@oftmet/color";
import type { ColorSlot, ThemeTrack } from "@oftmet/domain";
import { memoize } from "es-toolkit";
import { createContext, type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useRequiredContext } from "../services/useRequiredContext";

interface Theme {
  scheme: ColorScheme;
  palette: Palette;
  getTileColors: (hue: number) => TileColors;
}

const TRACK_SCHEMES: Record<ThemeTrack, ColorScheme> = { A: "light", B: "dark" };

const ThemeContext = createContext<Theme | null>(null);

/** Can be nested, to preview a slot in one subtree. */
export function ThemeProvider({
  track,
  slot: { l, c, h },
  children,
}: {
  track: ThemeTrack;
  slot: ColorSlot;
  children: ReactNode;
}): ReactNode {
  const theme = useMemo((): Theme => {
    const scheme = TRACK_SCHEMES[track];
    return {
      scheme,
      palette: derivePalette({ l, c, h }, scheme),
      getTileColors: memoize((hue: number) => deriveTileColors(hue, scheme)),
    };
  }, [track, l, c, h]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeProvider");
}

/** Returns a hook for the style sheet of `createStyles`, which is built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(createStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme().palette);
  };
}
