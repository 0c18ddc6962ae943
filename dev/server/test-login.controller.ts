import { randomUUID } from 'node:crypto';
import { Body, Param, Post } from '@nestjs/common';
import type { TokensDto } from '../../server/src/auth/auth.dto';
import { Public } from '../../server/src/auth/auth.guard';
import { SessionService } from '../../server/src/auth/session.service';
import { ApiController } from '../../server/src/http/api-controller';
import { PlanService } from '../../server/src/plans/plan.service';
import type { Plan } from '../../server/src/profiles/profile.entity';
import { ProfileService } from '../../server/src/profiles/profile.service';
import { getTestEmail, TEST_PLAN_EXPIRY } from './test-accounts';

@ApiController('dev/logins')
export class TestLoginController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly plans: PlanService,
    private readonly sessions: SessionService,
  ) {}

  /** The login `new` creates an empty account each time. */
  @Post(':loginName')
  @Public()
  async createSession(
    @Param('loginName') loginName: string,
    @Body('plan') plan?: Plan,
  ): Promise<TokensDto> {
    const email = getTestEmail(
      loginName === 'new' ? `new-${randomUUID().slice(0, 8)}` : loginName,
    );
    const profile = await this.profiles.findOrCreateProfile(email, {});
    if (plan === 'pro') {
      await this.plans.grantPro(profile.id, TEST_PLAN_EXPIRY);
    }
    return this.sessions.createSession(profile.id);
  }
}
