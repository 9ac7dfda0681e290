import { getLocalDate, type LocalDate } from "@oftmet/domain";
import type { TimelineFilter, TimelineSighting } from "@oftmet/use-cases";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { TabScreenProps } from "../../navigation/routes";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { EmptyListView } from "../../ui/EmptyListView";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { SectionHeading } from "../../ui/SectionHeading";
import { CaptureButton } from "../capture/CaptureButton";
import { CategoryChips } from "../categories/CategoryChips";
import { useCategory } from "../categories/useCategory";
import { SightingRow } from "../sightings/SightingRow";
import { CalendarSheet } from "./CalendarSheet";
import { useListTimelineSightingsInfiniteQuery } from "./timelineEndpoints";

/** A sighting, below a day heading when `previous` is from another day. */
function TimelineRow({
  sighting,
  previous,
}: {
  sighting: TimelineSighting;
  previous: TimelineSighting | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const date = getLocalDate(sighting.takenAt);
  return (
    <>
      {!previous?.takenAt.startsWith(date) && (
        <SectionHeading title={formatDayHeading(date)} style={styles.dayHeading}>
          <AppText variant="caption" color="secondaryText">
            {t("common.sightingCount", { count: sighting.daySightingCount })}
          </AppText>
        </SectionHeading>
      )}
      <SightingRow sighting={sighting} omittedDetail="date" />
    </>
  );
}

function EmptyTimeline({ filter: { categoryId, endDate } }: { filter: TimelineFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const category = useCategory(categoryId);

  if (endDate)
    return (
      <EmptyListView
        icon={CalendarBlankIcon}
        title={t("timeline.tooEarlyTitle")}
        message={t("timeline.tooEarlyMessage")}
      />
    );
  return (
    <EmptyListView
      icon={ClockIcon}
      title={
        category
          ? t("timeline.filteredEmptyTitle", { category: formatName(category) })
          : t("timeline.emptyTitle")
      }
      message={t("timeline.emptyMessage")}
    >
      <CaptureButton categoryId={category?.id} />
    </EmptyListView>
  );
}

export function TimelineScreen({ navigation }: TabScreenProps<"Timeline">): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const listRef = useRef<FlashListRef<TimelineSighting>>(null);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const [endDate, setEndDate] = useState<LocalDate>();
  const [resetCount, setResetCount] = useState(0);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // The lookup drops the filter when its category is deleted.
  const categoryId = useCategory(selectedCategoryId)?.id;
  const filter = { categoryId, endDate };
  const query = useListTimelineSightingsInfiniteQuery({ filter, resetCount });
  const sightings = getPagedItems(query.data);

  function scrollToTop(): void {
    setResetCount((count) => count + 1);
    listRef.current?.scrollToTop();
  }

  useScrollToTop(useRef({ scrollToTop }));

  function jumpToDate(date: LocalDate): void {
    setEndDate(date === today ? undefined : date);
    setIsCalendarOpen(false);
    scrollToTop();
  }

  return (
    <Screen
      title={t("common.tabs.Timeline")}
      actions={
        <>
          <IconButton
            icon={MagnifyingGlassIcon}
            label={t("common.search")}
            onPress={() => navigation.navigate("Search")}
          />
          <IconButton
            icon={CalendarBlankIcon}
            label={t("timeline.calendar")}
            onPress={() => setIsCalendarOpen(true)}
          />
        </>
      }
    >
      <QueryView query={query}>
        {() => (
          <ScreenList
            {...getPagingProps(query)}
            ref={listRef}
            data={sightings}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <TimelineRow sighting={item} previous={sightings[index - 1]} />
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                <CategoryChips
                  includesAll
                  selectedId={categoryId ?? null}
                  onSelect={setSelectedCategoryId}
                />
                {endDate !== undefined && (
                  <ActionButton
                    variant="secondary"
                    icon={ClockIcon}
                    label={t("timeline.backToToday")}
                    onPress={() => jumpToDate(today)}
                  />
                )}
              </View>
            }
            ListEmptyComponent={<EmptyTimeline filter={filter} />}
          />
        )}
      </QueryView>
      {isCalendarOpen && (
        <CalendarSheet
          initialDate={endDate ?? today}
          categoryId={categoryId}
          onSelect={jumpToDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  dayHeading: { marginTop: 12, marginBottom: 4 },
});
