import { Ink } from './ink';
import { nibAt } from './nib';
import { TouchArbiter } from './touch-arbiter';

/**
 * What gesture-handler tells about a gesture on each platform, given the contacts in landing
 * order and the one that has just changed: whose type it reports, and whose pressure it samples.
 */
const PLATFORMS = {
  browser: { typed: (_, __, first) => first, sampled: (_, changed) => changed },
  android: { typed: (_, __, first) => first, sampled: (all) => all[0] },
  'iOS picking the oldest touch': { typed: (all) => all[0], sampled: (all) => all[0] },
  'iOS picking the newest touch': { typed: (all) => all.at(-1), sampled: (all) => all.at(-1) },
};

function glass(platform, fingerWrites) {
  const ink = new Ink();
  const frame = { x: 0, y: 0, width: 1000, height: 1000 };
  const window = { page: 'paper', frame, viewport: { x: 0, y: 0, zoom: 1 } };
  const surface = {
    fingerWrites: () => fingerWrites,
    stylusSeen: jest.fn(),
    nibAt: (point) => nibAt(point, window, ink, { erases: false, color: '#141414', width: 4 }),
    steer: jest.fn(),
    release: jest.fn(),
  };
  const arbiter = new TouchArbiter(surface, platform !== 'browser');
  const { typed, sampled } = PLATFORMS[platform];
  let [all, first, pressure, time, nextId] = [[], undefined, undefined, 0, 0];

  function sample(changed) {
    const { force } = sampled(all, changed);
    if (force !== undefined || platform === 'browser') pressure = force;
    arbiter.reportPressure(pressure);
  }

  function land(x, y, force) {
    const contact = { id: nextId++, x, y, force };
    if (all.length === 0) [first, pressure] = [contact, undefined];
    all.push(contact);
    if (all.length === 1 || platform !== 'browser') sample(contact);
    arbiter.down(contact, typed(all, contact, first).force !== undefined, time);
    const hand = {
      slide(dx, steps = 10) {
        for (let step = 0; step < steps; step++) {
          contact.x += dx / steps;
          contact.force &&= contact.force + 0.001;
          time += 8;
          sample(contact);
          arbiter.move([contact]);
        }
        return hand;
      },
      rest(ms) {
        time += ms;
        return hand;
      },
      lift() {
        all = all.filter((other) => other !== contact);
        arbiter.up(contact, time);
      },
    };
    return hand;
  }

  return {
    arbiter,
    ink,
    surface,
    pen: (x, y) => land(x, y, 0.8),
    skin: (x, y) => land(x, y),
    /** Each stroke as [from x, to x, y]. */
    lines: () => ink.strokes.map(({ points }) => [points[0][0], ...points.at(-1).slice(0, 2)]),
  };
}

describe.each(Object.keys(PLATFORMS))('%s', (platform) => {
  describe.each([true, false])('when fingers write: %s', (fingerWrites) => {
    test('a palm that lands during a stroke leaves no mark and does not break it', () => {
      const { pen, skin, lines, surface } = glass(platform, fingerWrites);
      const stylus = pen(100, 100).slide(50);
      const palm = skin(400, 500).slide(30);
      stylus.slide(50);
      palm.lift();
      stylus.slide(50).lift();
      expect(lines()).toEqual([[100, 250, 100]]);
      expect(surface.steer).not.toHaveBeenCalled();
    });

    test('a palm that lands first leaves no mark, and every stroke beside it is whole', () => {
      const { pen, skin, lines, surface } = glass(platform, fingerWrites);
      const palm = skin(400, 500).slide(6).rest(200);
      const stylus = pen(100, 100).slide(50);
      palm.slide(20);
      stylus.slide(50).lift();
      palm.slide(20);
      pen(100, 200).slide(80).lift();
      palm.lift();
      expect(lines()).toEqual([
        [100, 200, 100],
        [100, 180, 200],
      ]);
      expect(surface.steer).not.toHaveBeenCalled();
    });

    test('a palm that stays after the stylus lifts is not taken for it', () => {
      const { pen, skin, lines } = glass(platform, fingerWrites);
      const stylus = pen(100, 100).slide(50);
      const palm = skin(400, 500);
      stylus.slide(50).lift();
      palm.slide(40).rest(300);
      skin(450, 550).slide(5).lift();
      palm.lift();
      expect(lines()).toEqual([[100, 200, 100]]);
    });

    test('two fingers pinch and leave no mark', () => {
      const { skin, lines, surface } = glass(platform, fingerWrites);
      const [thumb, finger] = [skin(300, 300), skin(400, 300)];
      finger.slide(100).lift();
      thumb.lift();
      expect(lines()).toEqual([]);
      const zoom = surface.steer.mock.calls.reduce((total, [, { spread }]) => total * spread, 1);
      expect(zoom).toBeGreaterThan(1.8);
      expect(surface.release).toHaveBeenCalledTimes(1);
    });

    test('the system cancelling a touch keeps a stylus stroke and drops a palm', () => {
      const { arbiter, pen, lines } = glass(platform, fingerWrites);
      pen(100, 100).slide(50);
      arbiter.cancel();
      const other = glass(platform, fingerWrites);
      other.skin(400, 500).slide(50);
      other.arbiter.cancel();
      expect([lines(), other.lines()]).toEqual([[[100, 150, 100]], []]);
    });
  });

  test('a stylus writes with its pressure, and is noticed', () => {
    const { pen, ink, surface } = glass(platform, true);
    pen(100, 100).lift();
    expect(ink.strokes[0].points).toEqual([[100, 100, 0.8]]);
    expect(surface.stylusSeen).toHaveBeenCalled();
  });

  test('a finger writes, also beside a resting hand, which alone makes no dot', () => {
    const { skin, lines, surface } = glass(platform, true);
    skin(400, 500).rest(900).lift();
    const finger = skin(100, 100).slide(50).rest(200);
    const palm = skin(400, 500);
    finger.slide(50).lift();
    palm.rest(200);
    skin(100, 200).slide(60).lift();
    expect(lines()).toEqual([
      [100, 200, 100],
      [100, 160, 200],
    ]);
    expect(surface.stylusSeen).not.toHaveBeenCalled();
  });

  test('a finger only pans once fingers no longer write', () => {
    const { skin, lines, surface } = glass(platform, false);
    skin(100, 100).slide(200).lift();
    expect(lines()).toEqual([]);
    expect(surface.steer).toHaveBeenLastCalledWith(
      { x: 100, y: 100 },
      { from: { x: 280, y: 100 }, to: { x: 300, y: 100 }, spread: 1 },
    );
  });
});
