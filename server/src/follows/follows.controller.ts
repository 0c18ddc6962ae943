import { Delete, HttpCode, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { FollowDto, HandleParamsDto } from './follow.dto';
import { FollowService } from './follow.service';

@ApiController()
export class FollowsController {
  constructor(private readonly follows: FollowService) {}

  @Post('profiles/:handle/follow')
  @ApiCreatedResponse({ type: FollowDto })
  followProfile(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<FollowDto> {
    return this.follows.followProfile(profile, handle);
  }

  @Delete('profiles/:handle/follow')
  @HttpCode(204)
  unfollowProfile(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<void> {
    return this.follows.unfollowProfile(profile, handle);
  }

  @Post('me/follow-requests/:handle/approve')
  @HttpCode(204)
  approveRequest(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<void> {
    return this.follows.approveRequest(profile, handle);
  }

  @Post('me/follow-requests/:handle/deny')
  @HttpCode(204)
  denyRequest(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<void> {
    return this.follows.refuseFollower(profile, handle);
  }

  @Delete('me/followers/:handle')
  @HttpCode(204)
  removeFollower(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<void> {
    return this.follows.refuseFollower(profile, handle);
  }

  @Post('profiles/:handle/block')
  @HttpCode(204)
  blockProfile(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<void> {
    return this.follows.blockProfile(profile, handle);
  }

  @Delete('profiles/:handle/block')
  @HttpCode(204)
  unblockProfile(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
  ): Promise<void> {
    return this.follows.unblockProfile(profile, handle);
  }
}
