import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hoofway/core';
import { format } from 'date-fns/format';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTimeOfDay(time: number | string | Date): string {
  return format(time, 'HH:mm');
}

/** "24:18" below one hour, "1:04:18" from there on. */
export function formatElapsedTime(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padToTwoDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padToTwoDigits(minutes)}:${seconds}`;
}
