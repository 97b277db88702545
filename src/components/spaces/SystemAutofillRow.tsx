import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectUsesSystemAutofill, setSystemAutofill } from '../../store/pages/systemAutofill';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';

interface SystemAutofillRowProps {
    spaceId: string;
}

/** A Space's choice of the system's password manager. It is absent where the system gives no choice. */
export function SystemAutofillRow({ spaceId }: SystemAutofillRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const canToggle = useAppSelector(state => state.launch.canToggleSystemAutofill);
    const isEnabled = useAppSelector(state => selectUsesSystemAutofill(state, spaceId));
    if (!canToggle) {
        return null;
    }
    return (
        <RowGroup footnote="It sees the forms you fill in here, and offers the same accounts in every Space that uses it. Private tabs never use it.">
            <SwitchRow
                title="Use this device's password manager"
                icon={Smartphone}
                value={isEnabled}
                onValueChange={value => dispatch(setSystemAutofill(spaceId, value))}
            />
        </RowGroup>
    );
}
