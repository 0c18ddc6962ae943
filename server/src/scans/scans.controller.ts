import {
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  Res,
  UploadedFile,
} from '@nestjs/common';
import { ApiAcceptedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { ApiController } from '../http/api-controller';
import { FileUpload } from '../http/file-upload';
import { CurrentProfile, IdempotencyKey } from '../http/request-context';
import { ManualTransaction } from '../http/write-transaction.interceptor';
import { PlanService } from '../plans/plan.service';
import { Profile } from '../profiles/profile.entity';
import type { OwnedScan } from './scan-completion.service';
import { isPendingStatus } from './scan-status';
import {
  ScanDto,
  ScannedCardDto,
  ScannedCardQueryDto,
  ScanParamsDto,
} from './scan.dto';
import { ScanService } from './scan.service';
import { ScannedCardService } from './scanned-card.service';

@ApiController('scans')
export class ScansController {
  constructor(
    private readonly scans: ScanService,
    private readonly cards: ScannedCardService,
    private readonly plans: PlanService,
  ) {}

  @Post()
  @HttpCode(200)
  @FileUpload({ fieldName: 'image', maxMegabytes: 12 })
  @ManualTransaction()
  @ApiOkResponse({ type: ScanDto })
  @ApiAcceptedResponse({
    type: ScanDto,
    description: 'Queued. Poll `GET /scans/{id}`.',
  })
  async submitScan(
    @CurrentProfile() profile: Profile,
    @UploadedFile() image: Express.Multer.File,
    @IdempotencyKey() idempotencyKey: string | undefined,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<ScanDto> {
    const scan = await this.toScanDto(
      await this.scans.submitScan(profile, image.buffer, idempotencyKey),
    );
    reply.status(isPendingStatus(scan.status) ? 202 : 200);
    return scan;
  }

  @Get('card')
  @ApiOkResponse({
    type: ScannedCardDto,
    description: "A candidate with the user's corrections.",
  })
  getCard(@Query() query: ScannedCardQueryDto): Promise<ScannedCardDto> {
    return this.cards.getCard(query);
  }

  @Get(':id')
  @ApiOkResponse({ type: ScanDto })
  async getScan(
    @CurrentProfile() profile: Profile,
    @Param() { id }: ScanParamsDto,
  ): Promise<ScanDto> {
    return this.toScanDto(await this.scans.getScan(profile, id));
  }

  private async toScanDto({ scan, owner }: OwnedScan): Promise<ScanDto> {
    const { id, status } = scan;
    const isOverLimit = status === 'withheld';
    const recognition = isOverLimit ? null : scan.recognition;
    return {
      id,
      status: isOverLimit ? 'queued' : status,
      isOverLimit,
      candidates: recognition
        ? await this.cards.listCandidates(recognition)
        : [],
      slab: recognition?.slab ?? null,
      remainingScans: this.plans.getRemainingScans(owner),
    };
  }
}
