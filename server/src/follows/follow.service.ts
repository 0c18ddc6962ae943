import { Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { Not } from 'typeorm';
import { ApiError, NotFoundError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Profile } from '../profiles/profile.entity';
import { Block } from './block.entity';
import type { FollowDto } from './follow.dto';
import { Follow, type FollowStatus } from './follow.entity';

const COOLDOWN_DAYS = 7;

type FollowKey = Pick<Follow, 'followerId' | 'followeeId'>;

function assertCooldownEnded(refusedAt: Date, now: Date): void {
  const elapsedDays = (now.getTime() - refusedAt.getTime()) / millisecondsInDay;
  const remainingDays = Math.ceil(COOLDOWN_DAYS - elapsedDays);
  if (remainingDays > 0) {
    throw new ApiError(
      409,
      'follow_cooldown',
      `This profile can be followed again in ${remainingDays} day(s).`,
      { remainingDays },
    );
  }
}

/** In each method, `profile` is the signed-in user and `handle` names the other one. */
@Injectable()
export class FollowService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async followProfile(profile: Profile, handle: string): Promise<FollowDto> {
    const followee = await this.lockRelationship(profile, handle);
    if (await this.hasBlock(profile.id, followee.id)) {
      throw new ApiError(
        409,
        'profile_blocked',
        `Profile "${handle}" is blocked and cannot be followed.`,
      );
    }
    const key = { followerId: profile.id, followeeId: followee.id };
    const follow = await this.database.manager.findOneBy(Follow, key);
    if (follow?.status === 'accepted') {
      return { status: 'accepted' };
    }
    if (follow?.status === 'refused') {
      assertCooldownEnded(follow.updatedAt, this.clock.now());
    }
    const needsApproval =
      followee.isPrivate || (await this.hasBlock(followee.id, profile.id));
    const status = needsApproval ? 'pending' : 'accepted';
    await this.saveStatus(key, status);
    return { status };
  }

  async unfollowProfile(profile: Profile, handle: string): Promise<void> {
    const followee = await this.lockRelationship(profile, handle);
    await this.deleteFollow({
      followerId: profile.id,
      followeeId: followee.id,
    });
  }

  async approveRequest(profile: Profile, handle: string): Promise<void> {
    await this.saveStatus(
      await this.getIncomingFollowKey(profile, handle),
      'accepted',
    );
  }

  /** Denies a request or removes a follower. */
  async refuseFollower(profile: Profile, handle: string): Promise<void> {
    await this.saveStatus(
      await this.getIncomingFollowKey(profile, handle),
      'refused',
    );
  }

  async blockProfile(profile: Profile, handle: string): Promise<void> {
    const { id: blockedId } = await this.lockRelationship(profile, handle);
    if (await this.hasBlock(profile.id, blockedId)) {
      return;
    }
    await this.database.manager.insert(Block, {
      blockerId: profile.id,
      blockedId,
      createdAt: this.clock.now(),
    });
    await this.deleteFollow({ followerId: profile.id, followeeId: blockedId });
    await this.saveStatus(
      { followerId: blockedId, followeeId: profile.id },
      'refused',
    );
  }

  async unblockProfile(profile: Profile, handle: string): Promise<void> {
    const { id: blockedId } = await this.lockRelationship(profile, handle);
    await this.database.manager.delete(Block, {
      blockerId: profile.id,
      blockedId,
    });
  }

  /**
   * Returns the profile named `handle`. Until the transaction ends it cannot be deleted, and
   * no other request can change a follow or block between the two users.
   */
  async lockRelationship(profile: Profile, handle: string): Promise<Profile> {
    const otherProfile = await this.database.manager.findOne(Profile, {
      where: { handle },
      lock: { mode: 'for_key_share' },
    });
    if (!otherProfile) {
      throw new NotFoundError('Profile', handle);
    }
    if (otherProfile.id === profile.id) {
      throw new ApiError(
        400,
        'invalid_request',
        `handle "${handle}" is the caller's own.`,
      );
    }
    await this.database.query(
      'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
      [[profile.id, otherProfile.id].sort().join()],
    );
    return otherProfile;
  }

  private async getIncomingFollowKey(
    profile: Profile,
    handle: string,
  ): Promise<FollowKey> {
    const follower = await this.lockRelationship(profile, handle);
    const key = { followerId: follower.id, followeeId: profile.id };
    const hasFollow = await this.database.manager.existsBy(Follow, {
      ...key,
      status: Not('refused'),
    });
    if (!hasFollow || (await this.hasBlock(profile.id, follower.id))) {
      throw new NotFoundError('Follower or follow request', handle);
    }
    return key;
  }

  private hasBlock(blockerId: string, blockedId: string): Promise<boolean> {
    return this.database.manager.existsBy(Block, { blockerId, blockedId });
  }

  private async saveStatus(
    key: FollowKey,
    status: FollowStatus,
  ): Promise<void> {
    await this.database.manager.upsert(
      Follow,
      { ...key, status, updatedAt: this.clock.now() },
      ['followerId', 'followeeId'],
    );
  }

  /** Keeps a refusal, so that unfollowing does not end the cooldown. */
  private async deleteFollow(key: FollowKey): Promise<void> {
    await this.database.manager.delete(Follow, {
      ...key,
      status: Not('refused'),
    });
  }
}
