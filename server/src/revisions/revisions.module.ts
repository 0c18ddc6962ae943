import { Global, Module } from '@nestjs/common';
import { RevisionService } from './revision.service';

@Global()
@Module({ providers: [RevisionService], exports: [RevisionService] })
export class RevisionsModule {}
