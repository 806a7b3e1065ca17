import { initialSchema } from './001-initialSchema';

// Migration N is at index N - 1. Append new migrations, and never edit a released one.
export const MIGRATIONS = [initialSchema];
