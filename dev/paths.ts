import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
