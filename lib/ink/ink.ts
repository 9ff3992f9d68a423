import { createSignal } from './signal';
import { MAX_INK_BYTES, strokeBytes, type Stroke } from './stroke';

/** A stroke with its place in the order of writing, which it keeps through erase and undo. */
export interface PlacedStroke {
  position: number;
  stroke: Stroke;
}

export interface InkEdit {
  added: readonly PlacedStroke[];
  removed: readonly PlacedStroke[];
}

export const placeStrokes = (strokes: readonly Stroke[]): PlacedStroke[] =>
  strokes.map((stroke, position) => ({ position, stroke }));

const reversed = ({ added, removed }: InkEdit): InkEdit => ({ added: removed, removed: added });

const bytesOf = (placed: readonly PlacedStroke[]) =>
  placed.reduce((sum, { stroke }) => sum + strokeBytes(stroke), 0);

/** The strokes on one sheet, changed only by edits that can be reversed. */
export class Ink {
  readonly edited = createSignal<InkEdit>();
  /** The stroke under the pen as it grows, and null when the pen lifts. */
  readonly live = createSignal<Stroke | null>();
  /** A stroke was refused at the cap, and nothing has been removed since. */
  isFull = false;
  /** In the order of writing. Each edit puts a new list here. */
  placed: readonly PlacedStroke[];

  private bytes: number;
  private nextPosition: number;
  private done: InkEdit[] = [];
  private undone: InkEdit[] = [];

  constructor(placed: readonly PlacedStroke[] = []) {
    this.placed = placed;
    this.bytes = 1 + bytesOf(placed);
    this.nextPosition = (placed.at(-1)?.position ?? -1) + 1;
  }

  get strokes(): Stroke[] {
    return this.placed.map(({ stroke }) => stroke);
  }

  get latest(): Stroke | undefined {
    return this.placed.at(-1)?.stroke;
  }

  get isEmpty(): boolean {
    return this.placed.length === 0;
  }

  get canUndo(): boolean {
    return this.done.length > 0;
  }

  get canRedo(): boolean {
    return this.undone.length > 0;
  }

  add(strokes: Stroke | readonly Stroke[]): void {
    const added = [strokes].flat().map((stroke) => ({ position: this.nextPosition++, stroke }));
    this.isFull ||= this.bytes + bytesOf(added) > MAX_INK_BYTES;
    if (this.isFull) this.edited.send({ added: [], removed: [] });
    else this.perform({ added, removed: [] });
  }

  /** Returns whether it removed any. With `continuing`, one undo also reverses the erase before. */
  erase(isHit: (stroke: Stroke) => boolean, continuing = false): boolean {
    const removed = this.placed.filter(({ stroke }) => isHit(stroke));
    if (removed.length === 0) return false;
    const earlier = continuing ? this.done.pop() : undefined;
    this.perform({ added: [], removed }, earlier);
    return true;
  }

  clear(): void {
    this.erase(() => true);
  }

  undo(): void {
    const edit = this.done.pop();
    if (!edit) return;
    this.undone.push(edit);
    this.apply(reversed(edit));
  }

  redo(): void {
    const edit = this.undone.pop();
    if (!edit) return;
    this.done.push(edit);
    this.apply(edit);
  }

  private perform(edit: InkEdit, earlier?: InkEdit): void {
    this.done.push(earlier ? { ...earlier, removed: [...earlier.removed, ...edit.removed] } : edit);
    this.undone = [];
    this.apply(edit);
  }

  private apply(edit: InkEdit): void {
    const { added, removed } = edit;
    if (removed.length > 0) {
      const gone = new Set(removed);
      this.placed = this.placed.filter((placed) => !gone.has(placed));
      this.isFull = false;
    }
    const last = this.placed.at(-1)?.position ?? -1;
    const isAppend = added.length <= 1 && added.every(({ position }) => position > last);
    const joined = this.placed.concat(added);
    this.placed = isAppend ? joined : joined.sort((a, b) => a.position - b.position);
    this.bytes += bytesOf(added) - bytesOf(removed);
    this.edited.send(edit);
  }
}
