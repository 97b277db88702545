import { screen } from '@testing-library/react-native';
import { selectSpace, selectSpaces, selectSpaceTheme } from '../../src/store/spaces/spaceSelectors';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { addSpace } from '../fixtures/browsing';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { renderWithTwoSpaces, shareTexts } from '../support/spaceScreens';
import { startTestApp } from '../support/testApp';

async function openSpaceScreen(spaceName: string, rowLabel: string) {
    await pressControl(/^Spaces, now in/);
    await pressControl(`Settings for ${spaceName}`);
    await pressControl(rowLabel);
}

describe('the Space Editor', () => {
    it('refuses a name in use', async () => {
        const { app } = await renderWithTwoSpaces();
        await openSpaceScreen('Work', 'Edit Space');

        await enterText('Space name', 'personal ');
        await pressControl('Save');

        expect(screen.getByText('Another Space has this name.')).toBeOnTheScreen();
        expect(selectSpaces(app.getState())).toMatchObject([{ name: 'Personal' }, { name: 'Work' }]);
    });

    it('keeps the emblem after another icon kind was shown', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        const { iconValue } = selectSpace(app.getState(), workId);
        await openSpaceScreen('Work', 'Edit Space');

        await pressControl('Emoji', 'radio');
        await pressControl('Emblem', 'radio');
        await pressControl('Save');

        expect(selectSpace(app.getState(), workId).iconValue).toBe(iconValue);
    });
});

describe('two Spaces with one name', () => {
    async function renderWithEqualNames() {
        const app = await startTestApp();
        const secondId = await addSpace(app, 'Personal');
        await renderApp(app);
        return { app, secondId };
    }

    it('are told apart in the chooser', async () => {
        const { app } = await renderWithEqualNames();

        await shareTexts(app, 'https://a.example/');

        expect(screen.getByRole('radio', { name: 'Personal' })).not.toBeChecked();
        expect(screen.getByRole('button', { name: 'Open in Personal (2)' })).toBeOnTheScreen();
    });

    it('can be edited without a rename', async () => {
        const { app, secondId } = await renderWithEqualNames();
        await openSpaceScreen('Personal (2)', 'Edit Space');

        await pressControl('Emoji', 'radio');
        await pressControl('Save');

        expect(selectSpace(app.getState(), secondId)).toMatchObject({ name: 'Personal', iconKind: 'emoji' });
    });
});

describe('Theme Studio', () => {
    async function saveSidebarColor(text: string) {
        await openSpaceScreen('Work', 'Theme Studio');
        await pressControl('Sidebar');
        await enterText('Hex color', text);
        await pressControl('Save');
    }

    it('saves a three-digit color', async () => {
        const { app, workId } = await renderWithTwoSpaces();

        await saveSidebarColor('#F00');

        expect(selectSpaceTheme(app.getState(), workId).sidebarColor).toBe('#FF0000');
    });

    it('keeps the emblem colors that sync changed while the sidebar color was being edited', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        const emblemColors = ['#111111', '#222222', '#333333'];
        const theme = { ...selectSpaceTheme(app.getState(), workId), emblemColors };
        await openSpaceScreen('Work', 'Theme Studio');
        await pressControl('Sidebar');
        await enterText('Hex color', '#F00');
        await runAndSettle(() => app.dispatch(updateSpace(workId, { theme })));

        await pressControl('Save');

        expect(selectSpaceTheme(app.getState(), workId)).toMatchObject({ emblemColors, sidebarColor: '#FF0000' });
    });

    it('stays open on Save while the color is invalid', async () => {
        await renderWithTwoSpaces();

        await saveSidebarColor('#F00F0');

        expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#F00F0');
    });

    it('lists only the colors that an emoji icon uses', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        await runAndSettle(() => app.dispatch(updateSpace(workId, { iconKind: 'emoji', iconValue: '💼' })));

        await openSpaceScreen('Work', 'Theme Studio');

        const labels = screen
            .getAllByRole('button', { value: { text: /^#/ } })
            .map(row => row.props.accessibilityLabel);
        expect(labels).toEqual(['Emoji background', 'Sidebar']);
    });
});
