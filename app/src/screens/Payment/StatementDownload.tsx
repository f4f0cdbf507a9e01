import type {ReactElement} from 'react';
import type {PaymentStatement} from '../../../../domain/entities';
import {Block} from '../../components/Block';
import {DownloadButton} from '../../components/DownloadButton';
import {Text} from '../../components/Text';
import {paymentText} from '../../locales/payment';
import {colors} from '../../styles/theme';

export function StatementDownload({statement}: {statement: PaymentStatement | null}): ReactElement {
    return statement?.pdfPath ? (
        <DownloadButton document={{path: statement.pdfPath, name: `demonstrativo-${statement.month}.pdf`}} />
    ) : (
        <Block>
            <Text color={colors.muted}>{paymentText.noPdf}</Text>
        </Block>
    );
}
