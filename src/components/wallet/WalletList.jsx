import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { ListHeading } from "@/components/common/Headings";
import { PullToRefresh } from "@/components/common/PullToRefresh";
import { TAB_LIST_STYLE } from "@/components/navigation/TabPage";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { buildWalletRows } from "@/features/passes/walletRows";
import { usePassStore } from "@/providers/appContext";

import { InvitationList } from "./InvitationList";
import { PassCard } from "./PassCard";
import { WalletFilters } from "./WalletFilters";
import { WalletPlaceholder } from "./WalletPlaceholder";

const CLOCK_INTERVAL_MS = 15_000;

export function WalletList({ onPaste, onRefresh }) {
  const { t } = useTranslation();
  const passes = usePassStore((state) => state.passes);
  const [filter, setFilter] = useState("all");
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  // The last millisecond of this interval is constant, so opening a pass renders no card again.
  const cardNowMs = (Math.floor(nowMs / CLOCK_INTERVAL_MS) + 1) * CLOCK_INTERVAL_MS - 1;

  function renderRow({ item: { family, pass, availability } }) {
    if (family)
      return <ListHeading text={t("wallet.family", { name: family.parentDisplayName })} />;
    return <PassCard pass={pass} availability={availability} nowMs={cardNowMs} />;
  }

  return (
    <FlatList
      contentContainerStyle={TAB_LIST_STYLE}
      data={buildWalletRows(passes, filter, nowMs)}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={
        <View style={styles.header}>
          {passes.length > 0 && <WalletFilters filter={filter} onChange={setFilter} />}
          <InvitationList hasPassesBelow={passes.length > 0} />
        </View>
      }
      ListEmptyComponent={
        <WalletPlaceholder
          filter={filter}
          onPaste={onPaste}
          onRetry={onRefresh}
          onShowAll={() => setFilter("all")}
        />
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 8 },
});
