import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { TextButton } from "./TextButton";

interface ConfirmSheetProps {
  title: string;
  message: string;
  actions: ActionButtonProps[];
  onClose: () => void;
}

/** Asks a question, with one button per action and Cancel. They scroll with `message`. */
export function ConfirmSheet({ title, message, actions, onClose }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText variant="detail" color="secondaryText">
        {message}
      </AppText>
      <View style={styles.actions}>
        {/* A label can change while its action is pending, and a remount would allow a second press. */}
        {actions.map((action, index) => (
          <ActionButton key={index} {...action} />
        ))}
        <TextButton label={t("common.cancel")} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: 8, marginTop: 4 } });
