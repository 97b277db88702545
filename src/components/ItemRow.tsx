import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { IconBadge } from './IconBadge';
import { TapTarget, type TapTargetProps } from './TapTarget';

export interface ItemRowProps extends Pick<TapTargetProps, 'screenReaderActions'> {
    title: string;
    description?: string;
    /** Truncates the title and the description to one line each, for text that comes from a page. */
    isSingleLine?: boolean;
    /** Exempts the title from `isSingleLine`. */
    wrapsTitle?: boolean;
    /** `head` keeps the end of a host, which names its site, and `middle` a file's extension. */
    titleEllipsizeMode?: 'head' | 'middle' | 'tail';
    /** The accessibility label; defaults to `title`. */
    label?: string;
    icon?: LucideIcon;
    /** Replaces `icon`. */
    leading?: ReactNode;
    /** A control beside the row, with a touch target of its own. */
    trailing?: ReactNode;
    /** `link` shows a chevron, `disclosure` reports `isExpanded`, and the last three report `isChecked`. */
    kind?: 'action' | 'link' | 'disclosure' | 'radio' | 'checkbox' | 'switch';
    isChecked?: boolean;
    /** Draws a checkbox's mark instead of its icon, so that marks align whether or not a row has `trailing`. */
    isCheckMarkLeading?: boolean;
    isExpanded?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
    onPress?: () => unknown;
    onLongPress?: () => unknown;
}

/** The row of every list and group. */
export function ItemRow(props: ItemRowProps): ReactNode {
    const { title, description, icon, leading, trailing, kind = 'action', isChecked = false, onPress } = props;
    const palette = usePalette();
    const tone = props.isDestructive ? 'danger' : 'text';
    const numberOfLines = props.isSingleLine ? 1 : undefined;
    const isCheckable = kind === 'radio' || kind === 'checkbox' || kind === 'switch';
    const DisclosureIcon = props.isExpanded ? ChevronUp : ChevronDown;
    const checkMark = kind === 'checkbox' && <CheckMark isChecked={isChecked} />;
    const leadingCheckMark = props.isCheckMarkLeading && checkMark && <View style={styles.iconSlot}>{checkMark}</View>;

    const content = (
        <>
            {leadingCheckMark || (leading ?? (icon && <IconBadge icon={icon} tone={tone} />))}
            <View style={styles.texts}>
                <AppText
                    variant="label"
                    tone={tone}
                    numberOfLines={props.wrapsTitle ? undefined : numberOfLines}
                    ellipsizeMode={props.titleEllipsizeMode}>
                    {title}
                </AppText>
                {description ? (
                    <AppText variant="caption" tone="secondaryText" numberOfLines={numberOfLines}>
                        {description}
                    </AppText>
                ) : null}
            </View>
            {kind === 'link' && <ChevronRight size={18} color={palette.secondaryText} />}
            {kind === 'disclosure' && <DisclosureIcon size={18} color={palette.secondaryText} />}
            {kind === 'radio' && isChecked && <Check size={20} color={palette.accent} />}
            {!leadingCheckMark && checkMark}
        </>
    );
    const contentStyle = [styles.content, trailing ? styles.contentBeforeControl : null];

    return (
        <View style={styles.row}>
            {onPress ? (
                <TapTarget
                    label={props.label ?? title}
                    // Users can turn hints off, so a hint serves only a switch, whose value iOS reserves.
                    {...(kind === 'switch' ? { accessibilityHint: description } : { 'aria-valuetext': description })}
                    role={isCheckable ? kind : 'button'}
                    aria-checked={isCheckable ? isChecked : undefined}
                    aria-expanded={props.isExpanded}
                    screenReaderActions={props.screenReaderActions}
                    disabled={props.isDisabled}
                    onPress={() => onPress()}
                    onLongPress={props.onLongPress}
                    style={contentStyle}>
                    {content}
                </TapTarget>
            ) : (
                <View accessible style={contentStyle}>
                    {content}
                </View>
            )}
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 52,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    contentBeforeControl: { paddingRight: 0 },
    iconSlot: { width: 32, alignItems: 'center' },
    texts: { flex: 1, gap: 2 },
    trailing: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
});
