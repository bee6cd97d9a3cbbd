import type { FormulaInput, MaterialInput, MaterialKind } from '@ankpath/core/contract/library';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { JsonColumn } from '../database/columns';

export interface LibraryTables {
  formulas: FormulaInput & {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    modelWritten: boolean;
    searchText: GeneratedAlways<string>;
    expressionDocument: JsonColumn<RichDocument>;
    noteDocument: JsonColumn<RichDocument>;
  };
  materials: MaterialInput & {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    uploadedBy: string | null;
    revision: Generated<number>;
    kind: MaterialKind;
    sizeBytes: number | null;
    body: Generated<string>;
    document: ColumnType<RichDocument, string | undefined, string>;
  };
  loadedStarterKeys: { starterKey: string };
}
