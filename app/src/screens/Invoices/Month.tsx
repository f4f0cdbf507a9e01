import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {MonthScreen} from '../../components/MonthScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {homeText} from '../../locales/home';
import {invoiceText as text} from '../../locales/invoices';
import {useAppSelector} from '../../store/hooks';
import {selectLatestMonth} from '../../store/records/selectors';
import type {ScreenProps} from '../../utils/navigation';
import {InvoiceRow} from './InvoiceRow';

export default function InvoicesMonth({componentId}: ScreenProps): ReactElement {
    const latest = useAppSelector(state => selectLatestMonth(state, records => records.invoices.length > 0));
    return (
        <MonthScreen title={homeText.invoices} backFrom={componentId} opening={latest}>
            {({invoices}) =>
                invoices.length === 0 ? (
                    <EmptyState icon="file-text" title={text.empty} advice={text.emptyAdvice} />
                ) : (
                    <>
                        <SectionHeader title={text.hint} />
                        {[...invoices].reverse().map(invoice => (
                            <InvoiceRow key={invoice.id} componentId={componentId} invoice={invoice} />
                        ))}
                    </>
                )
            }
        </MonthScreen>
    );
}

InvoicesMonth.route = 'Invoices/Month';
