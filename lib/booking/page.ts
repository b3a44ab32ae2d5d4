import { z } from 'zod';

import { hasErrorCode } from '@/lib/api/api-error';
import type { ApiSchemas } from '@/lib/api/types';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { PickedImage } from '@/lib/ports/image-picker';
import { normalizeText } from '@/lib/text/normalize-text';
import type { Workspace } from '@/lib/workspace/types';

/** The server's pattern for the same field. */
const SLUG_PATTERN = /^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/;

export const slugSchema = z.object({
  slug: z
    .string()
    .transform(normalizeSlug)
    .pipe(z.string().regex(SLUG_PATTERN, t('booking.slug.invalid'))),
});

/** Turns a typed name such as "Zoë’s Studio" into "zoes-studio". */
export function normalizeSlug(text: string): string {
  return normalizeText(text).replace(/['’]/g, '').replace(/[ _]+/g, '-');
}

export function buildPageUrl({ api }: Workspace, slug: string): string {
  return api.getUri({ url: `/book/${slug}` });
}

export function buildLogoUrl({ api }: Workspace, logoId: string): string {
  return api.getUri({ url: `/logos/${logoId}.webp` });
}

export async function changeSlug({ api, syncEngine }: Workspace, slug: string): Promise<void> {
  try {
    await api.put('/booking/slug', { slug } satisfies ApiSchemas['SlugRequest']);
  } catch (error) {
    throw hasErrorCode(error, 'slug_taken') ? new UserFacingError(t('booking.slug.taken')) : error;
  }
  await syncEngine.runSync();
}

export async function uploadLogo(
  { api, syncEngine }: Workspace,
  image: PickedImage,
): Promise<void> {
  try {
    const form = new FormData();
    image.appendToForm(form, 'file');
    await api.putForm('/booking/logo', form);
  } catch (error) {
    const isRefused =
      hasErrorCode(error, 'invalid_image') || hasErrorCode(error, 'request_too_large');
    throw isRefused ? new UserFacingError(t('booking.logo.invalid')) : error;
  } finally {
    image.deleteFile();
  }
  await syncEngine.runSync();
}

export async function removeLogo({ api, syncEngine }: Workspace): Promise<void> {
  await api.delete('/booking/logo');
  await syncEngine.runSync();
}
