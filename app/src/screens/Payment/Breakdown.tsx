import type {ReactElement} from 'react';
import type {PaymentStatement, StatementLine} from '../../../../domain/entities';
import {formatLiters, formatMoney, formatPrice} from '../../../../domain/format';
import {splitLines} from '../../../../domain/statement';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {paymentText as text} from '../../locales/payment';

interface Props {
    figures: Pick<PaymentStatement, 'liters' | 'pricePerLiter' | 'gross' | 'discounts' | 'net'>;
    netLabel: string;
    priceNote?: string;
}

function lineRow({label, amount}: StatementLine, index: number): ReactElement {
    return <Row key={index} title={label} value={(amount < 0 ? '+' : '') + formatMoney(-amount)} />;
}

/** From liters to the net, as on the paper statement. */
export function Breakdown({figures, netLabel, priceNote}: Props): ReactElement {
    const {bonuses, deductions} = splitLines(figures.discounts);
    return (
        <>
            <SectionHeader title={text.milk} />
            <Row title={text.liters} value={formatLiters(figures.liters)} />
            <Row title={text.price} value={formatPrice(figures.pricePerLiter)} detail={priceNote} />
            <Row title={text.gross} value={formatMoney(figures.gross)} />
            {bonuses.length > 0 && <SectionHeader title={text.bonuses} />}
            {bonuses.map(lineRow)}
            <SectionHeader title={text.discounts} />
            {deductions.length > 0 ? deductions.map(lineRow) : <Row title={text.noDiscounts} />}
            <Row strong title={netLabel} value={formatMoney(figures.net)} />
        </>
    );
}
