import sharp, { type Sharp } from 'sharp';

export interface PictureFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const drawn = (width: number, height: number, body: string, scale = 1): Sharp =>
  sharp(
    Buffer.from(
      `<svg width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${body}</svg>`,
    ),
  );

export async function asFile(picture: Sharp): Promise<PictureFile> {
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  return { name: `picture.${info.format}`, mimeType: `image/${info.format}`, buffer: data };
}

/** A row of marks with the size and rhythm of print. It needs no font on the machine. */
function printLine(x: number, y: number, letters: number): string {
  const shapes = ['h7v-10h-7z', 'v-10h7v10', 'v-14m0 5h7v9', 'h7m-7 0l7 -10h-7'];
  const marks = Array.from({ length: letters }, (_, index) =>
    (index + y) % 6 === 5 && index > 1
      ? ''
      : `M${x + index * 11} ${y}${shapes[(index * y + index) % 4]}`,
  );
  return `<path d="${marks.join('')}" fill="none" stroke="#222" stroke-width="1.6"/>`;
}

/** A hanging number, four lines and a row of choices. */
const printQuestion = (top: number) =>
  printLine(70, top, 2) +
  [62, 64, 63, 38, 50].map((letters, row) => printLine(115, top + row * 29, letters)).join('');

/** A page of `questions` under yellow light, 900 wide at scale 1. */
export function examPage(questions: number, scale = 1): Sharp {
  const light = `<linearGradient id="light" y2="1"><stop stop-color="#efe6cf"/>
    <stop offset="1" stop-color="#bfb193"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>`;
  const print = Array.from({ length: questions }, (_, index) => printQuestion(100 + index * 300));
  return drawn(900, questions * 300, light + print.join(''), scale).jpeg({ quality: 90 });
}
