import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectSpaces } from '../../store/spaces/spaceSelectors';
import type { RecoveryReport } from '../../types/recovery';
import { describeKeptData, describeLostData } from '../../utils/recoveryLabels';
import { FooterButtons } from '../FooterButtons';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { SpaceIcon } from '../spaces/SpaceIcon';
import { StatusHeader } from '../StatusHeader';

interface RecoveryReportViewProps {
    report: RecoveryReport;
    onContinue: () => Promise<void>;
}

/** Lists the recovered Spaces, and what the recovery lost and kept. */
export function RecoveryReportView({ report, onContinue }: RecoveryReportViewProps): ReactNode {
    const { syncClient } = useServices();
    const spaces = useAppSelector(selectSpaces);
    const lostPhrases = describeLostData(report.counts);
    const keptPhrases = describeKeptData(report.counts);
    const syncAdvice = report.isSyncEnabled
        ? 'Sync will bring back the tabs, saved pages and folders that it holds.'
        : 'If you used Sync, turn it on in Settings to get back your tabs, saved pages and folders.';

    return (
        <>
            <ScrollBody>
                <StatusHeader
                    icon={DatabaseBackup}
                    title="Atoll recovered your Spaces"
                    message="Some of its data was damaged or missing. You're still signed in to your sites."
                />
                <RowGroup title="Spaces">
                    {spaces.map(({ id, name }) => (
                        <ItemRow key={id} title={name} leading={<SpaceIcon spaceId={id} />} />
                    ))}
                </RowGroup>
                <RowGroup footnote={syncClient && lostPhrases.length > 0 ? syncAdvice : undefined}>
                    {lostPhrases.length > 0 && (
                        <ItemRow title="Lost" description={lostPhrases.join('\n')} isDestructive />
                    )}
                    <ItemRow title="Kept" description={['Cookies and website data', ...keptPhrases].join('\n')} />
                </RowGroup>
            </ScrollBody>
            <FooterButtons actions={[{ label: 'Continue', onPress: onContinue }]} />
        </>
    );
}
