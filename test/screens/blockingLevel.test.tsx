import { screen } from '@testing-library/react-native';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { openSite } from '../fixtures/prompts';
import { chooseFromMenu } from '../support/pageMenu';
import { renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

it.each([
    { blockingLevel: 'standard', blocking: 'ask', isPrivate: false, expectedText: /Standard:/ },
    { blockingLevel: 'off', blocking: 'ask', isPrivate: false, expectedText: /Off:/ },
    { blockingLevel: 'strict', blocking: 'allow', isPrivate: false, expectedText: /Off:/ },
    { blockingLevel: 'off', blocking: 'deny', isPrivate: false, expectedText: /Strict:/ },
    { blockingLevel: 'strict', blocking: 'ask', isPrivate: true, expectedText: /Strict:/ },
] as const)(
    'Site Settings shows $expectedText for level=$blockingLevel, choice=$blocking, isPrivate=$isPrivate',
    async ({ blockingLevel, blocking, isPrivate, expectedText }) => {
        const app = await startTestApp();
        const site = await openSite(app, { isPrivate });
        await app.dispatch(updateSpace(site.scope.spaceId, { blockingLevel }));
        await site.storeChoices({ blocking });
        await renderApp(app);

        await chooseFromMenu('Site Settings');

        expect(screen.getByRole('button', { name: 'Content blocking' })).toHaveTextContent(expectedText);
    },
);
