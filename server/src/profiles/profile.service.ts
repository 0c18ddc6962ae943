import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type CalendarDate, getLocalDate } from '../common/calendar';
import { Clock } from '../common/clock';
import type { UiLanguage } from '../common/schemas';
import { Database } from '../database/database';
import { Profile } from './profile.entity';

const DEFAULT_TIMEZONE = 'Europe/Berlin';

export interface DeviceLocale {
  timezone?: string;
  language?: UiLanguage;
}

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the profile of the verified address `email`, creating it on first sign-in. */
  async findOrCreateProfile(
    email: string,
    locale: DeviceLocale,
  ): Promise<Profile> {
    const profile = await this.database.manager.findOneBy(Profile, { email });
    if (profile) {
      return profile;
    }
    // Random, because a handle is public and must not reveal the address.
    const handle = `collector${randomInt(10_000_000, 100_000_000)}`;
    await this.database.manager
      .createQueryBuilder()
      .insert()
      .into(Profile)
      .values({
        email,
        handle,
        displayName: handle,
        timezone: locale.timezone ?? DEFAULT_TIMEZONE,
        language: locale.language ?? 'en',
        createdAt: this.clock.now(),
      })
      .orIgnore()
      .execute();
    // Reads the new row, or retries after a handle collision.
    return this.findOrCreateProfile(email, locale);
  }

  /**
   * Serialises all writes of one user until the current transaction ends.
   * Returns null if the account was deleted.
   */
  async lockProfile(profileId: string): Promise<Profile | null> {
    const [profile] = await this.lockProfiles([profileId]);
    return profile ?? null;
  }

  /** Locks in id order, so that two batches cannot deadlock. Deleted accounts are absent. */
  lockProfiles(profileIds: readonly string[]): Promise<Profile[]> {
    // Unlike FOR UPDATE, this does not block foreign key checks of other users' writes.
    return this.database.query(
      `SELECT ${this.database.getSelectList(Profile)} FROM profiles
       WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
      [profileIds],
    );
  }

  getToday(profile: Pick<Profile, 'timezone'>): CalendarDate {
    return getLocalDate(this.clock.now(), profile.timezone);
  }
}
