import { AppError } from '@/lib/errors/app-error';
import {
  contentsOf,
  isCramped,
  questionContent,
  solutionOf,
  type Printable,
  type Room,
} from '@/lib/paper/content';
import {
  lastLookHtml,
  paperHtml,
  type LaidOutPaper,
  type LastLookEntry,
  type Press,
} from '@/lib/paper/documents';
import type { PaperDraft } from '@/lib/paper/draft';
import { bodyHeight, contentWidth, PAGE, PAGE_SIZES } from '@/lib/paper/page';
import { measureQuestion, paginate, questionsOn, standsAlone } from '@/lib/paper/paginate';
import type { AppContext } from '@/services/context';
import { lastLookQuestions, pickedQuestions } from '@/services/papers/picks';

import { drawContents, type OnProgress } from './draw-contents';
import { mapInSlices } from './in-slices';
import type { PrintJob } from './printer';
import { withTypeSizes } from './type-sizes';

/** The share of a page that a picture in a list may take, leaving room for a heading or a note. */
const TALLEST_ENTRY = 0.7;

export interface JobOptions extends Pick<Press, 'language' | 't'> {
  onProgress: OnProgress;
}

const entryRoom = (pageSize: Press['pageSize'], columns: number) => ({
  width: contentWidth(pageSize, columns),
  height: bodyHeight(pageSize) * TALLEST_ENTRY,
  fontSize: PAGE.fontSize,
});

const jobOf = ({ title, pageSize }: Press, html: string): PrintJob => ({
  title,
  html,
  page: PAGE_SIZES[pageSize],
  margin: PAGE.margin,
});

/** The pages that the preview shows and the printer prints. `questions` are in their order. */
export async function layOutPaper(
  app: AppContext,
  draft: PaperDraft,
  questions: readonly Printable[],
): Promise<LaidOutPaper> {
  const { layout, photoIds } = draft;
  const sized = await mapInSlices(questions, (question) =>
    withTypeSizes(app, question, {
      asPhoto: photoIds.includes(question.id),
      withAnswers: layout.withAnswers,
    }),
  );
  const measured = await mapInSlices(sized, (question) => measureQuestion(question, draft));
  const inOneColumn: PaperDraft = { ...draft, layout: { ...layout, columns: 1 } };
  sized.forEach((question, index) => {
    if (standsAlone(measured, index)) measured[index] = measureQuestion(question, inOneColumn);
  });
  const room = entryRoom(layout.pageSize, 1);
  return {
    pages: paginate(measured, draft),
    solutions: layout.withAnswers
      ? sized.map((question) => solutionOf(question, photoIds.includes(question.id), room))
      : [],
  };
}

export async function paperJob(
  app: AppContext,
  draft: PaperDraft,
  { onProgress, ...wording }: JobOptions,
): Promise<PrintJob> {
  const paper = await layOutPaper(app, draft, await pickedQuestions(app, draft.questionIds));
  const solutions = paper.solutions.map(contentsOf);
  const contents = questionsOn(paper.pages).map(({ content }, at) => [
    content,
    ...(solutions[at] ?? []),
  ]);
  const draw = await drawContents(app, contents, onProgress);
  const press = { ...wording, title: draft.title, pageSize: draft.layout.pageSize, draw };
  return jobOf(press, paperHtml(press, paper));
}

function lastLookEntry(
  printable: Printable,
  pageSize: Press['pageSize'],
  asPhotos: boolean,
): LastLookEntry {
  const within = (room: Room) => ({
    question: questionContent(printable, asPhotos, room),
    solution: solutionOf(printable, asPhotos, room),
  });
  const half = entryRoom(pageSize, 2);
  const { question, solution } = within(half);
  const isStacked = [question, ...contentsOf(solution)].some((content) => isCramped(content, half));
  return { ...within(isStacked ? entryRoom(pageSize, 1) : half), isStacked };
}

export async function lastLookJob(
  app: AppContext,
  { pageSize, asPhotos }: Pick<Press, 'pageSize'> & { asPhotos: boolean },
  { onProgress, ...wording }: JobOptions,
): Promise<PrintJob> {
  const printed = { asPhoto: asPhotos, withAnswers: true };
  const entries = await mapInSlices(await lastLookQuestions(app), async (question) =>
    lastLookEntry(await withTypeSizes(app, question, printed), pageSize, asPhotos),
  );
  if (entries.length === 0) throw new AppError('paper.lastLook.nothing');
  const contents = entries.map(({ question, solution }) => [question, ...contentsOf(solution)]);
  const draw = await drawContents(app, contents, onProgress);
  const press = { ...wording, title: wording.t('paper.lastLook.title'), pageSize, draw };
  return jobOf(press, lastLookHtml(press, entries));
}
