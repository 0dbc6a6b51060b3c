import { nearestLanguage, ownLanguages, sameLanguage } from '@classroom/contract/languages';
import type { MissedFamily } from '@classroom/contract/reach';
import type { Story } from '@classroom/contract/stories';
import { displayName } from '@classroom/contract/studentNames';
import type { Words } from '@classroom/contract/translation';
import { msg, t } from '@lingui/core/macro';
import { print } from '@/device/print';
import { html, type Markup } from '@/device/print/page';
import { server } from '@/device/server';
import { withDirectionMarks } from '@/i18n/direction';
import { i18nIn, languages } from '@/i18n/languages';
import { allPages } from '@/sync/allPages';
import { api } from '@/sync/api';
import { isRefusal } from '@/sync/failures';

type Page = (family: MissedFamily) => Markup;

const line = html`<div style="height:9mm;border-bottom:1px solid #555;margin-bottom:4mm"></div>`;
const textOf = ({ title, text }: Words): Markup =>
  html`<h1 dir="auto">${title}</h1><p dir="auto" style="white-space:pre-wrap">${text}</p>`;

/** The more there are, the smaller, so that they leave room for a slip. */
function photosOf({ photos }: Story): Markup {
  const [size, millimetres] =
    photos.length <= 2 ? (['medium', 62] as const) : (['small', photos.length <= 6 ? 40 : 26] as const);
  return html`<div style="display:flex;flex-wrap:wrap;gap:2mm">${photos.map(
    ({ links, description }) =>
      html`<img src="${server.url() + links[size]}" alt="${description}" style="height:${millimetres}mm;max-width:100%;object-fit:contain">`,
  )}</div>`;
}

async function translate(
  story: Story,
  kind: 'story' | 'question',
  sourceId: string,
  to: string,
): Promise<Words | undefined> {
  if (!to || sameLanguage(story.lang, to)) return undefined;
  return api('GET /api/translations/:kind/:sourceId', { params: { kind, sourceId }, query: { to } }).then(
    ({ translated }) => translated,
    (error: unknown) => {
      if (isRefusal(error, 'premium_required') || isRefusal(error, 'translation_unavailable')) return undefined;
      throw error;
    },
  );
}

async function pageIn(story: Story, language: string): Promise<{ page: Page; asWritten: boolean }> {
  const own = nearestLanguage(language || story.lang, ownLanguages) ?? 'en';
  const i18n = await i18nIn(own);
  const { title = '', ask, attachments = [] } = story.announcement ?? {};
  const translated = await translate(story, 'story', story.id, language);
  const questions = await Promise.all(
    (ask?.questions ?? []).map(
      async ({ id, text }) => (await translate(story, 'question', id, language))?.text ?? text,
    ),
  );
  const day = ask ? i18n.date(ask.dueDay, { dateStyle: 'long', timeZone: 'UTC' }) : '';
  const choice = (name: string): Markup =>
    html`<p>${i18n._(msg`Do you give permission for ${name}?`)} &emsp; ☐ ${i18n._(msg`Yes`)} &emsp; ☐ ${i18n._(msg`No`)}</p>`;

  const files = attachments.map(({ name }) => html`<br><bdi>${name}</bdi>`);
  const attached =
    files.length > 0
      ? html`<p><b>${i18n._(msg`These files come with it. Ask the school for a copy:`)}</b>${files}</p>`
      : '';

  const page: Page = ({ children, className }) => {
    const listed = children.map(displayName).join(', ');
    const names = languages[own].direction === 'rtl' ? withDirectionMarks(listed) : listed;
    // It comes back cut off, so it says what it answers and for whom.
    const slip =
      ask &&
      html`<div style="border-top:1px dashed #555;margin-top:8mm;padding-top:4mm;break-inside:avoid">
        <p><bdi>${title}</bdi> · <bdi>${listed}</bdi> · <bdi>${className}</bdi><br><b>${i18n._(msg`Due ${day}`)}</b></p>
        ${ask.kind === 'permission' ? children.map(({ firstName }) => choice(firstName)) : html`<p>☐ ${i18n._(msg`I have read this`)}</p>`}
        ${questions.map((question) => html`<div dir="auto">${question}</div>${line}`)}<div>${i18n._(msg`Signature`)}</div>${line}</div>`;
    return html`<div lang="${own}" dir="${languages[own].direction}" style="break-before:page">
      <p>${i18n._(msg`For the family of ${names}`)} · <bdi>${className}</bdi> · <bdi>${story.author.name}</bdi></p>
      ${translated ? html`${textOf(translated)}<p><i>${i18n._(msg`Machine translation`)}</i></p><div style="font-size:75%">${textOf({ title, text: story.text })}</div>` : textOf({ title, text: story.text })}
      ${photosOf(story)}${attached}${slip ?? ''}</div>`;
  };
  return { page, asWritten: !translated && language !== '' && !sameLanguage(story.lang, language) };
}

const placeOf = ({ className, children }: MissedFamily): string => [className, ...children.map(displayName)].join('\t');

/** A page for each family that has not seen a post. Answers with the languages that it could not be translated into. */
export async function printCopies(storyId: string): Promise<string[]> {
  // Afresh, since the links to its photos expire.
  const story = await api('GET /api/stories/:storyId', { params: { storyId } });
  const families = await allPages((offset) =>
    api('GET /api/stories/:storyId/reach', { params: { storyId }, query: { offset } }),
  );
  // By class and then by name, to be handed out.
  families.sort((a, b) => placeOf(a).localeCompare(placeOf(b), undefined, { numeric: true }));
  const wanted = [...new Set(families.map(({ language }) => language))];
  const pages = new Map(
    await Promise.all(wanted.map(async (language) => [language, await pageIn(story, language)] as const)),
  );
  await print(
    t`Copies for families`,
    html`${families.map((family) => pages.get(family.language)?.page(family) ?? '')}`,
  );
  return wanted.filter((language) => pages.get(language)?.asWritten);
}
