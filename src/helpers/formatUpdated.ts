import dayjs from 'dayjs';

/** "Just now", "12 min ago", "Today 09:30", "Yesterday 09:30", "3 Mar", "3 Mar 2025". */
export const formatUpdated = (time: string, now: number): string => {
  const then = dayjs(time);
  const today = dayjs(now);
  // Negative if the clock has been set back.
  const minutes = today.diff(then, 'minute');
  if (minutes === 0) return 'Just now';
  if (minutes > 0 && minutes < 60) return `${minutes} min ago`;
  if (then.isSame(today, 'day')) return then.format('[Today] HH:mm');
  if (then.isSame(today.subtract(1, 'day'), 'day'))
    return then.format('[Yesterday] HH:mm');
  return then.format(then.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
};
