import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { isUniqueViolation } from '../database/sql-state';
import { PlanService } from '../plans/plan.service';
import { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import { UploadService } from '../social/upload.service';
import type { AccountDto, UpdateAccountDto } from './account.dto';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly profiles: ProfileService,
    private readonly plans: PlanService,
    private readonly uploads: UploadService,
  ) {}

  getAccount(profile: Profile): AccountDto {
    return {
      id: profile.id,
      email: profile.email,
      handle: profile.handle,
      displayName: profile.displayName,
      avatarUrl: profile.avatarUrl,
      bio: profile.bio,
      isPrivate: profile.isPrivate,
      showVaultValue: profile.showVaultValue,
      timezone: profile.timezone,
      language: profile.language,
      quietStart: profile.quietStart,
      quietEnd: profile.quietEnd,
      pushAlertsEnabled: profile.pushAlertsEnabled,
      emailAlertsEnabled: profile.emailAlertsEnabled,
      plan: this.plans.getPlan(profile),
      planExpiresAt: profile.planExpiresAt?.toISOString() ?? null,
      remainingScans: this.plans.getRemainingScans(profile),
      vaultUnitLimit: this.plans.getLimits(profile).vaultUnits,
      today: this.profiles.getToday(profile),
      createdAt: profile.createdAt.toISOString(),
    };
  }

  async updateAccount(
    profile: Profile,
    changes: UpdateAccountDto,
  ): Promise<AccountDto> {
    const updatedProfile = { ...profile, ...changes };
    if (
      (updatedProfile.quietStart === null) !==
      (updatedProfile.quietEnd === null)
    ) {
      throw new ApiError(
        400,
        'invalid_request',
        'quietStart and quietEnd must both be set or both be null.',
      );
    }
    if (changes.avatarUrl) {
      await this.uploads.getOwnUploadId(
        profile.id,
        changes.avatarUrl,
        'avatarUrl',
      );
    }
    try {
      await this.database.manager.save(Profile, { id: profile.id, ...changes });
    } catch (error) {
      if (isUniqueViolation(error)) {
        throw new ApiError(
          409,
          'handle_taken',
          `handle "${changes.handle}" is already in use.`,
          { field: 'handle' },
        );
      }
      throw error;
    }
    if (profile.avatarUrl && profile.avatarUrl !== updatedProfile.avatarUrl) {
      await this.uploads.deleteUploadIfUnused(profile.avatarUrl);
    }
    return this.getAccount(updatedProfile);
  }
}
