export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 180_000;
export const MAX_FILE_MEGABYTES = 15;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2 ** 20;
export const MAX_PAGE_SIZE = 200;
export const MAX_AMOUNT_KOPECKS = 10_000_000 * 100;
