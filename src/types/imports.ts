import type { Schemas } from './api';

export type ImportPreview = Schemas['ImportDto'];
export type ImportChanges = Schemas['UpdateImportDto'];
export type ImportAnswers = Schemas['ImportAnswersDto'];
export type ImportMapping = Schemas['ImportMappingDto'];
export type ImportResult = Schemas['ImportResultDto'];
export type ImportRow = Schemas['ImportRowDto'];
export type ImportRowStatus = keyof ImportPreview['rowCounts'];
