import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { Skeleton } from "@/components/common/Skeleton";
import { closeScreen } from "@/components/navigation/navigation";
import { TopBar } from "@/components/navigation/TopBar";
import { HOME_ROUTES_BY_STAGE } from "@/config/routes";
import { useAccountStage } from "@/features/auth/hooks/useAccountStage";
import { useInvitation } from "@/features/invitations/hooks/useInvitation";
import { parseTokenSegment } from "@/features/invitations/invitationLink";
import { isInvitationRefusal } from "@/features/invitations/invitationRefusals";
import { usePendingLinkStore } from "@/providers/appContext";

import { InvitationOffer } from "./InvitationOffer";
import { InvitationRefusal } from "./InvitationRefusal";

/** Stores the link for after sign-in and the selfie, and returns to the step that is open. */
function DeferredInvitation({ segment, stage }) {
  const saveToken = usePendingLinkStore((state) => state.saveToken);

  useFocusEffect(
    useCallback(() => {
      saveToken(segment);
      closeScreen(HOME_ROUTES_BY_STAGE[stage]);
    }, [saveToken, segment, stage]),
  );
  return null;
}

function InvitationLoader({ token }) {
  const { t } = useTranslation();
  const { invitation, error, attemptLoad } = useInvitation(token);

  if (invitation) return <InvitationOffer invitation={invitation} />;
  if (isInvitationRefusal(error)) return <InvitationRefusal error={error} />;
  return (
    <Page header={<TopBar isModal title={t("accept.title")} />}>
      {error ? (
        <LoadFailure title={t("accept.loadFailed")} error={error} onRetry={attemptLoad} />
      ) : (
        <Skeleton cardCount={1} hasBand />
      )}
    </Page>
  );
}

/** This route has no guard, because a guard would drop the link. */
export function InvitationScreen() {
  const stage = useAccountStage();
  const segment = String(useLocalSearchParams().token);
  const token = parseTokenSegment(segment);

  if (stage !== "ready") return <DeferredInvitation segment={segment} stage={stage} />;
  if (!token) return <InvitationRefusal error={{ code: "notFound" }} />;
  return <InvitationLoader key={token} token={token} />;
}
