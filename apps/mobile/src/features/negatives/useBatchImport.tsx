import type { ImportRequest, ImportResult } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProgressOverlay } from "../../ui/useProgressOverlay";
import { ImportSummarySheet } from "./ImportSummarySheet";
import { useDeletePickerCopiesMutation, useImportPhotosMutation } from "./negativeEndpoints";

interface BatchImport {
  /** Resolves when the summary opens. */
  importBatch: (sourceUris: string[]) => Promise<void>;
  isImporting: boolean;
  /** Render this in the screen. It holds the progress overlay and the summary. */
  importOverlay: ReactNode;
}

/** With `onSelectImported`, the summary offers to select the new negatives. */
export function useBatchImport(onSelectImported?: (negativeIds: string[]) => void): BatchImport {
  const { t } = useTranslation();
  const { overlay, runWithProgress } = useProgressOverlay();
  const [importPhotos, { isLoading: isImporting }] = useImportPhotosMutation();
  const [deletePickerCopies] = useDeletePickerCopiesMutation();
  const [summary, setSummary] = useState<ImportResult | null>(null);

  async function runImport(request: ImportRequest): Promise<ImportResult | null> {
    const totalCount = request.sourceUris.length;
    const { data } = await runWithProgress(t("negatives.importing"), ({ signal, reportProgress }) =>
      importPhotos({
        ...request,
        signal,
        onProgress: (processedCount) =>
          reportProgress({
            ratio: processedCount / totalCount,
            text: t("negatives.importProgress", { ordinal: processedCount + 1, totalCount }),
          }),
      }),
    );
    return data ?? null;
  }

  async function importBatch(sourceUris: string[]): Promise<void> {
    setSummary(await runImport({ sourceUris }));
  }

  async function importDuplicates(previous: ImportResult): Promise<void> {
    setSummary(null);
    const result = await runImport({ sourceUris: previous.duplicateUris, allowsDuplicates: true });
    if (!result) return;
    setSummary({
      ...result,
      negativeIds: [...previous.negativeIds, ...result.negativeIds],
      failures: [...previous.failures, ...result.failures],
      cancelledCount: previous.cancelledCount + result.cancelledCount,
    });
  }

  function closeSummary({ duplicateUris }: ImportResult): void {
    void deletePickerCopies(duplicateUris);
    setSummary(null);
  }

  const importOverlay = (
    <>
      {overlay}
      {summary && (
        <ImportSummarySheet
          result={summary}
          onImportDuplicates={() => importDuplicates(summary)}
          onSelectImported={onSelectImported}
          onClose={() => closeSummary(summary)}
        />
      )}
    </>
  );

  return { importBatch, isImporting, importOverlay };
}
