import type { Generated } from 'kysely';

export interface FigureTables {
  figures: { id: Generated<string>; sourceHash: string; width: number; height: number };
}
