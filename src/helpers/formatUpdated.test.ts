import { expect, it } from 'vitest';
import { formatUpdated } from './formatUpdated';

it.each([
  ['2026-03-10T11:59:30', 'Just now'],
  ['2026-03-10T11:48:00', '12 min ago'],
  ['2026-03-10T09:30:00', 'Today 09:30'],
  ['2026-03-10T14:00:00', 'Today 14:00'],
  ['2026-03-09T23:59:00', 'Yesterday 23:59'],
  ['2026-03-03T10:00:00', '3 Mar'],
  ['2025-03-10T10:00:00', '10 Mar 2025'],
])('shows %s as "%s"', (time, text) => {
  expect(formatUpdated(time, Date.parse('2026-03-10T12:00:00'))).toBe(text);
});
