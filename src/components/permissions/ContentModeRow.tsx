import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import {
    chooseContentMode,
    selectChosenContentMode,
    selectDefaultContentMode,
} from '../../store/permissions/contentModes';
import type { BrowsingScope } from '../../types/pages';
import type { ContentMode } from '../../types/webEngine';
import { LABEL_BY_CONTENT_MODE } from '../../utils/permissionLabels';
import { extractSite } from '../../utils/url/urlHost';
import { ChoiceRow, type Choice } from '../ChoiceRow';

const CHOICES: Choice<ContentMode | undefined>[] = [
    {
        value: undefined,
        label: 'Automatic',
        description: 'Desktop on a tablet. Mobile on a phone or in a narrow window.',
    },
    { value: 'mobile', label: LABEL_BY_CONTENT_MODE.mobile },
    { value: 'desktop', label: LABEL_BY_CONTENT_MODE.desktop },
];

interface ContentModeRowProps {
    scope: BrowsingScope;
    origin: string;
}

/** Chooses between the mobile and the desktop version of the site of `origin`. */
export function ContentModeRow({ scope, origin }: ContentModeRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const mode = useAppSelector(state => selectChosenContentMode(state, scope, origin));
    const defaultMode = useAppSelector(selectDefaultContentMode);
    return (
        <ChoiceRow
            title="Site version"
            icon={Monitor}
            choices={CHOICES}
            value={mode}
            note={mode ? `For all of ${extractSite(origin)}` : `${LABEL_BY_CONTENT_MODE[defaultMode]} in this window`}
            onValueChange={newMode => dispatch(chooseContentMode(scope, origin, newMode))}
        />
    );
}
