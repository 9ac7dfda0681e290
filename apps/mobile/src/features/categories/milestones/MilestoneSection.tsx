import type { MilestoneDef } from "@oftmet/domain";
import type { CategoryDefinition } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { AdditionRow } from "../../../ui/AdditionRow";
import { HintText } from "../../../ui/HintText";
import { ListRow } from "../../../ui/ListRow";
import { RowGroup } from "../../../ui/RowGroup";
import { Seal } from "../../../ui/Seal";
import { getMilestoneIcon } from "../../profiles/getMilestoneIcon";
import { EditorSection } from "../form/EditorSection";
import { MilestoneSheet } from "./MilestoneSheet";

export function MilestoneSection({ definition }: { definition: CategoryDefinition }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const [editedMilestone, setEditedMilestone] = useState<MilestoneDef | "new" | null>(null);
  const { category, fields, milestones } = definition;

  function formatTrigger({ fieldId, threshold }: MilestoneDef): string {
    const field = fields.find(({ id }) => id === fieldId);
    return field
      ? t("categories.milestones.fieldTrueSummary", { fieldName: formatName(field) })
      : t("categories.milestones.meetCountSummary", { count: threshold ?? 0 });
  }

  return (
    <EditorSection title={t("profiles.milestones")}>
      <RowGroup>
        {milestones.map((milestone) => (
          <ListRow
            key={milestone.id}
            label={formatName(milestone)}
            description={formatTrigger(milestone)}
            leading={<Seal icon={getMilestoneIcon(milestone)} size={32} />}
            onPress={() => setEditedMilestone(milestone)}
          />
        ))}
        <AdditionRow
          label={t("categories.milestones.add")}
          onPress={() => setEditedMilestone("new")}
        />
      </RowGroup>
      {milestones.length === 0 && <HintText>{t("categories.milestones.emptyHint")}</HintText>}
      {editedMilestone && (
        <MilestoneSheet
          categoryId={category.id}
          milestone={editedMilestone === "new" ? null : editedMilestone}
          boolFields={fields.filter(({ type }) => type === "bool")}
          onClose={() => setEditedMilestone(null)}
        />
      )}
    </EditorSection>
  );
}
