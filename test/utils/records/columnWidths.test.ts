import fc from 'fast-check';
import { createEqualWidths, getColumnSpan, moveColumnDivider } from '../../../src/utils/records/columnWidths';

it('keeps each column at 20% or more, and their sum at 1, through any drags', () => {
    const drags = fc.array(fc.tuple(fc.nat(), fc.double({ min: -2, max: 2, noNaN: true })), { maxLength: 50 });
    fc.assert(
        fc.property(fc.integer({ min: 2, max: 4 }), drags, (columnCount, steps) => {
            let widths = createEqualWidths(columnCount);
            for (const [index, delta] of steps) {
                widths = moveColumnDivider(widths, index % (columnCount - 1), delta);
            }

            expect(Math.min(...widths)).toBeGreaterThanOrEqual(0.2);
            expect(widths.reduce((sum, width) => sum + width)).toBeCloseTo(1, 5);
        }),
    );
});

it('resizes only the two columns beside a divider', () => {
    expect(moveColumnDivider([0.25, 0.25, 0.25, 0.25], 1, 0.5)).toEqual([0.25, 0.3, 0.2, 0.25]);
});

it.each([
    [2, ['0-40', '60-100']],
    [3, ['0-20', '20-40', '60-100']],
    [4, ['0-20', '20-40', '60-80', '80-100']],
])('keeps %d columns off a hinge', (columnCount, expectedPercentages) => {
    const widths = createEqualWidths(columnCount);

    const spans = widths.map((_width, index) => getColumnSpan(widths, index, { start: 0.4, end: 0.6 }));

    expect(spans.map(({ start, end }) => `${Math.round(start * 100)}-${Math.round(end * 100)}`)).toEqual(
        expectedPercentages,
    );
});
