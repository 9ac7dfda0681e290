import type { Photo } from "@oftmet/domain";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { DottedTile } from "../../ui/DottedTile";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { StickerImage } from "../../ui/StickerImage";
import { RADIUS } from "../../ui/tokens";
import { useGetSightingDetailQuery } from "../sightings/sightingEndpoints";
import { formatCutoutState } from "./formatCutoutState";
import { useCutoutRetry } from "./useCutoutRetry";

function CutoutRowGroup({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { requestRetry, confirmSheet } = useCutoutRetry(photo);
  return (
    <>
      <RowGroup>
        <ListRow
          label={t("stickers.title")}
          description={formatCutoutState(photo, t)}
          leading={
            <DottedTile style={styles.tile}>
              <StickerImage photo={photo} style={styles.sticker} />
            </DottedTile>
          }
          onPress={() => navigation.navigate("Sticker", { sightingId: photo.sightingId })}
        />
        {photo.cutoutState !== "pending" && (
          <ListRow icon={ArrowsClockwiseIcon} label={t("stickers.retry")} onPress={requestRetry} />
        )}
      </RowGroup>
      {confirmSheet}
    </>
  );
}

/** The sticker's state and actions. Renders nothing for a sighting without a photo. */
export function CutoutStatusRow({ sightingId }: { sightingId: string }): ReactNode {
  const { data: detail } = useGetSightingDetailQuery(sightingId);
  return detail?.photo ? <CutoutRowGroup photo={detail.photo} /> : null;
}

const styles = StyleSheet.create({
  tile: { width: 56, height: 56, padding: 4, borderRadius: RADIUS.control },
  sticker: { flex: 1 },
});
