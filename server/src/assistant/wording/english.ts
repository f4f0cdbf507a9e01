import {formatDate, formatMoney} from '../../../../domain/format';
import type {Subject} from '../request';
import {grammarOf, plural} from './grammar';
import type {Wording} from './portuguese';

const EXAMPLES =
    '“How many liters yesterday?”, “How much will I be paid this month?” or “What did I spend at the store last month?”';

const TOPICS: Record<Subject, string> = {
    liters: 'production',
    pickups: 'pickups',
    missedDays: 'days without a pickup',
    temperature: 'temperature',
    warmDays: 'days with a warm tank',
    price: 'price per liter',
    gross: 'gross value',
    net: 'net value',
    discounts: 'discounts',
    bonuses: 'bonuses',
    paymentDate: 'a payment date',
    statement: 'a statement',
    overview: 'production and payment',
    purchases: 'purchases',
    invoices: 'invoices',
    income: 'income',
};

const STILL_OPEN = 'The month is not closed yet';
const KIND = {milk: 'milk ', store: 'store ', other: ''};

export const english: Wording = {
    ...grammarOf('en-GB', count => `${count} more`),

    declined: {
        unread: `I did not understand the question. Say what you want to know, and for when. For example: ${EXAMPLES}`,
        otherPeople: "I don't have that record. I only see your own account.",
        notKept: "I don't have that record. I know your pickups, payments, invoices and store purchases.",
        hypothetical:
            "I don't have that record. I make no forecasts or simulations: I only tell what the cooperative recorded.",
        smallTalk: `I did not understand what you want to know. I answer about your milk and your payment. For example: ${EXAMPLES}`,
    },
    noRecord: sought => `I don't have that record. I looked for ${sought}`,
    topic: (subject, {names, storeOnly, invoice = {}}) =>
        (storeOnly ? 'store ' : '') +
        TOPICS[subject] +
        (names ? ' by that name' : '') +
        (Object.values(invoice).some(Boolean) ? ' like the one you asked for' : ''),

    today: 'today',
    yesterday: 'yesterday',
    soFar: 'so far',
    on: date => `on ${formatDate(date)}`,
    at: time => `at ${time}`,
    inMonth: name => `in ${name}`,
    fromTo: (first, last) => `from ${first} to ${last}`,
    shift: {morning: 'in the morning', afternoon: 'in the afternoon'},

    inAll: total => `in all, ${total}`,
    noDifference: 'there is no difference',
    difference: (amount, more, when) => `that is ${amount} ${more ? 'more' : 'less'} ${when}`,
    addedUp: (topic, total) => `the ${topic} came to ${total}`,
    eachOnAverage: amount => `${amount} each on average`,
    monthlyAverage: (topic, average, months) =>
        `the monthly average of ${topic} was ${average}, over ${plural(months, 'finished month')} with a record`,
    extremeMonth: (statistic, topic, months, value) =>
        `the finished month that was ${statistic} in ${topic} was ${months}: ${value}`,

    liters: value => plural(value, 'liter'),
    delivered: liters => `you delivered ${liters}`,
    statementDiffers: liters => `The statement says ${liters}, and it is what counts for the payment`,
    statedOnly: liters => `the statement says ${liters}`,
    dailyAverage: (average, total, days) =>
        `the average was ${average} per day with a pickup: ${total} in ${plural(days, 'day')}`,
    pickupAverage: (average, total, pickups) =>
        `the average was ${average} per pickup: ${total} in ${plural(pickups, 'pickup')}`,
    extremeDay: (statistic, dates, liters) => `the ${statistic} production in a day was ${liters}, on ${dates}`,
    extremePickup: (statistic, dates, liters) => `the ${statistic} pickup was ${liters}, on ${dates}`,
    daysBeyond: (days, side, liters) => `you had ${plural(days, 'day')} ${side} ${liters}`,
    pickups: (pickups, days, liters) =>
        `you had ${plural(pickups, 'pickup')}${days > 1 ? ` on ${days} days` : ''}, with ${liters} in all`,
    missedDays: days =>
        days > 0 ? `you had ${plural(days, 'day')} with no pickup recorded` : 'no day went without a pickup',

    overTheLimit: 'over the limit',
    tankWasAt: readings => `the tank was at ${readings}`,
    extremeTemperature: (statistic, degrees, dates) => `the ${statistic} temperature was ${degrees}, on ${dates}`,
    temperatureRange: (average, lowest, highest) =>
        `the average temperature was ${average}, with a low of ${lowest} and a high of ${highest}`,
    tankBeyond: (pickups, days, side, limit) =>
        pickups > 0
            ? `the tank was ${side} ${limit} on ${plural(days, 'day')} (${plural(pickups, 'pickup')})`
            : `the tank was not ${side} ${limit} at any measured pickup`,

    storeLine: 'Store purchases',
    forMonth: (month, text) => `for the milk of ${month}, ${text}`,
    leftOpen: months => `The total leaves out what is not closed yet: ${months}`,
    price: price => `the price was ${price} per liter`,
    lastPrice: (price, month) => `the price is not final yet. The estimate uses that of ${month}: ${price} per liter`,
    gross: amount => `the gross value was ${amount}`,
    estimatedGross: amount => `the estimate of the gross value is ${amount}. ${STILL_OPEN}`,
    net: amount => `the net value was ${amount}`,
    estimatedNet: amount => `the estimate of the net value is ${amount}. ${STILL_OPEN}`,
    wasPaid: date => `it was paid on ${formatDate(date)}`,
    willBePaid: date => `payment is due on ${formatDate(date)}`,
    noDiscounts: 'there are no discounts',
    discounts: (total, some) => (some ? `${total} was deducted for this` : `the discounts come to ${total}`),
    bonuses: (total, some) => (some ? `you earned ${total} for this` : `the bonuses come to ${total}`),
    stillOpen: STILL_OPEN,
    statement: (closed, {liters, price, gross, bonuses, discounts, net}) =>
        `${closed ? 'the statement closed at' : 'the month is not closed yet, and the estimate is'} ${net} net: ` +
        `${liters} at ${price}, a gross of ${gross}${bonuses && `, bonuses of ${bonuses}`} and discounts of ${discounts}`,
    income: (net, gross, deductions) =>
        `you received ${net} net, by the income statement: a gross of ${gross} and deductions of ${deductions}`,

    spent: (total, purchases, named) =>
        `you spent ${total} ${named ? 'on that' : 'at the store'}, in ${plural(purchases, 'purchase')}`,
    item: (name, quantity, prices, total) => `${name}, ${total} (${quantity} at ${prices})`,
    extremeItem: statistic => `the item with the ${statistic} spending was`,
    extremePurchase: (statistic, total, dates) => `the ${statistic} purchase was ${total}, on ${dates}`,

    invoice: ({number, kind, value, direction, issuedAt, status}) =>
        `${KIND[kind]}invoice${number && ` number ${number}`}, for ${formatMoney(value)}, issued ` +
        `${direction === 'issued' ? 'by you ' : ''}on ${formatDate(issuedAt)}, ${status}`,
    oneInvoice: invoice => `there is 1 ${invoice}`,
    invoices: count => `there are ${count} invoices`,
    authorised: (count, total) => `${count} of them authorised, for a total of ${total}`,
    extremeInvoice: statistic => `the authorised one of ${statistic} value was`,
};
