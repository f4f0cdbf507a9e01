import type {ReactElement} from 'react';
import type {StorePurchase} from '../../../../domain/entities';
import {formatDate, formatMoney, formatNumber, formatPrice} from '../../../../domain/format';
import {itemTotal, totalSpent} from '../../../../domain/purchases';
import {EmptyState} from '../../components/EmptyState';
import {Headline} from '../../components/Headline';
import {MonthScreen} from '../../components/MonthScreen';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {expenseText as text} from '../../locales/expenses';
import {homeText} from '../../locales/home';
import type {ScreenProps} from '../../utils/navigation';

function Purchase({purchase}: {purchase: StorePurchase}): ReactElement {
    return (
        <>
            <SectionHeader title={text.purchase(purchase.number, formatDate(purchase.date))} />
            {purchase.items.map((item, index) => (
                <Row
                    key={index}
                    title={item.name}
                    value={formatMoney(itemTotal(item))}
                    detail={`${formatNumber(item.qty, 0, 4)} ${item.unit} × ${formatPrice(item.unitPrice)}`}
                />
            ))}
            <Row strong title={text.purchaseTotal} value={formatMoney(purchase.total)} />
        </>
    );
}

export default function ExpensesMonth({componentId}: ScreenProps): ReactElement {
    return (
        <MonthScreen title={homeText.expenses} backFrom={componentId}>
            {({purchases}) =>
                purchases.length === 0 ? (
                    <EmptyState icon="shopping-cart" title={text.empty} advice={text.emptyAdvice} />
                ) : (
                    <>
                        <Headline label={text.total} value={formatMoney(totalSpent(purchases))} />
                        {[...purchases].reverse().map(purchase => (
                            <Purchase key={purchase.id} purchase={purchase} />
                        ))}
                    </>
                )
            }
        </MonthScreen>
    );
}

ExpensesMonth.route = 'Expenses/Month';
