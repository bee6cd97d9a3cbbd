import type { ImportKind, ImportStatus } from '@ankpath/core/contract/imports';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { JsonColumn } from '../database/columns';

export interface ImportTables {
  imports: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    kind: ImportKind;
    status: ImportStatus;
    createdBy: string;
    createdAt: Date;
    expiresAt: Date | null;
    rowCount: number;
    problemCount: number;
    createdCount: Generated<number>;
    progressPercent: Generated<number>;
    failureMessage: string | null;
  };
  importRows: { importId: string; rowNumber: number; rowKey: string; input: JsonColumn<object> };
  preparedImportRows: { importId: string; rowNumber: number; input: JsonColumn<object> };
  importedUsers: {
    userId: string;
    importId: string;
    rowNumber: number;
    issuedPasswordHash: string;
  };
  issuedPasswords: { userId: string; importId: string; password: string };
}

export type ImportRecord = Selectable<ImportTables['imports']>;
