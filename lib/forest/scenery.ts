import { leaf, oval, path, repeat, wobbleFor } from './paths';

/** Everything in the forest's picture but its hills and trees, as path data. */
export function drawScenery(width: number, height: number) {
  const wobble = wobbleFor('scenery');
  const chance = () => (wobble() + 1) / 2;
  const dots = (count: number, top: number, bottom: number, radius: number) =>
    repeat(Math.round(count), (index) => {
      const x = ((index + chance()) / Math.round(count)) * width;
      return oval(x, (top + chance() * (bottom - top)) * height, radius * (0.6 + chance() * 0.6));
    });

  const ridge = (level: number, rise: number, span: number) => {
    const step = span * height;
    const peaks = repeat(Math.ceil(width / step) + 1, (index) => {
      const x = (index + 0.2 + wobble() * 0.12) * step;
      const top = (level - rise * (0.45 + chance() * 0.55)) * height;
      const saddle = (level - rise * chance() * 0.2) * height;
      const end = (index + 0.7) * step;
      return path`S${x - step * 0.1} ${top} ${x} ${top}S${end - step * 0.2} ${saddle} ${end} ${saddle}`;
    });
    return path`M${-step * 0.3} ${height}V${level * height}` + peaks + path`V${height}Z`;
  };

  const fern = (x: number, size: number) =>
    repeat(7, (blade) => {
      const length = size * (1 - Math.abs(blade - 3) * 0.1);
      return leaf(x, height + 2, length, (blade - 3) * 23 + wobble() * 6, 0.2);
    });

  const moon = { x: width - height * 0.16 - width * 0.06, y: height * 0.15, r: height * 0.05 };
  return {
    stars: dots(width / 20, 0.03, 0.34, 1),
    moon:
      path`M${moon.x} ${moon.y - moon.r}a${moon.r} ${moon.r} 0 1 1 ${-moon.r * 0.87} ${moon.r * 1.5}` +
      path`a${moon.r * 1.05} ${moon.r * 1.05} 0 0 0 ${moon.r * 0.87} ${-moon.r * 1.5}Z`,
    mountains: [ridge(0.53, 0.17, 0.72), ridge(0.585, 0.11, 0.95)],
    fireflies: dots(width / 80, 0.6, 0.92, 1.5),
    undergrowth:
      fern(height * 0.05, height * 0.17) +
      fern(height * 0.22, height * 0.09) +
      fern(width - height * 0.07, height * 0.14) +
      fern(width - height * 0.22, height * 0.07),
  };
}
