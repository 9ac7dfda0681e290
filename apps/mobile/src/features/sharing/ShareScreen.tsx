import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../navigation/routes";
import { useGetPreferencesQuery } from "../../store/settingsEndpoints";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { CardComposer, type CardComposerProps } from "./CardComposer";
import { useGetShareableSightingQuery, useReadPhotoFilesQuery } from "./sharingEndpoints";
import { useCardFontsQuery } from "./useCardFontsQuery";

export function ShareScreen({ route }: StackScreenProps<"Share">): ReactNode {
  const { t } = useTranslation();
  const sightingQuery = useGetShareableSightingQuery(route.params.sightingId);
  const filesQuery = useReadPhotoFilesQuery(
    sightingQuery.data ? sightingQuery.data.photo : skipToken,
  );
  const fontsQuery = useCardFontsQuery();
  const preferencesQuery = useGetPreferencesQuery();

  const failedQuery = [sightingQuery, filesQuery, fontsQuery, preferencesQuery].find(
    ({ error }) => error,
  );
  const data: CardComposerProps | undefined = sightingQuery.data &&
    filesQuery.data &&
    fontsQuery.data &&
    preferencesQuery.data && {
      sighting: sightingQuery.data,
      files: filesQuery.data,
      fonts: fontsQuery.data,
      initialOptions: preferencesQuery.data,
    };

  return (
    <Screen title={t("sharing.title")}>
      <QueryView query={{ data, error: failedQuery?.error, refetch: () => failedQuery?.refetch() }}>
        {(props) => <CardComposer {...props} />}
      </QueryView>
    </Screen>
  );
}
