import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  shown: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps its content laid out while unseen and unheard, so that a tap shows or hides it with no
 * layout. No tap waits for a change to unseen content. It still takes touches unless covered.
 */
export function Veil({ shown, style, children }: Props) {
  const earlier = useDeferredValue(children);
  return (
    <View collapsable={false} aria-hidden={!shown} style={[style, !shown && styles.unseen]}>
      {shown ? children : earlier}
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
