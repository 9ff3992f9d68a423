import { AppError } from '@/lib/errors/app-error';
import { contentsOf, questionContent, solutionOf, type Printable } from '@/lib/paper/content';
import { lastLookHtml, paperHtml, type LaidOutPaper, type Press } from '@/lib/paper/documents';
import type { PaperDraft } from '@/lib/paper/draft';
import { bodyHeight, contentWidth, PAGE, PAGE_SIZES } from '@/lib/paper/page';
import { measureQuestion, paginate, questionsOn } from '@/lib/paper/paginate';
import type { AppContext } from '@/services/context';
import { lastLookQuestions, pickedQuestions } from '@/services/papers/picks';

import { drawContents, type OnProgress } from './draw-contents';
import { mapInSlices } from './in-slices';
import type { PrintJob } from './printer';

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
  draft: PaperDraft,
  questions: readonly Printable[],
): Promise<LaidOutPaper> {
  const { layout, photoIds } = draft;
  const measured = await mapInSlices(questions, (question) => measureQuestion(question, draft));
  const room = entryRoom(layout.pageSize, 1);
  return {
    pages: paginate(measured, draft),
    solutions: layout.withAnswers
      ? questions.map((question) => solutionOf(question, photoIds.includes(question.id), room))
      : [],
  };
}

export async function paperJob(
  app: AppContext,
  draft: PaperDraft,
  { onProgress, ...wording }: JobOptions,
): Promise<PrintJob> {
  const paper = await layOutPaper(draft, await pickedQuestions(app, draft.questionIds));
  const solutions = paper.solutions.map(contentsOf);
  const contents = questionsOn(paper.pages).map(({ content }, at) => [
    content,
    ...(solutions[at] ?? []),
  ]);
  const draw = await drawContents(app, contents, onProgress);
  const press = { ...wording, title: draft.title, pageSize: draft.layout.pageSize, draw };
  return jobOf(press, paperHtml(press, paper));
}

export async function lastLookJob(
  app: AppContext,
  { pageSize, asPhotos }: Pick<Press, 'pageSize'> & { asPhotos: boolean },
  { onProgress, ...wording }: JobOptions,
): Promise<PrintJob> {
  const room = entryRoom(pageSize, 2);
  const entries = (await lastLookQuestions(app)).map((question) => ({
    question: questionContent(question, asPhotos, room),
    solution: solutionOf(question, asPhotos, room),
  }));
  if (entries.length === 0) throw new AppError('paper.lastLook.nothing');
  const contents = entries.map(({ question, solution }) => [question, ...contentsOf(solution)]);
  const draw = await drawContents(app, contents, onProgress);
  const press = { ...wording, title: wording.t('paper.lastLook.title'), pageSize, draw };
  return jobOf(press, lastLookHtml(press, entries));
}
