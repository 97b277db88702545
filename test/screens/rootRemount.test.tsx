import { renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import { pressControl, submitAddress } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

it('keeps a private tab when the root mounts again, as when Android recreates the activity', async () => {
    const { services, stopApp } = await startTestApp();
    stopApp();
    await renderAsync(<App key="first" services={services} />, { wrapper: View });
    await pressControl('Spaces, now in Personal');
    await pressControl('Private Browsing', 'radio');
    await submitAddress('https://private.example/');

    await screen.rerenderAsync(<App key="second" services={services} />);

    expect(screen.getByRole('button', { name: 'Spaces, now in Private Browsing' })).toBeOnTheScreen();
    expect([...services.webEngine.pages.values()]).toMatchObject([{ isMounted: true, mountCount: 2 }]);
});
