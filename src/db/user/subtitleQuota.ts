import { eq, sql } from 'drizzle-orm';

import type { QuotaReport } from '~/services/subtitles';

import type { Database } from '../database';
import { subtitleQuota, subtitleQuotaReports } from './schema.subtitles';

export async function getUsedDownloadCount(database: Database, date: string): Promise<number> {
  const row = await database.select().from(subtitleQuota).where(eq(subtitleQuota.date, date)).get();
  return row?.used ?? 0;
}

export async function incrementUsedDownloadCount(database: Database, date: string): Promise<void> {
  await database
    .insert(subtitleQuota)
    .values({ date, used: 1 })
    .onConflictDoUpdate({
      target: subtitleQuota.date,
      set: { used: sql`${subtitleQuota.used} + 1` },
    });
}

export function findQuotaReport(
  database: Database,
  signedIn: boolean
): Promise<QuotaReport | undefined> {
  return database
    .select()
    .from(subtitleQuotaReports)
    .where(eq(subtitleQuotaReports.signedIn, signedIn))
    .get();
}

export async function saveQuotaReport(
  database: Database,
  report: QuotaReport & { signedIn: boolean }
): Promise<void> {
  await database
    .insert(subtitleQuotaReports)
    .values(report)
    .onConflictDoUpdate({ target: subtitleQuotaReports.signedIn, set: report });
}
