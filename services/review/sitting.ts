import { Mutex } from 'async-mutex';

import { createSignal } from '@/lib/ink/signal';
import {
  afterMark,
  afterSkip,
  afterUndo,
  isMiss,
  withCause,
  withoutFirst,
  type ReviewQueue,
} from '@/lib/review/queue';
import type { Cause, Result } from '@/lib/schedule/session';
import { today, type AppContext } from '@/services/context';

import { openAttempt, type Attempt } from './attempt';
import { noteCause, saveResult, takeBackResult } from './marking';
import { loadReview, moveToEnd } from './stored-queue';

export interface SittingState {
  queue: ReviewQueue;
  /** Absent once nothing waits. */
  current?: Attempt;
  /** Loaded ahead, so that it can take over at once. */
  upNext?: Attempt;
  isBusy: boolean;
}

export interface SittingEvents {
  onNotebookChange(): void;
  onError(error: unknown): void;
}

/** A review under way. It takes one step at a time. */
export class Sitting {
  readonly changed = createSignal();
  state: SittingState;

  private stepsUnderWay = 0;
  private readonly turn = new Mutex();
  private readonly attempts = new Map<string | undefined, Attempt>();

  private constructor(
    private readonly app: AppContext,
    private readonly events: SittingEvents,
    queue: ReviewQueue,
  ) {
    this.state = { queue, isBusy: false };
  }

  static async resume(app: AppContext, events: SittingEvents): Promise<Sitting> {
    const queue = await loadReview(app);
    const sitting = new Sitting(app, events, queue);
    await sitting.show(queue);
    // The first question does not wait for the second.
    sitting.turn
      .runExclusive(() => sitting.loadAhead())
      .then(() => sitting.update(), events.onError);
    return sitting;
  }

  /** Shows the next question before saving. A failed save brings this one back, ink and all. */
  async mark(result: Result, proposedCause: Cause | null = null): Promise<void> {
    // Waiting its turn would mark a question that the learner has not seen.
    if (this.state.isBusy) return;
    await this.step(async ({ queue, current }) => {
      if (!current) return;
      const { sessionId, question, startedAt, durationMs, working } = current;
      const cause = isMiss({ result }) ? proposedCause : null;
      const outcome = { questionId: question.id, result, cause, durationMs };
      const session = { ...outcome, id: sessionId, origin: queue.origin, startedAt };
      const next = afterMark(queue, { ...outcome, sessionId, title: question.title });
      // The summary tells of what is stored, so it alone waits for the save.
      const isLast = next.waiting.length === 0;

      try {
        current.isMarked = true;
        if (!isLast) await this.show(next);
        await saveResult(this.app, { ...session, ...working, day: today(this.app) });
      } catch (error) {
        current.isMarked = false;
        await this.show(queue);
        throw error;
      }
      this.attempts.delete(question.id);
      this.events.onNotebookChange();
      if (isLast) await this.show(next);
    });
  }

  undo(): Promise<void> {
    return this.step(async ({ queue }) => {
      const last = queue.marked.at(-1);
      if (!last) return;
      await takeBackResult(this.app, last.sessionId);
      await this.show(afterUndo(queue));
      this.events.onNotebookChange();
    });
  }

  skip(): Promise<void> {
    return this.step(async ({ queue, current }) => {
      if (!current) return;
      await moveToEnd(this.app, current.question.id);
      await this.show(afterSkip(queue));
    });
  }

  noteCause(sessionId: string, cause: Cause | null): Promise<void> {
    return this.turn
      .runExclusive(async () => {
        await noteCause(this.app, { sessionId, cause });
        this.update(withCause(this.state.queue, sessionId, cause));
        this.events.onNotebookChange();
      })
      .catch(this.events.onError);
  }

  private async step(work: (state: SittingState) => Promise<void>): Promise<void> {
    this.stepsUnderWay++;
    this.update();
    await this.turn
      .runExclusive(async () => {
        await work(this.state);
        await this.loadAhead();
      })
      .catch(this.events.onError);
    this.stepsUnderWay--;
    this.update();
  }

  /** Passes over questions that have been deleted. */
  private async show(queue: ReviewQueue): Promise<void> {
    const [id] = queue.waiting;
    const canShow = id === undefined || this.attempts.has(id) || (await this.load(id));
    if (canShow) this.update(queue);
    else await this.show(withoutFirst(queue));
  }

  private loadAhead(): Promise<boolean> {
    return this.load(this.state.queue.waiting[1]);
  }

  private async load(id: string | undefined): Promise<boolean> {
    if (id !== undefined && !this.attempts.has(id)) {
      const attempt = await openAttempt(this.app, id, this.events.onError);
      if (attempt) this.attempts.set(id, attempt);
    }
    return this.attempts.has(id);
  }

  private update(queue = this.state.queue): void {
    const [first, second] = queue.waiting;
    this.state = {
      queue,
      isBusy: this.stepsUnderWay > 0,
      current: this.attempts.get(first),
      upNext: this.attempts.get(second),
    };
    this.changed.send();
  }
}
