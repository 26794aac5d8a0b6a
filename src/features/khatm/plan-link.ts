import { nextPage } from '@/domain/khatm';
import { readingLink } from '@/domain/quran/links';
import { pageRange } from '@/domain/quran/pages';
import type { KhatmPlan } from '@/services/khatm';

/** Opens the reader at the plan's own place. */
export function planLink(plan: KhatmPlan): string {
  return readingLink(pageRange(nextPage(plan)).first, { for: 'khatm', plan: plan.id });
}
