import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { ListHeading } from "@/components/common/Headings";
import { LoadFailure, RetryButton } from "@/components/common/LoadFailure";
import { ErrorNotice, Notice } from "@/components/common/Notice";
import { PullToRefresh } from "@/components/common/PullToRefresh";
import { Skeleton } from "@/components/common/Skeleton";
import { Spinner } from "@/components/common/Spinner";
import { StatusMessage } from "@/components/common/StatusMessage";
import { LockGate } from "@/components/lock/LockGate";
import { TAB_LIST_STYLE, TabPage } from "@/components/navigation/TabPage";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { selectIsOffline } from "@/features/connection/connection.store";
import { groupPickupsByDay } from "@/features/pickups/pickupDays";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useForegroundTask } from "@/hooks/useForegroundTask";
import { MINUTE_MS } from "@/lib/time/durations";
import { useConnectionStore, usePickupStore } from "@/providers/appContext";
import { useDateFormatter } from "@/providers/LocaleProvider";

import { PickupRow } from "./PickupRow";

function HistoryNotice() {
  const { t } = useTranslation();
  const { hasLoaded, refreshError } = usePickupStore((state) => state);
  const isOffline = useConnectionStore(selectIsOffline);

  if (!hasLoaded) return null;
  if (isOffline) return <Notice tone="warning" icon="wifi-off" text={t("history.offline")} />;
  return <ErrorNotice error={refreshError} />;
}

function HistoryPlaceholder() {
  const { t } = useTranslation();
  const { hasLoaded, refreshError, refreshPickups } = usePickupStore((state) => state);

  if (hasLoaded)
    return (
      <StatusMessage icon="clock" title={t("history.emptyTitle")} body={t("history.emptyBody")} />
    );
  if (!refreshError) return <Skeleton cardCount={4} />;
  return (
    <LoadFailure title={t("history.loadFailed")} error={refreshError} onRetry={refreshPickups} />
  );
}

function NextPageStatus({ nextPage }) {
  const { t } = useTranslation();

  if (nextPage.isPending) return <Spinner label={t("common.loading")} />;
  if (!nextPage.error) return null;
  return (
    <View style={styles.notice}>
      <ErrorNotice error={nextPage.error} />
      <RetryButton onRetry={nextPage.run} />
    </View>
  );
}

function HistoryList() {
  const { formatDayHeading } = useDateFormatter();
  const { pickups, nextCursor, refreshPickups, loadNextPage } = usePickupStore((state) => state);
  const sections = useMemo(() => groupPickupsByDay(pickups), [pickups]);
  const nextPage = useAsyncAction(loadNextPage);
  const nowMs = useNowMs(MINUTE_MS);
  useForegroundTask(refreshPickups, useIsFocused());

  function renderHeading({ section }) {
    const [{ at, schoolTimezone }] = section.data;
    return (
      <ListHeading text={formatDayHeading(Date.parse(at), { timeZone: schoolTimezone, nowMs })} />
    );
  }

  return (
    <SectionList
      contentContainerStyle={TAB_LIST_STYLE}
      ListEmptyComponent={HistoryPlaceholder}
      ListFooterComponent={<NextPageStatus nextPage={nextPage} />}
      onEndReached={() => nextCursor && !nextPage.error && nextPage.run()}
      refreshControl={<PullToRefresh onRefresh={refreshPickups} />}
      renderItem={({ item, index, section }) => (
        <PickupRow pickup={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
      )}
      renderSectionHeader={renderHeading}
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
    />
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();

  return (
    <LockGate isTab title={t("lock.historyTitle")}>
      <TabPage title={t("history.title")} notice={<HistoryNotice />}>
        <HistoryList />
      </TabPage>
    </LockGate>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingBottom: 10 },
});
