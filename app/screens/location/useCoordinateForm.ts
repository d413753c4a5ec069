import { useState } from 'react';

import type { Coordinates } from 'app/astronomy/sunPosition';
import {
  parseCoordinateTexts,
  splitCoordinatePair,
  type CoordinateErrors,
  type CoordinateTexts,
} from 'app/domain/coordinates';
import { useFormatters } from 'app/stores/hooks';

const FIELD_FORMAT: Intl.NumberFormatOptions = { maximumFractionDigits: 4 };

export interface CoordinateFormState {
  texts: CoordinateTexts;
  errors: CoordinateErrors;
  isDirty: boolean;
  changeText: (field: keyof Coordinates, text: string) => void;
  /** Returns the typed coordinates, or sets errors and returns null. */
  validateForm: () => Coordinates | null;
  /** Discards the typed text, so that the fields show storedCoordinates. */
  resetForm: () => void;
}

export function useCoordinateForm(storedCoordinates: Coordinates | null): CoordinateFormState {
  const { formatNumber } = useFormatters();
  const [draftTexts, setDraftTexts] = useState<CoordinateTexts | null>(null);
  const [errors, setErrors] = useState<CoordinateErrors>({});
  const storedTexts = {
    latitude: storedCoordinates ? formatNumber(storedCoordinates.latitude, FIELD_FORMAT) : '',
    longitude: storedCoordinates ? formatNumber(storedCoordinates.longitude, FIELD_FORMAT) : '',
  };
  const texts = draftTexts ?? storedTexts;

  function changeText(field: keyof Coordinates, text: string): void {
    // A pair that is typed key by key must not be split after the first digit of its longitude.
    const isPaste = Math.abs(text.length - texts[field].length) !== 1;
    const pair = isPaste ? splitCoordinatePair(text) : null;
    setDraftTexts(pair ?? { ...texts, [field]: text });
    setErrors(pair ? {} : { ...errors, [field]: undefined });
  }

  function validateForm(): Coordinates | null {
    const result = parseCoordinateTexts(texts);
    if ('coordinates' in result) return result.coordinates;
    setErrors(result.errors);
    return null;
  }

  function resetForm(): void {
    setDraftTexts(null);
    setErrors({});
  }

  const isDirty =
    texts.latitude !== storedTexts.latitude || texts.longitude !== storedTexts.longitude;
  return { texts, errors, isDirty, changeText, validateForm, resetForm };
}
