import type { ImportReport } from '@finlit/shared/imports/contract';
import type { ImportOptions } from '@finlit/shared/imports/inputs';
import { type ImportKind, type Outcome, outcomes, rowsShown } from '@finlit/shared/imports/names';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { writeAuditEntry } from '../../db/audit';
import { upsert } from '../../db/dialect';
import type { Database } from '../../db/tables';
import { newId } from '../../db/tokens';
import { transact } from '../../db/transact';
import { lockPrograms } from '../programs/public';
import { changesTo, type Entry, Findings, type Importer } from './importer';
import { countUninvited } from './invitations';
import { peopleImporter } from './kinds/people';
import { postingsImporter } from './kinds/postings';
import { schoolsImporter } from './kinds/schools';
import { readTable, type Table } from './reading/table';
import { RowProblem } from './reading/values';

export interface ImportTask {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  now: number;
  actorId: string;
}

const importers = { schools: schoolsImporter, people: peopleImporter, postings: postingsImporter };

function dropRepeats<Input extends object>(
  importer: Importer<ImportKind, Input>,
  entries: Entry<Input>[],
  findings: Findings,
): Entry<Input>[] {
  const firsts = new Map<string, Entry<Input>>();
  findings.sift(entries, (entry) => {
    const { key, name, by } = importer.identify(entry.input);
    const first = firsts.get(key);
    if (!first) firsts.set(key, entry);
    else if (Object.keys(changesTo(first.input, entry.input)).length === 0)
      findings.record(entry.row, name, 'unchanged', `Repeats row ${first.row}`);
    else throw new RowProblem(`Row ${first.row} has the same ${by}, with other details. Keep one of them.`);
  });
  const repeats = findings.results.length;
  if (repeats > 0)
    findings.notes.push(
      `${countOf(repeats, 'row repeats', 'rows repeat')} an earlier one, and will not be added again.`,
    );
  return [...firsts.values()];
}

function toReport(table: Table<ImportKind>, ...stages: Findings[]): ImportReport {
  const byRow = (one: { row: number }, other: { row: number }): number => one.row - other.row;
  const results = stages.flatMap((stage) => stage.results).sort(byRow);
  const having = (outcome: Outcome): typeof results => results.filter((result) => result.outcome === outcome);
  return {
    id: null,
    checked: true,
    uninvited: 0,
    created: having('created').length,
    updated: having('updated').length,
    unchanged: having('unchanged').length,
    problems: [table, ...stages].flatMap(({ problems }) => problems).sort(byRow),
    notes: [table, ...stages].flatMap(({ notes }) => notes),
    rows: outcomes
      .flatMap((outcome) => having(outcome).slice(0, rowsShown))
      .map(({ details, ...result }) => ({ ...result, detail: details.join(' · ') })),
    columns: table.columns,
    fields: table.fields,
  };
}

/** A preview, or else one transaction that saves everything. The report's id is null if nothing was saved. */
export async function runImport(
  db: Database,
  { kind, bytes, options, now, actorId }: ImportTask,
  advance: (share: number) => void,
): Promise<ImportReport> {
  const importer = importers[kind] as unknown as Importer<ImportKind, object>;
  const table = await readTable<ImportKind>(
    kind,
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    options.columns,
  );
  const lacks = table.looksLike
    ? [
        `This looks like a list of ${table.looksLike}, not ${kind}. Import it as ${table.looksLike}, or match its columns yourself.`,
      ]
    : importer.lacks(table, options).filter((lack) => lack !== false);
  if (lacks.length > 0)
    return {
      ...toReport(table),
      checked: false,
      problems: lacks.map((reason) => ({ row: table.headerRow, reason })),
    };
  advance(0.1);

  const reading = new Findings();
  const read = importer.reader(table, options);
  const entries = dropRepeats(
    importer,
    reading.sift(table.rows, ({ row, values }) => ({ row, input: read(values) })),
    reading,
  );
  advance(0.25);

  if (!options.commit) {
    const findings = new Findings();
    await (await importer.plan(entries, { db, now, options, findings })).foresee?.();
    return toReport(table, reading, findings);
  }

  const programIds = (await importer.programsToLock?.(db, options, entries)) ?? [];
  const report = await transact({ db, clock: { now: () => now } }, async (work) => {
    const { tx } = work;
    await upsert(tx, tx.insertInto('importLocks').values({ kind, lockedAt: now }), { lockedAt: now });
    await lockPrograms(work, programIds);
    const findings = new Findings();
    const plan = await importer.plan(entries, { db: tx, now, options, findings, lockedPrograms: programIds });
    const planned = toReport(table, reading, findings);
    if (planned.problems.length > 0 && !options.skipProblems) return planned;

    const id = newId();
    await plan.save(work, id, (share) => advance(0.3 + 0.7 * share));
    const saved = { ...toReport(table, reading, findings), id };
    const { created, updated, unchanged } = saved;
    await tx
      .insertInto('imports')
      .values({ id, kind, created, updated, unchanged, createdAt: now })
      .execute();
    const detail = `${formatCount(created)} new, ${formatCount(updated)} changed, ${formatCount(unchanged)} unchanged`;
    await writeAuditEntry(work, { actorId, route: `POST /imports/${kind}`, targetId: id, detail });
    return saved;
  });
  return report.id
    ? { ...report, uninvited: (await countUninvited(db, [report.id])).get(report.id) ?? 0 }
    : report;
}
