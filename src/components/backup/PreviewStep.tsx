import { useState, type ReactNode } from 'react';
import { useDateFormats } from '../../hooks/useDateFormats';
import type { BackupSpace, OpenedBackup } from '../../store/backup/openBackup';
import { toggleSetMember } from '../../utils/collections';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { FooterButtons } from '../FooterButtons';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScreenFrame } from '../ScreenFrame';
import { ScrollBody } from '../ScrollBody';
import { listContentPhrases } from '../spaces/contentPhrases';
import { SpaceArtwork } from '../spaces/SpaceArtwork';

interface PreviewStepProps {
    backup: OpenedBackup;
    onRestore: (spaces: BackupSpace[]) => unknown;
}

function describeSpace({ name, counts, localSpace }: BackupSpace): string {
    const contents = listContentPhrases(counts).join(', ') || 'Empty';
    if (!localSpace) {
        return contents;
    }
    const presence = localSpace.name === name ? 'Already here' : `Already here as ${localSpace.name}`;
    const missingCount = (counts.loginCount ?? 0) - localSpace.loginCount;
    const difference = missingCount > 0 ? `, but with ${formatCount(missingCount, 'fewer saved login')}` : '';
    return `${presence}${difference}. Restoring adds a copy.\n${contents}`;
}

/** Lists a backup's Spaces with their counts. Those that are not here yet start out chosen. */
export function PreviewStep({ backup, onRestore }: PreviewStepProps): ReactNode {
    const { formatDateTime } = useDateFormats();
    const [selection, setSelection] = useState(() => new Set(backup.spaces.filter(space => !space.localSpace)));
    const action = {
        label: selection.size > 0 ? `Restore ${formatCount(selection.size, 'Space')}` : 'Choose a Space to Restore',
        isDisabled: selection.size === 0,
        onPress: () => onRestore(backup.spaces.filter(space => selection.has(space))),
    };
    return (
        <ScreenFrame title="Restore" footer={<FooterButtons actions={[action]} />}>
            <ScrollBody>
                {backup.skippedCount > 0 && (
                    <AppText tone="danger">
                        {`Atoll can't read ${formatCount(backup.skippedCount, 'item')} in this backup, and will restore the rest. If a newer version made it, update Atoll first.`}
                    </AppText>
                )}
                <RowGroup
                    title={`Backed up ${formatDateTime(backup.createdAt)}`}
                    footnote="Nothing on this device is overwritten. Search engines are added, and so are settings that you haven't changed here. Sites will ask you to sign in again.">
                    {backup.spaces.map(space => (
                        <ItemRow
                            key={space.id}
                            title={space.name}
                            description={describeSpace(space)}
                            leading={
                                <SpaceArtwork
                                    iconKind={space.iconKind}
                                    iconValue={space.iconValue}
                                    emblemColors={space.theme.emblemColors}
                                    size={32}
                                />
                            }
                            kind="checkbox"
                            isChecked={selection.has(space)}
                            onPress={() => setSelection(toggleSetMember(selection, space))}
                        />
                    ))}
                </RowGroup>
            </ScrollBody>
        </ScreenFrame>
    );
}
