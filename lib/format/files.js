import { formatNumber } from './numbers.js';
import { joinDetails } from './text.js';

const BYTES_PER_KILOBYTE = 1024;

/** `412 kB` or `1,8 MB` */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  const megabytes = Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1));
  return kilobytes < 1000 ? `${kilobytes} kB` : `${formatNumber(megabytes)} MB`;
}

/** `PDF · 412 kB` */
export function formatFileSummary({ mime, sizeBytes }) {
  return joinDetails(mime.split('/').at(-1).toUpperCase(), formatFileSize(sizeBytes));
}

export function formatDataUri({ mime, base64 }) {
  return `data:${mime};base64,${base64}`;
}
