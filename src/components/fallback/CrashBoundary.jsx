import { Component } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { AppContext } from "@/providers/appContext";

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Page footer={<Button icon="refresh-cw" label={t("common.retry")} onPress={onRetry} />}>
      <StatusMessage
        icon="alert-triangle"
        tone="warning"
        title={t("fallback.crashTitle")}
        body={t("fallback.crashBody")}
      />
    </Page>
  );
}

export class CrashBoundary extends Component {
  static contextType = AppContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.context.reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
