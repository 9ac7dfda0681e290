import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { AppText } from "../../ui/AppText";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { Section } from "../../ui/Section";
import credits from "./credits.json";

const SECTION_KEYS = ["fonts", "libraries"] as const;

export function AcknowledgementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  return (
    <Screen title={t("settings.acknowledgements.title")}>
      <ScreenScrollView>
        <AppText variant="note" color="secondaryText">
          {t("settings.acknowledgements.introduction")}
        </AppText>
        {SECTION_KEYS.map((key) => (
          <Section key={key} title={t(`settings.acknowledgements.${key}`)}>
            <RowGroup>
              {credits[key].map(({ name, author, license, url }) => (
                <ListRow
                  key={name}
                  label={name}
                  description={author}
                  value={license}
                  onPress={() => openUrl(url)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
