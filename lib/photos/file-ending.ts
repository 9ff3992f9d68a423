/**
 * Decoders show the top of a half-downloaded picture and fill in the rest with grey, so a learner
 * could save a question without its last lines. Each format's own framing tells instead.
 */

function holds(bytes: Uint8Array, [first = 0, ...rest]: number[], from: number): boolean {
  for (let at = bytes.lastIndexOf(first); at > from; at = bytes.lastIndexOf(first, at - 1)) {
    if (rest.every((byte, index) => bytes[at + 1 + index] === byte)) return true;
  }
  return false;
}

/** A thumbnail ahead of the scan has an end marker of its own, and a video may follow the real one. */
function jpegEnds(bytes: Uint8Array, view: DataView): boolean {
  const START_OF_SCAN = 0xda;
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  return holds(bytes, [0xff, 0xd9], at);
}

/** HEIC and AVIF are a row of boxes, each led by its length. The pixels are in `mdat`. */
function boxesEnd(bytes: Uint8Array, view: DataView): boolean {
  const MDAT = 0x6d646174;
  for (let at = 0; at + 16 <= bytes.length;) {
    const length = view.getUint32(at) === 1 ? view.getUint32(at + 12) : view.getUint32(at);
    if (length === 0 || view.getUint32(at + 4) === MDAT) return at + length <= bytes.length;
    at += length;
  }
  return false;
}

const ENDINGS: Record<string, (bytes: Uint8Array, view: DataView) => boolean> = {
  JPEG: jpegEnds,
  PNG: (bytes) => holds(bytes, [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42], 0),
  GIF: (bytes) => holds(bytes, [0x00, 0x3b], Math.max(0, bytes.length - 64)),
  WebP: (bytes, view) => view.getUint32(4, true) + 8 <= bytes.length,
  BMP: (bytes, view) => view.getUint32(2, true) <= bytes.length,
  HEIC: boxesEnd,
  AVIF: boxesEnd,
};

export function isCutShort(bytes: Uint8Array, format: string): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return ENDINGS[format]?.(bytes, view) === false;
}
