import type { Ask, ChildAnswers } from '@classroom/contract/answers';
import type { Story } from '@classroom/contract/stories';
import { t } from '@lingui/core/macro';
import { print } from '@/device/print';
import { html, type Markup } from '@/device/print/page';
import { allPages } from '@/sync/allPages';
import { api } from '@/sync/api';
import { nameInClass } from '../joining/matching';
import { describeSigning, statusLabel } from './words';

function rowOf(child: ChildAnswers, classmates: ChildAnswers[], ask: Ask): Markup {
  const answers = child.answers.map((answer) => {
    const said = child.status === 'disagree' ? `${statusLabel(answer.allowed ? 'yes' : 'no', ask.kind)}: ` : '';
    const replies = ask.questions.flatMap(({ text }, at) =>
      answer.replies[at] ? html`<div dir="auto">${text} <b>${answer.replies[at]}</b></div>` : [],
    );
    return html`<div>${said}${describeSigning(answer)}${answer.outdated ? ` · ${t`Before the last edit`}` : ''}</div>${replies}`;
  });
  return html`<tr style="break-inside:avoid;vertical-align:top">
    <td dir="auto">${nameInClass(child, classmates)}</td><td><b>${statusLabel(child.status, ask.kind)}</b></td><td style="font-size:10.5pt">${answers}</td></tr>`;
}

/** The list to take on the trip, a table for each class. */
export async function printAnswers(story: Story, ask: Ask): Promise<void> {
  const children = await allPages((offset) =>
    api('GET /api/stories/:storyId/answers', { params: { storyId: story.id }, query: { offset } }),
  );
  const tables = [...new Set(children.map(({ className }) => className))].map((className) => {
    const classmates = children.filter((child) => child.className === className);
    return html`<h2 dir="auto" style="margin-top:8mm;break-after:avoid">${className}</h2>
      <table><thead><tr><th>${t`Student`}</th><th>${t`Answer`}</th><th>${t`Details`}</th></tr></thead>${classmates.map((child) => rowOf(child, classmates, ask))}</table>`;
  });
  const title = story.announcement?.title ?? '';
  await print(
    title,
    html`<h1 dir="auto">${title}</h1><p dir="auto" style="white-space:pre-wrap">${story.text}</p>${tables}`,
  );
}
