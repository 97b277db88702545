import { useState, type ReactNode } from 'react';
import { EMBLEMS } from '../../constants/emblems';
import { useAppStore } from '../../hooks/storeHooks';
import { selectSpaceDraft } from '../../store/spaces/spaceSelectors';
import type { SpaceIconKind } from '../../types/records';
import { findLastEmoji } from '../../utils/emoji';
import { resolveIconValue, toMonogram, type SpaceDraft } from '../../utils/records/spaces';
import { FormField } from '../FormField';
import { PaddedCell } from '../PaddedCell';
import { SegmentedControl, type Segment } from '../SegmentedControl';
import { ChoiceGrid, type GridChoice } from './ChoiceGrid';
import { SpaceArtwork } from './SpaceArtwork';
import { SPACE_SYMBOLS } from './spaceSymbols';

const ICON_KINDS: Segment<SpaceIconKind>[] = [
    { value: 'emblem', label: 'Emblem' },
    { value: 'emoji', label: 'Emoji' },
    { value: 'monogram', label: 'Monogram' },
    { value: 'symbol', label: 'Symbol' },
];

const SUGGESTED_EMOJI = ['💼', '🏠', '🎓', '🛒', '🎮', '🌴', '🎨', '🚀', '🐙', '☕'];

const OPTIONS_BY_KIND: Record<SpaceIconKind, ReadonlyMap<string, { label: string }>> = {
    emblem: EMBLEMS,
    emoji: new Map(SUGGESTED_EMOJI.map(emoji => [emoji, { label: emoji }])),
    monogram: new Map(),
    symbol: SPACE_SYMBOLS,
};

interface SpaceIconPickerProps {
    draft: SpaceDraft;
    onChangeIcon: (icon: Pick<SpaceDraft, 'iconKind' | 'iconValue'>) => void;
}

/** Chooses the kind and the value of a Space's icon. */
export function SpaceIconPicker({ draft, onChangeIcon }: SpaceIconPickerProps): ReactNode {
    const { iconKind } = draft;
    const { getState } = useAppStore();
    // The value that each kind returns to. The emblem starts as one that no other Space has.
    const [valueByKind, setValueByKind] = useState<Partial<Record<SpaceIconKind, string>>>(() => ({
        emblem: selectSpaceDraft(getState(), undefined).iconValue,
    }));
    const choices = [...OPTIONS_BY_KIND[iconKind]].map(([iconValue, { label }]): GridChoice => ({
        label,
        picture: (
            <SpaceArtwork iconKind={iconKind} iconValue={iconValue} emblemColors={draft.theme.emblemColors} size={40} />
        ),
        isSelected: iconValue === draft.iconValue,
        onPress: () => onChangeIcon({ iconKind, iconValue }),
    }));

    const changeKind = (nextKind: SpaceIconKind): void => {
        const [firstValue = ''] = OPTIONS_BY_KIND[nextKind].keys();
        const nextValueByKind = { ...valueByKind, [iconKind]: draft.iconValue };
        setValueByKind(nextValueByKind);
        onChangeIcon({ iconKind: nextKind, iconValue: nextValueByKind[nextKind] ?? firstValue });
    };

    return (
        <PaddedCell>
            <SegmentedControl label="Icon kind" segments={ICON_KINDS} value={iconKind} onValueChange={changeKind} />
            {iconKind === 'monogram' ? (
                <FormField
                    label="One or two letters"
                    value={draft.iconValue}
                    placeholder={resolveIconValue(draft)}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    onChangeText={text => onChangeIcon({ iconKind, iconValue: toMonogram(text) })}
                />
            ) : (
                <ChoiceGrid choices={choices} />
            )}
            {iconKind === 'emoji' && (
                <FormField
                    label="Any emoji"
                    hint="Type one with your keyboard's emoji key."
                    value={draft.iconValue}
                    autoCorrect={false}
                    selectTextOnFocus
                    onChangeText={text => onChangeIcon({ iconKind, iconValue: findLastEmoji(text) ?? draft.iconValue })}
                />
            )}
        </PaddedCell>
    );
}
