import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../navigation/routes";
import { useCloseGuard } from "../../navigation/useCloseGuard";
import { DiscardSheet } from "../../ui/DiscardSheet";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { useGetSightingDetailQuery } from "../sightings/sightingEndpoints";
import { MaskEditor } from "./MaskEditor";
import { NoPhotoView } from "./NoPhotoView";
import { useMaskHistory } from "./useMaskHistory";

export function MaskEditorScreen({ route }: StackScreenProps<"MaskEditor">): ReactNode {
  const { t } = useTranslation();
  const query = useGetSightingDetailQuery(route.params.sightingId);
  const history = useMaskHistory();
  const { isConfirming, cancelClose, leaveScreen } = useCloseGuard(history.canUndo);

  return (
    <Screen
      title={t("stickers.editor.title")}
      dismissIcon="close"
      actions={
        <IconButton
          isRepeatable
          icon={ArrowUUpLeftIcon}
          label={t("common.undo")}
          blockedReason={history.canUndo ? null : t("stickers.editor.undoBlocked")}
          onPress={history.undoOutline}
        />
      }
    >
      <QueryView query={query}>
        {({ photo }) =>
          photo ? (
            <MaskEditor photo={photo} history={history} onSaved={() => leaveScreen()} />
          ) : (
            <NoPhotoView />
          )
        }
      </QueryView>
      {isConfirming && (
        <DiscardSheet
          title={t("stickers.editor.discardTitle")}
          message={t("stickers.editor.discardMessage")}
          discardLabel={t("stickers.editor.discard")}
          onDiscard={() => leaveScreen()}
          onClose={cancelClose}
        />
      )}
    </Screen>
  );
}
