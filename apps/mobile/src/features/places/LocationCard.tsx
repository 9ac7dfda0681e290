import type { Coordinates, LocationDraft } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useDevice } from "../../services/DeviceContext";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { NameSheet } from "../../ui/NameSheet";
import { TextButton } from "../../ui/TextButton";
import { LocationSummary } from "./LocationSummary";
import { PlacePickerSheet } from "./PlacePickerSheet";
import type { PickedPoint } from "./PointPicker";
import { getSourceRow, type LocationSource, useDraftPlace } from "./useDraftPlace";

interface LocationCardProps {
  /** The row whose location `value` modifies. */
  source: LocationSource;
  value: LocationDraft;
  onChange: (value: LocationDraft) => void;
}

type Sheet =
  | { kind: "rename" }
  | { kind: "picker"; initialPoint: Coordinates | null }
  | { kind: "moveScope"; pickedPoint: PickedPoint };

export function LocationCard({ source, value, onChange }: LocationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const { MapView, openSystemSettings } = useDevice();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const draftPlace = useDraftPlace(source, value);
  const place = draftPlace.status === "located" ? draftPlace.place : null;
  const changeLabel = MapView ? t("places.adjust") : t("places.change");

  function closeSheet(): void {
    setSheet(null);
  }

  function updateLocation(point: LocationDraft["point"], placeName: string | null = null): void {
    onChange({ point, placeName });
    closeSheet();
  }

  function joinsOtherPlace({ nearbyPlaceId }: PickedPoint): boolean {
    return nearbyPlaceId !== null && nearbyPlaceId !== place?.id;
  }

  function movePoint(pickedPoint: PickedPoint, movedPlaceId: string | null): void {
    // A name typed for this place must not rename another place that the point joins.
    updateLocation(
      { kind: "coordinates", coordinates: pickedPoint.coordinates, movedPlaceId },
      joinsOtherPlace(pickedPoint) ? null : value.placeName,
    );
  }

  function handlePointPick(pickedPoint: PickedPoint): void {
    if (place && place.otherSightingCount > 0) {
      setSheet({ kind: "moveScope", pickedPoint });
      return;
    }
    // The only sighting of a place moves the place, unless that would rename another one.
    const ownPlaceId = source.kind === "sighting" ? source.sighting.placeId : null;
    const movesPlace = place?.id === ownPlaceId && !joinsOtherPlace(pickedPoint);
    movePoint(pickedPoint, movesPlace ? ownPlaceId : null);
  }

  return (
    <>
      <LocationSummary draftPlace={draftPlace}>
        {place && (
          <TextButton label={t("places.rename")} onPress={() => setSheet({ kind: "rename" })} />
        )}
        {draftPlace.status !== "loading" && (
          <TextButton
            label={place ? changeLabel : t("places.add")}
            onPress={() => setSheet({ kind: "picker", initialPoint: place })}
          />
        )}
        {draftPlace.status === "removed" && (
          <TextButton
            label={t("places.restore")}
            onPress={() => updateLocation({ kind: "original" })}
          />
        )}
        {draftPlace.status === "denied" && (
          <TextButton label={t("common.openSettings")} onPress={openSystemSettings} />
        )}
      </LocationSummary>
      {sheet?.kind === "rename" && (
        <NameSheet
          title={t("places.rename")}
          label={t("places.nameLabel")}
          message={t("places.renameMessage")}
          initialName={place?.name}
          onSubmit={(placeName) => updateLocation(value.point, placeName)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "picker" && (
        <PlacePickerSheet
          title={sheet.initialPoint ? changeLabel : t("places.add")}
          sourceId={getSourceRow(source).id}
          initialPoint={sheet.initialPoint}
          selectedPlaceId={place?.id ?? null}
          onPickPoint={handlePointPick}
          onPickPlace={(placeId) =>
            updateLocation(
              { kind: "place", placeId },
              placeId === place?.id ? value.placeName : null,
            )
          }
          onRemove={() => updateLocation({ kind: "none" })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "moveScope" && place && (
        <ConfirmSheet
          title={t("places.moveTitle")}
          message={t("places.moveMessage", {
            name: formatPlaceName(place),
            count: place.otherSightingCount,
          })}
          actions={[
            { label: t("places.moveSighting"), onPress: () => movePoint(sheet.pickedPoint, null) },
            {
              variant: "secondary",
              label: t("places.movePlace"),
              onPress: () => movePoint(sheet.pickedPoint, place.id),
            },
          ]}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
