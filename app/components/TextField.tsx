import { useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { layout } from 'app/theme/layout';
import { usePalette } from 'app/theme/palette';
import { fontFamilies } from 'app/theme/typography';

import { useAnnouncement } from './hooks/useAnnouncement';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  /** Pass BottomSheetTextInput inside a sheet, so that the sheet moves clear of the keyboard. */
  inputComponent?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

/** A labelled input for figures, with its error beside it. */
export function TextField({
  label,
  errorMessage,
  inputComponent: Input = TextInput,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const validBorderColor = isFocused ? palette.accent : palette.separator;
  const colorStyle = {
    color: palette.text,
    backgroundColor: palette.background,
    borderColor: errorMessage === undefined ? validBorderColor : palette.danger,
  };
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
      <Input
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, colorStyle, style]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: layout.controlRadius,
    fontFamily: fontFamilies.figure,
    fontSize: 18,
  },
});
