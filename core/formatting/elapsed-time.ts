function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:06", "24:07", "1:02:03". */
export function formatElapsedTime(elapsedSec: number): string {
  const hours = Math.floor(elapsedSec / 3600);
  const minutes = Math.floor(elapsedSec / 60) % 60;
  const seconds = padTwoDigits(Math.floor(elapsedSec) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
