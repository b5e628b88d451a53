import { useRef, useState } from 'react';

import { useServices } from '../../hooks';

/** A code that has not been reported for this long is considered out of view. */
const VISIBILITY_TIMEOUT_MS = 1500;

/**
 * Reduces the camera's per-frame reports to one payload. Another code replaces it only once it is
 * out of view or dismissed, so that two codes on one card do not alternate. A dismissed code is
 * ignored until it has left the view.
 */
export function useDetectedQrCode() {
  const { clock, haptics } = useServices().platform;
  const [qrPayload, setQrPayload] = useState<string | null>(null);
  const reportTimestampsRef = useRef(new Map<string, number>());
  const dismissedPayloadsRef = useRef(new Set<string>());

  function isInView(payload: string) {
    const reportedAt = reportTimestampsRef.current.get(payload) ?? -Infinity;
    return clock.getTimestamp() - reportedAt < VISIBILITY_TIMEOUT_MS;
  }

  function reportQrCode(payload: string) {
    if (payload.trim() === '') return;
    if (!isInView(payload)) dismissedPayloadsRef.current.delete(payload);
    reportTimestampsRef.current.set(payload, clock.getTimestamp());
    if (dismissedPayloadsRef.current.has(payload)) return;
    if (qrPayload !== null && isInView(qrPayload)) return;
    haptics.playEffect('selection');
    setQrPayload(payload);
  }

  function dismissQrCode() {
    if (qrPayload !== null) dismissedPayloadsRef.current.add(qrPayload);
    setQrPayload(null);
  }

  return { qrPayload, reportQrCode, dismissQrCode, isInView };
}
