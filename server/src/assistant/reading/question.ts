import type {IsoDate} from '../../../../domain/entities';
import {overlap, type Period} from '../period';
import type {Declined, Language, Request} from '../request';
import {withoutAsides, withoutGreeting} from './asides';
import {clausesOf, isFirstPerson, withoutPronounsOfThings} from './clauses';
import {readIntent, type Setting} from './intent';
import type {Names} from './names';
import {withDigits} from './numbers';
import {readPeriods} from './periods';
import {signsOf, SUBJECT} from './signs';
import {properNamesIn, repair, repairName} from './spelling';
import {languageOf, wordsOf} from './words';

/** The most periods, and the most subjects, in one question. */
const MAX_PARTS = 6;

const DECLINING: [RegExp, Declined][] = [
    [/\bPERSON\b/, 'otherPeople'],
    [/\bELSEWHERE\b/, 'unread'],
    [/\bIF\b/, 'hypothetical'],
    [/\bNOTKEPT\b/, 'notKept'],
    [/^(AND|TO|BACK| )*$/, 'smallTalk'],
];

const SHARED = /@\d+|\b(LAST|MORNING|AFTERNOON)\b/g;

/** Marks the numbers that are not dates, before dates are looked for: an invoice's, and a limit. */
function withAmounts(signs: string): string {
    const plain = (digits: string): string => digits.replace(/[.,](?=\d{3}\b)/g, '').replace(',', '.');
    return signs
        .replace(
            /(?<=INVOICE NUMBER )[\d.]+(?= |$)|(?<=INVOICE )(?!(19|20)\d\d\b|\d\d? (M\d|TO|UNTIL|DAY|MONTH|LASTS))[\d.]+(?= |$)/g,
            digits => `N=${plain(digits)}`,
        )
        .replace(/(?<=(ABOVE|BELOW) )[\d.,]+(?= |$)/g, (digits, side: string) =>
            Number(plain(digits)) >= 0 ? `${side}=${plain(digits)}` : digits,
        );
}

/** "Liters and temperature yesterday" is two questions that share a period; "feed and salt" is one. */
function questionsIn(signs: string): string[] {
    const both = /\b((?:JUDGED )?(?:MORE|LESS))( DAY| MONTH)? AND (?:TO |WHICH )?((?:JUDGED )?(?:MORE|LESS))\b/;
    if (both.test(signs)) {
        return [signs.replace(both, '$1$2'), signs.replace(both, '$3$2')];
    }
    const questions: string[] = [];
    // "Quanto marcou o tanque?" may be either of its gauges.
    const spelledOut =
        /HOWMUCH/.test(signs) && !SUBJECT.test(signs) && !/NOW/.test(signs)
            ? signs.replace('TANK', 'LITERS AND TEMPERATURE')
            : signs;
    for (const part of spelledOut.split(/ (?=AND )/)) {
        const last = questions.at(-1);
        const staysInStore = /#|BUY|SPEND/.test(last ?? '') && /BUY|SPEND|PRICE/.test(part) && !/[#@]/.test(part);
        if (last === undefined || (SUBJECT.test(last) && SUBJECT.test(part) && !staysInStore)) {
            questions.push(part);
        } else {
            questions[questions.length - 1] = `${last} ${part}`;
        }
    }
    const shared = questions.map(question => question.match(SHARED)).find(Boolean) ?? [];
    return questions.map(question =>
        /@|LAST|FUTURE|NEXT/.test(question) ? question : [question, ...shared].join(' '),
    );
}

/** Periods that are neither listed nor compared, as in "the week of Christmas", are one period that was not read. */
function standApart(periods: Period[], signs: string): boolean {
    const areCompared = /\b(COMPARE|THAN|FELL|OR|MORE|LESS|ABOVE|BELOW)\b/.test(signs) && !overlap(periods);
    return periods.length < 2 || areCompared || /@.* AND .*@/.test(signs);
}

function readSigns(signs: string, setting: Setting): Request[] | Declined {
    const declined = DECLINING.find(([pattern]) => pattern.test(signs));
    const dated = declined ? undefined : readPeriods(withAmounts(signs), setting.today);
    if (!dated || dated.periods.length > MAX_PARTS) {
        return declined?.[1] ?? 'unread';
    }
    const requests: Request[] = [];
    for (const question of questionsIn(dated.signs.replace(/(?<=@\d) MORE (?=@)/g, ' AND '))) {
        const said = Array.from(question.matchAll(/@(\d+)/g), ([, index]) => dated.periods[Number(index)]!);
        const periods = [...new Map(said.map(period => [period.first + period.last, period])).values()];
        const rest = question.split(' ').filter(sign => !sign.startsWith('@'));
        const request = standApart(periods, question) ? readIntent(rest, periods, setting) : 'unread';
        if (typeof request === 'string') {
            return request;
        }
        requests.push(request);
    }
    return requests.length > MAX_PARTS ? 'unread' : requests;
}

export function readQuestion(
    text: string,
    today: IsoDate,
    names: Names,
): {language: Language; requests: Request[] | Declined} {
    const language = languageOf(wordsOf(text));
    const signsFor = (words: string[]): string => signsOf(withDigits(words, language), language, names);
    const proper = properNamesIn(text);
    const repaired = clausesOf(text, word => (proper.includes(word) ? repairName : repair)(word, language, names));
    const clauses = withoutPronounsOfThings(repaired, signsFor).map(words => ({words, signs: signsFor(words)}));
    const read = (kept: typeof clauses, carried: string[] = []): Request[] | Declined => {
        const words = kept.flatMap(clause => clause.words);
        const signs = [signsFor(words), ...carried].join(' ');
        return readSigns(withoutGreeting({words, signs}), {today, names, firstPerson: isFirstPerson(words)});
    };
    const whole = read(clauses);
    const trimmed = withoutAsides(clauses);
    const shorter =
        trimmed && (trimmed.standsAlone || typeof whole === 'string') && read(trimmed.kept, trimmed.carried);
    return {language, requests: Array.isArray(shorter) ? shorter : whole};
}
