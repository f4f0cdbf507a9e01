import {wordsOf} from './words';

export interface Clause {
    words: string[];
    signs: string;
}

/** Dictation has no punctuation, so a clause also starts at a question word or a reason. */
const CLAUSE_START =
    / (?=(?:quant[oa]s?|qual|quais|how|what|porque|because|pois|e que|que (?:eu )?(?:preciso|quero|tenho que)|(?:pra|para) (?:eu|mim|poder|levar|mostrar|pagar)|so i|me (?:diz|diga|fala|passa|mostra)|(?:queria|quero) saber|tell me|(?:can|could) you) )/;
const CLIPPED_GREETING = /^\s*(dia|tarde|noite|morning|afternoon|evening)\s*[,!]/i;
const ASKS = /^(quant[oa]s?|qual|quais|how|what)\b/;

/** A clause that starts like this narrows the question: "só da vaca malhada", "during the drought". */
const NARROWS =
    /^((e|mas|and|but|la) )?(de|d[oa]s?|em|n[oa]s?|n?aquel[ea]|com|sem|so|somente|apenas|por|pel[oa]|desde|ate|durante|antes|depois|quando|enquanto|menos|contando|in|on|at|for|of|from|with|without|only|just|not|during|before|after|when|while|since|until)\b/;
const NEVER_AN_ASIDE = /\b(IF|EXCEPT)\b|#(?!\?)/;
const TIME =
    /\b(TODAY|YESTERDAY|TOMORROW|DAYS?|WEEKS?|WEEKEND|FORTNIGHT|MONTHS?|QUARTER|SEMESTER|YEARS?|LAST|[MW]\d+|\d+)\b/;
const NEEDS_NO_PERIOD = /\b(FUTURE|NEXT|NOW|SOFAR|ESTIMATE|PRICE|PERLITER|TAXRETURN)\b/;
const SOMEONE_DID = /\b(entregou|tirou|produziu|mandou|vendeu|recebeu|ganhou|gastou|comprou|vai receber|they)\b/;

export function clausesOf(text: string, repair: (word: string) => string): string[][] {
    return text
        .replace(CLIPPED_GREETING, '')
        .split(/(?<!\d|\bn)[,.:]|[,.:](?![\dº°])(?<!\bn\.)|[;!?\n()]| [-–—] /i)
        .flatMap(sentence => wordsOf(sentence).map(repair).join(' ').split(CLAUSE_START))
        .filter(Boolean)
        .map(clause => clause.split(' '));
}

export function isFirstPerson(words: readonly string[]): boolean {
    return /\b(eu|meus?|minhas?|de mim|comigo|noss[oa]s?|gente|aqui|vou|tenho|tive|fiz|recebi|recebo|produzi|vendi|\w{3,}(ei|[aei]mos)|me (pag|dev|deposit|cobr)\w+|i|my|we|our|(pay|paid|owes?|from) me)\b/.test(
        words.join(' '),
    );
}

function signsIn(clauses: Clause[]): string {
    return clauses.map(clause => clause.signs).join(' ');
}

/**
 * Leaves out remarks made around the question, as in "the truck broke down, how much did I deliver yesterday?".
 * A remark is a clause of its own that could not be the question's period, its owner or a limit on it.
 */
export function withoutAsides(clauses: Clause[]): Clause[] {
    // A word or two before the question is a greeting, unless it could be what was bought or charged.
    const mayBeNamed =
        /SPEND|BUY|DISCOUNT|PRICE|PAY\b/.test(signsIn(clauses)) ||
        !isFirstPerson(clauses.flatMap(clause => clause.words));
    const isRemark = ({words, signs}: Clause, index: number): boolean =>
        (words.length >= 3 || (index === 0 && !mayBeNamed && !/VAGUE/.test(signs))) &&
        /\?|\b(PERSON|NOTKEPT|ELSEWHERE|VAGUE|NOT|WHY|FUTURE|TOMORROW|PAY|WARM|COLD)\b/.test(signs) &&
        !ASKS.test(words.join(' ')) &&
        !NARROWS.test(words.join(' ')) &&
        !NEVER_AN_ASIDE.test(signs);
    const kept = clauses.filter((clause, index) => !isRemark(clause, index));
    const [remarks, words] = [signsIn(clauses.filter(isRemark)), kept.flatMap(clause => clause.words)];

    const mayHoldThePeriod =
        !TIME.test(signsIn(kept)) &&
        (TIME.test(remarks) || /VAGUE/.test(remarks) || !NEEDS_NO_PERIOD.test(signsIn(kept)));
    const introduces = clauses.some(clause => /\b(aqui e|sou [oa]|meu nome|this is)\b/.test(clause.words.join(' ')));
    const mayHoldTheOwner =
        !isFirstPerson(words) && ((/PERSON/.test(remarks) && !introduces) || SOMEONE_DID.test(words.join(' ')));
    return mayHoldThePeriod || mayHoldTheOwner ? clauses : kept;
}
