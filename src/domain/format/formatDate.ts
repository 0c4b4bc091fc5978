import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Returns "Today 14:52", "Yesterday" or "4 Jan 2027". */
export function formatRelativeDate(isoTime: string): string {
  if (isToday(isoTime)) return `Today ${format(isoTime, 'HH:mm')}`;
  return isYesterday(isoTime) ? 'Yesterday' : format(isoTime, 'd MMM yyyy');
}

export function formatClockTime(isoTime: string): string {
  return format(isoTime, 'HH:mm');
}

/** Returns "Today", "4 Jan", or "18 Dec 26" for another year. */
export function formatShortDate(isoTime: string): string {
  if (isToday(isoTime)) return 'Today';
  return format(isoTime, isThisYear(isoTime) ? 'd MMM' : 'd MMM yy');
}

export function formatDateTime(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy, HH:mm:ss');
}
