/** Measures inactivity, so a slow but steady download never times out. */
export const PROVIDER_TIMEOUT_MS = 30_000;

/** The timeout for the first byte after it was exceeded once. The native download's own is 60 s. */
export const EXTENDED_FIRST_BYTE_TIMEOUT_MS = 55_000;
