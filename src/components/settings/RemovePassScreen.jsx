import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Confirmation } from "@/components/common/Confirmation";
import { ListHeading } from "@/components/common/Headings";
import { Icon } from "@/components/common/Icon";
import { ListCell } from "@/components/common/ListCell";
import { Sheet } from "@/components/common/Sheet";
import { StatusMessage } from "@/components/common/StatusMessage";
import { showToast } from "@/components/common/Toasts";
import { TAB_LIST_STYLE } from "@/components/navigation/TabPage";
import { TopBar } from "@/components/navigation/TopBar";
import { PassTile } from "@/components/pass/PassTile";
import { summarizeChildren } from "@/components/pass/summarizeChildren";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { formatChildNames } from "@/features/passes/childNames";
import { isEndedState } from "@/features/passes/displayState";
import { useTextContext } from "@/features/passes/hooks/useTextContext";
import { getStatusText, PASS_TYPE_KEYS } from "@/features/passes/passText";
import { buildWalletRows } from "@/features/passes/walletRows";
import { MINUTE_MS } from "@/lib/time/durations";
import { usePassStore } from "@/providers/appContext";
import { useTheme } from "@/providers/ThemeProvider";

import { MenuItem } from "./MenuItem";

function RemovalConfirmation({ row: { pass, availability }, onClose }) {
  const { t } = useTranslation();
  const removePass = usePassStore((state) => state.removePass);
  const textValues = { names: formatChildNames(pass.children), parent: pass.issuerName };

  async function confirmRemoval() {
    await removePass(pass.id);
    showToast(t("removePass.removed"));
    onClose();
  }

  return (
    <Confirmation
      icon="trash-2"
      title={t("removePass.confirmTitle")}
      body={t(
        isEndedState(availability) ? "removePass.endedBody" : "removePass.activeBody",
        textValues,
      )}
      confirmLabel={t("removePass.confirm")}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}

export function RemovePassScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const passes = usePassStore((state) => state.passes);
  const textContext = useTextContext(useNowMs(MINUTE_MS));
  const { t, nowMs } = textContext;
  const [selectedRow, setSelectedRow] = useState(null);
  const closeSheet = () => setSelectedRow(null);
  const rows = buildWalletRows(passes, "all", nowMs);

  function renderRow({ item: row, index }) {
    const { family, pass, availability } = row;
    if (family)
      return <ListHeading text={t("wallet.family", { name: family.parentDisplayName })} />;
    return (
      <ListCell isFirst={!rows[index - 1].pass} isLast={!rows[index + 1]?.pass}>
        <MenuItem
          leading={<PassTile type={pass.type} isEnded={isEndedState(availability)} />}
          title={summarizeChildren(pass.children, t)}
          subtitle={`${t(PASS_TYPE_KEYS[pass.type].label)}\n${getStatusText(pass, availability, textContext)}`}
          trailing={<Icon name="trash-2" color="danger" />}
          onPress={() => setSelectedRow(row)}
        />
      </ListCell>
    );
  }

  return (
    <View style={[styles.page, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <TopBar title={t("removePass.title")} />
      <FlatList
        contentContainerStyle={[TAB_LIST_STYLE, { paddingBottom: insets.bottom }]}
        data={rows}
        ListEmptyComponent={
          <StatusMessage
            icon="credit-card"
            title={t("removePass.emptyTitle")}
            body={t("removePass.emptyBody")}
          />
        }
        renderItem={renderRow}
      />
      <Sheet onClose={closeSheet}>
        {selectedRow && <RemovalConfirmation row={selectedRow} onClose={closeSheet} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 6 },
});
