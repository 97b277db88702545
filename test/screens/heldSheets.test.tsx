import { screen } from '@testing-library/react-native';
import { saveTextFile } from '../../src/store/browsing/saveTextFile';
import { renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

it('shows the chooser for a shared link only after the file picker has closed', async () => {
    const app = await startTestApp();
    await renderApp(app);
    let closePicker;
    app.services.files.saveFile = () => new Promise(resolve => (closePicker = resolve));
    await runAndSettle(() => {
        app.dispatch(saveTextFile('notes.txt', 'text/plain', ''));
    });

    await runAndSettle(() => app.services.incomingLinks.shareText('https://news.example/'));
    expect(screen.queryByText(/news\.example/)).toBeNull();

    await runAndSettle(() => closePicker(false));
    expect(screen.getAllByText(/news\.example/)).not.toHaveLength(0);
});
