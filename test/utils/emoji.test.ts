import { findLastEmoji } from '../../src/utils/emoji';

it.each(['🌴', '❤️', '👩🏽‍🚀', '🇳🇿', '7️⃣'])('findLastEmoji keeps %s whole after another emoji', emoji => {
    expect(findLastEmoji(`💼${emoji}`)).toBe(emoji);
});

it('findLastEmoji finds nothing in letters and digits', () => {
    expect(findLastEmoji('abc 123')).toBeUndefined();
});
