import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import type { PickedFile } from '../../types/sharing';
import { formatByteCount } from '../../utils/formatByteCount';
import { FooterButtons } from '../FooterButtons';
import { ItemRow } from '../ItemRow';
import { PasswordField } from '../logins/PasswordField';
import { RowGroup } from '../RowGroup';
import { ScreenFrame } from '../ScreenFrame';
import { ScrollBody } from '../ScrollBody';

interface PassphraseStepProps {
    file: PickedFile;
    /** The last attempt, and why it failed. */
    passphrase: string;
    error: string | null;
    onChooseFile: () => unknown;
    onSubmit: (passphrase: string) => unknown;
}

/** Asks for the passphrase of the chosen file. */
export function PassphraseStep({ file, passphrase, error, onChooseFile, onSubmit }: PassphraseStepProps): ReactNode {
    const [text, setText] = useState(passphrase);
    const submitText = (): unknown => text !== '' && onSubmit(text);
    return (
        <ScreenFrame
            title="Restore"
            footer={<FooterButtons actions={[{ label: 'Continue', isDisabled: text === '', onPress: submitText }]} />}>
            <ScrollBody>
                <RowGroup title="Backup file">
                    <ItemRow
                        title={file.name}
                        label={`${file.name}. Choose another file`}
                        description={formatByteCount(file.byteCount)}
                        icon={FileLock}
                        kind="link"
                        onPress={onChooseFile}
                    />
                </RowGroup>
                <PasswordField
                    label="Passphrase"
                    hint="The one you chose when you made this backup."
                    value={text}
                    error={text === passphrase ? error : null}
                    canGenerate={false}
                    autoFocus
                    enterKeyHint="go"
                    onChangeText={setText}
                    onSubmitEditing={submitText}
                />
            </ScrollBody>
        </ScreenFrame>
    );
}
