import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '../components/AppText';
import { describeBackup } from '../components/backup/outcomeMessages';
import { FooterButtons } from '../components/FooterButtons';
import { NEXT_FIELD_INPUT_PROPS } from '../components/inputProps';
import { ItemRow } from '../components/ItemRow';
import { PasswordField } from '../components/logins/PasswordField';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { StatusBody } from '../components/StatusBody';
import { TransferProgress } from '../components/TransferProgress';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useScreenProtection } from '../hooks/useScreenProtection';
import { useTransfer } from '../hooks/useTransfer';
import { createBackup, type BackupSummary } from '../store/backup/createBackup';
import { reportFailure } from '../store/notice/reportFailure';
import { selectDisplayedSpaces } from '../store/spaces/spaceSelectors';
import type { ScreenProps } from '../types/routes';
import { validatePassphrase } from '../utils/backup/passphrase';
import { toggleSetMember } from '../utils/collections';
import { formatCount } from '../utils/formatCount';

const FAILURE_MESSAGE = "Couldn't save the backup. Check that there is free storage, then try again.";

/** Saves the chosen Spaces as one encrypted file. */
export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const spaces = useAppSelector(selectDisplayedSpaces);
    const { progress, runTransfer, cancelTransfer } = useTransfer();
    const passphraseInputRef = useRef<TextInput>(null);
    const confirmationInputRef = useRef<TextInput>(null);
    const [selection, setSelection] = useState(() => new Set(spaceId ? [spaceId] : spaces.map(({ id }) => id)));
    const [passphrase, setPassphrase] = useState('');
    const [confirmation, setConfirmation] = useState('');
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const [summary, setSummary] = useState<BackupSummary | null>(null);
    useScreenProtection();

    const errors = validatePassphrase(passphrase, confirmation);
    const spaceIds = spaces.map(({ id }) => id).filter(id => selection.has(id));

    const startBackup = async (): Promise<void> => {
        setWasSubmitted(true);
        if (errors.passphrase || errors.confirmation) {
            // With many Spaces, the fields are off screen until one has the focus.
            (errors.passphrase ? passphraseInputRef : confirmationInputRef).current?.focus();
        } else if (spaceIds.length > 0) {
            await runTransfer(options =>
                dispatch(createBackup(spaceIds, passphrase, options)).then(setSummary, error =>
                    dispatch(reportFailure(error, FAILURE_MESSAGE)),
                ),
            );
        }
    };

    if (progress !== null) {
        return (
            <ScreenFrame title="Back Up">
                <TransferProgress label="Backing up" progress={progress} onCancel={cancelTransfer} />
            </ScreenFrame>
        );
    }
    if (summary) {
        return (
            <ScreenFrame
                title="Back Up"
                footer={<FooterButtons actions={[{ label: 'Done', onPress: navigation.goBack }]} />}>
                <StatusBody {...describeBackup(summary)} />
            </ScreenFrame>
        );
    }
    const label =
        spaceIds.length > 0 ? `Back Up ${formatCount(spaceIds.length, 'Space')}` : 'Choose a Space to Back Up';
    return (
        <ScreenFrame
            title="Back Up"
            footer={<FooterButtons actions={[{ label, isDisabled: spaceIds.length === 0, onPress: startBackup }]} />}>
            <ScrollBody>
                <AppText tone="secondaryText">
                    Save one encrypted file with your tabs, saved pages, history, passwords and settings. Cookies,
                    downloads and private tabs aren't in it, so sites will ask you to sign in after a restore.
                </AppText>
                <RowGroup title="Spaces">
                    {spaces.map(({ id, name }) => (
                        <ItemRow
                            key={id}
                            title={name}
                            leading={<SpaceIcon spaceId={id} />}
                            kind="checkbox"
                            isChecked={selection.has(id)}
                            onPress={() => setSelection(toggleSetMember(selection, id))}
                        />
                    ))}
                </RowGroup>
                <PasswordField
                    {...NEXT_FIELD_INPUT_PROPS}
                    ref={passphraseInputRef}
                    label="Passphrase"
                    hint="Use several unrelated words. Without them, no one can open the backup, not even you."
                    value={passphrase}
                    error={wasSubmitted ? errors.passphrase : null}
                    canGenerate={false}
                    onChangeText={setPassphrase}
                    onSubmitEditing={() => confirmationInputRef.current?.focus()}
                />
                <PasswordField
                    ref={confirmationInputRef}
                    label="Repeat passphrase"
                    value={confirmation}
                    error={wasSubmitted ? errors.confirmation : null}
                    canGenerate={false}
                    enterKeyHint="go"
                    onChangeText={setConfirmation}
                    onSubmitEditing={startBackup}
                />
            </ScrollBody>
        </ScreenFrame>
    );
}
