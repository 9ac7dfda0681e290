import type { SightingDetail } from "@oftmet/use-cases";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { FieldEntryRow } from "./detail/FieldEntryRow";
import { PlaceCard } from "./detail/PlaceCard";
import { SightingHero } from "./detail/SightingHero";
import { SubjectRow } from "./detail/SubjectRow";
import { useGetSightingDetailQuery } from "./sightingEndpoints";

function SightingOverview({ detail }: { detail: SightingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sighting, summary, photo, fieldEntries } = detail;
  const { id: sightingId, note } = sighting;
  return (
    <>
      <ScreenScrollView>
        <SightingHero detail={detail} />
        {note ? (
          <AppText selectable variant="note">
            {note}
          </AppText>
        ) : null}
        <RowGroup>
          <SubjectRow sighting={summary} />
          {fieldEntries.map((entry) => (
            <FieldEntryRow key={entry.field.id} entry={entry} />
          ))}
        </RowGroup>
        <PlaceCard detail={detail} />
      </ScreenScrollView>
      <ScreenFooter>
        <View style={styles.actions}>
          {photo && (
            <ActionButton
              variant="secondary"
              icon={StickerIcon}
              label={t("sightings.openSticker")}
              onPress={() => navigation.navigate("Sticker", { sightingId })}
              style={styles.action}
            />
          )}
          <ActionButton
            icon={ExportIcon}
            iconWeight="bold"
            label={t("common.share")}
            onPress={() => navigation.navigate("Share", { sightingId })}
            style={styles.action}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

export function SightingDetailScreen({
  route,
  navigation,
}: StackScreenProps<"SightingDetail">): ReactNode {
  const { t } = useTranslation();
  const { sightingId } = route.params;
  const query = useGetSightingDetailQuery(sightingId);
  return (
    <Screen
      title={t("sightings.detailTitle")}
      actions={
        !query.isError && (
          <IconButton
            icon={PencilSimpleIcon}
            label={t("common.edit")}
            onPress={() => navigation.navigate("SightingEditor", { sightingId })}
          />
        )
      }
    >
      <QueryView query={query}>{(detail) => <SightingOverview detail={detail} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  action: { flexGrow: 1 },
});
