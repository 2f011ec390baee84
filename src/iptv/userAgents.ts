// Providers filter by user-agent, and no value passes every filter.
export const DEFAULT_USER_AGENT = 'VLC/3.0.21 LibVLC/3.0.21';
export const ALTERNATE_USER_AGENT = 'TiviMate/5.1.6 (Android 12)';

type UserAgentSettings = { customUserAgent: string | null; workingUserAgent: string | null };

/** Returns the user-agent for a playlist's requests and streams. */
export function getUserAgent({ customUserAgent, workingUserAgent }: UserAgentSettings): string {
  return workingUserAgent ?? customUserAgent ?? DEFAULT_USER_AGENT;
}

export function getAlternateUserAgent(refusedUserAgent: string): string {
  return refusedUserAgent === DEFAULT_USER_AGENT ? ALTERNATE_USER_AGENT : DEFAULT_USER_AGENT;
}
