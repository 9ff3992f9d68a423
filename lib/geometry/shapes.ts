export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Four corners, clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The scale at which `content` just fits inside `frame`. */
export const scaleToFit = (content: Size, frame: Size): number =>
  Math.min(frame.width / content.width, frame.height / content.height);
