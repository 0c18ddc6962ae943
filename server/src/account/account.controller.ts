import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { AccountDto, UpdateAccountDto } from './account.dto';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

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
}
