import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { countNewItems, type PartPlan } from '../../store/browserImport/importPlan';
import { selectLockStatus } from '../../store/logins/loginSelectors';
import type { LockStatus } from '../../store/logins/loginsSlice';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { describeNewItems, describeOmissions, PART_LABELS } from './partLabels';

const PENDING_TEXT_BY_LOCK_STATUS: Partial<Record<LockStatus, string>> = {
    authenticated: "Check the file's columns to import them",
    passcodeNotSet: 'Set a passcode on this device to import them',
};

interface PartRowProps {
    part: PartPlan;
    title: string;
    isDisabled: boolean;
    onToggle: () => void;
    onOpen: () => unknown;
}

/** One part of an export with its counts, to select or to look into. */
export function PartRow({ part, title, isDisabled, onToggle, onOpen }: PartRowProps): ReactNode {
    const lockStatus = useAppSelector(state => selectLockStatus(state, part.destination.spaceId));
    const rowProps = { title, icon: PART_LABELS[part.kind].icon, isDisabled };
    if (part.kind === 'logins' && !part.preview) {
        const description = PENDING_TEXT_BY_LOCK_STATUS[lockStatus] ?? 'Unlock to import them';
        return <ItemRow {...rowProps} description={description} kind="link" onPress={onOpen} />;
    }
    const hasDetails = part.kind === 'logins' || (part.kind === 'bookmarks' && part.summary.skippedEntries.length > 0);
    const isSelectable = countNewItems(part) > 0;
    return (
        <ItemRow
            {...rowProps}
            description={[describeNewItems(part), describeOmissions(part)].filter(Boolean).join('\n')}
            kind={isSelectable ? 'checkbox' : 'action'}
            isChecked={part.isSelected}
            isCheckMarkLeading
            onPress={isSelectable ? onToggle : undefined}
            trailing={
                hasDetails && (
                    <IconAction
                        icon={ChevronRight}
                        label={`Review ${title}`}
                        size={18}
                        tone="secondaryText"
                        isDisabled={isDisabled}
                        onPress={onOpen}
                    />
                )
            }
        />
    );
}
