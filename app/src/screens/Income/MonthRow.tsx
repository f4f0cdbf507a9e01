import type {ReactElement} from 'react';
import type {IncomeMonth} from '../../../../domain/entities';
import {formatDate, formatMoney} from '../../../../domain/format';
import {DownloadRow} from '../../components/DownloadRow';
import {Indented} from '../../components/Indented';
import {Row} from '../../components/Row';
import {capitalized, monthName} from '../../locales/dates';
import {incomeText as text} from '../../locales/income';
import {invoiceText} from '../../locales/invoices';
import {invoiceDocument} from '../../utils/documents';

export function MonthRow({income}: {income: IncomeMonth}): ReactElement {
    const sources = income.statements.map(({month, paymentDate}) =>
        paymentDate ? text.paid(formatDate(month), formatDate(paymentDate)) : text.undated(formatDate(month)),
    );
    return (
        <>
            <Row
                strong={sources.length > 0}
                title={capitalized(monthName(income.month))}
                value={sources.length > 0 ? formatMoney(income.value) : undefined}
                detail={sources.join('\n') || text.nothing}
            />
            <Indented>
                {income.invoices.map(
                    ({id, number, docPath}) =>
                        docPath !== null && (
                            <DownloadRow
                                key={id}
                                title={invoiceText.number(number)}
                                document={invoiceDocument(number, docPath)}
                            />
                        ),
                )}
            </Indented>
        </>
    );
}
