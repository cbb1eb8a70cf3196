import type { Language } from './languages';

/** Returns the calendar date of date in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Formats day and month, and the year when it differs from the year of now. */
export function formatDate(date: Date, now: Date, language: Language): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(language, { day: 'numeric', month: 'short', year });
}

export function formatDateTime(date: Date, language: Language): string {
  return date.toLocaleString(language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
