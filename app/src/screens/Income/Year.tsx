import {useState, type ReactElement} from 'react';
import {addMonths, yearOf} from '../../../../domain/calendar';
import {formatMoney} from '../../../../domain/format';
import {DataScreen} from '../../components/DataScreen';
import {DownloadButton} from '../../components/DownloadButton';
import {Headline} from '../../components/Headline';
import {NoticeBar} from '../../components/NoticeBar';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {YearPicker} from '../../components/YearPicker';
import {homeText} from '../../locales/home';
import {incomeText as text} from '../../locales/income';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentMonth, selectIncome} from '../../store/records/selectors';
import type {RootState} from '../../store/reducer';
import type {ScreenProps} from '../../utils/navigation';
import {MonthRow} from './MonthRow';

/** A year's tax return is due by the end of the next May. */
const FILING_MONTHS = 5;

function selectOpeningYear(state: RootState): number {
    const current = selectCurrentMonth(state);
    const beingFiled = yearOf(addMonths(current, -FILING_MONTHS));
    return selectIncome(state, beingFiled)?.pdfPath === null ? yearOf(current) : beingFiled;
}

export default function IncomeYear({componentId}: ScreenProps): ReactElement {
    const [year, setYear] = useState(useAppSelector(selectOpeningYear));
    const income = useAppSelector(state => selectIncome(state, year));
    return (
        <DataScreen
            title={homeText.income}
            backFrom={componentId}
            partKey={String(year)}
            above={<YearPicker year={year} onChange={setYear} />}>
            {income && (
                <>
                    <Headline label={text.total(year)} value={formatMoney(income.total)} />
                    <Row title={text.gross} value={formatMoney(income.gross)} />
                    <Row title={text.deductions} value={formatMoney(income.deductions)} detail={text.deductionsBasis} />
                    {income.pdfPath ? (
                        <DownloadButton document={{path: income.pdfPath, name: `informe-de-rendimentos-${year}.pdf`}} />
                    ) : (
                        <NoticeBar tone="info" message={text.empty} />
                    )}
                    <SectionHeader title={text.months} />
                    {income.months.map(row => (
                        <MonthRow key={row.month} income={row} />
                    ))}
                </>
            )}
        </DataScreen>
    );
}

IncomeYear.route = 'Income/Year';
