import type { BoxCompletion, BoxSlot, SightingSummary } from "@oftmet/use-cases";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { StackScreenProps } from "../../navigation/routes";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { SectionHeading } from "../../ui/SectionHeading";
import { GRID_CELL_PADDING } from "../../ui/tokens";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { useListSightingsInfiniteQuery } from "../sightings/sightingEndpoints";
import { SightingRow } from "../sightings/SightingRow";
import { BoxProgressCard } from "./BoxProgressCard";
import { BoxSlotCell } from "./BoxSlotCell";
import { useGetBoxCompletionQuery, useListCategoryOverviewsQuery } from "./collectionEndpoints";

function isSlot(item: BoxSlot | SightingSummary): item is BoxSlot {
  return "optionId" in item;
}

/** The slots, followed by the sightings that fill none. */
function BoxGrid({ completion }: { completion: BoxCompletion }): ReactNode {
  const { t } = useTranslation();
  const { formatOption } = useFormatter();
  const navigation = useStackNavigation();
  const columnCount = useIsLargeText() ? 2 : 3;
  const { category, slots } = completion;
  const fieldId = completion.setFieldId ?? "";
  const sightingsWithoutOptionQuery = useListSightingsInfiniteQuery({
    categoryId: category.id,
    hasSetOption: false,
  });

  function openSlot(slot: BoxSlot): void {
    if (slot.firstSeenAt === null) {
      navigation.navigate("Camera", {
        draft: { categoryId: category.id, values: { [fieldId]: slot.optionId } },
      });
    } else {
      navigation.navigate("SightingList", {
        title: formatOption(slot),
        slot: { categoryId: category.id, optionId: slot.optionId },
        filter: { option: { fieldId, id: slot.optionId } },
      });
    }
  }

  function renderItem({
    item,
    index,
  }: {
    item: BoxSlot | SightingSummary;
    index: number;
  }): ReactElement {
    if (isSlot(item))
      return (
        <BoxSlotCell category={category} slot={item} index={index} onPress={() => openSlot(item)} />
      );
    return (
      <View style={styles.sightingCell}>
        {index === slots.length && (
          <SectionHeading title={t("collection.unfilledHeading")} style={styles.heading} />
        )}
        <SightingRow sighting={item} />
      </View>
    );
  }

  return (
    <ScreenList
      {...getPagingProps(sightingsWithoutOptionQuery)}
      data={[...slots, ...getPagedItems(sightingsWithoutOptionQuery.data)]}
      numColumns={columnCount}
      cellPadding={GRID_CELL_PADDING}
      keyExtractor={(item) => (isSlot(item) ? item.optionId : item.id)}
      getItemType={(item) => (isSlot(item) ? "slot" : "sighting")}
      overrideItemLayout={(layout, item) => {
        layout.span = isSlot(item) ? 1 : columnCount;
      }}
      ListHeaderComponent={<BoxProgressCard completion={completion} />}
      ListHeaderComponentStyle={slots.length === 0 && styles.emptyHeader}
      renderItem={renderItem}
    />
  );
}

export function BoxCompletionScreen({
  route,
  navigation,
}: StackScreenProps<"BoxCompletion">): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { categoryId } = route.params;
  const query = useGetBoxCompletionQuery(categoryId);
  const latestPhoto = useListCategoryOverviewsQuery().data?.find(
    ({ id }) => id === categoryId,
  )?.cover;
  return (
    <Screen
      title={query.data ? formatName(query.data.category) : ""}
      actions={
        latestPhoto && (
          <IconButton
            icon={ExportIcon}
            label={t("common.share")}
            onPress={() => navigation.navigate("Share", { sightingId: latestPhoto.sightingId })}
          />
        )
      }
    >
      <QueryView query={query}>{(completion) => <BoxGrid completion={completion} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyHeader: { flexGrow: 1 },
  sightingCell: { paddingHorizontal: GRID_CELL_PADDING },
  heading: { marginTop: 16, marginBottom: 4 },
});
