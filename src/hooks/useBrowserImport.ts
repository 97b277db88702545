import { useEffect, useState } from 'react';
import { planImport, planPart, planParts, type ImportPlan, type PartPlan } from '../store/browserImport/importPlan';
import { runImport, type ImportResult } from '../store/browserImport/runImport';
import { lockChanged } from '../store/logins/loginsSlice';
import { describeFailure, reportFailure } from '../store/notice/reportFailure';
import { pickFile } from '../store/ui/pickFile';
import { BackupChosenError } from '../utils/browserImport/exportParts';
import { CancellationError } from '../utils/cancellation';
import { useAppDispatch } from './storeHooks';
import type { Transfer } from './useTransfer';

const READ_FAILURE_MESSAGE = "Atoll couldn't read this file. Save it on this device, then choose it again.";

const COMPARISON_FAILURE_MESSAGE = "Couldn't compare the file with that Space. Try again.";

type BrowserImportStep =
    | { name: 'start' }
    | { name: 'refused'; message: string; isBackup: boolean }
    | { name: 'preview'; plan: ImportPlan }
    | { name: 'result'; plan: ImportPlan; result: ImportResult };

interface BrowserImport {
    step: BrowserImportStep;
    /** Names what the running transfer does. */
    progressLabel: string;
    /** True while the counts of a part are out of date. */
    isReplanning: boolean;
    chooseFile(): Promise<void>;
    /** Compares every part with its destination again. Resolves false after a failure or a cancellation. */
    showPreview(plan: ImportPlan, spaceId: string): Promise<boolean>;
    /** For a change of the selection. */
    replacePart(index: number, part: PartPlan): void;
    /** For a change of the destination or the source. */
    replanPart(index: number, part: PartPlan): Promise<void>;
    startImport(plan: ImportPlan): Promise<void>;
}

/** The steps of an import. The file's content stays in this state, and is gone when the screen closes. */
export function useBrowserImport(spaceId: string, { runTransfer }: Transfer): BrowserImport {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<BrowserImportStep>({ name: 'start' });
    const [progressLabel, setProgressLabel] = useState('');
    const [isReplanning, setIsReplanning] = useState(false);

    useEffect(
        () => () => {
            dispatch(lockChanged(null));
        },
        [dispatch],
    );

    function replacePart(index: number, part: PartPlan): void {
        setStep(current => {
            if (current.name !== 'preview') {
                return current;
            }
            const parts = current.plan.parts.map((other, otherIndex) => (otherIndex === index ? part : other));
            return { name: 'preview', plan: { ...current.plan, parts } };
        });
    }

    return {
        step,
        progressLabel,
        isReplanning,
        replacePart,
        async chooseFile() {
            try {
                const file = await dispatch(pickFile());
                if (file) {
                    setProgressLabel('Reading the file');
                    await runTransfer(async options =>
                        setStep({ name: 'preview', plan: await dispatch(planImport(spaceId, file, options)) }),
                    );
                }
            } catch (error) {
                if (!(error instanceof CancellationError)) {
                    const message = describeFailure(error, READ_FAILURE_MESSAGE);
                    setStep({ name: 'refused', message, isBackup: error instanceof BackupChosenError });
                }
            }
        },
        async showPreview(plan, newSpaceId) {
            try {
                setProgressLabel('Checking what is new');
                const parts = await runTransfer(options => dispatch(planParts(newSpaceId, plan.parts, options)));
                setStep({ name: 'preview', plan: { ...plan, parts } });
                return true;
            } catch (error) {
                dispatch(reportFailure(error, COMPARISON_FAILURE_MESSAGE));
                return false;
            }
        },
        async replanPart(index, part) {
            setIsReplanning(true);
            try {
                replacePart(index, await dispatch(planPart(part)));
            } catch (error) {
                dispatch(reportFailure(error, COMPARISON_FAILURE_MESSAGE));
            }
            setIsReplanning(false);
        },
        startImport(plan) {
            setProgressLabel('Importing');
            return runTransfer(async options => {
                const result = await dispatch(runImport(plan, options));
                if (result) {
                    setStep({ name: 'result', plan, result });
                }
            });
        },
    };
}
