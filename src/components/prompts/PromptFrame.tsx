import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useTapGuard } from '../../hooks/useTapGuard';
import { selectPage } from '../../store/pages/pageSelectors';
import { selectIsPromptRepeated } from '../../store/prompts/promptSelectors';
import { suppressPrompts } from '../../store/prompts/promptThunks';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import { SPACING } from '../../theme/tokens';
import type { Prompt } from '../../types/prompts';
import type { ActionButtonProps } from '../ActionButton';
import { AlertDialog } from '../AlertDialog';
import { AppText } from '../AppText';
import { SpaceIcon } from '../spaces/SpaceIcon';

interface PromptFrameProps {
    prompt: Prompt;
    /** Names the origin that asks. It contains no text from the page. */
    title: string;
    actions: ActionButtonProps[];
    /** The label of the button that stops a site's prompts of this kind. It appears from the second one. */
    suppressLabel?: string;
    onCancel: () => unknown;
    children: ReactNode;
}

/** The dialog around every page prompt. It names the page's Space, and at first ignores taps. */
export function PromptFrame({
    prompt,
    title,
    actions,
    suppressLabel,
    onCancel,
    children,
}: PromptFrameProps): ReactNode {
    const dispatch = useAppDispatch();
    const isGuarded = useTapGuard();
    const page = useAppSelector(state => selectPage(state, prompt.pageId));
    const scopeName = useAppSelector(state => page && selectScopeName(state, page));
    const isRepeated = useAppSelector(state => selectIsPromptRepeated(state, prompt));

    // Among the buttons, which stay on screen however long the page's message is.
    const suppressActions: ActionButtonProps[] =
        suppressLabel && isRepeated
            ? [
                  {
                      label: suppressLabel,
                      variant: 'destructive',
                      style: styles.fullWidth,
                      onPress: () => dispatch(suppressPrompts(prompt)),
                  },
              ]
            : [];

    return (
        <AlertDialog
            title={title}
            onCancel={onCancel}
            actions={[...suppressActions, ...actions].map(action => ({ ...action, isDisabled: isGuarded }))}>
            {page && (
                <View style={styles.scope}>
                    <SpaceIcon spaceId={page.spaceId} isPrivate={page.isPrivate} size={20} />
                    <AppText variant="caption" tone="secondaryText" style={styles.scopeName}>
                        {`In ${scopeName}`}
                    </AppText>
                </View>
            )}
            <View collapsable={false} style={[styles.content, isGuarded && styles.guarded]}>
                {children}
            </View>
        </AlertDialog>
    );
}

const styles = StyleSheet.create({
    scope: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    scopeName: { flex: 1 },
    content: { gap: SPACING.md },
    guarded: { pointerEvents: 'none' },
    fullWidth: { width: '100%' },
});
