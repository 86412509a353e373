import { StyleSheet } from 'react-native';

import { Txt, type Tone } from '@/components/ui';

import { MAX_TEXT_SCALE } from './sizes';

/** The small capitals under or over a big number. */
export function Caption({ text, tone = 'muted' }: { text: string; tone?: Tone }) {
  return (
    <Txt
      variant="label"
      tone={tone}
      centred
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.caption}
    >
      {text}
    </Txt>
  );
}

const styles = StyleSheet.create({
  caption: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
