import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { StatusHeader } from '../StatusHeader';

const INSTRUCTIONS = [
    {
        title: 'Safari',
        text: 'On an iPhone or iPad, open Settings › Apps › Safari › Export. Choose the ZIP file that it saves.',
    },
    {
        title: 'Chrome',
        text: 'At takeout.google.com, select only Chrome and download the ZIP file. If it has no passwords, export them from Google Password Manager.',
    },
    { title: 'Bitwarden', text: 'Export your vault as .json, not .json (Encrypted).' },
    { title: 'Proton Pass', text: 'On a computer, open Settings › Export and choose ZIP, without encryption.' },
    { title: 'Other apps', text: 'Export your bookmarks as an HTML file, and your passwords as a CSV file.' },
];

/** What the import takes, and how to get it out of each app. */
export function ExportInstructions(): ReactNode {
    const [expandedTitle, setExpandedTitle] = useState<string | null>(null);
    return (
        <ScrollBody>
            <StatusHeader
                icon={FileDown}
                title="Bring your bookmarks, passwords and history"
                message="Choose a file that another browser or a password manager exported. You see a preview first."
            />
            <RowGroup title="How to export">
                {INSTRUCTIONS.map(({ title, text }) => (
                    <ItemRow
                        key={title}
                        title={title}
                        description={title === expandedTitle ? text : undefined}
                        kind="disclosure"
                        isExpanded={title === expandedTitle}
                        onPress={() => setExpandedTitle(title === expandedTitle ? null : title)}
                    />
                ))}
            </RowGroup>
        </ScrollBody>
    );
}
