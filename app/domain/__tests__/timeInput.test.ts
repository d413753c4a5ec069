import { parseTimeInput } from 'app/domain/timeInput';

test.each([
  '6:30',
  '06:30',
  '630',
  '0630',
  '6.30',
  '6,30',
  '6 30',
  ' 6 : 30 ',
  '６：３０',
  '6\u00a030',
  '6:30:00',
  '6h30',
  '6時30分',
  '6시 30분',
  '6.30 Uhr',
  '6:30 AM',
  '午前6:30',
])('%j is 06:30', (text) => {
  expect(parseTimeInput(text, null)).toEqual({ minutesOfDay: 390 });
});

test.each([
  ['7', null, 7 * 60],
  ['130', null, 90],
  ['12:05', 'am', 5],
  ['12:05', 'pm', 12 * 60 + 5],
  ['6:30', 'pm', 18 * 60 + 30],
  ['18:30', 'am', 18 * 60 + 30],
  ['6:30 p.m.', 'am', 18 * 60 + 30],
])('%j with the selected period %s is minute %d', (text, selectedPeriod, expectedMinutes) => {
  expect(parseTimeInput(text, selectedPeriod)).toEqual({ minutesOfDay: expectedMinutes });
});

test.each([
  ['  ', 'empty'],
  ['6:3', 'format'],
  ['6,5', 'format'],
  ['-6:30', 'format'],
  ['18:30 am', 'format'],
  ['early', 'format'],
  ['24:00', 'range'],
  ['6:60', 'range'],
  ['63', 'range'],
])('%j has the error %s', (text, expectedError) => {
  expect(parseTimeInput(text, null)).toEqual({ error: expectedError });
});
