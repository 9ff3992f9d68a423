import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';

import { boundsOf, overlap, type Bounds } from '@/lib/ink/bounds';
import type { Ink, InkEdit } from '@/lib/ink/ink';
import { pageOf, strokesOn, type Page } from '@/lib/ink/sheet';
import { isHighlight, type Stroke } from '@/lib/ink/stroke';
import { scaleOf, visibleBounds, type PageWindow } from '@/lib/ink/viewport';

import { recordPicture, StrokePainter } from './paint-strokes';

/** In device pixels. */
const TILE = 256;
const WHOLE_TILE = { x: 0, y: 0, width: TILE, height: TILE };
/** How far a pinch may stretch the tiles before they are drawn afresh. */
const MOST_STRETCH = 1.5;

interface Tile {
  bounds: Bounds;
  /** Null where there is no ink. */
  image: SkImage | null;
}

/**
 * One page's finished strokes, as bitmaps of the part in view. A new stroke is painted onto the
 * tiles that it crosses, so its cost does not depend on how much ink is there already.
 */
export class InkTiles {
  private readonly painter = new StrokePainter();
  private tiles = new Map<string, Tile>();
  private scratch: SkSurface | null = null;
  /** Device pixels to a sheet unit. */
  private density = 0;

  constructor(
    private readonly ink: Ink,
    private readonly page: Page,
    private readonly pixelRatio: number,
  ) {}

  /** Returns whether the edit touched this page. */
  apply(edit: InkEdit): boolean {
    const own = (placed: InkEdit['added']) =>
      placed.map(({ stroke }) => stroke).filter((stroke) => pageOf(stroke) === this.page);
    const added = own(edit.added);
    const changed = [...added, ...own(edit.removed)];
    const goesOnTop = changed.every((stroke) => stroke === this.ink.latest && !isHighlight(stroke));

    for (const [key, tile] of this.tiles) {
      if (!changed.some((stroke) => overlap(tile.bounds, boundsOf(stroke)))) continue;
      const { image } = tile;
      if (goesOnTop) tile.image = this.paint(tile.bounds, added, image);
      else this.tiles.delete(key);
      image?.dispose();
    }
    return changed.length > 0;
  }

  /** What the window shows, in screen points, or null for no ink. The caller frees it. */
  picture(window: PageWindow, isMoving: boolean): SkPicture | null {
    const wanted = scaleOf(window.frame, window.viewport.zoom) * this.pixelRatio;
    const stretch = Math.max(wanted / this.density, this.density / wanted);
    if (stretch > (isMoving ? MOST_STRETCH : 1)) {
      this.keepOnly(new Map());
      this.density = wanted;
    }
    const view = visibleBounds(window);
    this.cover(view);
    if (![...this.tiles.values()].some(({ image }) => image)) return null;

    // Edges on whole pixels keep the ink sharp and the seams closed.
    const onScreen = (units: number) => Math.round(units * wanted + 1e-3) / this.pixelRatio;
    return recordPicture((canvas) => {
      for (const { bounds, image } of this.tiles.values()) {
        if (!image) continue;
        const [x, y] = [onScreen(bounds.left - view.left), onScreen(bounds.top - view.top)];
        const width = onScreen(bounds.right - view.left) - x;
        const height = onScreen(bounds.bottom - view.top) - y;
        const place = { x, y, width, height };
        canvas.drawImageRectOptions(image, WHOLE_TILE, place, FilterMode.Linear, MipmapMode.None);
      }
    });
  }

  release(): void {
    this.keepOnly(new Map());
    this.painter.release();
    this.scratch?.dispose();
    this.scratch = null;
  }

  private cover(view: Bounds): void {
    const side = TILE / this.density;
    const inView = new Map<string, Tile>();
    let strokes: Stroke[] | undefined;

    for (let row = Math.floor(view.top / side); row * side < view.bottom; row++) {
      for (let column = Math.floor(view.left / side); column * side < view.right; column++) {
        const key = `${column} ${row}`;
        let tile = this.tiles.get(key);
        if (!tile) {
          const [left, top] = [column * side, row * side];
          const bounds = { left, top, right: left + side, bottom: top + side };
          strokes ??= strokesOn(this.page, this.ink.strokes);
          const crossing = strokes.filter((stroke) => overlap(bounds, boundsOf(stroke)));
          tile = { bounds, image: crossing.length > 0 ? this.paint(bounds, crossing) : null };
        }
        inView.set(key, tile);
      }
    }
    this.keepOnly(inView);
  }

  private keepOnly(kept: Map<string, Tile>): void {
    for (const [key, { image }] of this.tiles) if (!kept.has(key)) image?.dispose();
    this.tiles = kept;
  }

  private paint(bounds: Bounds, strokes: Stroke[], under?: SkImage | null): SkImage | null {
    this.scratch ??= Skia.Surface.Make(TILE, TILE);
    if (!this.scratch) return null;
    const canvas = this.scratch.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    if (under) canvas.drawImage(under, 0, 0);
    canvas.save();
    canvas.scale(this.density, this.density);
    canvas.translate(-bounds.left, -bounds.top);
    this.painter.paint(canvas, strokes);
    canvas.restore();
    return this.scratch.makeImageSnapshot();
  }
}
