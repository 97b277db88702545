import { startEffects, type Effect } from '../../../src/store/core/effectContext';
import { protectedScreenMounted } from '../../../src/store/ui/browserSlice';
import { startTestApp } from '../../support/testApp';

it('calls an onStateChange handler again only after it returns, so that a long chain cannot overflow the stack', async () => {
    const app = await startTestApp();
    const finishedCounts: number[] = [];
    const countToThree: Effect = ({ dispatch, onStateChange }) =>
        onStateChange(
            state => state.browser.protectedScreenCount,
            count => {
                if (count < 3) {
                    dispatch(protectedScreenMounted());
                }
                finishedCounts.push(count);
            },
        );
    startEffects(app.store, app, [countToThree]);

    app.dispatch(protectedScreenMounted());

    expect(finishedCounts).toEqual([1, 2, 3]);
});
