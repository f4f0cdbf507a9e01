import type {ComponentProps, ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {documentRequested, type DocumentRef} from '../store/documents/slice';
import {DownloadStatus} from './DownloadStatus';
import {Row} from './Row';

export function DownloadRow({document, ...row}: ComponentProps<typeof Row> & {document: DocumentRef}): ReactElement {
    const dispatch = useDispatch();
    return (
        <>
            <Row {...row} actionIcon="download" onPress={() => dispatch(documentRequested(document))} />
            <DownloadStatus document={document} />
        </>
    );
}
