import type { ReactNode } from 'react';
import type { OmittedRow } from '../../types/loginImport';
import { formatCount } from '../../utils/formatCount';
import { RowGroup } from '../RowGroup';
import { OmittedRowItem } from './OmittedRowItem';

const MAX_NAMED_ROW_COUNT = 5;

interface UnsavedRowGroupProps {
    rows: OmittedRow[];
}

/** Names the first rows whose secrets only the imported file has. Renders nothing if there are none. */
export function UnsavedRowGroup({ rows }: UnsavedRowGroupProps): ReactNode {
    const unnamedRowCount = rows.length - MAX_NAMED_ROW_COUNT;
    return (
        rows.length > 0 && (
            <RowGroup
                title="Only in the file"
                footnote={
                    unnamedRowCount > 0 ? `The list of passwords has ${formatCount(unnamedRowCount, 'more row')}.` : ''
                }>
                {rows.slice(0, MAX_NAMED_ROW_COUNT).map(row => (
                    <OmittedRowItem key={row.rowNumber} row={row} />
                ))}
            </RowGroup>
        )
    );
}
