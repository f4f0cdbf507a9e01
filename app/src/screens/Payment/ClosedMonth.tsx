import type {ReactElement} from 'react';
import type {MonthRecords, PaymentStatement} from '../../../../domain/entities';
import {formatDate, formatLiters, formatMoney} from '../../../../domain/format';
import {differingLiters} from '../../../../domain/statement';
import {Headline} from '../../components/Headline';
import {NoticeBar} from '../../components/NoticeBar';
import {Tag} from '../../components/Tag';
import {paymentText as text} from '../../locales/payment';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/records/selectors';
import {Breakdown} from './Breakdown';
import {StatementDownload} from './StatementDownload';

interface Props {
    records: MonthRecords;
    statement: PaymentStatement;
}

export function ClosedMonth({records, statement}: Props): ReactElement {
    const today = useAppSelector(selectToday);
    const {net, liters, paymentDate} = statement;
    const delivered = differingLiters(records);
    const payment = paymentDate ? (paymentDate > today ? text.dueOn : text.paidOn)(formatDate(paymentDate)) : undefined;
    return (
        <>
            <Headline label={text.net} value={formatMoney(net)} note={payment}>
                <Tag tone="success" label={text.closed} />
            </Headline>
            {net < 0 && <NoticeBar tone="warning" message={text.negative} />}
            {delivered !== null && (
                <NoticeBar
                    tone="info"
                    message={
                        records.pickups.length > 0
                            ? text.litersDiffer(formatLiters(delivered), formatLiters(liters))
                            : text.noDeliveries
                    }
                />
            )}
            <StatementDownload statement={statement} />
            <Breakdown figures={statement} netLabel={text.net} />
        </>
    );
}
