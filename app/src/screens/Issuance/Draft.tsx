import {useState, type ReactElement} from 'react';
import {blankDraft} from '../../factories/unsent';
import {useAppSelector} from '../../store/hooks';
import {goBack, type ScreenProps} from '../../utils/navigation';
import {Editor} from './Editor';
import {Review} from './Review';
import IssuanceStatus from './Status';

/** Writing, review and status are steps of one screen, so that going back never finds a draft that has been sent. */
export default function IssuanceDraft({componentId, draftId}: ScreenProps & {draftId: string}): ReactElement {
    const draft = useAppSelector(state => state.issuance.drafts[draftId]) ?? blankDraft(draftId);
    const sent = useAppSelector(state => state.issuance.sent[draftId]);
    const frozen = draft.sendId !== null;
    const [reviewing, setReviewing] = useState(frozen);

    if (sent) {
        return <IssuanceStatus componentId={componentId} {...sent} />;
    }
    return reviewing || frozen ? (
        <Review draft={draft} onBack={() => (frozen ? goBack(componentId) : setReviewing(false))} />
    ) : (
        <Editor componentId={componentId} draft={draft} onReview={() => setReviewing(true)} />
    );
}

IssuanceDraft.route = 'Issuance/Draft';
