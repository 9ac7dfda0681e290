import type { Coordinates } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { BottomSheet } from "../../ui/BottomSheet";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TextButton } from "../../ui/TextButton";
import { type PickedPoint, PointPicker } from "./PointPicker";
import { SavedPlacePicker } from "./SavedPlacePicker";

interface PlacePickerSheetProps {
  title: string;
  /** The id of the edited negative or sighting. */
  sourceId: string;
  /** Null when the sighting has no place. */
  initialPoint: Coordinates | null;
  selectedPlaceId: string | null;
  onPickPoint: (point: PickedPoint) => void;
  onPickPlace: (placeId: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PlacePickerSheet({
  title,
  sourceId,
  initialPoint,
  selectedPlaceId,
  onPickPoint,
  onPickPlace,
  onRemove,
  onClose,
}: PlacePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const [mode, setMode] = useState<"map" | "list">("map");
  return (
    <BottomSheet
      hasList
      title={title}
      onClose={onClose}
      footer={initialPoint && <TextButton label={t("places.remove")} onPress={onRemove} />}
    >
      {MapView && (
        <SegmentedControl
          segments={[
            { value: "map", label: t("places.onMap") },
            { value: "list", label: t("places.savedPlaces") },
          ]}
          selectedValue={mode}
          onSelect={setMode}
        />
      )}
      {MapView && mode === "map" ? (
        <PointPicker
          MapView={MapView}
          sourceId={sourceId}
          initialPoint={initialPoint}
          onPick={onPickPoint}
          onUnchanged={onClose}
        />
      ) : (
        <SavedPlacePicker selectedId={selectedPlaceId} onPick={onPickPlace} />
      )}
    </BottomSheet>
  );
}
