import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/services/use-services';
import { useDependencies } from '@/hooks/use-dependencies';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { renderTemplate } from '@/lib/messaging/templates';
import { formatStartValues } from '@/lib/reminders/start-text';
import { addDays } from '@/lib/time/plain-date';
import { toInstant } from '@/lib/time/zoned-time';

/** As long as a real link's path, so that the preview's SMS count holds. */
const SAMPLE_LINK_PATH = '/manage/personal-link-for-Alex';

/** Renders `template` for a sample appointment tomorrow. */
export function useTemplatePreview(template: string): string {
  const { t } = useTranslation();
  const { apiUrl } = useDependencies();
  const profile = useProfile();
  const service = useServices().data?.find(({ archived }) => !archived);
  const startAt = toInstant(addDays(useToday(), 1), '10:30', profile.time_zone);
  return renderTemplate(template.trim(), {
    ...formatStartValues(startAt, profile),
    client: t('reminders.template.sampleClient'),
    service: service?.name ?? t('reminders.template.sampleService'),
    link: apiUrl + SAMPLE_LINK_PATH,
  });
}
