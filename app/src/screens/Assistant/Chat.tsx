import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {homeText} from '../../locales/home';
import type {ScreenProps} from '../../utils/navigation';

export default function AssistantChat({componentId}: ScreenProps): ReactElement {
    return <Screen title={homeText.assistant} backFrom={componentId} />;
}

AssistantChat.route = 'Assistant/Chat';
