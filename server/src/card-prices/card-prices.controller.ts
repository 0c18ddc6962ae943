import { Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiController } from '../http/api-controller';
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
    @Param() { id }: CardParamsDto,
    @Query() { finish }: CardPricesQueryDto,
  ): Promise<CardPricesDto> {
    return this.cardPrices.getCardPrices(id, finish);
  }
}
