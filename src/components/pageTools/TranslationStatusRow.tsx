import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { TranslationStatus } from '../../types/pageTools';
import { formatLanguageName } from '../../utils/languages';
import { TRANSLATION_STATUS_TITLES } from '../../utils/translationStatus';
import { ItemRow } from '../ItemRow';

export type TranslationFormStatus = TranslationStatus | 'checking' | 'installed' | 'sameLanguage' | 'unknownSource';

interface TranslationStatusRowProps {
    status: TranslationFormStatus;
    sourceLanguage: string | null;
    targetLanguage: string;
}

const TITLES: Record<TranslationFormStatus, string> = {
    ...TRANSLATION_STATUS_TITLES,
    checking: 'Checking…',
    installed: 'Ready',
    sameLanguage: 'Same language',
    unknownSource: 'Language not recognized',
};

function describeStatuses(source: string, target: string): Record<TranslationFormStatus, [LucideIcon, string]> {
    return {
        checking: [Languages, `Looking for ${source} to ${target} on this device.`],
        installed: [Check, "The page's text stays on this device."],
        sameLanguage: [Languages, `This page is already in ${target}. Choose another language.`],
        unknownSource: [CircleAlert, 'Choose the language to translate from.'],
        unsupported: [CircleAlert, `This device can't translate ${source} to ${target}.`],
        downloadRequired: [Download, `${source} to ${target} isn't on this device yet.`],
        downloading: [Download, 'Translation starts when the download ends.'],
        downloadFailed: [CircleAlert, 'Check your connection and try again.'],
        translating: [Languages, 'You can close this and keep reading.'],
        translated: [Check, 'Translate again to include text that appeared since.'],
        noText: [CircleAlert, 'This page has no text that can be translated.'],
        failed: [CircleAlert, 'Try again, or reload the page first.'],
    };
}

/** Says whether a language pair is ready, downloading or unsupported, and what to do next. */
export function TranslationStatusRow({ status, sourceLanguage, targetLanguage }: TranslationStatusRowProps): ReactNode {
    const descriptions = describeStatuses(formatLanguageName(sourceLanguage ?? ''), formatLanguageName(targetLanguage));
    const [icon, description] = descriptions[status];
    useAnnouncement(TITLES[status]);
    return <ItemRow icon={icon} title={TITLES[status]} description={description} />;
}
