import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice, Txt } from '@/components/ui';
import { NOTICES } from '@/domain/entitlement/wording';
import { useSubscription } from '@/store/entitlement';

/** What came of the last purchase, restore or check, when it was not plain success. */
export function PurchaseNotice() {
  const text = useSubscription(({ notice }) => notice && NOTICES[notice]);
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <Notice role="status" tint="caution">
      <Txt variant="small" maxFontSizeMultiplier={1.3}>
        {text}
      </Txt>
    </Notice>
  );
}
