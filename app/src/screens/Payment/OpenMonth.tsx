import type {ReactElement} from 'react';
import type {MonthRecords, StatementLine} from '../../../../domain/entities';
import {estimateMonth} from '../../../../domain/estimate';
import {formatLiters, formatMoney} from '../../../../domain/format';
import {litersOf} from '../../../../domain/production';
import {EmptyState} from '../../components/EmptyState';
import {Headline} from '../../components/Headline';
import {Row} from '../../components/Row';
import {Tag} from '../../components/Tag';
import {commonText} from '../../locales/common';
import {monthLabel} from '../../locales/dates';
import {paymentText as text} from '../../locales/payment';
import {useAppSelector} from '../../store/hooks';
import {selectAccount} from '../../store/records/selectors';
import {Breakdown} from './Breakdown';
import {StatementDownload} from './StatementDownload';

export function OpenMonth({records}: {records: MonthRecords}): ReactElement {
    const account = useAppSelector(selectAccount);
    const {statement, pickups, purchases} = records;
    const estimate = estimateMonth(records, account?.closedPrices ?? {});
    const provisional = <Tag tone="warning" icon="clock" label={text.provisional} />;

    if (!statement && pickups.length + purchases.length === 0) {
        return <EmptyState icon="dollar-sign" title={text.empty} advice={text.emptyAdvice} />;
    }
    if (!estimate && !account) {
        return <EmptyState icon="download-cloud" title={commonText.notLoaded} advice={commonText.waitingForSignal} />;
    }
    if (!estimate) {
        return (
            <>
                <EmptyState icon="clock" title={text.noPrice} advice={text.noPriceAdvice} />
                {pickups.length > 0 && (
                    <Row title={text.liters} value={formatLiters(litersOf(pickups))}>
                        {provisional}
                    </Row>
                )}
            </>
        );
    }
    const store: StatementLine[] = estimate.storePurchases
        ? [{label: text.store, amount: estimate.storePurchases, kind: 'store'}]
        : [];
    return (
        <>
            <Headline label={text.estimate} value={formatMoney(estimate.net)} note={text.mayChange}>
                {provisional}
            </Headline>
            <Breakdown
                figures={{...estimate, discounts: [...estimate.discounts, ...store]}}
                netLabel={text.estimate}
                priceNote={text.priceOf(monthLabel(estimate.priceMonth))}
            />
            <StatementDownload statement={statement} />
        </>
    );
}
