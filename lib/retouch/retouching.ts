import type { PhotoEdits } from '@/lib/photos/photo-edits';

export type Cover = PhotoEdits['covers'][number];
export type Switches = Omit<PhotoEdits, 'covers'>;
/** In fractions of the picture's width. */
export type Position = [x: number, y: number];

export interface Retouching extends PhotoEdits {
  /** The cover under the finger. */
  drawing: Cover | null;
  /** What Redo brings back, next one last. */
  undone: Cover[];
}

export type RetouchAction =
  | { type: 'switch'; name: keyof Switches }
  | { type: 'begin'; cover: Cover }
  | { type: 'drag'; to: Position }
  | { type: 'lift' | 'abandon' | 'undo' | 'redo' };

/** Two pixels of the widest picture. */
const SMALLEST_STEP = 0.001;

export const startRetouching = (edits: PhotoEdits): Retouching => ({
  ...edits,
  drawing: null,
  undone: [],
});

export const editsOf = ({ cleanUp, fadePen, covers }: PhotoEdits): PhotoEdits => ({
  cleanUp,
  fadePen,
  covers,
});

export const differs = (a: PhotoEdits, b: PhotoEdits): boolean =>
  JSON.stringify(editsOf(a)) !== JSON.stringify(editsOf(b));

const extent = (a: Position, b: Position) => [Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1])];

function dragged(cover: Cover, to: Position): Cover {
  if (cover.kind === 'box') return { ...cover, to };
  const last = cover.points.at(-1);
  if (last && Math.max(...extent(last, to)) < SMALLEST_STEP) return cover;
  return { ...cover, points: [...cover.points, to] };
}

/** A tap with the box tool covers nothing, and Undo would seem to ignore a press for it. */
const shows = (cover: Cover): boolean =>
  cover.kind === 'brush' || Math.min(...extent(cover.from, cover.to)) >= SMALLEST_STEP;

export function retouch(state: Retouching, action: RetouchAction): Retouching {
  const { covers, drawing, undone } = state;
  switch (action.type) {
    case 'switch':
      return { ...state, [action.name]: !state[action.name] };
    case 'begin':
      return { ...state, drawing: action.cover };
    case 'drag':
      return drawing ? { ...state, drawing: dragged(drawing, action.to) } : state;
    case 'lift':
      return drawing && shows(drawing)
        ? { ...state, covers: [...covers, drawing], drawing: null, undone: [] }
        : { ...state, drawing: null };
    case 'abandon':
      return { ...state, drawing: null };
    case 'undo':
      return { ...state, covers: covers.slice(0, -1), undone: [...undone, ...covers.slice(-1)] };
    case 'redo':
      return { ...state, covers: [...covers, ...undone.slice(-1)], undone: undone.slice(0, -1) };
  }
}
