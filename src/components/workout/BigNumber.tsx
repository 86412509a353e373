import { Text, type TextProps } from 'react-native';

import { Txt, type Tone } from '@/components/ui';

// Widths in ems in Barlow Condensed Bold, whose tabular digits are all alike.
const DIGIT = 0.5;
const MARK = 0.28;

const emsOf = (text: string) =>
  [...text].reduce((ems, glyph) => ems + ('.: '.includes(glyph) ? MARK : DIGIT), 0);

interface Props extends Pick<TextProps, 'testID' | 'aria-hidden'> {
  text: string;
  size: number;
  /** The number shrinks where it would be wider than this. */
  maxWidth: number;
  tone?: Tone;
}

/** A number to read from across the rack, with decimals at half size. Its height never changes. */
export function BigNumber({ text, size, maxWidth, tone, ...rest }: Props) {
  const [whole = '', fraction] = text.split('.');
  const decimals = fraction === undefined ? '' : `.${fraction}`;
  const fontSize = Math.min(size, Math.floor(maxWidth / (emsOf(whole) + emsOf(decimals) / 2)));
  return (
    <Txt
      variant="figure"
      tone={tone}
      centred
      allowFontScaling={false}
      style={{ fontSize, lineHeight: size, height: size, includeFontPadding: false }}
      {...rest}
    >
      {whole}
      {decimals ? <Text style={{ fontSize: fontSize / 2 }}>{decimals}</Text> : null}
    </Txt>
  );
}
