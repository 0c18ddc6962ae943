import {
  Body,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { IdParamsDto } from '../common/id-params.dto';
import { HandleParamsDto } from '../follows/follow.dto';
import { ApiController } from '../http/api-controller';
import { CurrentProfile, CurrentRevisions } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import type { Revisions } from '../revisions/revision.service';
import { PostReadService } from './post-read.service';
import { PostWriteService } from './post-write.service';
import {
  CreatePostDto,
  PostDto,
  PostPageDto,
  PostPageQueryDto,
} from './post.dto';

@ApiController()
export class PostsController {
  constructor(
    private readonly reads: PostReadService,
    private readonly writes: PostWriteService,
  ) {}

  @Get('feed')
  @ApiOkResponse({ type: PostPageDto })
  listFeed(
    @CurrentProfile() profile: Profile,
    @CurrentRevisions() revisions: Revisions,
    @Query() { cursor }: PostPageQueryDto,
  ): Promise<PostPageDto> {
    return this.reads.listFeed(profile.id, revisions, cursor);
  }

  @Get('profiles/:handle/posts')
  @ApiOkResponse({ type: PostPageDto })
  listProfilePosts(
    @CurrentProfile() profile: Profile,
    @Param() { handle }: HandleParamsDto,
    @Query() { cursor }: PostPageQueryDto,
  ): Promise<PostPageDto> {
    return this.reads.listProfilePosts(profile.id, handle, cursor);
  }

  @Post('posts')
  @ApiCreatedResponse({ type: PostDto })
  createPost(
    @CurrentProfile() profile: Profile,
    @Body() body: CreatePostDto,
  ): Promise<PostDto> {
    return this.writes.createPost(profile, body);
  }

  @Delete('posts/:id')
  @HttpCode(204)
  deletePost(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<void> {
    return this.writes.deletePost(profile.id, id);
  }
}
