export type DayPeriod = 'am' | 'pm';
export type TimeInputResult = { minutesOfDay: number } | { error: 'empty' | 'format' | 'range' };

const AM_PATTERN = /a\.? ?m\.?|午前|上午|오전/;
const PM_PATTERN = /p\.? ?m\.?|午後|下午|오후/;
/** "6", "630", "6:30", "6.30", "6,30", "6 30", "6h30", "6時30分" or "6 Uhr". */
const TIME_PATTERN = /^(\d{1,2}) ?[:.,h時點시]? ?(\d{2})?(?::00)? ?(?:分|분|h|uhr)?$/;

function findTypedPeriod(text: string): DayPeriod | null {
  if (AM_PATTERN.test(text)) return 'am';
  return PM_PATTERN.test(text) ? 'pm' : null;
}

/**
 * Parses a typed time of day. selectedPeriod is the AM/PM control of a 12-hour clock. A typed
 * period overrides it, and an hour above 12 needs neither.
 */
export function parseTimeInput(text: string, selectedPeriod: DayPeriod | null): TimeInputResult {
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (normalizedText === '') return { error: 'empty' };
  const typedPeriod = findTypedPeriod(normalizedText);
  const match = TIME_PATTERN.exec(
    normalizedText.replace(AM_PATTERN, '').replace(PM_PATTERN, '').trim(),
  );
  if (!match) return { error: 'format' };

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23 || minute > 59) return { error: 'range' };
  if (hour > 12 && typedPeriod === 'am') return { error: 'format' };
  const period = typedPeriod ?? selectedPeriod;
  if (period === null || hour > 12) return { minutesOfDay: hour * 60 + minute };
  return { minutesOfDay: ((hour % 12) + (period === 'pm' ? 12 : 0)) * 60 + minute };
}
