import { useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { Button } from 'app/components/Button';
import { Card } from 'app/components/Card';
import { Text } from 'app/components/Text';
import { TextField } from 'app/components/TextField';
import { useFormatters } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import type { CoordinateFormState } from './useCoordinateForm';

/** The numeric keypads of iOS have no minus sign. Android's 'numeric' has one. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const EXAMPLE_COORDINATES: Coordinates = { latitude: 35.66, longitude: 139.74 };
/** At font scale 1. With less space, the fields are stacked. */
const MIN_FIELD_WIDTH = 116;

interface CoordinateFormProps {
  form: CoordinateFormState;
  onEdit: () => void;
  onSubmit: (coordinates: Coordinates) => void;
}

export function CoordinateForm({ form, onEdit, onSubmit }: CoordinateFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const longitudeInput = useRef<TextInput>(null);
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  function handleSubmit(): void {
    const coordinates = form.validateForm();
    if (coordinates) onSubmit(coordinates);
  }

  function getFieldProps(field: keyof Coordinates): ComponentProps<typeof TextField> {
    const error = form.errors[field];
    return {
      label: t(`location.${field}.label`),
      value: form.texts[field],
      placeholder: t('location.example', { degrees: formatNumber(EXAMPLE_COORDINATES[field]) }),
      errorMessage: error && t(`location.${field}.errors.${error}`),
      keyboardType: KEYBOARD_TYPE,
      selectTextOnFocus: true,
      submitBehavior: 'submit',
      onChangeText: (text) => {
        form.changeText(field, text);
        onEdit();
      },
    };
  }

  return (
    <Card style={sharedStyles.stack}>
      <View style={styles.fields}>
        <View style={fieldStyle}>
          <TextField
            {...getFieldProps('latitude')}
            enterKeyHint="next"
            onSubmitEditing={() => longitudeInput.current?.focus()}
          />
        </View>
        <View style={fieldStyle}>
          <TextField
            {...getFieldProps('longitude')}
            ref={longitudeInput}
            enterKeyHint="done"
            onSubmitEditing={handleSubmit}
          />
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {t('location.formHint')}
      </Text>
      <Button variant="secondary" label={t('common.save')} onPress={handleSubmit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap },
  field: { flexGrow: 1, flexShrink: 1 },
});
