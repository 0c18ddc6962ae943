import {
  Body,
  Delete,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { IdParamsDto } from '../common/id-params.dto';
import { ApiController } from '../http/api-controller';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import { ItemRemovalService } from '../valuation/item-removal.service';
import { ItemWriteService } from '../valuation/item-write.service';
import { ValuationService } from '../valuation/valuation.service';
import {
  toItemChanges,
  toItemDto,
  toItemInput,
  toOptionalCents,
} from './item-mapper';
import { ItemReadService } from './item-read.service';
import {
  AddItemDto,
  AddItemsDto,
  ItemListQueryDto,
  OpenItemDto,
  SellItemDto,
  UpdateItemDto,
} from './item-request.dto';
import {
  ItemHistoryDto,
  VaultItemDto,
  VaultItemPageDto,
  VaultItemsDto,
} from './item.dto';
import { VaultResponseCache } from './response-cache';

@ApiController('vault/items')
export class ItemsController {
  constructor(
    private readonly responses: VaultResponseCache,
    private readonly valuation: ValuationService,
    private readonly reads: ItemReadService,
    private readonly writes: ItemWriteService,
    private readonly removals: ItemRemovalService,
  ) {}

  @Get()
  @ApiOkResponse({ type: VaultItemPageDto })
  listItems(
    @CurrentProfile() profile: Profile,
    @Query() query: ItemListQueryDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.responses.sendJson(reply, profile, () =>
      this.reads.listItems(profile, query),
    );
  }

  @Post()
  @ApiCreatedResponse({ type: VaultItemDto })
  async addItem(
    @CurrentProfile() profile: Profile,
    @Body() body: AddItemDto,
  ): Promise<VaultItemDto> {
    const [item] = await this.writes.addItems(profile, [toItemInput(body)]);
    return toItemDto(item);
  }

  @Post('batch')
  @ApiCreatedResponse({ type: VaultItemsDto })
  async addItems(
    @CurrentProfile() profile: Profile,
    @Body() body: AddItemsDto,
  ): Promise<VaultItemsDto> {
    const inputs = body.items.map(toItemInput);
    const items = await this.writes.addItems(profile, inputs);
    return { items: items.map(toItemDto) };
  }

  @Get(':id')
  @ApiOkResponse({ type: VaultItemDto })
  async getItem(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<VaultItemDto> {
    return toItemDto(await this.valuation.getValuedItem(profile, id));
  }

  @Get(':id/history')
  @ApiOkResponse({ type: ItemHistoryDto })
  getItemHistory(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<ItemHistoryDto> {
    return this.reads.getItemHistory(profile, id);
  }

  @Patch(':id')
  @ApiOkResponse({ type: VaultItemDto })
  async updateItem(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateItemDto,
  ): Promise<VaultItemDto> {
    const changes = toItemChanges(body);
    return toItemDto(await this.writes.updateItem(profile, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteItem(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<void> {
    return this.removals.deleteItem(profile, id);
  }

  @Post(':id/restore')
  @HttpCode(200)
  @ApiOkResponse({ type: VaultItemDto })
  async restoreItem(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<VaultItemDto> {
    return toItemDto(await this.removals.restoreItem(profile, id));
  }

  @Post(':id/sale')
  @ApiCreatedResponse({ type: VaultItemDto, description: 'The sold item.' })
  async sellItem(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
    @Body() { salePriceEur, ...fields }: SellItemDto,
  ): Promise<VaultItemDto> {
    const item = await this.removals.disposeItem(profile, id, {
      ...fields,
      state: 'sold',
      salePriceCents: toOptionalCents(salePriceEur),
    });
    return toItemDto(item);
  }

  @Post(':id/opening')
  @ApiCreatedResponse({ type: VaultItemDto, description: 'The opened item.' })
  async openItem(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
    @Body() body: OpenItemDto,
  ): Promise<VaultItemDto> {
    const item = await this.removals.disposeItem(profile, id, {
      ...body,
      state: 'opened',
      salePriceCents: null,
    });
    return toItemDto(item);
  }

  @Delete(':id/disposal')
  @ApiOkResponse({ type: VaultItemDto, description: 'The owned item.' })
  async undoDisposal(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<VaultItemDto> {
    return toItemDto(await this.removals.undoDisposal(profile, id));
  }
}
