import { createContext } from "react";

/** Limits the font scale of every `AppText` inside a bar of fixed height. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
