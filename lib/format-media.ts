const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Formats as `4:05`, or `1:04:05` from one hour. */
export function formatTimecode(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor((totalSeconds % 3600) / 60);
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
