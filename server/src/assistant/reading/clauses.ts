import {wordsOf} from './words';

export interface Clause {
    words: string[];
    signs: string;
}

const QUESTION_WORD = 'quant[oa]s?|qual|quais|que temperatura|how|what';
const REASON =
    'porque|because|pois|e que|so i|que (?:eu )?(?:preciso|quero|tenho que)|' +
    '(?:pra|para) (?:eu|mim|poder|levar|mostrar|pagar|arrumar|consertar|tratar|fazer|apresentar|comprar|usar)';
const REQUEST =
    'me (?:diz|diga|fala|passa|mostra)|(?:queria|quero|preciso) (?:saber|ver)|e (?:queria|quero|preciso)|' +
    '(?:ve|veja|olha|confere) (?:ai|se)|and (?:i )?(?:need|want)|tell me|(?:can|could) you';
const PREPOSITION = 'a|(?<!(?:ideia|nocao|base) )de|com|em|por|pra|para';
const ASKED_FOR = 'pediu|pediram|pedindo|(?:asked|asking) for';

/** Dictation has no punctuation, so a clause also starts at a question, a reason, or what somebody asked for. */
const CLAUSE_START = new RegExp(
    `(?<!\\b(?:${PREPOSITION})) (?=(?:${QUESTION_WORD}|${REASON}|${REQUEST}) )|(?<=\\b(?:${ASKED_FOR})) `,
);
/** A clause with a verb tells something. One without may be the question's topic: "o frete, quanto foi?". */
export const HAS_A_VERB =
    /\b(eu|i|im|ta|to|tava|tao|estou|estava|tenho|tem|anda|quer|disse|veio|fui|\w{3,}(ei|ou|iu|aram|ed)|is|was|went|wants?|needs?|said)\b/;
const VERB_OF_A_QUESTION =
    /\b(deu|deram|[cs]aiu|foi|foram|era|e (o|a|que)|fez|fiz|vai|vou|vem|t[ei]ve|receb[io]|produzi|vendi|\w{3,}[aei]mos?|did|do (i|we|you)|does|ha(ve|s)|were|are|will)\b/;
const ASKS_AN_AMOUNT = /^(quant[oa]s?|que temperatura|how m(uch|any))\b/;

const CLIPPED_GREETING = /^\s*((dia|tarde|noite|morning|afternoon|evening)\s*[,!]|(ô|oi|ei) (meu filho|minha filha))/i;
const THING = /#|\b(PICKUP|MILK|TANK|INVOICE|STATEMENT|COOPERATIVE)\b/;
const PRONOUN = /^[dn]?el[ea] (?!receb|ganh|gast|compr|entreg|produz|vend|vai )/;

/** A question with no verb of its own has it in what came before: "a Mimosa deu quantos litros?" is one clause. */
function partsOf(sentence: string): string[] {
    const parts: string[] = [];
    for (const part of sentence.split(CLAUSE_START)) {
        const leans = ASKS_AN_AMOUNT.test(part) && !HAS_A_VERB.test(part) && !VERB_OF_A_QUESTION.test(part);
        parts.push(leans && parts.length > 0 ? `${parts.pop()} ${part}` : part);
    }
    return parts;
}

export function clausesOf(text: string, repair: (word: string) => string): string[][] {
    return text
        .replace(CLIPPED_GREETING, '')
        .split(/(?<!\d|\bn)[,.:]|[,.:](?![\dº°])(?<!\bn\.)|[;!?\n()]| [-–—] /i)
        .flatMap(sentence => partsOf(wordsOf(sentence).map(repair).join(' ')))
        .filter(Boolean)
        .map(clause => clause.split(' '));
}

export function isFirstPerson(words: readonly string[]): boolean {
    return /\b(eu|meus?|minhas?|de mim|comigo|noss[oa]s?|gente|aqui|vou|tenho|tive|fiz|recebi|recebo|produzi|vendi|\w{3,}(ei|[aei]mos)|me (pag|dev|deposit|cobr)\w+|i|my|we|our|(pay|paid|owes?|from) me)\b/.test(
        words.join(' '),
    );
}

/** "Ele" is another person, unless all that came before it is a thing or the truck's driver. */
export function withoutPronounsOfThings(clauses: string[][], signsFor: (words: string[]) => string): string[][] {
    function standsForThing(before: string[]): boolean {
        const signs = signsFor(before);
        const mayNameSomeone = before.some(
            (word, at) => signs.includes(`?${word}`) && /^(d?[oa]|seu|dona)$/.test(before[at - 1] ?? 'o'),
        );
        return THING.test(signs) && !/PERSON|NOTKEPT/.test(signs) && !mayNameSomeone;
    }
    return clauses.map((words, index) =>
        words.filter(
            (word, at) => !PRONOUN.test(`${word} ${words[at + 1]}`) || !standsForThing(clauses.slice(0, index).flat()),
        ),
    );
}
