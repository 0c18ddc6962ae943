import type { components } from './api.generated';

/** The server's request and response bodies, by DTO name. */
export type Schemas = components['schemas'];
