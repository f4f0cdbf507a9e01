import Big from 'big.js';
import type {IsoDate, Month} from './entities';

/** Brazilian notation without Intl, whose data varies from phone to phone. */
export function formatNumber(value: number, minDecimals = 0, maxDecimals = 3): string {
    const fixed = new Big(value).abs().toFixed(maxDecimals, Big.roundHalfUp);
    const [whole = '', fraction = ''] = fixed.split('.');
    const decimals = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
    const sign = value < 0 && Number(fixed) !== 0 ? '-' : '';
    return sign + whole.replace(/\B(?=(\d{3})+$)/g, '.') + (decimals && `,${decimals}`);
}

export function formatMoney(value: number): string {
    return formatNumber(value, 2, 2).replace(/^(-?)/, (_, sign: string) => `${sign}R$ `);
}

export function formatPrice(value: number): string {
    return `R$ ${formatNumber(value, 2, 4)}`;
}

export function formatLiters(value: number): string {
    return `${formatNumber(value)} L`;
}

export function formatTemperature(value: number): string {
    return `${formatNumber(value, 1, 2)} °C`;
}

/** `31/12/2026` for a date, `12/2026` for a month. */
export function formatDate(value: IsoDate | Month): string {
    return value.split('-').reverse().join('/');
}
