import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {homeText} from '../../locales/home';
import type {ScreenProps} from '../../utils/navigation';

export default function IssuanceStatus({componentId}: ScreenProps & {month: string; invoiceId: string}): ReactElement {
    return <Screen title={homeText.issue} backFrom={componentId} />;
}

IssuanceStatus.route = 'Issuance/Status';
