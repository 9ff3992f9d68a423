import type { Point } from '@/lib/geometry/shapes';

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

/** In screen points: what a resting hand may wobble. */
const SLOP = 10;
/** The fingers of a pinch land within this of each other. */
const TOGETHER_MS = 200;
/** A finger that stays on one spot for longer was resting, not making a dot. */
const REST_MS = 500;

/**
 * Decides which contact writes, which steer and which are a palm. Gesture-handler reports one
 * pointer type and one pressure for a whole gesture, so the stylus has to be inferred.
 */
export class TouchArbiter {
  private readonly contacts = new Map<number, Contact>();
  private newest: Contact | undefined;
  private writer: { contact: Contact; nib: Nib; isStylus: boolean } | undefined;
  private isSteering = false;
  private typeWasStylus = false;
  private pressure: number | undefined;
  private pressureChanged = false;

  /**
   * With `stylusCanHide`, as on iOS and Android, pressure may be absent while a stylus writes
   * beside a palm, and lingers after it lifts. Without, it comes with exactly the stylus's moves.
   */
  constructor(
    private surface: TouchSurface,
    private readonly stylusCanHide: boolean,
  ) {}

  actOn(surface: TouchSurface): void {
    this.surface = surface;
  }

  reportPressure(pressure: number | undefined): void {
    this.pressureChanged ||= pressure !== undefined && pressure !== this.pressure;
    this.pressure = pressure;
  }

  down({ id, x, y }: Touch, typeIsStylus: boolean, time: number): void {
    const others = [...this.contacts.values()];
    const isAlone = others.length === 0;
    const isLate = !isAlone && others.every(({ landedAt }) => time - landedAt >= TOGETHER_MS);
    // A later contact inherits the gesture's type, so only a change says anything about it.
    const isStylus = typeIsStylus && (isAlone || !this.typeWasStylus);
    const contact = newContact({ x, y }, time, isLate);
    this.contacts.set(id, contact);
    this.newest = contact;
    this.typeWasStylus = typeIsStylus;
    this.pressureChanged = false;
    this.stopSteering();

    const { writer } = this;
    if (writer?.isStylus) contact.role = 'palm';
    else if (isStylus) this.write(contact, true);
    else if (writer && isLate && writer.contact.drift > SLOP) contact.role = 'idle';
    else if (writer) this.endStroke('abandon');
    else if (isAlone && this.surface.fingerWrites()) this.write(contact, false);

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
      if (this.provesStylus(contact)) this.write(contact, true);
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

  private provesStylus(contact: Contact): boolean {
    if (this.writer?.isStylus || contact.role === 'palm') return false;
    if (!this.stylusCanHide) return this.pressure !== undefined;
    return this.pressureChanged && contact === this.newest;
  }

  /** A contact that travels while the hand beside it rests is writing. */
  private movesLikeWriting(contact: Contact): boolean {
    if (this.writer || this.isSteering || contact.role !== 'free') return false;
    if (!contact.isLate || contact.drift <= SLOP) return false;
    const othersRest = [...this.contacts.values()].every(
      (other) => other === contact || other.drift < contact.drift / 3,
    );
    return othersRest && (this.stylusCanHide || this.surface.fingerWrites());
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
