import type {ListName} from '../records';
import type {Place, Problem} from '../report';
import {problemIn, tableName, type FileProblem, type Origin, type Source} from './findings';

/** Remembers the file and line of each record of an import. */
export class Origins {
    private readonly lists: Partial<Record<ListName, {sources: Source[]; lines: number[]}>> = {};

    /** Gives the record's index in its list. */
    add(list: ListName, {source, line}: Origin): number {
        const {sources, lines} = (this.lists[list] ??= {sources: [], lines: []});
        sources.push(source);
        return lines.push(line) - 1;
    }

    of({list, index}: Place): Origin {
        const {sources, lines} = this.lists[list]!;
        return {source: sources[index]!, line: lines[index]!};
    }

    locate(problem: Problem): FileProblem {
        const {source, line} = this.of(problem);
        let text = problem.message;
        if (problem.other) {
            const other = this.of(problem.other);
            const elsewhere = tableName(other.source);
            text +=
                elsewhere === tableName(source)
                    ? ` (linhas ${other.line} e ${line})`
                    : ` (linha ${line}, e linha ${other.line} de ${elsewhere})`;
        }
        return problemIn({source, line: problem.line ?? line}, text, problem.field);
    }
}
