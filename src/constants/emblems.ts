export interface EmblemArtwork {
    label: string;
    /** Even-odd SVG paths in a 48 by 48 box, filled with the theme's second and third colors. */
    shapePath: string;
    detailPath: string;
}

function drawCircle(centerX: number, centerY: number, radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** The keys are stored in `Space.iconValue`, so a key never changes. */
export const EMBLEMS: ReadonlyMap<string, EmblemArtwork> = new Map(
    Object.entries({
        ring: {
            label: 'Ring',
            shapePath: drawCircle(24, 24, 15) + drawCircle(24, 24, 9),
            detailPath: drawCircle(24, 24, 4),
        },
        sail: {
            label: 'Sail',
            shapePath: 'M25 8c7 6 11 13 11 22H25ZM22 14v16H12Z',
            detailPath: 'M10 33h28c-1 4-4 6-8 6H18c-4 0-7-2-8-6Z',
        },
        peak: {
            label: 'Peak',
            shapePath: 'M7 36l13-21 8 13 4-6 9 14Z',
            detailPath: drawCircle(33, 14, 4),
        },
        leaf: {
            label: 'Leaf',
            shapePath: 'M37 11c1 16-5 25-15 25-6 0-10-4-10-10 0-10 9-16 25-15Z',
            detailPath: 'M9 37l20-19 1 1-19 20Z',
        },
        sunset: {
            label: 'Sunset',
            shapePath: 'M11 26a13 13 0 0 1 26 0Z',
            detailPath:
                'M10 29h28a1.5 1.5 0 0 1 0 3H10a1.5 1.5 0 0 1 0-3ZM17 35h14a1.5 1.5 0 0 1 0 3H17a1.5 1.5 0 0 1 0-3Z',
        },
        moon: {
            label: 'Moon',
            shapePath: 'M21 10a11.5 11.5 0 0 0 17 17 14.5 14.5 0 1 1-17-17Z',
            detailPath: 'M32 11l1.5 4.5L38 17l-4.5 1.5L32 23l-1.5-4.5L26 17l4.5-1.5Z',
        },
        wave: {
            label: 'Wave',
            shapePath: 'M9 17q7.5-7 15 0t15 0v6q-7.5 7-15 0t-15 0Z',
            detailPath: 'M9 28q7.5-7 15 0t15 0v4q-7.5 7-15 0t-15 0Z',
        },
        bloom: {
            label: 'Bloom',
            shapePath:
                drawCircle(24, 14.5, 6.5) +
                drawCircle(33.5, 24, 6.5) +
                drawCircle(24, 33.5, 6.5) +
                drawCircle(14.5, 24, 6.5),
            detailPath: drawCircle(24, 24, 5),
        },
        compass: {
            label: 'Compass',
            shapePath: 'M24 7l5 12 12 5-12 5-5 12-5-12-12-5 12-5Z',
            detailPath: drawCircle(24, 24, 3.5),
        },
        fish: {
            label: 'Fish',
            shapePath: 'M8 24q12-17 25 0-13 17-25 0Z',
            detailPath: `M32 24l8-7v14Z${drawCircle(16, 22.5, 1.8)}`,
        },
    }),
);
