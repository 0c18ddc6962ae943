import { Clock } from '../../server/src/common/clock';

/** Keeps ticking from the time that it was last set to. */
export class SettableClock extends Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}
