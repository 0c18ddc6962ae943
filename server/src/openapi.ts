import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { ErrorDto } from './http/error.dto';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const config = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Foilworth API')
    .setDescription('Every 4xx and 5xx response has the shape of ErrorDto.')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  return cleanupOpenApiDoc(
    SwaggerModule.createDocument(app, config, { extraModels: [ErrorDto] }),
  );
}
