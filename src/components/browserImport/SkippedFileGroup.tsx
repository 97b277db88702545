import type { ReactNode } from 'react';
import type { SkippedFiles } from '../../utils/browserImport/exportFile';
import { formatCount } from '../../utils/formatCount';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

const MAX_NAMED_FILE_COUNT = 12;

/** The files of an archive that are not imported. Renders nothing if there are none. */
export function SkippedFileGroup({ refusals, hasPaymentCards, otherFileNames }: SkippedFiles): ReactNode {
    const fileNames = [...refusals.slice(MAX_NAMED_FILE_COUNT).map(({ fileName }) => fileName), ...otherFileNames];
    const shownNames =
        fileNames.length > MAX_NAMED_FILE_COUNT ? [...fileNames.slice(0, MAX_NAMED_FILE_COUNT), '…'] : fileNames;
    if (refusals.length === 0 && !hasPaymentCards && fileNames.length === 0) {
        return null;
    }
    return (
        <RowGroup title="Not imported">
            {refusals.slice(0, MAX_NAMED_FILE_COUNT).map(({ fileName, message }, index) => (
                <ItemRow key={index} title={fileName} description={message} isDestructive />
            ))}
            {hasPaymentCards && <ItemRow title="Payment cards" description="Atoll never reads them" />}
            {fileNames.length > 0 && (
                <ItemRow title={formatCount(fileNames.length, 'other file')} description={shownNames.join(', ')} />
            )}
        </RowGroup>
    );
}
