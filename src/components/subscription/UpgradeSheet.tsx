import { useEffect } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';

import { Button, Icon, IconTile, Notice, Sheet, Txt } from '@/components/ui';
import { PRIVACY_URL, TERMS_URL } from '@/config/subscription';
import { closeUpgrade, shop, subscription, useSubscription } from '@/store/entitlement';
import { space } from '@/theme';

import { Checkout } from './Checkout';
import { FEATURES } from './features';
import { PurchaseNotice } from './PurchaseNotice';
import { RestorePurchaseButton } from './RestorePurchaseButton';

const LEGAL_LINKS = [
  { title: 'Terms of use', url: TERMS_URL },
  { title: 'Privacy policy', url: PRIVACY_URL },
];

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
  const feature = useSubscription((state) => state.wanted);
  const unconfirmed = useSubscription((state) => state.access.kind === 'unconfirmed');
  const wanted = FEATURES[feature];

  return (
    <Sheet
      visible={visible}
      onClose={closeUpgrade}
      title="Upgrade"
      footer={
        shop.kind === 'closed' ? (
          <Notice text={shop.reason} />
        ) : (
          <>
            <Checkout />
            <View style={styles.links}>
              <RestorePurchaseButton kind="quiet" />
              <Button title="Not now" kind="quiet" onPress={closeUpgrade} />
            </View>
          </>
        )
      }
    >
      <PurchaseNotice />
      {unconfirmed && (
        <Notice text="We could not confirm your subscription lately. Go online, then restore your purchase." />
      )}
      {shop.kind === 'open' && shop.moveTo && (
        <Notice icon="flask-outline" text="This is a test store. Nothing is charged." />
      )}
      <View style={styles.line}>
        <IconTile name={wanted.icon} size={48} />
        <View style={styles.words}>
          <Txt variant="strong">{wanted.title}</Txt>
          <Txt variant="small" tone="muted">
            {wanted.detail}
          </Txt>
        </View>
      </View>
      <Txt variant="small" tone="muted">
        The subscription also includes
      </Txt>
      {Object.values(FEATURES)
        .filter((other) => other !== wanted)
        .map(({ title }) => (
          <View key={title} style={styles.line}>
            <Icon name="checkmark-circle" tone="done" />
            <Txt style={styles.words}>{title}</Txt>
          </View>
        ))}
      <Txt variant="small" tone="muted">
        Your current block, the workout player, recovery and your data stay free.
      </Txt>
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ title, url }) =>
          url ? (
            <Button
              key={title}
              role="link"
              title={title}
              kind="quiet"
              onPress={() => Linking.openURL(url)}
            />
          ) : null,
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
