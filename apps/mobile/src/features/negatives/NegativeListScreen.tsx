import type { Negative } from "@oftmet/domain";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyListView } from "../../ui/EmptyListView";
import { MediaImage } from "../../ui/MediaImage";
import { PressTarget } from "../../ui/PressTarget";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { GRID_CELL_PADDING, RADIUS } from "../../ui/tokens";
import { useListNegativesQuery } from "./negativeEndpoints";

function NegativeCell({ negative }: { negative: Negative }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const navigation = useStackNavigation();
  const takenAt = negative.draft.takenAt ?? negative.takenAt;
  return (
    <PressTarget
      label={t("negatives.negative", {
        date: takenAt ? formatRelativeDateTime(takenAt) : t("common.noDate"),
      })}
      onPress={() =>
        navigation.navigate("NegativeForm", { negativeId: negative.id, isNewShot: false })
      }
    >
      <MediaImage path={negative.thumbnailUri} style={styles.image} />
    </PressTarget>
  );
}

export function NegativeListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListNegativesQuery();
  return (
    <Screen title={t("negatives.title")}>
      <QueryView query={query}>
        {(negatives) => (
          <ScreenList
            data={negatives}
            numColumns={3}
            cellPadding={GRID_CELL_PADDING}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <NegativeCell negative={item} />}
            ListEmptyComponent={
              <EmptyListView
                icon={FilmStripIcon}
                title={t("negatives.emptyTitle")}
                message={t("negatives.emptyMessage")}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, margin: GRID_CELL_PADDING, borderRadius: RADIUS.control },
});
