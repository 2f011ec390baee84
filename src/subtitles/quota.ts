import dayjs from 'dayjs';
import clamp from 'lodash/clamp';

import type { Storage } from '~/db/storage';
import { isSubtitleLoginRejected, readSubtitleAccount } from '~/db/user/subtitleAccount';
import { findQuotaReport, getUsedDownloadCount } from '~/db/user/subtitleQuota';

export const SIGNED_OUT_DAILY_LIMIT = 5;
export const SIGNED_IN_DAILY_LIMIT = 200;

export type SubtitleQuota = {
  signedIn: boolean;
  /** Null while signed out. */
  username: string | null;
  /** The app signed out, because the service rejected the stored login. */
  isLoginRejected: boolean;
  limit: number;
  remaining: number;
  /** Null unless the next download waits for the service's reset, and not for local midnight. */
  serviceResetAt: string | null;
};

export function getQuotaDate(now: Date): string {
  return dayjs(now).format('YYYY-MM-DD');
}

/** Where the app's count and the service's differ, the lower figure applies. */
export async function readSubtitleQuota(
  { userDatabase, secrets }: Storage,
  now = new Date()
): Promise<SubtitleQuota> {
  const account = await readSubtitleAccount(secrets);
  const signedIn = account !== null;
  const usedCount = await getUsedDownloadCount(userDatabase, getQuotaDate(now));
  const lastReport = await findQuotaReport(userDatabase, signedIn);
  const report = lastReport && now < new Date(lastReport.resetAt) ? lastReport : null;

  const localLimit = signedIn ? SIGNED_IN_DAILY_LIMIT : SIGNED_OUT_DAILY_LIMIT;
  const limit = Math.min(localLimit, account?.session.allowedDownloads ?? localLimit);
  const localRemaining = localLimit - usedCount;
  const waitsForService =
    report !== null &&
    report.remaining <= 0 &&
    (localRemaining > 0 || dayjs(report.resetAt).isAfter(now, 'day'));
  return {
    signedIn,
    username: account?.login.username ?? null,
    isLoginRejected: await isSubtitleLoginRejected(secrets),
    limit,
    remaining: clamp(Math.min(localRemaining, report?.remaining ?? limit), 0, limit),
    serviceResetAt: waitsForService ? report.resetAt : null,
  };
}
