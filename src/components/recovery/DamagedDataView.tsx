import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { FooterButtons } from '../FooterButtons';
import { StatusBody } from '../StatusBody';

interface DamagedDataViewProps {
    onRetry: () => Promise<void>;
    onRecover: () => void;
}

/** Explains that the database is damaged, and offers a recovery after a confirmation. */
export function DamagedDataView({ onRetry, onRecover }: DamagedDataViewProps): ReactNode {
    const dialogs = useDialogs();

    const askToRecover = (): void => {
        const confirmation = dialogs.askConfirmation({
            title: 'Recover your data?',
            message:
                'Atoll sets the damaged file aside and keeps everything that it can still read. Then it shows you what was lost.',
            confirmLabel: 'Recover',
        });
        confirmation.then(isConfirmed => isConfirmed && onRecover());
    };

    return (
        <>
            <StatusBody
                icon={DatabaseZap}
                title="Some of Atoll's data is damaged"
                message="You're still signed in to your sites. Recover your Spaces, logins and saved pages to keep browsing."
            />
            <FooterButtons
                actions={[
                    { label: 'Try Again', onPress: onRetry },
                    { label: 'Recover…', onPress: askToRecover },
                ]}
            />
        </>
    );
}
