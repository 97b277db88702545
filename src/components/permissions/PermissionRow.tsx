import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Shield from 'lucide-react-native/icons/shield';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import type { OneTimeAnswer, PermissionKind, PermissionValue } from '../../types/permissions';
import type { BlockingLevel } from '../../types/records';
import { ChoiceRow, type Choice } from '../ChoiceRow';

const STANDARD_CHOICES: Choice<PermissionValue>[] = [
    { value: 'ask', label: 'Ask' },
    { value: 'allow', label: 'Allow' },
    { value: 'deny', label: 'Deny' },
];

const POPUP_CHOICES: Choice<PermissionValue>[] = [
    { value: 'ask', label: 'Ask', description: 'Opens a window when you tap, and asks about the rest.' },
    { value: 'allow', label: 'Allow', description: 'Opens windows without asking.' },
    { value: 'deny', label: 'Deny', description: 'Opens no windows, even when you tap.' },
];

const BLOCKING_CHOICES: Choice<PermissionValue>[] = [
    { value: 'ask', label: 'Use Space setting' },
    { value: 'allow', label: 'Allow ads and trackers' },
    { value: 'deny', label: 'Block', description: 'Blocks ads and trackers, whatever the Space setting is.' },
];

const NOTE_BY_BLOCKING_LEVEL: Record<BlockingLevel, string> = {
    off: 'Off: nothing is blocked',
    standard: 'Standard: ads are blocked',
    strict: 'Strict: ads and trackers are blocked',
};

/** Its value is null, because choosing it again changes nothing. */
const CHOICE_BY_ONE_TIME_ANSWER: Record<OneTimeAnswer, Choice<null>> = {
    allow: { value: null, label: 'Allowed for now', description: 'Until you leave the page.' },
    deny: { value: null, label: 'Denied for now', description: 'Until you reload or close the tab.' },
};

interface RowContent {
    title: string;
    icon: LucideIcon;
    choices: Choice<PermissionValue>[];
    note?: string;
}

const CONTENT_BY_KIND: Record<PermissionKind, RowContent> = {
    camera: { title: 'Camera', icon: Camera, choices: STANDARD_CHOICES },
    mic: { title: 'Microphone', icon: Mic, choices: STANDARD_CHOICES },
    location: { title: 'Location', icon: MapPin, choices: STANDARD_CHOICES },
    protectedMedia: {
        title: 'Protected content',
        icon: Tv,
        choices: STANDARD_CHOICES,
        note: 'Music and video sites need this. It lets them identify your device.',
    },
    notifications: {
        title: 'Notifications',
        icon: Bell,
        choices: STANDARD_CHOICES,
        note: "Sites can't send notifications on this device.",
    },
    popups: { title: 'Pop-ups', icon: AppWindow, choices: POPUP_CHOICES },
    blocking: { title: 'Content blocking', icon: Shield, choices: BLOCKING_CHOICES },
};

interface PermissionRowProps {
    kind: PermissionKind;
    value: PermissionValue;
    /** Shown in place of `value`. */
    oneTimeAnswer?: OneTimeAnswer;
    /** The level in force for the site, which the row of `blocking` shows. */
    blockingLevel: BlockingLevel;
    onValueChange: (value: PermissionValue) => unknown;
}

/** One of a site's settings. */
export function PermissionRow({
    kind,
    value,
    oneTimeAnswer,
    blockingLevel,
    onValueChange,
}: PermissionRowProps): ReactNode {
    const content =
        kind === 'blocking'
            ? { ...CONTENT_BY_KIND.blocking, note: NOTE_BY_BLOCKING_LEVEL[blockingLevel] }
            : CONTENT_BY_KIND[kind];
    if (!oneTimeAnswer) {
        return <ChoiceRow {...content} value={value} onValueChange={onValueChange} />;
    }
    return (
        <ChoiceRow
            {...content}
            choices={[CHOICE_BY_ONE_TIME_ANSWER[oneTimeAnswer], ...content.choices]}
            value={null}
            onValueChange={newValue => newValue && onValueChange(newValue)}
        />
    );
}
