import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { dailyList, strengthOf, type DailyList, type Revision, type Strength } from '@/domain/hifz/revision';
import type { Day } from '@/domain/prayer/day';
import { readingLink } from '@/domain/quran/links';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageRange } from '@/domain/quran/pages';
import { useMinute } from '@/parts/use-minute';
import { deviceDay } from '@/services/device-day';
import { revisionCapAtom, revisionsAtom } from '@/services/revision';

export type Strengths = ReadonlyMap<PageNumber, Strength>;
export type RevisionToday = DailyList & Readonly<{ today: Day; revisions: readonly Revision[]; strengths: Strengths }>;

/** Undefined while the pages load. */
export function useRevision(): RevisionToday | undefined {
  const [revisions, cap, today] = [useAtomValue(revisionsAtom), useAtomValue(revisionCapAtom), deviceDay(useMinute())];
  return useMemo(() => {
    if (!revisions) return undefined;
    const strengths = new Map(revisions.map((revision) => [revision.page, strengthOf(revision, today)]));
    return { ...dailyList(revisions, today, cap), today, revisions, strengths };
  }, [revisions, cap, today]);
}

export const revisePage = (page: PageNumber): void =>
  router.push(readingLink(pageRange(page).first, { for: 'revision' }));
