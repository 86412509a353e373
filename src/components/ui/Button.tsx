import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space, TOUCH_SIZE } from '@/theme';

import { usePalette, type Tone } from './ground';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

export interface ButtonProps extends Omit<TouchProps, 'label' | 'children'> {
  title: string;
  /** For a screen reader, where the title alone is not enough. */
  label?: string;
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  title,
  label = title,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...touch
}: ButtonProps) {
  const palette = usePalette();
  const [backgroundColor, borderColor, color] = {
    primary: [colors.coral, colors.coral, colors.white],
    secondary: [palette.raised, palette.border, palette.plain],
    quiet: [colors.clear, colors.clear, palette.accent],
    danger: [colors.clear, palette.accent, palette.accent],
  }[kind];
  return (
    <Touch
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        (compact || kind === 'quiet') && styles.compact,
        { backgroundColor, borderColor },
        style,
      ]}
      {...touch}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Txt variant="strong" centred maxFontSizeMultiplier={1.5} style={[styles.title, { color }]}>
        {title}
      </Txt>
    </Touch>
  );
}

interface IconButtonProps extends Omit<TouchProps, 'children'> {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconButton({ icon, size = 24, tone, style, ...touch }: IconButtonProps) {
  return (
    <Touch style={[styles.iconButton, style]} {...touch}>
      <Icon name={icon} size={size} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md, borderRadius: radius.control },
  title: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
