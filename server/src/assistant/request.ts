import type {AssistantReply} from '../../../domain/assistant';
import type {Invoice, Shift} from '../../../domain/entities';
import type {Period} from './period';

export type Language = AssistantReply['language'];

export type Subject =
    | 'liters'
    | 'pickups'
    | 'missedDays'
    | 'temperature'
    | 'warmDays'
    | 'price'
    | 'gross'
    | 'net'
    | 'discounts'
    | 'bonuses'
    | 'paymentDate'
    | 'statement'
    | 'overview'
    | 'purchases'
    | 'invoices'
    | 'income';

export type Statistic = 'average' | 'highest' | 'lowest';

/** A store item or a statement line as it was asked for: the words that its name must hold. */
export type Name = string[];

/** One thing that was asked, with everything that narrows it. */
export interface Request {
    subject: Subject;
    /** Empty only when the question names no period. */
    periods: Period[];
    /** "The last three pickups", "the first purchase". */
    pick?: {from: 'start' | 'end'; count: number};
    outlook?: 'future' | 'soFar' | 'ever';
    compare?: boolean;
    statistic?: Statistic;
    per?: 'pickup' | 'shift' | 'day' | 'month' | 'item';
    shift?: Shift;
    threshold?: {side: 'above' | 'below'; value: number};
    names?: Name[];
    storeOnly?: boolean;
    invoice?: Partial<Pick<Invoice, 'number' | 'status' | 'kind' | 'direction'>>;
}

/** Why a question gets no figure, whatever the records hold. */
export type Declined = 'unread' | 'otherPeople' | 'notKept' | 'hypothetical' | 'smallTalk';
