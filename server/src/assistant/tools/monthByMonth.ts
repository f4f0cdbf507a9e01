import {divide, sum} from '../../../../domain/amounts';
import {monthOf} from '../../../../domain/calendar';
import {isWholeMonths, monthPeriod} from '../period';
import {extremes, type Tool} from './tool';

/** Lists, ranks or averages any tool's months. A month that is still running would always rank lowest, so it is left out. */
export function monthByMonth(tool: Tool): Tool {
    return (period, inquiry) => {
        const {books, say, statistic, subject} = inquiry;
        const months = (isWholeMonths(period) ? books.monthsIn(period) : []).flatMap(({month}) => {
            const finding = tool(monthPeriod(month), {...inquiry, statistic: undefined, per: undefined});
            const isRunning = finding?.provisional || (statistic && month === monthOf(books.today));
            return finding?.figure && !isRunning ? {name: say.month(month), ...finding.figure} : [];
        });
        if (!months[0]) {
            return undefined;
        }
        const {format, adds} = months[0];
        const topic = say.topic(subject, inquiry);
        const total = sum(months.map(month => month.value));
        if (statistic === 'average') {
            const value = divide(total, months.length, subject === 'price' ? 4 : 2);
            return {
                text: say.monthlyAverage(topic, format(value), months.length),
                figure: {value, format, adds: false},
            };
        }
        if (statistic) {
            const best = extremes(months, month => month.value, statistic === 'lowest');
            return {
                text: say.extremeMonth(
                    statistic,
                    topic,
                    say.list(best.map(month => month.name)),
                    format(best[0]!.value),
                ),
            };
        }
        const details = say.details(months.map(({name, value}) => `${format(value)} ${say.inMonth(name)}`));
        return {text: (adds ? say.addedUp(topic, format(total)) : topic) + details};
    };
}
