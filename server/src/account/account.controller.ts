import { Body, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { ManualTransaction } from '../http/write-transaction.interceptor';
import { Profile } from '../profiles/profile.entity';
import { AccountDeletionService } from './account-deletion.service';
import { AccountDto, UpdateAccountDto } from './account.dto';
import { AccountService } from './account.service';

@ApiController('me')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly deletion: AccountDeletionService,
  ) {}

  @Get()
  @ApiOkResponse({ type: AccountDto })
  getAccount(@CurrentProfile() profile: Profile): AccountDto {
    return this.accounts.getAccount(profile);
  }

  @Patch()
  @ApiOkResponse({ type: AccountDto })
  updateAccount(
    @CurrentProfile() profile: Profile,
    @Body() changes: UpdateAccountDto,
  ): Promise<AccountDto> {
    return this.accounts.updateAccount(profile, changes);
  }

  @Delete()
  @ManualTransaction()
  @HttpCode(204)
  deleteAccount(@CurrentProfile() profile: Profile): Promise<void> {
    return this.deletion.deleteAccount(profile);
  }
}
