import { usePreventRemove } from '@react-navigation/native';
import { noticeShown } from '../store/notice/noticeSlice';
import { useAppDispatch } from './storeHooks';

/** Keeps the screen open while an import runs, so that the user sees its outcome. */
export function useImportGuard(isImporting: boolean): void {
    const dispatch = useAppDispatch();
    usePreventRemove(isImporting, () => dispatch(noticeShown({ message: 'Wait for the import to finish.' })));
}
