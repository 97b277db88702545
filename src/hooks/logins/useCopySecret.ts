import { useServices } from '../../context/ServicesContext';
import { noticeShown } from '../../store/notice/noticeSlice';
import { useAppDispatch } from '../storeHooks';

/** Returns a function that copies `secret` as sensitive content, and confirms that with a notice that names `label`. */
export function useCopySecret(): (secret: string, label: string) => void {
    const dispatch = useAppDispatch();
    const { clipboard } = useServices();
    return (secret, label) => {
        clipboard.copySecret(secret);
        dispatch(noticeShown({ message: `${label} copied` }));
    };
}
