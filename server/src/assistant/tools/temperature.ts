import {divide, sum} from '../../../../domain/amounts';
import type {Pickup} from '../../../../domain/entities';
import {formatTemperature} from '../../../../domain/format';
import {isWarm, MAX_TANK_TEMPERATURE} from '../../../../domain/production';
import type {Period} from '../period';
import {counted, pickupsIn} from './production';
import {extremes, passes, type Inquiry, type Tool} from './tool';

type Reading = Pickup & {tempC: number};

function readingsIn(period: Period, inquiry: Inquiry): Reading[] {
    return pickupsIn(period, inquiry).filter((pickup): pickup is Reading => pickup.tempC !== null);
}

function ofOneDay(readings: Reading[], {say, shift}: Inquiry): string {
    const each = readings.map(reading =>
        [
            formatTemperature(reading.tempC),
            !shift && say.shift[reading.shift],
            isWarm(reading) && `(${say.overTheLimit})`,
        ]
            .filter(Boolean)
            .join(' '),
    );
    return say.tankWasAt(say.list(each));
}

export const temperature: Tool = (period, inquiry) => {
    const {say, statistic} = inquiry;
    const readings = readingsIn(period, inquiry);
    if (readings.length === 0) {
        return undefined;
    }
    const figure = (value: number) => ({value, format: formatTemperature, adds: false});
    const [highest, lowest] = [false, true].map(low => extremes(readings, reading => reading.tempC, low)) as [
        Reading[],
        Reading[],
    ];
    if (statistic === 'highest' || statistic === 'lowest') {
        const best = {highest, lowest}[statistic];
        const dates = say.dates(best.map(reading => reading.date));
        return {
            text: say.extremeTemperature(statistic, formatTemperature(best[0]!.tempC), dates),
            figure: figure(best[0]!.tempC),
        };
    }
    if (period.first === period.last && !statistic) {
        return {text: ofOneDay(readings, inquiry)};
    }
    const average = divide(sum(readings.map(reading => reading.tempC)), readings.length, 1);
    const [mean, low, high] = [average, lowest[0]!.tempC, highest[0]!.tempC].map(formatTemperature);
    return {text: say.temperatureRange(mean!, low!, high!), figure: figure(average)};
};

export const warmDays: Tool = (period, inquiry) => {
    const {say, threshold = {side: 'above', value: MAX_TANK_TEMPERATURE}} = inquiry;
    const readings = readingsIn(period, inquiry);
    if (readings.length === 0) {
        return undefined;
    }
    const beyond = readings.filter(reading => passes(threshold, reading.tempC));
    const days = new Set(beyond.map(reading => reading.date)).size;
    const details = beyond.map(
        ({tempC, date, shift}) => `${formatTemperature(tempC)} ${say.on(date)} ${say.shift[shift]}`,
    );
    const summary = say.tankBeyond(beyond.length, days, threshold.side, formatTemperature(threshold.value));
    return counted(period.first === period.last ? ofOneDay(readings, inquiry) : summary + say.details(details), days);
};
