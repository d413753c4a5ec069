import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from 'app/components/Button';
import { SegmentedControl } from 'app/components/SegmentedControl';
import { Text } from 'app/components/Text';
import { TextField } from 'app/components/TextField';
import { parseTimeInput, type DayPeriod } from 'app/domain/timeInput';
import { MINUTES_PER_DAY } from 'app/domain/units';
import { useFormatters, useLocale } from 'app/stores/hooks';
import { fontFamilies } from 'app/theme/typography';

import { Sheet } from './Sheet';

interface TimeFormProps {
  initialMinutesOfDay: number;
  /** Returns a sentence that confirms what the typed time means. */
  describeTime: (minutesOfDay: number) => string;
  /** Returns the message for a well-formed time that cannot be accepted. */
  validateTime?: (minutesOfDay: number) => string | undefined;
  onSubmit: (minutesOfDay: number) => void;
  /** Also called after onSubmit. */
  onClose: () => void;
}

interface TimeSheetProps extends TimeFormProps {
  title: string;
  description?: string;
}

/** A sheet in which the user types a time of day. */
export function TimeSheet({ title, description, ...formProps }: TimeSheetProps): ReactElement {
  return (
    <Sheet title={title} description={description} onClose={formProps.onClose}>
      <TimeForm {...formProps} />
    </Sheet>
  );
}

function TimeForm({
  initialMinutesOfDay,
  describeTime,
  validateTime,
  onSubmit,
  onClose,
}: TimeFormProps): ReactElement {
  const { t } = useTranslation();
  const { getTimeParts } = useFormatters();
  const is24HourClock = useLocale((state) => state.is24HourClock);
  const [text, setText] = useState(getTimeParts(initialMinutesOfDay).digits);
  const [period, setPeriod] = useState<DayPeriod>(
    initialMinutesOfDay < MINUTES_PER_DAY / 2 ? 'am' : 'pm',
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const result = parseTimeInput(text, is24HourClock ? null : period);

  // iOS ignores selectTextOnFocus when the focus comes from autoFocus.
  const inputRef = useRef<TextInput>(null);
  useEffect(() => inputRef.current?.focus(), []);

  function handleChangeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function handleSubmit(): void {
    if ('error' in result) return setErrorMessage(t(`timeEntry.errors.${result.error}`));
    const validationMessage = validateTime?.(result.minutesOfDay);
    if (validationMessage !== undefined) return setErrorMessage(validationMessage);
    onSubmit(result.minutesOfDay);
    onClose();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        inputComponent={BottomSheetTextInput}
        label={t('timeEntry.label')}
        value={text}
        errorMessage={errorMessage}
        inputMode="decimal"
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        style={styles.input}
      />
      {!is24HourClock && (
        <SegmentedControl
          label={t('timeEntry.period')}
          trackColor="background"
          options={[
            { value: 'am', label: t('format.am') },
            { value: 'pm', label: t('format.pm') },
          ]}
          selectedValue={period}
          onChange={setPeriod}
        />
      )}
      {errorMessage === undefined && (
        <Text size={14} color="textMuted" align="center">
          {'error' in result ? t('timeEntry.errors.empty') : describeTime(result.minutesOfDay)}
        </Text>
      )}
      <Button label={t('common.save')} onPress={handleSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.figureLight, fontSize: 40, textAlign: 'center' },
});
