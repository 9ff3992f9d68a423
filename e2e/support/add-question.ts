import { expect, type Page } from '@playwright/test';

import { button, field } from './app';
import { asFile, examPage, type PictureFile } from './pictures';

/** Presses Choose from gallery, and picks these files. */
export async function chooseFromGallery(page: Page, ...files: PictureFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles(files);
}

/** From the camera screen to the sheet, with a whole picture. */
export async function takeWholePhoto(page: Page, photo?: PictureFile): Promise<void> {
  await chooseFromGallery(page, photo ?? (await asFile(examPage(1))));
  await button(page, 'Whole photo').click();
  await button(page, 'Next').click();
}

interface Entry {
  title: string;
  scope?: string;
  level?: number;
  /** As the form names it. */
  category?: 'Wrong answer' | 'Re-solve' | 'Memorise';
  tags?: string[];
  answer?: string;
  note?: string;
  /** Types the question, with no photo. */
  text?: string;
  photo?: PictureFile;
  explanationPhoto?: PictureFile;
  transcribe?: boolean;
}

/** Adds a question through the real screens. It starts on any tab and ends on Library. */
export async function addQuestion(page: Page, entry: Entry): Promise<void> {
  await button(page, 'Add question').last().click();
  if (entry.text) await button(page, 'Type a question').click();
  else await takeWholePhoto(page, entry.photo);

  const sheet = page.getByRole('dialog', { name: 'Details' });
  const texts = {
    Title: entry.title,
    'Question text': entry.text,
    Scope: entry.scope,
    Answer: entry.answer,
    'Note to self': entry.note,
  };
  for (const [name, value] of Object.entries(texts))
    if (value) await field(sheet, name).fill(value);
  for (const choice of [entry.level, entry.category]) {
    if (choice) await sheet.getByRole('radio', { name: String(choice) }).click();
  }
  for (const tag of entry.tags ?? []) {
    await field(sheet, 'Tags').fill(tag);
    await field(sheet, 'Tags').press('Enter');
  }
  if (entry.transcribe !== undefined) {
    await sheet.getByRole('switch', { name: 'Transcribe with AI' }).setChecked(entry.transcribe);
  }
  if (entry.explanationPhoto) {
    await button(sheet, 'Add explanation photo').click();
    await takeWholePhoto(page, entry.explanationPhoto);
  }
  await button(sheet, 'Save').click();
  await expect(page).toHaveURL(/\/library/);
}
