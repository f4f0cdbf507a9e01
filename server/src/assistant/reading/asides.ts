import {HAS_A_VERB, isFirstPerson, type Clause} from './clauses';
import {SUBJECT} from './signs';

const ASKS =
    /^(e |and )?(quant[oa]s?|qual|quais|que (dia|temperatura)|(ve|veja|olha|confere) (ai|pra mim|se)|how|what|me (diz|diga|fala|passa|mostra)|(queria|quero|preciso) (saber|ver|ter)|tell me)\b/;
/** A clause that starts like this narrows the question: "só da vaca malhada", "during the drought". */
const NARROWS =
    /^((e|mas|and|but|la) )?(de|d[oa]s?|em|n[oa]s?|n?aquel[ea]|com|sem|so|somente|apenas|por|pel[oa]|desde|ate|durante|antes|depois|quando|enquanto|menos|contando|in|on|at|for|of|from|with|without|only|just|not|during|before|after|when|while|since|until)\b/;
/** So does one that says what was meant: "falo da Mimosa". */
const RESTATES = /\b((falo|falando|digo|(quero|queria) [oa]s?|saber) d[eoa]s?|me refiro|i mean)\b/;
const SPEAKS_OF_SELF = /\b(eu|a gente|nois|i|we)\b/;
const INTRODUCES = /\b(aqui e|sou [oa]|meu nome|this is)\b/;
const SOMEONE_DID = /\b(entregou|tirou|produziu|mandou|vendeu|recebeu|ganhou|gastou|comprou|vai receber|they)\b/;

const OFF_THE_SUBJECT = /\?|\b(PERSON|NOTKEPT|ELSEWHERE|VAGUE|NOT|WHY|FUTURE|TOMORROW|PAY|WARM|COLD)\b/;
const QUALIFIER = /\b(MORNING|AFTERNOON|AVERAGE|PERDAY|GROSS|NET|STORE)\b/;
const NAME = /#(?!\?)/;
const TOPIC = new RegExp(`${SUBJECT.source}|${NAME.source}`);
const NEEDS_NO_NAME = /#(?!\?)|\b(DELIVER|MILK|AVERAGE|TEMPERATURE|GROSS|NET|FUTURE|ESTIMATE|INCOME)\b/;
const TAKES_A_NAME = /SPEND|BUY|DISCOUNT|BONUS|PRICE|PERLITER|INVOICE|PAY\b/;
const AT_THE_COOPERATIVE = /#(?!\?)|MILK|LITERS|STORE|COOPERATIVE|STATEMENT|GROSS|NET/;
const TIME =
    /\b(TODAY|YESTERDAY|TOMORROW|DAYS?|WEEKS?|WEEKEND|FORTNIGHT|MONTHS?|QUARTER|SEMESTER|YEARS?|LAST|[DMW]\d+|\d+)\b/;
const SHAPES_A_TIME = /^(THIS|THE|PAST2?|AGO|NEXT|SINCE|UNTIL|TO|START|END|HALF|O\d+|MORNING|AFTERNOON|VAGUE)$/;
const NEEDS_NO_PERIOD = /\b(FUTURE|NEXT|NOW|SOFAR|ESTIMATE|PRICE|PERLITER|TAXRETURN)\b/;

const textOf = (...clauses: Clause[]): string => clauses.flatMap(clause => clause.words).join(' ');
const signsIn = (clauses: Clause[]): string => clauses.map(clause => clause.signs).join(' ');

/** An unknown word where its subject would stand may be the name of a person, a cow or another dairy. */
function isAboutSomethingUnknown({words, signs}: Clause): boolean {
    const subject = words.find(word => !/^(e|mas|la|pr[ao]|para|[oa]s?|meu|minha|and|the|my)$/.test(word));
    return signs.split(' ').includes(`?${subject}`);
}

/** Clauses that could not be a limit on the question, or the thing that it asks about. */
function remarksAmong(clauses: Clause[]): Clause[] {
    const asked = signsIn(clauses.filter(clause => ASKS.test(textOf(clause))));
    // A word or two before the question is a greeting, unless it could be what was bought or charged.
    const mayBeNamed =
        /SPEND|BUY|DISCOUNT|PRICE|PAY\b/.test(signsIn(clauses)) ||
        !isFirstPerson(clauses.flatMap(clause => clause.words));
    return clauses.filter((clause, index) => {
        const {words, signs} = clause;
        const text = textOf(clause);
        const tells = HAS_A_VERB.test(text) && TOPIC.test(asked);
        const isNamed = isAboutSomethingUnknown(clause) && !signs.startsWith(`?${words[0]}`);
        return (
            (tells || words.length >= 3 || (index === 0 && !mayBeNamed && !/VAGUE/.test(signs))) &&
            (tells || OFF_THE_SUBJECT.test(signs)) &&
            (HAS_A_VERB.test(text) || !(QUALIFIER.test(signs) || isNamed)) &&
            !ASKS.test(text) &&
            !NARROWS.test(text) &&
            !RESTATES.test(text) &&
            !/\b(IF|EXCEPT)\b/.test(signs) &&
            (!NAME.test(signs) || (tells && (NEEDS_NO_NAME.test(asked) || !TAKES_A_NAME.test(asked + signs))))
        );
    });
}

/** "O vizinho entregou muito" and "a Mimosa tá boa" may say whose figures are wanted. "A mulher quer saber" does not. */
function mayNameTheOwner(remark: Clause, asked: string): boolean {
    const [text, {signs}] = [textOf(remark), remark];
    const onlyMentions = HAS_A_VERB.test(text) && (SPEAKS_OF_SELF.test(text) || !SUBJECT.test(signs));
    // Whoever did the milking, the milk is the farm's.
    return (
        !/\bquem (tirou|ordenhou)\b/.test(text) &&
        ((/PERSON/.test(signs) && !onlyMentions && !INTRODUCES.test(text)) ||
            (/PERSON|\?/.test(signs) && SOMEONE_DID.test(text)) ||
            (/(DELIVER|SELL) (TO )?\?/.test(signs) && /\b(pr[ao]|para|to)\b/.test(text)) ||
            ((/NOTKEPT|ELSEWHERE/.test(signs) || isAboutSomethingUnknown(remark)) &&
                !/\bd?as vacas?\b/.test(text) &&
                !/#|MILK|TANK|PICKUP|DELIVER|PAYMENT|DISCOUNT|INVOICE|BUY/.test(asked)))
    );
}

export interface Trimmed {
    kept: Clause[];
    /** The signs of a period or a subject that only the remarks give. */
    carried: string[];
    /** What is kept asks about a subject of its own, so the remarks can add nothing beyond what is carried. */
    standsAlone: boolean;
}

/**
 * Leaves out remarks made around the question, as in "the truck broke down, how much did I deliver yesterday?".
 * Undefined when they may say whose figures are meant.
 */
export function withoutAsides(clauses: Clause[]): Trimmed | undefined {
    const remarks = remarksAmong(clauses);
    const kept = clauses.filter(clause => !remarks.includes(clause));
    const isOwn = isFirstPerson(kept.flatMap(clause => clause.words));
    if (kept.length === 0) {
        return undefined;
    }
    if (
        !isOwn &&
        (remarks.some(remark => mayNameTheOwner(remark, signsIn(kept))) || SOMEONE_DID.test(textOf(...kept)))
    ) {
        return undefined;
    }
    const [signs, aside] = [signsIn(kept), signsIn(remarks)];
    const [hasTime, hasSubject] = [TIME.test(signs), TOPIC.test(signs)];
    const datesIt = !hasTime && (TIME.test(aside) || /VAGUE/.test(aside));
    // A question that needs a period must find it in the remarks, and one that needs none must not.
    if (!hasTime && datesIt === NEEDS_NO_PERIOD.test(signs)) {
        return undefined;
    }
    // "Fui no dentista ontem, quanto eu paguei?" asks about what the remark tells.
    if (datesIt && /SPEND|PAY/.test(signs) && /\?|NOTKEPT/.test(aside) && !AT_THE_COOPERATIVE.test(signsIn(clauses))) {
        return undefined;
    }
    // A remark that completes the question is part of it, so whatever else it says about the figure counts too.
    const stillCounts = hasSubject ? /VAGUE|FUTURE|TOMORROW/ : /VAGUE|FUTURE|TOMORROW|WARM|COLD/;
    const isMissing = (sign: string): boolean =>
        (datesIt || !hasSubject) &&
        (stillCounts.test(sign) || !OFF_THE_SUBJECT.test(sign)) &&
        (datesIt || !(TIME.test(sign) || SHAPES_A_TIME.test(sign))) &&
        !(hasSubject && (TOPIC.test(sign) || sign === 'SELL'));
    const asks = kept.some(clause => ASKS.test(textOf(clause)) && SUBJECT.test(clause.signs));
    const standsAlone = asks && (datesIt || (hasTime && !TIME.test(aside) && !QUALIFIER.test(aside)));
    return {kept, carried: aside.split(' ').filter(isMissing), standsAlone};
}

/** Unknown words that open a dated question about "my" figures are a greeting. After "a" or "da" they are a name. */
export function withoutGreeting({words, signs}: Clause): string {
    return signs.startsWith(`?${words[0]} `) && isFirstPerson(words) && TIME.test(signs) && !TAKES_A_NAME.test(signs)
        ? signs.replace(/^(\?\S+ )+(?=HOW|WHICH|MILK|LITERS|PAYMENT|TEMPERATURE)/, '')
        : signs;
}
