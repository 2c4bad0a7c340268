import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/common/IconButton";
import { IconText } from "@/components/common/IconText";
import { Sheet } from "@/components/common/Sheet";
import { Spinner } from "@/components/common/Spinner";
import { TabPage } from "@/components/navigation/TabPage";
import { useIsReadyOffline } from "@/features/passes/hooks/useOfflineReadiness";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { usePolling } from "@/hooks/usePolling";
import { useEventStore, usePassStore } from "@/providers/appContext";

import { AddPassForm } from "./AddPassForm";
import { PassGuide } from "./PassGuide";
import { RefreshNotice } from "./RefreshNotice";
import { useInvitationLink } from "./useInvitationLink";
import { WalletList } from "./WalletList";

const POLL_INTERVAL_MS = 60_000;
const SLOW_REFRESH_MS = 1_000;

function OfflineReadiness() {
  const { t } = useTranslation();

  if (!useIsReadyOffline()) return null;
  return <IconText icon="shield" text={t("wallet.ready")} variant="secondary" color="success" />;
}

function SlowRefreshSpinner() {
  const { t } = useTranslation();
  const isRefreshing = usePassStore((state) => state.isRefreshing);

  return isRefreshing && <Spinner label={t("wallet.refreshing")} delayMs={SLOW_REFRESH_MS} />;
}

export function WalletScreen() {
  const { t } = useTranslation();
  const refreshWallet = useEventStore((state) => state.refreshWallet);
  const [sheetName, setSheetName] = useState(null);
  const link = useInvitationLink({
    onOpen: () => setSheetName(null),
    onReject: () => setSheetName("addPass"),
  });
  const paste = useAsyncAction(link.pasteLink);
  usePolling(refreshWallet, POLL_INTERVAL_MS, useIsFocused());

  function closeSheet() {
    setSheetName(null);
    link.changeText("");
  }

  const sheets = {
    guide: <PassGuide onClose={closeSheet} />,
    addPass: <AddPassForm link={link} onPaste={paste.run} onClose={closeSheet} />,
  };
  const actions = (
    <>
      <SlowRefreshSpinner />
      <IconButton
        icon="help-circle"
        label={t("guide.title")}
        onPress={() => setSheetName("guide")}
      />
      <IconButton icon="plus" label={t("addPass.title")} onPress={() => setSheetName("addPass")} />
    </>
  );

  return (
    <TabPage
      title={t("wallet.title")}
      status={<OfflineReadiness />}
      actions={actions}
      notice={<RefreshNotice />}
    >
      <WalletList onPaste={paste.run} onRefresh={refreshWallet} />
      <Sheet onClose={closeSheet}>{sheets[sheetName]}</Sheet>
    </TabPage>
  );
}
