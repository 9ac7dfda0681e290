import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Card } from "../../ui/Card";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { RADIUS, SCREEN_PADDING } from "../../ui/tokens";
import { CATEGORY_ICONS } from "./categoryAppearance";

interface CategoryIconGridProps {
  selectedIcon: string;
  onSelect: (icon: string) => void;
}

const ICON_NAMES = Object.keys(CATEGORY_ICONS) as (keyof typeof CATEGORY_ICONS)[];
const MIN_CELL_SIZE = 45;
const GRID_PADDING = 6;
const CARD_BORDER_WIDTH = 1;

export function CategoryIconGrid({ selectedIcon, onSelect }: CategoryIconGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const gridWidth =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_BORDER_WIDTH + GRID_PADDING);
  const columnCount = Math.floor(gridWidth / MIN_CELL_SIZE);
  const cellWidth = Math.floor(gridWidth / columnCount);
  return (
    <Card role="radiogroup" aria-label={t("categories.icon")} style={styles.grid}>
      {ICON_NAMES.map((iconName) => {
        const CategoryIcon = CATEGORY_ICONS[iconName];
        const isSelected = iconName === selectedIcon;
        return (
          <PressTarget
            key={iconName}
            role="radio"
            label={t(`categories.icons.${iconName}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(iconName)}
            style={[styles.cell, { width: cellWidth }, isSelected && styles.selectedCell]}
          >
            <CategoryIcon
              size={26}
              weight={isSelected ? "fill" : "duotone"}
              color={isSelected ? palette.textOnAccent : palette.secondaryText}
            />
          </PressTarget>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: GRID_PADDING },
  cell: {
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  selectedCell: { backgroundColor: palette.accent },
}));
