import type { TFunction } from 'i18next';

interface DeletedContentCounts {
  readonly exhibitorCount?: number;
  readonly visitCount: number;
  readonly clipCount: number;
  readonly turnCount?: number;
  readonly photoCount: number;
}

/** Returns a warning that names what a deletion also removes, or null when every count is 0. */
export function formatDeletedContents(t: TFunction, counts: DeletedContentCounts): string | null {
  const entries = [
    ['exhibitors', counts.exhibitorCount ?? 0],
    ['visits', counts.visitCount],
    ['clips', counts.clipCount],
    ['turns', counts.turnCount ?? 0],
    ['photos', counts.photoCount],
  ] as const;
  const items = entries
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`shows.counts.${kind}`, { count }));
  const lastItem = items.pop();
  if (!lastItem) return null;
  const contents =
    items.length > 0
      ? t('shows.deletion.listEnd', { items: items.join(', '), lastItem })
      : lastItem;
  return t('shows.deletion.message', { contents });
}
