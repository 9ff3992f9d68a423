import { Ink, type InkEdit } from '@/lib/ink/ink';
import { strokesOn, type Working } from '@/lib/ink/sheet';
import type { Stroke } from '@/lib/ink/stroke';
import { elapsedOn, paused, running, type Stopwatch } from '@/lib/review/stopwatch';
import type { AppContext } from '@/services/context';
import { readQuestion, type Question } from '@/services/questions/read-question';

import { changeDraft, readDraft, type Draft } from './drafts';

/** One go at a question: its ink and its time, kept as a draft after every edit. */
export class Attempt {
  readonly ink: Ink;
  /** Chosen in advance, so that saving the result twice makes one session. */
  readonly sessionId: string;
  /** Its session holds the ink now, so a draft must not come back. */
  isMarked = false;

  private watch: Stopwatch;
  private isSaveQueued = false;
  private firstShownAt: number | undefined;
  /** What the draft still lacks, by position. Null stands for a stroke to remove. */
  private readonly unsaved = new Map<number, Stroke | null>();

  constructor(
    private readonly app: AppContext,
    readonly question: Question,
    draft: Draft,
    private readonly onError: (error: unknown) => void,
  ) {
    this.sessionId = app.newId();
    this.watch = { bankedMs: draft.durationMs, runningSince: null };
    this.ink = new Ink(draft.strokes);
    this.ink.edited.listen((edit) => this.keep(edit));
  }

  get startedAt(): number {
    return this.firstShownAt ?? this.app.clock.now();
  }

  get durationMs(): number {
    return Math.round(elapsedOn(this.watch, this.app.clock.now()));
  }

  /** The ink for its session, with the typed words that it lies on, which may be edited later. */
  get working(): Working {
    const { photo, text } = this.question;
    const { strokes } = this.ink;
    const liesOnText = !photo && strokesOn('question', strokes).length > 0;
    return { strokes, questionText: liesOnText ? text : null };
  }

  /** Starts the clock, or a new stretch on it. */
  takeUp(): void {
    this.firstShownAt ??= this.app.clock.now();
    this.watch = running(this.watch, this.app.clock.now());
  }

  /** Stops the clock. A question that was only looked at leaves no draft. */
  putAside(): void {
    this.watch = paused(this.watch, this.app.clock.now());
    if (!this.ink.isEmpty) void this.saveDraft();
  }

  /** What a failed save left out goes with the next one. */
  async saveDraft(): Promise<void> {
    if (this.isMarked || this.isSaveQueued) return;
    this.isSaveQueued = true;
    try {
      const saved = await this.app.notebook.write(async (db) => {
        this.isSaveQueued = false;
        const changes = [...this.unsaved];
        await changeDraft(db, this.question.id, {
          durationMs: this.durationMs,
          added: changes.flatMap(([position, stroke]) => (stroke ? { position, stroke } : [])),
          removedPositions: changes.flatMap(([position, stroke]) => (stroke ? [] : position)),
        });
        return changes;
      });
      for (const [position, stroke] of saved) {
        if (this.unsaved.get(position) === stroke) this.unsaved.delete(position);
      }
    } catch (error) {
      this.isSaveQueued = false;
      this.onError(error);
    }
  }

  private keep({ added, removed }: InkEdit): void {
    if (this.watch.runningSince !== null) this.takeUp();
    for (const { position } of removed) this.unsaved.set(position, null);
    for (const { position, stroke } of added) this.unsaved.set(position, stroke);
    void this.saveDraft();
  }
}

/** Null when the question has been deleted. */
export const openAttempt = (app: AppContext, id: string, onError: (error: unknown) => void) =>
  app.notebook.read(async (db) => {
    const question = await readQuestion(db, id);
    return question && new Attempt(app, question, await readDraft(db, id), onError);
  });
