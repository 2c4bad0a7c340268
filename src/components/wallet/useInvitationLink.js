import { getStringAsync as readClipboard } from "expo-clipboard";
import { router } from "expo-router";
import { useState } from "react";

import { getInvitationRoute } from "@/config/routes";
import { parseInvitationToken } from "@/features/invitations/invitationLink";

/** Opens the invitation in a typed or pasted link, or records why the text has none. */
export function useInvitationLink({ onOpen, onReject }) {
  const [text, setText] = useState("");
  const [errorKey, setErrorKey] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setErrorKey(null);
  }

  function openLink(linkText, failureKey) {
    const token = parseInvitationToken(linkText);
    if (!token) {
      setErrorKey(failureKey);
      onReject();
      return;
    }
    changeText("");
    onOpen();
    router.navigate(getInvitationRoute(token));
  }

  return {
    text,
    errorKey,
    changeText,
    submitText: () => openLink(text, "addPass.notInvitation"),
    // A paste that the user denies also returns an empty string.
    pasteLink: async () => openLink(await readClipboard(), "addPass.noLinkCopied"),
  };
}
