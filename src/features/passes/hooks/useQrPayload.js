import { useEffect, useState } from "react";

import { useAppContext, useProfileStore } from "@/providers/appContext";

import { buildQrPayload } from "../qrPayload";

/** Returns null until the first payload is signed, then the latest one, so rotation never blinks. */
export function useQrPayload({ passId, secret, windowIndex }) {
  const { reportError } = useAppContext();
  const delegateId = useProfileStore((state) => state.delegate?.id);
  const [payload, setPayload] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    buildQrPayload({ passId, delegateId, secret, windowIndex }).then((nextPayload) => {
      if (isCurrent) setPayload(nextPayload);
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [delegateId, passId, reportError, secret, windowIndex]);

  return payload;
}
