import { basename } from 'node:path';
import type { App } from '../../platform/app';
import { OperatorError } from '../../platform/operatorError';
import { apply, createImport, preview, readFor } from './imports';
import { filesAtPath } from './read/files';
import { readRoster } from './read/readRoster';
import { Refused } from './read/refusal';
import { jsonReport, refusalText, textReport } from './report';
import { unstage } from './staging';

export interface ImportCommand {
  path: string;
  apply?: boolean;
  confirmWithdrawals?: boolean;
  json?: boolean;
  asOf?: string;
}

function asSentence(error: unknown): never {
  throw error instanceof Refused ? new OperatorError(refusalText(error.refusal)) : error;
}

/** Before set-up there is nothing to compare with, so this says what the files hold. */
export async function previewAlone({ path, apply: applying, json, asOf }: ImportCommand): Promise<string> {
  if (applying)
    throw new OperatorError(
      'There is no district to import into; run "classroom serve" and open its set-up link first.',
    );
  const today = new Date().toLocaleDateString('sv');
  const roster = await filesAtPath(path)
    .then((files) => readRoster(files, { asOf: asOf ?? today }))
    .catch(asSentence);
  return (json ? jsonReport : textReport)(roster, null, false);
}

export async function importFromCommandLine(app: App, argument: string): Promise<string> {
  const command = JSON.parse(argument) as ImportCommand;
  const district = await app.db.selectFrom('districts').select('id').limit(1).executeTakeFirst();
  if (!district) return previewAlone(command);

  const { path, asOf, json, confirmWithdrawals = false } = command;
  const job = await app.write((change) =>
    createImport(change, { districtId: district.id, actorId: null, classId: null, fileName: basename(path) }),
  );
  try {
    const roster = await readFor(app, job, await filesAtPath(path), { asOf });
    const previewed = await preview(app, job, roster);
    const plan = command.apply ? await apply(app, job.id, confirmWithdrawals) : previewed;
    return (json ? jsonReport : textReport)(roster, plan, Boolean(command.apply));
  } catch (error) {
    return asSentence(error);
  } finally {
    await unstage(app.db, job.id);
  }
}
