import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {homeText} from '../../locales/home';
import type {ScreenProps} from '../../utils/navigation';

export default function PrivacySummary({componentId}: ScreenProps): ReactElement {
    return <Screen title={homeText.privacy} backFrom={componentId} />;
}

PrivacySummary.route = 'Privacy/Summary';
