import { requestAnswer } from '@/hooks/feedback/confirmation-store';
import { t } from '@/lib/i18n';

export type SeriesScope = 'single' | 'following';

/** Asks only when `followingCount` is positive. Resolves to null when the owner goes back. */
export async function requestScope(
  action: 'edit' | 'cancel' | 'delete',
  followingCount: number,
): Promise<SeriesScope | null> {
  if (followingCount === 0) return 'single';
  const answer = await requestAnswer({
    title: t(`recurrence.scope.${action}.title`),
    message: t(`recurrence.scope.${action}.message`, { count: followingCount }),
    confirmLabel: t('recurrence.scope.following'),
    alternativeLabel: t('recurrence.scope.single'),
    cancelLabel: t('recurrence.scope.back'),
    isDestructive: action !== 'edit',
  });
  if (answer === 'cancel') return null;
  return answer === 'confirm' ? 'following' : 'single';
}
