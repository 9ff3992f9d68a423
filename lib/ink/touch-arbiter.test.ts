import { Ink } from './ink';
import { nibAt } from './nib';
import { TouchArbiter } from './touch-arbiter';

/** Whose pressure gesture-handler samples, of the contacts in landing order. */
const SAMPLED = {
  browser: (_, changed) => changed,
  android: (all) => all.reduce((a, b) => (a.id < b.id ? a : b)),
  'ios picking the oldest touch': (all) => all[0],
  'ios picking the newest touch': (all) => all.at(-1),
};

function glass(model, fingerWrites) {
  const [platform] = model.split(' ');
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
  const arbiter = new TouchArbiter(surface, platform);
  let [all, first, pressure, time] = [[], undefined, undefined, 0];

  function sample(changed) {
    const { force } = SAMPLED[model](all, changed);
    if (force !== undefined || platform === 'browser') pressure = force;
    arbiter.reportPressure(pressure);
  }

  function land(x, y, force) {
    const id = [0, 1, 2, 3].find((free) => all.every((other) => other.id !== free));
    const isFirst = all.every(({ isWithheld }) => isWithheld);
    const isWithheld = platform === 'ios' && !isFirst && !force !== !first.force;
    const contact = { id, x, y, force, isWithheld };
    if (isFirst) [first, pressure] = [contact, undefined];
    all.push(contact);

    function send(event, isSampledBefore = platform === 'browser') {
      if (isWithheld) return;
      if (isSampledBefore) sample(contact);
      event();
      if (!isSampledBefore) sample(contact);
    }

    const typed = platform === 'ios' ? SAMPLED[model](all) : first;
    const down = () => arbiter.down(contact, typed.force !== undefined, time);
    if (platform === 'browser' && !isFirst) down();
    else send(down, isFirst && platform !== 'ios');

    const hand = {
      slide(dx, steps = 10) {
        for (let step = 0; step < steps; step++) {
          contact.x += dx / steps;
          contact.force &&= contact.force + 0.001;
          time += 8;
          send(() => arbiter.move([contact]));
        }
        return hand;
      },
      rest(ms) {
        time += ms;
        return hand;
      },
      lift() {
        contact.force &&= 0.05;
        send(() => arbiter.up(contact, time));
        all = all.filter((other) => other !== contact);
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

describe.each(Object.keys(SAMPLED))('%s', (platform) => {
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

    test('a palm that stays after the stylus lifts is not taken for it', () => {
      const { pen, skin, lines } = glass(platform, fingerWrites);
      const stylus = pen(100, 100).slide(50);
      const palm = skin(400, 500);
      stylus.slide(50).lift();
      palm.slide(40).rest(300);
      // iOS withheld the palm, so another touch there is a finger on its own.
      if (!(fingerWrites && platform.startsWith('ios'))) skin(450, 550).slide(5).lift();
      palm.lift();
      expect(lines()).toEqual([[100, 200, 100]]);
    });

    test('writing goes on beside a palm that landed during the stroke before', () => {
      const { pen, skin, lines } = glass(platform, fingerWrites);
      const stylus = pen(100, 100).slide(50);
      skin(400, 500);
      stylus.rest(300).lift();
      pen(180, 100).slide(50).lift();
      expect(lines().at(-1)).toEqual([180, 230, 100]);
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
    pen(100, 100).slide(5, 1).lift();
    expect(ink.strokes[0].points.at(-1)).toEqual([105, 100, 0.8]);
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

test.each([
  ['browser', true],
  ['browser', false],
  ['android', true],
  ['android', false],
])(
  '%s, fingers writing %s: strokes beside a palm that landed first are whole',
  (platform, fingerWrites) => {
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
  },
);

test('ios: the pressure of a pencil that is withheld does not make the palm write', () => {
  const { pen, skin, lines } = glass('ios picking the newest touch', false);
  const palm = skin(400, 500).rest(200);
  pen(100, 100).slide(50);
  palm.slide(8).lift();
  expect(lines()).toEqual([]);
});

test('ios: a finger that joins a resting thumb late pinches, and does not write', () => {
  const { skin, lines, surface } = glass('ios picking the oldest touch', false);
  skin(300, 300).rest(400);
  skin(400, 300).slide(100).lift();
  expect(lines()).toEqual([]);
  expect(surface.steer).toHaveBeenCalled();
});

test('android: a palm does not write for having the type of the stroke before', () => {
  const { arbiter, lines } = glass('android', false);
  arbiter.reportPressure(undefined);
  arbiter.down({ id: 1, x: 400, y: 500 }, true, 0);
  arbiter.up({ id: 1, x: 400, y: 500 }, 100);
  expect(lines()).toEqual([]);
});

test('android: a stroke survives the hand shifting from one contact to another', () => {
  const { pen, skin, lines } = glass('android', false);
  const heel = skin(400, 500).rest(300);
  const stylus = pen(100, 100).slide(50);
  const edge = skin(450, 450);
  heel.lift();
  stylus.slide(50);
  edge.slide(5);
  stylus.slide(50).lift();
  edge.lift();
  expect(lines()).toEqual([[100, 250, 100]]);
});

test('android: a dot is kept beside a palm that landed during an earlier stroke', () => {
  const { pen, skin, lines } = glass('android', false);
  const stylus = pen(100, 100).slide(50);
  skin(400, 500);
  stylus.lift();
  pen(170, 100).lift();
  expect(lines().at(-1)).toEqual([170, 170, 100]);
});
