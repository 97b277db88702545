import type { EffectContext } from '../core/effectContext';
import { noticeDismissed } from '../notice/noticeSlice';

/** A notice can name a private site or file, so it ends when the private session ends or leaves the screen. */
export function dismissPrivateNotice({ dispatch, onStateChange }: EffectContext): void {
    onStateChange(
        ({ privateTabs }) => privateTabs.isShown && privateTabs.dataStoreId !== null,
        isSessionShown => !isSessionShown && dispatch(noticeDismissed()),
    );
}
