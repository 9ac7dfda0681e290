import type { ReactNode } from "react";
import { useFormatter } from "../../i18n/useFormatter";
import type { StackScreenProps } from "../../navigation/routes";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { FieldCreationForm } from "./fields/FieldCreationForm";
import { FieldDeletionButton } from "./fields/FieldDeletionButton";
import { useGetFieldDefinitionQuery } from "./fields/fieldEndpoints";
import { FieldSettings } from "./fields/FieldSettings";
import { OptionListEditor } from "./options/OptionListEditor";

function FieldEditor({ fieldId }: { fieldId: string }): ReactNode {
  const { formatName } = useFormatter();
  const query = useGetFieldDefinitionQuery(fieldId);
  return (
    <Screen
      title={query.data ? formatName(query.data.field) : ""}
      actions={query.data && <FieldDeletionButton definition={query.data} />}
    >
      <QueryView query={query}>
        {(definition) =>
          definition.field.type === "select" ? (
            <OptionListEditor
              fieldId={fieldId}
              options={definition.options}
              header={<FieldSettings definition={definition} />}
            />
          ) : (
            <ScreenScrollView>
              <FieldSettings definition={definition} />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function FieldEditorScreen({
  route: { params },
  navigation,
}: StackScreenProps<"FieldEditor">): ReactNode {
  return params.fieldId === undefined ? (
    <FieldCreationForm
      categoryId={params.categoryId}
      onSelectFieldCreated={(fieldId) => navigation.setParams({ fieldId })}
    />
  ) : (
    <FieldEditor fieldId={params.fieldId} />
  );
}
