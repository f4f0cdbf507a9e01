import {subtract, sum} from '../../../domain/amounts';
import type {AssistantReply} from '../../../domain/assistant';
import type {IsoDate} from '../../../domain/entities';
import type {Sql} from '../database/database';
import {shelfOf} from './books';
import {occasionsOf} from './occasions';
import {overlap, type Period} from './period';
import {readQuestion} from './reading/question';
import {lookUp} from './tools';
import type {Finding, Inquiry} from './tools/tool';
import {english} from './wording/english';
import {periodName} from './wording/periods';
import {portuguese} from './wording/portuguese';

type Figure = NonNullable<Finding['figure']> & {period: Period; provisional?: boolean};

function sentence(text: string): string {
    return `${text.charAt(0).toUpperCase()}${text.slice(1)}.`;
}

/** The difference between two periods, or the total of several. */
function together(figures: Figure[], {compare, books, say}: Inquiry): string | undefined {
    const [earlier, later] = [...figures].sort((a, b) => (a.period.first < b.period.first ? -1 : 1));
    if (!earlier || !later) {
        return undefined;
    }
    if (compare && figures.length === 2) {
        const change = subtract(later.value, earlier.value);
        const when = periodName(later.period, books.today, say);
        return change === 0 ? say.noDifference : say.difference(later.format(Math.abs(change)), change > 0, when);
    }
    const canAdd =
        figures.every(figure => figure.adds && !figure.provisional) && !overlap(figures.map(figure => figure.period));
    return canAdd && !compare ? say.inAll(later.format(sum(figures.map(figure => figure.value)))) : undefined;
}

async function answerOne(inquiry: Inquiry): Promise<string> {
    const {books, say, subject, shift, periods} = inquiry;
    const when = (period: Period): string =>
        periodName(period, books.today, say) + (shift ? `, ${say.shift[shift]}` : '');
    const noRecord = (missing: Period[]): string =>
        say.noRecord([say.topic(subject, inquiry), say.list(missing.map(when))].join(' ').trim());

    const occasions = await occasionsOf(inquiry);
    const sentences: string[] = [];
    const figures: Figure[] = [];
    const missing: Period[] = [];
    for (const period of occasions) {
        const finding = await lookUp(period, inquiry);
        if (!finding) {
            missing.push(period);
            continue;
        }
        sentences.push(`${when(period)}, ${finding.text}`);
        if (finding.figure) {
            figures.push({...finding.figure, period, provisional: finding.provisional});
        }
    }
    const closing =
        missing.length > 0 || occasions.length === 0
            ? noRecord(occasions.length > 0 ? missing : periods)
            : figures.length === occasions.length && together(figures, inquiry);
    return [...sentences, ...(closing ? [closing] : [])].map(sentence).join(' ');
}

/** Answers from this producer's records and nothing else. Call it in a snapshot. */
export async function answerQuestion(
    sql: Sql,
    producerId: string,
    text: string,
    today: IsoDate,
): Promise<AssistantReply> {
    const shelf = await shelfOf(sql, producerId, today);
    const {language, requests} = readQuestion(text, today, shelf.names);
    const say = {pt: portuguese, en: english}[language];
    if (typeof requests === 'string') {
        return {answer: say.declined[requests], language};
    }
    const books = await shelf.open(
        requests.every(({periods}) => periods.length > 0) ? requests.flatMap(({periods}) => periods) : [],
    );
    const answers = new Set<string>();
    for (const request of requests) {
        answers.add(await answerOne({...request, books, say}));
    }
    return {answer: [...answers].join('\n'), language};
}
