import { clamp, type Rect, type Size } from '@/lib/geometry/shapes';
import { LAST_LINES, strokesOn, type Page } from '@/lib/ink/sheet';
import type { Stroke } from '@/lib/ink/stroke';
import { scaleOf } from '@/lib/ink/viewport';

export interface ReviewSpace {
  area: Size;
  /** How far down each page is used, in sheet units. */
  questionHeight: number;
  workingHeight: number;
  /** What the answer and the controls ask for, in screen points. A hidden answer asks for none. */
  answerHeight: number;
  controlsHeight: number;
  leftHanded: boolean;
}

export type ReviewFrames = Record<'question' | 'answer' | 'paper' | 'controls', Rect>;

const GAP = 8;
/** Of any window, for it to be of use. */
const LEAST_HEIGHT = 96;
const ROOM_FOR_TWO = 700;
/** Of the whole area, so that the paper stays put when the controls grow. */
const TOP_SHARE = 0.38;
const ANSWER_SHARE = 0.45;

const after = (height: number) => (height > 0 ? height + GAP : 0);
const halfOf = ({ width }: Size) => Math.floor((width - GAP) / 2);

/** The paper has the writing hand's side to itself, so a resting palm finds no button. */
function sideBySide({ area, answerHeight, controlsHeight, ...space }: ReviewSpace): ReviewFrames {
  const width = halfOf(area);
  const [x, paperX] = space.leftHanded ? [area.width - width, 0] : [0, area.width - width];
  const room = area.height - after(controlsHeight);
  const spare = room - GAP - space.questionHeight * scaleOf({ ...area, width });
  const answer = Math.round(Math.min(answerHeight, Math.max(room / 2, spare)));
  return {
    question: { x, y: 0, width, height: room - after(answer) },
    answer: { x, y: room - answer, width, height: answer },
    controls: { x, y: area.height - controlsHeight, width, height: controlsHeight },
    paper: { x: paperX, y: 0, width, height: area.height },
  };
}

const rowOf = ({ width }: Size, y: number, height: number): Rect => ({ x: 0, y, width, height });

const topHeight = (area: Size, questionHeight: number) =>
  Math.ceil(clamp(questionHeight * scaleOf(area), LEAST_HEIGHT, area.height * TOP_SHARE));

/** Question and answer within `room`: in two rows if they fit, else in two columns, else in turn. */
function sharingTop({ area, answerHeight }: ReviewSpace, question: number, room: number) {
  const wanted = Math.ceil(Math.min(answerHeight, area.height * ANSWER_SHARE));
  const spare = room - after(question);
  if (spare < Math.min(wanted, question) && area.width >= ROOM_FOR_TWO) {
    const half = { ...rowOf(area, 0, clamp(wanted, question, room)), width: halfOf(area) };
    return { question: half, answer: { ...half, x: area.width - half.width } };
  }
  if (room < 2 * LEAST_HEIGHT) return { question: rowOf(area, 0, 0), answer: rowOf(area, 0, room) };
  const answer = Math.min(wanted, Math.max(spare, Math.floor(room / 2)));
  const kept = Math.min(question, room - after(answer));
  return { question: rowOf(area, 0, kept), answer: rowOf(area, after(kept), answer) };
}

/** The answer takes blank paper first and then the question's room, but never the working's. */
function stacked(space: ReviewSpace): ReviewFrames {
  const { area, answerHeight, controlsHeight } = space;
  const room = area.height - after(controlsHeight);
  const question = topHeight(area, space.questionHeight);
  const working = Math.max(LEAST_HEIGHT, (space.workingHeight + LAST_LINES) * scaleOf(area));
  const top =
    answerHeight > 0
      ? sharingTop(space, question, Math.max(question, Math.floor(room - after(working))))
      : { question: rowOf(area, 0, question), answer: rowOf(area, question, 0) };
  const paperTop = after(top.answer.y + top.answer.height);
  return {
    ...top,
    paper: rowOf(area, paperTop, room - paperTop),
    controls: rowOf(area, area.height - controlsHeight, controlsHeight),
  };
}

/** Question, answer, paper and controls share the area, and none ever covers another. */
export const arrangeReview = (space: ReviewSpace): ReviewFrames =>
  space.area.width > space.area.height ? sideBySide(space) : stacked(space);

/** A past session. Blank paper is left out, and so is an unmarked question where room is short. */
export function arrangeSession(
  area: Size,
  questionHeight: number,
  strokes: readonly Stroke[],
): Record<Page, Rect> {
  const [whole, none] = [rowOf(area, 0, area.height), rowOf(area, 0, 0)];
  const isBlank = (page: Page) => strokesOn(page, strokes).length === 0;
  if (isBlank('paper')) return { question: whole, paper: none };
  if (isBlank('question') && area.height < 4 * LEAST_HEIGHT)
    return { question: none, paper: whole };
  const top = topHeight(area, questionHeight);
  return {
    question: rowOf(area, 0, top),
    paper: rowOf(area, after(top), area.height - after(top)),
  };
}
