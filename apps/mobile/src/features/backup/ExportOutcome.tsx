import type { BackupExport } from "@oftmet/use-cases";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { NoticeRow } from "../../ui/NoticeRow";
import { RowGroup } from "../../ui/RowGroup";

/** Says "created", never "saved": the share sheet does not report whether it was cancelled. */
export function ExportOutcome({ result }: { result: BackupExport }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const { missingFileCount, missingFiles } = result;
  const unlistedCount = missingFileCount - missingFiles.length;

  return (
    <RowGroup>
      <NoticeRow
        icon={CheckCircleIcon}
        title={t("backup.created")}
        message={t("backup.createdMessage")}
      />
      {missingFileCount > 0 && (
        <NoticeRow
          isWarning
          icon={ImageBrokenIcon}
          title={t("backup.missingFiles", { count: missingFileCount })}
          message={t("backup.missingFilesMessage")}
        >
          {missingFiles.map(({ path, kind, takenAt }) => (
            <AppText key={path} variant="caption">
              {t("common.detailPair", {
                first: t(`backup.fileKinds.${kind}`),
                second: takenAt ? formatRelativeDateTime(takenAt) : t("common.noDate"),
              })}
            </AppText>
          ))}
          {unlistedCount > 0 && (
            <AppText variant="caption">
              {t("backup.moreMissingFiles", { total: unlistedCount })}
            </AppText>
          )}
        </NoticeRow>
      )}
    </RowGroup>
  );
}
