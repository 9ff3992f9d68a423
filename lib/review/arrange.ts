import { clamp, type Rect, type Size } from '@/lib/geometry/shapes';
import { scaleOf } from '@/lib/ink/viewport';

export interface ReviewSpace {
  area: Size;
  /** In sheet units. */
  questionHeight: number;
  /** What the answer and the controls ask for, in screen points. A hidden answer asks for none. */
  answerHeight: number;
  controlsHeight: number;
  leftHanded: boolean;
}

export type ReviewFrames = Record<'question' | 'answer' | 'paper' | 'controls', Rect>;

const GAP = 8;
const LEAST_QUESTION = 96;
const ROOM_FOR_TWO = 700;
/** Of the whole area, so that the paper stays put when the controls grow. */
const TOP_SHARE = 0.38;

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

function stacked({ area, questionHeight, answerHeight, controlsHeight }: ReviewSpace) {
  const row = (y: number, height: number) => ({ x: 0, y, width: area.width, height });
  const room = area.height - after(controlsHeight);
  const answer = Math.round(Math.min(answerHeight, room * 0.3));
  const most = area.height * TOP_SHARE - answer / 2;
  const question = Math.ceil(clamp(questionHeight * scaleOf(area), LEAST_QUESTION, most));
  const paperTop = after(question) + after(answer);
  return {
    question: row(0, question),
    answer: row(after(question), answer),
    paper: row(paperTop, room - paperTop),
    controls: row(area.height - controlsHeight, controlsHeight),
  };
}

/** The answer shares the question's row, which costs the paper little or nothing. */
function stackedWithAnswerBeside(space: ReviewSpace): ReviewFrames {
  const { area, answerHeight } = space;
  const { question, paper, controls } = stacked({ ...space, answerHeight: 0 });
  const width = halfOf(area);
  const height = Math.ceil(clamp(answerHeight, question.height, area.height * TOP_SHARE));
  const shift = height - question.height;
  return {
    question: { ...question, width, height },
    answer: { x: area.width - width, y: 0, width, height },
    paper: { ...paper, y: paper.y + shift, height: paper.height - shift },
    controls,
  };
}

/** Question, answer, paper and controls share the area, and none ever covers another. */
export function arrangeReview(space: ReviewSpace): ReviewFrames {
  const { area, answerHeight } = space;
  if (area.width > area.height) return sideBySide(space);
  const sharesRow = answerHeight > 0 && area.width >= ROOM_FOR_TWO;
  return sharesRow ? stackedWithAnswerBeside(space) : stacked(space);
}

/** A past session: the question above the working. */
export const arrangeSession = (area: Size, questionHeight: number): ReviewFrames =>
  stacked({ area, questionHeight, answerHeight: 0, controlsHeight: 0, leftHanded: false });
