import type { SearchResults } from "@oftmet/use-cases";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { EmptyListView } from "../../ui/EmptyListView";
import { FilterInput } from "../../ui/FilterInput";
import { InputError } from "../../ui/InputError";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { OptionMatchRow, PlaceMatchRow, ProfileMatchRow, SightingMatchRow } from "./MatchRows";
import { MatchSection } from "./MatchSection";
import { useSearchJournalQuery } from "./searchEndpoints";

function ResultSections({ results }: { results: SearchResults }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { searchText, profiles, options, places, sightings } = results;

  if (searchText === "")
    return (
      <EmptyListView
        icon={MagnifyingGlassIcon}
        title={t("search.promptTitle")}
        message={t("search.promptMessage")}
      />
    );
  if ([profiles, options, places, sightings].every(({ matches }) => matches.length === 0)) {
    return (
      <EmptyListView
        icon={WindIcon}
        title={t("common.noMatches")}
        message={t("search.noMatchesMessage")}
      />
    );
  }
  return (
    <>
      <MatchSection
        title={t("search.profiles")}
        group={profiles}
        searchText={searchText}
        Row={ProfileMatchRow}
      />
      <MatchSection
        title={t("search.options")}
        group={options}
        searchText={searchText}
        Row={OptionMatchRow}
      />
      <MatchSection
        title={t("search.places")}
        group={places}
        searchText={searchText}
        Row={PlaceMatchRow}
      />
      <MatchSection
        title={t("search.sightings")}
        group={sightings}
        searchText={searchText}
        Row={SightingMatchRow}
        onOpenList={() =>
          navigation.navigate("SightingList", { title: searchText, filter: { searchText } })
        }
      />
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const [text, setText] = useState("");
  const { data: results, error } = useSearchJournalQuery(useDeferredValue(text));
  return (
    <Screen title={t("common.search")}>
      <ScreenScrollView>
        <FilterInput autoFocus placeholder={t("search.placeholder")} onChangeText={setText} />
        {error && <InputError message={formatError(error)} />}
        {!error && results && (
          <View style={styles.results}>
            <ResultSections results={results} />
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { gap: 16 } });
