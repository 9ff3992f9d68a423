import { distance, type Point } from '@/lib/geometry/shapes';

import { gripOf, moveContact, newContact, steerBetween, type Contact } from './contact';
import type { Nib } from './nib';
import { EVEN_PRESSURE } from './stroke';
import type { Steer } from './viewport';

export interface Touch extends Point {
  id: number;
}

export interface TouchSurface {
  fingerWrites(): boolean;
  stylusSeen(): void;
  /** Null where nothing can be written. */
  nibAt(point: Point): Nib | null;
  /** `origin` is where the first finger landed, which decides the window that moves. */
  steer(origin: Point, steer: Steer): void;
  release(): void;
}

/**
 * What gesture-handler tells of a stylus beside a hand. A browser gives pressure with exactly the
 * stylus's moves. Android gives that of the lowest id if it is a stylus, and else repeats the last.
 * iOS passes on only touches of the kind that landed first, and its pressure may be another's.
 */
export type TouchPlatform = 'browser' | 'android' | 'ios';

/** In screen points: what a resting hand may wobble. */
const SLOP = 10;
/** The fingers of a pinch land within this of each other. */
const TOGETHER_MS = 200;
/** A finger that stays on one spot for longer was resting, not making a dot. */
const REST_MS = 500;
/** The next stroke of a formula begins this soon and this near, in screen points. */
const NEXT_STROKE = { ms: 800, distance: 80 };

/**
 * Decides which contact writes, which steer and which are a palm. Gesture-handler reports one
 * pointer type and one pressure for a whole gesture, so the stylus has to be inferred.
 */
export class TouchArbiter {
  private readonly contacts = new Map<number, Contact>();
  private newest: Contact | undefined;
  private writer: { contact: Contact; nib: Nib; isStylus: boolean } | undefined;
  private isSteering = false;
  private stylusLeft: { at: Point; time: number } | undefined;
  private pressure: number | undefined;

  constructor(
    private surface: TouchSurface,
    private readonly platform: TouchPlatform,
  ) {}

  actOn(surface: TouchSurface): void {
    this.surface = surface;
  }

  reportPressure(pressure: number | undefined): void {
    const isFresh = pressure !== undefined && pressure !== this.pressure;
    this.pressure = pressure;
    if (this.platform !== 'android' || !isFresh) return;
    this.noticeStylus(this.contacts.get(Math.min(...this.contacts.keys())));
  }

  down({ id, x, y }: Touch, typeIsStylus: boolean, time: number): void {
    const others = [...this.contacts.values()];
    const isAlone = others.length === 0;
    const isLate = !isAlone && others.every(({ landedAt }) => time - landedAt >= TOGETHER_MS);
    const contact = newContact({ x, y }, time, isLate);
    const isStylus = isAlone && this.landsAsStylus(contact, typeIsStylus);
    this.contacts.set(id, contact);
    this.newest = contact;
    this.stopSteering();

    const { writer } = this;
    const isUnderWay = writer && (isLate || writer.contact.isLate) && writer.contact.drift > SLOP;
    if (writer?.isStylus) contact.role = 'palm';
    else if (isUnderWay) contact.role = 'idle';
    else if (writer) this.endStroke('abandon');
    else if (isStylus || (isAlone && this.surface.fingerWrites())) this.write(contact, isStylus);

    for (const other of others) {
      if (other !== this.writer?.contact) Object.assign(other, { anchor: other.at, drift: 0 });
    }
  }

  move(touches: readonly Touch[]): void {
    const [first, second] = [...this.contacts.values()].filter(({ role }) => role === 'free');
    const grip = first && gripOf(first, second);

    for (const { id, x, y } of touches) {
      const contact = this.contacts.get(id);
      if (!contact) continue;
      moveContact(contact, { x, y });
      if (contact === this.writer?.contact) this.extendStroke(contact.at);
      if (this.platform === 'browser' && this.pressure !== undefined) this.noticeStylus(contact);
    }
    if (this.newest && this.movesLikeWriting(this.newest)) this.write(this.newest, false);

    if (this.writer || !first || !grip) return;
    this.isSteering ||= Math.max(first.drift, second?.drift ?? 0) > SLOP;
    if (this.isSteering) {
      this.surface.steer(first.origin, steerBetween(grip, gripOf(first, second)));
    }
  }

  up({ id }: Touch, time: number): void {
    const contact = this.contacts.get(id);
    this.contacts.delete(id);
    if (contact === this.newest) this.newest = undefined;
    if (contact && contact === this.writer?.contact) {
      if (this.writer.isStylus) this.stylusLeft = { at: contact.at, time };
      const rested = contact.drift <= SLOP && time - contact.landedAt > REST_MS;
      this.endStroke(rested && !this.writer.isStylus ? 'abandon' : 'lift');
    }
    if (this.contacts.size === 0) this.stopSteering();
  }

  /** The system takes touches away when it sees a palm, so only a stylus's stroke is kept. */
  cancel(): void {
    this.endStroke(this.writer?.isStylus ? 'lift' : 'abandon');
    this.contacts.clear();
    this.newest = undefined;
    this.stopSteering();
  }

  /** While a hand rests unseen, Android repeats the last gesture's type, and iOS may give the hand's. */
  private landsAsStylus({ at, landedAt }: Contact, typeIsStylus: boolean): boolean {
    if (this.platform !== 'ios') return this.pressure !== undefined;
    if (typeIsStylus || !this.stylusLeft) return typeIsStylus;
    const isSoon = landedAt - this.stylusLeft.time < NEXT_STROKE.ms;
    return isSoon && distance(at, this.stylusLeft.at) < NEXT_STROKE.distance;
  }

  private noticeStylus(contact: Contact | undefined): void {
    if (contact && contact.role !== 'palm' && !this.writer?.isStylus) this.write(contact, true);
  }

  /** A contact that travels while the hand beside it rests is writing. */
  private movesLikeWriting(contact: Contact): boolean {
    if (this.writer || this.isSteering || contact.role !== 'free') return false;
    if (!contact.isLate || contact.drift <= SLOP) return false;
    const othersRest = [...this.contacts.values()].every(
      (other) => other === contact || other.drift < contact.drift / 3,
    );
    return othersRest && (this.platform === 'android' || this.surface.fingerWrites());
  }

  private write(contact: Contact, isStylus: boolean): void {
    if (contact === this.writer?.contact) {
      this.writer.isStylus = isStylus;
    } else {
      const nib = this.surface.nibAt(contact.origin);
      if (!nib) return;
      this.endStroke('abandon');
      this.stopSteering();
      this.writer = { contact, nib, isStylus };
      for (const point of contact.trail) this.extendStroke(point);
    }
    for (const other of this.contacts.values()) {
      if (other !== contact && other.role !== 'palm') other.role = isStylus ? 'palm' : 'idle';
    }
    if (isStylus) this.surface.stylusSeen();
  }

  private extendStroke(point: Point): void {
    const pressure = this.writer?.isStylus ? this.pressure : undefined;
    // A stylus that cannot sense pressure reports zero, or on iOS zero divided by zero.
    this.writer?.nib.moveTo(point, pressure || EVEN_PRESSURE);
  }

  private endStroke(how: 'lift' | 'abandon'): void {
    this.writer?.nib[how]();
    this.writer = undefined;
  }

  private stopSteering(): void {
    if (this.isSteering) this.surface.release();
    this.isSteering = false;
  }
}
