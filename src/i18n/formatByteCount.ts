const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;

/** Formats `byteCount` in decimal units, as the phone's storage settings do. */
export function formatByteCount(byteCount: number): string {
  const roundToTenth = (value: number) => Math.round(value * 10) / 10;
  const megabyteCount = roundToTenth(byteCount / BYTES_PER_MEGABYTE);
  return megabyteCount < MEGABYTES_PER_GIGABYTE
    ? `${megabyteCount} MB`
    : `${roundToTenth(megabyteCount / MEGABYTES_PER_GIGABYTE)} GB`;
}
