import type { Ask, ChildAnswers } from '@classroom/contract/answers';
import type { Story } from '@classroom/contract/stories';
import { t } from '@lingui/core/macro';
import { print } from '@/device/print';
import { html, type Markup } from '@/device/print/page';
import { allPages } from '@/sync/allPages';
import { api } from '@/sync/api';
import { nameInClass } from '../joining/matching';
import { countedStatuses, describeSigning, statusLabel } from './words';

function rowOf(child: ChildAnswers, classmates: ChildAnswers[], ask: Ask): Markup {
  const answers = child.answers.map((answer) => {
    const said = child.status === 'disagree' ? `${statusLabel(answer.allowed ? 'yes' : 'no', ask.kind)}: ` : '';
    const replies = ask.questions.flatMap(({ text }, at) =>
      answer.replies[at] ? html`<div dir="auto">${text} <b>${answer.replies[at]}</b></div>` : [],
    );
    return html`<div>${said}${describeSigning(answer)}${answer.outdated ? ` · ${t`Before the last edit`}` : ''}</div>${replies}`;
  });
  const status = statusLabel(child.status, ask.kind);
  return html`<tr style="break-inside:avoid;vertical-align:top">
    <td dir="auto" style="width:24%">${nameInClass(child, classmates)}</td>
    <td style="width:22%">${child.status === 'missing' ? status : html`<b>${status}</b>`}</td><td style="font-size:10.5pt">${answers}</td></tr>`;
}

/** For the head count at the bus. */
function totalsOf(children: ChildAnswers[], ask: Ask): string {
  return countedStatuses(ask.kind, (wanted) => children.filter(({ status }) => status === wanted).length)
    .map(({ label }) => label)
    .join(' · ');
}

/** The list to take on the trip, a table for each class. */
export async function printAnswers(story: Story, ask: Ask): Promise<void> {
  const children = await allPages((offset) =>
    api('GET /api/stories/:storyId/answers', { params: { storyId: story.id }, query: { offset } }),
  );
  const tables = [...new Set(children.map(({ className }) => className))].map((className) => {
    const classmates = children.filter((child) => child.className === className);
    return html`<h2 dir="auto" style="margin-top:8mm;break-after:avoid">${className}</h2><p style="break-after:avoid">${totalsOf(classmates, ask)}</p>
      <table><thead><tr><th>${t`Student`}</th><th>${t`Answer`}</th><th>${t`Details`}</th></tr></thead>${classmates.map((child) => rowOf(child, classmates, ask))}</table>`;
  });
  const title = story.announcement?.title ?? '';
  await print(
    title,
    html`<h1 dir="auto">${title}</h1><p dir="auto" style="white-space:pre-wrap">${story.text}</p>${tables}`,
  );
}
