import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Day, Id, Instant, Language, Name, optionalText, QueryNumber, requiredText } from './fields';
import { limits } from './limits';

export const AskKind = type("'acknowledgement' | 'permission'");
export type AskKind = typeof AskKind.infer;

export const NewAsk = type({
  kind: AskKind,
  /** On the school's calendar. A late answer still counts. */
  dueDay: Day,
  /** For a permission slip. A yes must answer each. */
  questions: requiredText(limits.question).array().atMostLength(limits.questions),
});
export type NewAsk = typeof NewAsk.infer;

const Signed = type({ allowed: 'boolean | null', replies: 'string[]', signedName: 'string', signedAt: Instant });

export const Ask = type({
  kind: AskKind,
  dueDay: 'string',
  questions: type({ id: Id, text: 'string' }).array(),
  /** A parent's own. Of another guardian's answer they learn only that there is one. */
  children: Child.merge({ answered: 'boolean', mine: Signed.or('null') }).array(),
});
export type Ask = typeof Ask.infer;

const Words = type({ language: 'string', title: 'string', text: 'string', questions: 'string[]' });

/** Exactly what was signed, with the machine's translation if the signer was reading one. */
export const Wording = Words.merge({ id: 'string', translated: Words.or('null') });
export type Wording = typeof Wording.infer;

export const AnswerStatus = type("'disagree' | 'missing' | 'no' | 'yes'");
export type AnswerStatus = typeof AnswerStatus.infer;

export const ChildAnswers = Child.merge({
  className: 'string',
  /** An acknowledgement counts as `yes`. */
  status: AnswerStatus,
  answers: Signed.merge({ by: 'string', onPaper: 'boolean', wordingId: 'string', outdated: 'boolean' }).array(),
});
export type ChildAnswers = typeof ChildAnswers.infer;

/** The title and text on the signer's screen. If the post has changed since, the answer is refused. */
const Shown = type({ title: 'string', text: 'string', 'readIn?': Language });
export type Shown = typeof Shown.infer;

export const answerEndpoints = defineEndpoints({
  'PUT /api/stories/:storyId/acknowledgement': {
    summary: "Acknowledge an announcement, for each of the caller's children that it concerns",
    body: Shown,
  },
  'PUT /api/stories/:storyId/slips/:studentId': {
    summary: "Sign a permission slip for one child. A later one replaces the caller's earlier one",
    body: Shown.merge({
      allowed: 'boolean',
      replies: optionalText(limits.reply).array().atMostLength(limits.questions),
      signedName: Name,
    }),
  },
  'PUT /api/stories/:storyId/paper-slips/:studentId': {
    summary: 'Enter an answer that came back on paper, or with null take it out',
    body: type({ allowed: 'boolean | null' }),
  },
  'GET /api/stories/:storyId/answers': {
    summary: "Each child's answers in the viewer's classes, by class and name",
    query: type({ 'offset?': QueryNumber }),
    reply: type({
      items: ChildAnswers.array(),
      total: 'number',
      counts: { yes: 'number', no: 'number', disagree: 'number', missing: 'number' },
      wordings: Wording.array(),
    }),
  },
  'GET /api/stories/:storyId/answers.csv': { summary: 'The same, whole', download: 'text/csv; charset=utf-8' },
});
