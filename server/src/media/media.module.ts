import { Module } from '@nestjs/common';
import { UserFileStore } from './user-file-store';

@Module({ providers: [UserFileStore], exports: [UserFileStore] })
export class MediaModule {}
