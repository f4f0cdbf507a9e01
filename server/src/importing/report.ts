import {z} from 'zod';
import {LIMITS} from './limits';
import {recordsSchema, TABLES} from './records';

const placeSchema = z.object({
    list: recordsSchema.keyof(),
    index: z.int().describe("From 0, counting through the batches in order and then the request's own records."),
});

const problemSchema = placeSchema.extend({
    field: z.string().optional(),
    message: z.string(),
    other: placeSchema.optional().describe('The record that this one contradicts.'),
    line: z.int().optional().describe('Within an XML file.'),
});

const countsSchema = z.object({
    added: z.int(),
    changed: z.int(),
    unchanged: z.int(),
    removed: z.int(),
    skipped: z.int(),
});

export const reportSchema = z.object({
    dryRun: z.boolean(),
    total: countsSchema,
    tables: z.record(z.enum([...TABLES, 'cancellations']), countsSchema),
    skipped: z.array(placeSchema.extend({reason: z.string()})),
    problems: z.array(problemSchema).describe(`The first ${LIMITS.listedProblems}.`),
    problemCount: z.int(),
});

/** Where a record stands in a request. */
export type Place = z.output<typeof placeSchema>;
export type Problem = z.output<typeof problemSchema>;
export type Counts = z.output<typeof countsSchema>;
export type Report = z.output<typeof reportSchema>;

function noCounts(): Counts {
    return {added: 0, changed: 0, unchanged: 0, removed: 0, skipped: 0};
}

export function emptyReport(dryRun: boolean): Report {
    const tables = Object.fromEntries([...TABLES, 'cancellations'].map(name => [name, noCounts()])) as Report['tables'];
    return {dryRun, total: noCounts(), tables, skipped: [], problems: [], problemCount: 0};
}

export function tally(report: Report, table: keyof Report['tables'], outcome: keyof Counts, count = 1): void {
    report.tables[table][outcome] += count;
    report.total[outcome] += count;
}

export function addProblem<Item>(report: {problems: Item[]; problemCount: number}, problem: Item): void {
    if (report.problemCount++ < LIMITS.listedProblems) {
        report.problems.push(problem);
    }
}

export function placeOf({list, index}: Place): Place {
    return {list, index};
}

export function problemAt(place: Place, field: string, message: string, other?: Place): Problem {
    return {...placeOf(place), field, message, other: other && placeOf(other)};
}
