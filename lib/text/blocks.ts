export interface Emphasis {
  bold?: boolean;
  italic?: boolean;
  code?: boolean;
}

type TextSpan = { kind: 'text'; text: string } & Emphasis;
export type Span = TextSpan | { kind: 'maths'; tex: string };

/** What stands between two line breaks of the source. It wraps when it is drawn. */
export type Line = Span[];

export interface ListItem {
  label: string;
  blocks: Block[];
}

export interface Cell {
  blocks: Block[];
  columns: number;
}

/** A text as the screen and the printer both take it. It has no place for markup or addresses. */
export type Block =
  | { kind: 'paragraph'; lines: Line[] }
  | { kind: 'formula'; tex: string }
  | { kind: 'list'; items: ListItem[] }
  /** Short answer choices, which stand side by side. */
  | { kind: 'choices'; choices: Line[] }
  | { kind: 'box'; blocks: Block[] }
  | { kind: 'table'; rows: Cell[][] }
  | { kind: 'code'; text: string }
  | { kind: 'rule' };

/** Takes no room, and lets a line wrap where it stands. */
export const SOFT_BREAK = '\u200B';
