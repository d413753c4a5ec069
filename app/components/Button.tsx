import type { ReactElement, Ref } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';

import type { ColorName } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { usePalette } from 'app/theme/palette';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'alarm' | 'danger' | 'secondary' | 'outline' | 'text';

interface VariantAppearance {
  minHeight: number;
  fontSize: number;
  isBold?: boolean;
  textColor: ColorName;
  fillColor?: ColorName;
  borderColor?: ColorName;
}

const VARIANTS: Record<ButtonVariant, VariantAppearance> = {
  alarm: { minHeight: 76, fontSize: 20, isBold: true, textColor: 'onAccent', fillColor: 'accent' },
  primary: {
    minHeight: 56,
    fontSize: 17,
    isBold: true,
    textColor: 'onAccent',
    fillColor: 'accent',
  },
  danger: { minHeight: 56, fontSize: 17, isBold: true, textColor: 'onAccent', fillColor: 'danger' },
  secondary: { minHeight: 48, fontSize: 15, textColor: 'text', fillColor: 'surfaceRaised' },
  outline: { minHeight: 52, fontSize: 16, textColor: 'textMuted', borderColor: 'separator' },
  text: { minHeight: layout.minTouchSize, fontSize: 15, isBold: true, textColor: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Replaces label for screen readers, where label is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled,
  accessibilityLabel = label,
  style,
  ref,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { minHeight, fontSize, isBold, textColor, fillColor, borderColor } = VARIANTS[variant];
  const iconSize = fontSize + 2;
  return (
    <Touchable
      ref={ref}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight },
        fillColor && { backgroundColor: palette[fillColor] },
        borderColor && { borderWidth: 1, borderColor: palette[borderColor] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={iconSize} color={textColor} />}
      <Text
        variant={isBold ? 'bodyStrong' : 'body'}
        size={fontSize}
        color={textColor}
        align="center"
        style={sharedStyles.shrink}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: layout.margin,
    paddingVertical: 6,
    borderRadius: 40,
  },
});
