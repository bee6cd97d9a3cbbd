export interface TypesettingTables {
  glyphs: { id: string; path: string };
}
