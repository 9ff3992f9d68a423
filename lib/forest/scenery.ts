import { leaf, oval, path, repeat, wobbleFor } from './paths';

/** Where the lake meets its far shore, as a share of the picture's height. */
export const HORIZON = 0.5;

/** Everything in the forest's picture but its hills and trees, as path data. */
export function drawScenery(width: number, height: number) {
  const wobble = wobbleFor('scenery');
  const between = (low: number, high: number) => low + ((wobble() + 1) / 2) * (high - low);
  const shore = HORIZON * height;

  /** One piece in about every `gap` points of the width, between two shares of the height. */
  const strew = (
    gap: number,
    top: number,
    bottom: number,
    draw: (x: number, y: number) => string,
  ) =>
    repeat(Math.ceil(width / gap), (index) =>
      draw(between(index, index + 1) * gap, between(top, bottom) * height),
    );

  const ridge = (rise: number, span: number) => {
    const step = span * height;
    const peaks = repeat(Math.ceil(width / step) + 1, (index) => {
      const [x, end] = [(index + between(0.05, 0.35)) * step, (index + 0.7) * step];
      const top = shore - rise * between(0.45, 1) * height;
      const saddle = shore - rise * between(0.1, 0.3) * height;
      return path`S${x - step * 0.08} ${top} ${x} ${top}S${end - step * 0.2} ${saddle} ${end} ${saddle}`;
    });
    return path`M${-step * 0.3} ${shore}` + peaks + path`V${shore}Z`;
  };

  const pine = (x: number) => {
    const tall = height * between(0.6, 1) * (0.028 + Math.sin((x / height) * 7) * 0.02);
    return path`M${x - height * 0.012} ${shore + 1}L${x} ${shore - tall}L${x + height * 0.012} ${shore + 1}Z`;
  };

  const tuft = (x: number, y: number, size: number, blades: number) =>
    repeat(blades, (blade) => {
      const lean = blade - (blades - 1) / 2;
      return leaf(x, y, size * height * (1 - Math.abs(lean) * 0.1), lean * 24 + wobble() * 6, 0.2);
    });

  const moon = { x: width * 0.94 - height * 0.14, y: height * 0.09, r: height * 0.048 };
  return {
    // The corner is left clear for a caption, in which a star would read as punctuation.
    stars: strew(20, 0.03, 0.28, (x, y) =>
      x < 240 && y < 88 ? '' : oval(x, y, between(0.5, 1.2)),
    ),
    moon:
      path`M${moon.x} ${moon.y}a${moon.r} ${moon.r} 0 1 1 ${-moon.r} ${moon.r * 1.65}` +
      path`a${moon.r} ${moon.r} 0 0 0 ${moon.r} ${-moon.r * 1.65}Z`,
    mountains: [ridge(0.17, 0.72), ridge(0.095, 0.53)],
    farWoods: strew(height * 0.012, 0, 0, pine),
    ripples: strew(height * 0.16, 0.515, 0.57, (x, y) =>
      oval(x, y, height * between(0.03, 0.09), 0.6),
    ),
    grass: strew(height * 0.13, 0.68, 0.98, (x, y) => tuft(x, y, 0.06 * (y / height - 0.42), 3)),
    fireflies: strew(90, 0.62, 0.9, (x, y) => oval(x, y, between(0.9, 1.7))),
    ferns:
      tuft(height * 0.05, height + 2, 0.17, 7) +
      tuft(height * 0.22, height + 2, 0.09, 7) +
      tuft(width - height * 0.07, height + 2, 0.14, 7) +
      tuft(width - height * 0.22, height + 2, 0.07, 7),
  };
}
