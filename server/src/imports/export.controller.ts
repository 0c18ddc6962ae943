import { Get, Header } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { ValuationService } from '../valuation/valuation.service';
import { formatVaultCsv } from './vault-export';

@ApiController('vault/export')
export class ExportController {
  constructor(private readonly valuation: ValuationService) {}

  @Get()
  @Header('Content-Type', 'text/csv; charset=utf-8')
  @Header('Content-Disposition', 'attachment; filename="foilworth-vault.csv"')
  @ApiOkResponse({ content: { 'text/csv': { schema: { type: 'string' } } } })
  async exportVault(@CurrentProfile() profile: Profile): Promise<string> {
    return formatVaultCsv(await this.valuation.listOwnedItems(profile));
  }
}
