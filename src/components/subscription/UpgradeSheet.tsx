import { useEffect } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';

import { Badge, Button, Divider, Notice, Sheet, Txt } from '@/components/ui';
import { PRIVACY_URL, TERMS_URL } from '@/config/subscription';
import { describeAccess, TEST_STORE } from '@/domain/entitlement/wording';
import { closeUpgrade, shop, subscription, useSubscription } from '@/store/entitlement';

import { Checkout } from './Checkout';
import { FeatureList } from './FeatureList';
import { PurchaseNotice } from './PurchaseNotice';
import { RestorePurchaseButton } from './RestorePurchaseButton';

const LEGAL_LINKS = [
  { title: 'Terms of use', url: TERMS_URL },
  { title: 'Privacy policy', url: PRIVACY_URL },
].flatMap(({ title, url }) => (url ? [{ title, url }] : []));

function watchSubscription() {
  const stop = subscription.start();
  const appState = AppState.addEventListener('change', (state) => {
    subscription.readClock();
    if (state === 'active') void subscription.refresh();
  });
  return () => {
    appState.remove();
    stop();
  };
}

/** Mounted once, in the root layout, where it also keeps the entitlement fresh. */
export function UpgradeSheet() {
  useEffect(() => watchSubscription(), []);
  const visible = useSubscription((state) => state.upgradeOpen);
  const wanted = useSubscription((state) => state.wanted);
  const access = useSubscription((state) => state.access);

  const footer =
    shop.kind === 'closed' ? (
      <Notice text={shop.reason} />
    ) : (
      <>
        <Divider />
        <PurchaseNotice />
        <Checkout />
        <View style={styles.links}>
          <RestorePurchaseButton kind="quiet" />
          <Button title="Not now" kind="quiet" onPress={closeUpgrade} />
        </View>
      </>
    );

  return (
    <Sheet visible={visible} onClose={closeUpgrade} title="Upgrade" footer={footer}>
      {access.kind === 'unconfirmed' && <Notice text={describeAccess(access).detail} />}
      {shop.kind === 'open' && shop.moveTo && <Badge tint="caution" text={TEST_STORE} />}
      <FeatureList first={wanted} />
      <Txt variant="small" tone="muted" centred>
        Your current block, the workout player, recovery and your data stay free.
      </Txt>
      {LEGAL_LINKS.length > 0 && (
        <View style={styles.links}>
          {LEGAL_LINKS.map(({ title, url }) => (
            <Button
              key={title}
              role="link"
              title={title}
              kind="quiet"
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
