import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "@/components/common/Card";
import { FadeIn } from "@/components/common/FadeIn";
import { Sheet } from "@/components/common/Sheet";
import { TAB_LIST_STYLE, TabPage } from "@/components/navigation/TabPage";
import { ROUTES } from "@/config/routes";

import {
  DeleteAccountConfirmation,
  NoScreenLockConfirmation,
  RetakeConfirmation,
} from "./AccountConfirmations";
import { LockItem } from "./LockItem";
import { MenuItem } from "./MenuItem";
import { NameForm } from "./NameForm";
import { NotificationItem } from "./NotificationItem";
import { PreferenceItem, PreferencePicker } from "./Preferences";
import { ProfileCard } from "./ProfileCard";
import { SignOutConfirmation } from "./SignOut";

export function SettingsScreen() {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const [nameDraft, setNameDraft] = useState(null);
  const closeSheet = () => setSheetName(null);

  const sheets = {
    name: <NameForm draft={nameDraft} onChangeDraft={setNameDraft} onClose={closeSheet} />,
    retake: <RetakeConfirmation onClose={closeSheet} />,
    noScreenLock: <NoScreenLockConfirmation onClose={closeSheet} />,
    theme: <PreferencePicker name="theme" onClose={closeSheet} />,
    language: <PreferencePicker name="language" onClose={closeSheet} />,
    signOut: <SignOutConfirmation onClose={closeSheet} />,
    deleteAccount: <DeleteAccountConfirmation onClose={closeSheet} />,
  };

  return (
    <TabPage title={t("settings.title")}>
      <ScrollView contentContainerStyle={styles.content}>
        <FadeIn>
          <ProfileCard
            onEditName={() => setSheetName("name")}
            onRetake={() => setSheetName("retake")}
          />
        </FadeIn>
        <FadeIn index={1}>
          <Card>
            <LockItem onScreenLockMissing={() => setSheetName("noScreenLock")} />
            <NotificationItem />
            <MenuItem
              icon="credit-card"
              title={t("removePass.title")}
              onPress={() => router.navigate(ROUTES.removePass)}
            />
          </Card>
        </FadeIn>
        <FadeIn index={2}>
          <Card>
            <PreferenceItem name="theme" onPress={() => setSheetName("theme")} />
            <PreferenceItem name="language" onPress={() => setSheetName("language")} />
          </Card>
        </FadeIn>
        <FadeIn index={3}>
          <Card>
            <MenuItem
              icon="log-out"
              tone="neutral"
              title={t("settings.signOut")}
              trailing={null}
              onPress={() => setSheetName("signOut")}
            />
            <MenuItem
              icon="trash-2"
              tone="danger"
              title={t("settings.deleteAccount")}
              trailing={null}
              onPress={() => setSheetName("deleteAccount")}
            />
          </Card>
        </FadeIn>
      </ScrollView>
      <Sheet onClose={closeSheet}>{sheets[sheetName]}</Sheet>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { ...TAB_LIST_STYLE, gap: 12 },
});
