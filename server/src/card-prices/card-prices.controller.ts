import { Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
import { CurrentRevisions } from '../http/request-context';
import type { Revisions } from '../revisions/revision.service';
import {
  CardParamsDto,
  CardPricesDto,
  CardPricesQueryDto,
} from './card-prices.dto';
import { CardPricesService } from './card-prices.service';

@ApiController('cards')
export class CardPricesController {
  constructor(private readonly cardPrices: CardPricesService) {}

  @Get(':id/prices')
  @ApiOkResponse({ type: CardPricesDto })
  getCardPrices(
    @CurrentRevisions() revisions: Revisions,
    @Param() { id }: CardParamsDto,
    @Query() { finish }: CardPricesQueryDto,
  ): Promise<CardPricesDto> {
    return this.cardPrices.getCardPrices(id, finish, revisions);
  }
}
