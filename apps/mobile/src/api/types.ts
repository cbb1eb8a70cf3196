import type { components } from './schema.gen';

/** The schemas of the server's openapi.yaml, by name. */
export type ApiSchemas = components['schemas'];
