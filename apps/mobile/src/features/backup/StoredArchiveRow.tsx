import type { StoredArchive } from "@oftmet/use-cases";
import type { TFunction } from "i18next";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { ListRow } from "../../ui/ListRow";

/** Rounds up to one decimal place. */
function formatByteCount(t: TFunction, byteCount: number): string {
  return byteCount < 1e9
    ? t("backup.megabytes", { size: Math.ceil(byteCount / 1e5) / 10 })
    : t("backup.gigabytes", { size: Math.ceil(byteCount / 1e8) / 10 });
}

/** Reopens the share sheet, which saves a second export after a cancelled share. */
export function StoredArchiveRow({ archive }: { archive: StoredArchive }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  return (
    <ListRow
      icon={ExportIcon}
      label={t("backup.shareAgain")}
      description={t("common.detailPair", {
        first: archive.fileName,
        second: formatByteCount(t, archive.byteCount),
      })}
      onPress={() => shareSheet.shareFile(archive.uri, "application/zip")}
    />
  );
}
