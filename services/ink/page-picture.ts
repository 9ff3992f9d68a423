import type { SkPicture } from '@shopify/react-native-skia';

import type { Ink } from '@/lib/ink/ink';
import type { Page } from '@/lib/ink/sheet';
import { createSignal } from '@/lib/ink/signal';
import type { PageWindow } from '@/lib/ink/viewport';

import { InkTiles } from './ink-tiles';
import { recordPicture } from './paint-strokes';

let blank: SkPicture | undefined;

/** Always the same object, so that a view that stays blank is not drawn again. */
export const blankPicture = (): SkPicture => (blank ??= recordPicture());

/** Keeps a picture of the finished ink in one window up to date. */
export class PagePicture {
  readonly changed = createSignal();
  current = blankPicture();

  private tiles: InkTiles | undefined;
  private shown: { window: PageWindow; isMoving: boolean } | undefined;
  private readonly made: SkPicture[] = [];

  /** Returns the way to stop. */
  follow(ink: Ink, page: Page, pixelRatio: number): () => void {
    const tiles = new InkTiles(ink, page, pixelRatio);
    this.tiles = tiles;
    const stop = ink.edited.listen((edit) => tiles.apply(edit) && this.redraw());
    return () => {
      stop();
      tiles.release();
      this.tiles = undefined;
    };
  }

  show(window: PageWindow, isMoving: boolean): void {
    this.shown = { window, isMoving };
    this.redraw();
  }

  /** Old pictures hold old tiles, which the garbage collector cannot weigh. */
  freeOlderThan(onScreen: SkPicture): void {
    const count = Math.max(0, this.made.indexOf(onScreen));
    for (const picture of this.made.splice(0, count)) picture.dispose();
  }

  /** For when the view is gone. It keeps its pictures for as long as it follows some ink. */
  freeAll(): void {
    if (!this.tiles) for (const picture of this.made.splice(0)) picture.dispose();
  }

  private redraw(): void {
    const picture = this.shown && this.tiles?.picture(this.shown.window, this.shown.isMoving);
    if (picture) this.made.push(picture);
    this.current = picture ?? blankPicture();
    this.changed.send();
  }
}
