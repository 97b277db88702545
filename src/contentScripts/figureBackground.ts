/** Black and white both have a contrast of 4.5 with this gray. */
const NEUTRAL_GRAY = '#767676';

/** A canvas resolves every CSS color syntax to RGB. */
function isLightColor(color: string): boolean {
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
    context.fillStyle = color;
    context.fillRect(0, 0, 1, 1);
    const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
    return (red + green + blue) / 3 > 160;
}

/**
 * Returns a color on which the page's transparent figures are legible. A page with light text may have light figures,
 * or dark ones that only its style sheet makes legible.
 */
export function chooseFigureBackground(): string {
    const paragraphs = [...document.querySelectorAll('p')];
    const [longestParagraph] = paragraphs.sort((first, second) => second.textContent.length - first.textContent.length);
    return isLightColor(getComputedStyle(longestParagraph ?? document.body).color) ? NEUTRAL_GRAY : 'white';
}
