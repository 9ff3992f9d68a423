import type { Block, Line } from './blocks';

/** Unicode keeps these two for a program's own use, so no real text holds them. */
const TICKET = /\uFDD0(\d+)\uFDD1/;

export const withoutTicketMarks = (text: string): string => text.replace(/[\uFDD0\uFDD1]/g, '');

/** Holds finished parts of a text while Markdown, which would mangle them, reads the rest. */
export function createShelf() {
  const held: (Line | Block)[] = [];
  return {
    /** Returns the ticket to leave in the text. */
    put: (part: Line | Block): string => `\uFDD0${held.push(part) - 1}\uFDD1`,
    /** Cuts a text at its tickets, and gives each one's part in its place. */
    redeem: (text: string): (string | Line | Block)[] =>
      text.split(TICKET).map((part, index) => (index % 2 ? (held[Number(part)] ?? '') : part)),
  };
}

export type Shelf = ReturnType<typeof createShelf>;
