import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui';
import { NOTICES } from '@/domain/entitlement/wording';
import { useSubscription } from '@/store/entitlement';

/** What came of the last purchase, restore or check, when it was not plain success. */
export function PurchaseNotice() {
  const text = useSubscription(({ notice }) => notice && NOTICES[notice]);
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return text ? <Notice role="status" tint="caution" text={text} /> : null;
}
