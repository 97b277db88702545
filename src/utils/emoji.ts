/** A flag, a keycap, or joined pictographs with their modifiers, as UTS #51 defines them. Hermes has no segmenter. */
const EMOJI_SEQUENCE =
    /\p{Regional_Indicator}{2}|[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;

export function findLastEmoji(text: string): string | undefined {
    return text.match(EMOJI_SEQUENCE)?.pop();
}
