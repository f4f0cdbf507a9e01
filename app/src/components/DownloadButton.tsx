import type {ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {documentText} from '../locales/documents';
import {documentRequested, type DocumentRef} from '../store/documents/slice';
import {Block} from './Block';
import {Button} from './Button';
import {DownloadStatus} from './DownloadStatus';

export function DownloadButton({document}: {document: DocumentRef}): ReactElement {
    const dispatch = useDispatch();
    return (
        <>
            <Block>
                <Button
                    kind="secondary"
                    icon="download"
                    label={documentText.downloadPdf}
                    onPress={() => dispatch(documentRequested(document))}
                />
            </Block>
            <DownloadStatus document={document} />
        </>
    );
}
