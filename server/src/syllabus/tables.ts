import type { Stream } from '@ankpath/core/contract/common';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { ColumnType, Generated } from 'kysely';

export interface SyllabusTables {
  subjects: { id: Generated<string>; name: string; position: number };
  chapters: {
    id: Generated<string>;
    subjectId: string;
    name: string;
    position: number;
    classLevel: number;
    examUnits: Generated<string[]>;
    streams: Stream[];
    starterKey: string | null;
  };
  topics: {
    id: Generated<string>;
    chapterId: string;
    name: string;
    position: number;
    starterKey: string | null;
    remedy: Generated<string>;
    remedyDocument: ColumnType<RichDocument, string | undefined, string>;
  };
}
