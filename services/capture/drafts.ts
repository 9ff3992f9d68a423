import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { draftSchema } from '@/lib/capture/draft';
import { detailsSchema } from '@/lib/questions/details';
import type { Services } from '@/services/context';

type Disk = Pick<Services, 'files'>;

const CAPTURES = 'drafts/captures';

export const draftFolder = (id: string) => `${CAPTURES}/${id}`;
const recordPath = (id: string) => `${draftFolder(id)}/draft.json`;

/** The form as it stands, which may well break the rules for saving. */
const typedSchema = detailsSchema.extend({
  title: z.string(),
  scope: z.string(),
  tags: z.array(z.string()),
  newTag: z.string(),
  answer: z.string(),
  note: z.string(),
  text: z.string(),
  explanationText: z.string(),
});

const keptSchema = z.object({ draft: draftSchema, details: typedSchema, keptAt: z.number() });

export type KeptCapture = z.infer<typeof keptSchema>;

/** A late write must not bring back a capture that has ended. */
const inOrder = new Mutex();
const onScreen = new Set<string>();

/** Marks a capture as under way, until the returned function is called. */
export function holdCapture(id: string): () => void {
  onScreen.add(id);
  return () => void onScreen.delete(id);
}

export const keepCapture = ({ files }: Disk, kept: KeptCapture) =>
  inOrder.runExclusive(() =>
    files.write(recordPath(kept.draft.id), new TextEncoder().encode(JSON.stringify(kept))),
  );

/** For a capture with nothing unsaved: its photos stay in use, but it is not offered again. */
export const forgetCapture = ({ files }: Disk, id: string) =>
  inOrder.runExclusive(() => files.remove(recordPath(id)));

export const discardCapture = ({ files }: Disk, id: string) =>
  inOrder.runExclusive(() => files.remove(draftFolder(id)));

async function readCapture({ files }: Disk, id: string): Promise<KeptCapture | null> {
  if ((await files.size(recordPath(id))) === null) return null;
  const json = new TextDecoder().decode(await files.read(recordPath(id)));
  try {
    return keptSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * The captures that were under way when the app was ended, newest first. Folders that hold nothing
 * to take up again are removed on the way.
 */
export async function interruptedCaptures(app: Disk): Promise<KeptCapture[]> {
  await inOrder.waitForUnlock();
  const found: KeptCapture[] = [];
  for (const id of await app.files.list(CAPTURES)) {
    if (onScreen.has(id)) continue;
    const kept = await readCapture(app, id);
    if (kept) found.push(kept);
    else await discardCapture(app, id);
  }
  return found.sort((a, b) => b.keptAt - a.keptAt);
}
