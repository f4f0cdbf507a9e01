import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {homeText} from '../../locales/home';
import type {ScreenProps} from '../../utils/navigation';

export default function IssuanceOverview({componentId}: ScreenProps): ReactElement {
    return <Screen title={homeText.issue} backFrom={componentId} />;
}

IssuanceOverview.route = 'Issuance/Overview';
