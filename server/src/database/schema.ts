import type { AccountTables } from '../accounts/tables';
import type { AttemptTables } from '../attempts/tables';
import type { ChallengeTables } from '../challenges/tables';
import type { CoachTables } from '../coach/tables';
import type { DeletionTables } from '../deletion/tables';
import type { FigureTables } from '../figures/tables';
import type { ImportTables } from '../imports/tables';
import type { LibraryTables } from '../library/tables';
import type { PracticeTables } from '../practice/tables';
import type { QuestionTables } from '../questions/tables';
import type { ScoringTables } from '../scoring/tables';
import type { SeriesTables } from '../series/tables';
import type { StatTables } from '../stats/tables';
import type { SyllabusTables } from '../syllabus/tables';
import type { TestTables } from '../tests/tables';
import type { TypesettingTables } from '../typesetting/tables';

/** Every table, for Kysely. Each feature declares its own in its `tables.ts`. */
export interface Tables
  extends
    AccountTables,
    AttemptTables,
    ChallengeTables,
    CoachTables,
    DeletionTables,
    FigureTables,
    ImportTables,
    LibraryTables,
    PracticeTables,
    QuestionTables,
    ScoringTables,
    SeriesTables,
    StatTables,
    SyllabusTables,
    TestTables,
    TypesettingTables {}
