import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SPRITE_DIRECTORY = path.join(__dirname, 'sprites');
const SYMBOL_PATTERN = /<symbol id="(.+?)">(.*?)<\/symbol>/gs;

const SPRITES = new Map(
  readdirSync(SPRITE_DIRECTORY)
    .map(name => readFileSync(path.join(SPRITE_DIRECTORY, name), 'utf8'))
    .flatMap(sheet => [...sheet.matchAll(SYMBOL_PATTERN)])
    .map(([, id, markup]) => [id, markup]),
);

export function getSprite(spriteId: string): string {
  const markup = SPRITES.get(spriteId);
  if (markup === undefined) {
    throw new Error(`No <symbol id="${spriteId}"> in ${SPRITE_DIRECTORY}`);
  }
  return markup;
}

/** Makes a sprite available to `<use href="#elementId">`. */
export function defineSprite(spriteId: string, elementId = spriteId): string {
  return `<defs><g id="${elementId}">${getSprite(spriteId)}</g></defs>`;
}
