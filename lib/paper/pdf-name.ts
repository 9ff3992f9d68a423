/** At four bytes each, this many characters stay within a file system's 255. */
const LONGEST_STEM = 60;

/** A paper's title as a file name that every system takes. */
export function pdfName(title: string): string {
  const safe = title.replace(/[\\/:*?"<>|%#\s]+/g, ' ').replace(/^[. ]+/, '');
  return `${Array.from(safe).slice(0, LONGEST_STEM).join('').trim() || 'Regrove'}.pdf`;
}
