import { getLocalDate } from "@oftmet/domain";
import type { TimelineSighting } from "@oftmet/use-cases";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { AppText } from "../../ui/AppText";
import { EmptyListView } from "../../ui/EmptyListView";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { SectionHeading } from "../../ui/SectionHeading";
import { CaptureButton } from "../capture/CaptureButton";
import { CategoryChips } from "../categories/CategoryChips";
import { useListCategoriesQuery } from "../categories/categoryEndpoints";
import { SightingRow } from "../sightings/SightingRow";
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

function EmptyTimeline({ categoryId }: { categoryId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const category = useListCategoriesQuery().data?.find(({ id }) => id === categoryId);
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

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const query = useListTimelineSightingsInfiniteQuery({ categoryId: categoryId ?? undefined });
  const sightings = getPagedItems(query.data);
  return (
    <Screen title={t("common.tabs.Timeline")}>
      <QueryView query={query}>
        {() => (
          <ScreenList
            {...getPagingProps(query)}
            data={sightings}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <TimelineRow sighting={item} previous={sightings[index - 1]} />
            )}
            ListHeaderComponent={
              <CategoryChips includesAll selectedId={categoryId} onSelect={setCategoryId} />
            }
            ListEmptyComponent={<EmptyTimeline categoryId={categoryId} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ dayHeading: { marginTop: 12, marginBottom: 4 } });
