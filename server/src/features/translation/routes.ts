import { ApiError } from '@classroom/contract/errors';
import { nearestLanguage, ownLanguages } from '@classroom/contract/languages';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { accessDistrict } from '../accounts/access';
import { requirePremium } from '../premium/entitlement';
import { accessSource } from './sources';
import { translationOf } from './translations';

function nameOf(tag: string, inLanguage: string): string {
  return new Intl.DisplayNames([inLanguage, 'en'], { type: 'language' }).of(tag) ?? tag;
}

export const translation: Feature = {
  routes: [
    route('GET /api/languages', async ({ app, query }) => {
      const reader = nearestLanguage(query.in ?? 'en', ownLanguages) ?? 'en';
      const items = (await app.translators.languages()).map((tag) => ({
        tag,
        name: nameOf(tag, tag).replace(/^./u, (first) => first.toUpperCase()),
        localName: nameOf(tag, reader),
      }));
      return { items, hasEngine: app.config.engine !== undefined };
    }),

    route('GET /api/district/translation-engine', async ({ app, actor }) => {
      await accessDistrict(app.db, actor);
      return { host: app.config.engine?.host ?? null };
    }),

    route('GET /api/translations/:kind/:sourceId', async ({ app, actor, params, query }) => {
      const access = (): ReturnType<typeof accessSource> => accessSource(app.db, actor, params.kind, params.sourceId);
      const original = await access();
      if (!original.free) await requirePremium(app, actor.userId);
      const language = await app.translators.targetFor(query.to);
      if (!language) throw new ApiError('translation_unavailable');
      return { original, translated: await translationOf(app, original, language, access) };
    }),
  ],
};
