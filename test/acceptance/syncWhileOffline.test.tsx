import { screen } from '@testing-library/react-native';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { addSpace } from '../fixtures/browsing';
import { listSpaceNames, startDevice, startSyncedDevices, syncInOrder } from '../fixtures/syncDevices';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { signInToSite } from '../sync/localSpaceData';

async function openSyncSettings() {
    await pressControl('Open sidebar');
    await pressControl('Settings');
    await pressControl('Sync');
}

async function renameFirstSpace(name: string) {
    await pressControl(/^Spaces, now in/);
    await pressControl('Settings for Personal');
    await pressControl('Edit Space');
    await enterText('Space name', name);
    await pressControl('Save');
    await pressControl('Back');
}

it('shows an error while offline, and syncs a rename after the device reconnects', async () => {
    const { server, phone, tablet } = await startSyncedDevices();
    await renderApp(phone);
    server.failure = 'unreachable';
    phone.services.connectivity.emitValue(false);

    await renameFirstSpace('Home');
    await openSyncSettings();

    expect(await screen.findByText('Sync error')).toBeOnTheScreen();

    server.failure = null;
    await runAndSettle(() => phone.services.connectivity.emitValue(true));
    await syncInOrder(tablet);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(listSpaceNames(tablet)).toEqual(['Home']);
});

it('keeps the toggle off, and says why, when the device has no cloud account', async () => {
    const device = await startDevice(new FakeSyncClient());
    device.services.cloudAccount.requestIdToken = async () => ({ status: 'noAccount' });
    await renderApp(device);
    await openSyncSettings();

    await pressControl('Sync Spaces and tabs', 'switch');

    expect(screen.getByLabelText('Sync Spaces and tabs')).not.toBeChecked();
    expect(screen.getByText(/this device has no Test Account/)).toBeOnTheScreen();
});

it('offers Reconnect after a 401', async () => {
    const { server, phone } = await startSyncedDevices();
    await renderApp(phone);
    await openSyncSettings();
    server.failure = 'unauthorized';
    await pressControl('Sync Now');
    server.failure = null;

    await pressControl('Reconnect');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

it('offers to keep a Space with saved logins that another device deleted', async () => {
    const { phone, tablet } = await startSyncedDevices();
    const spaceId = await addSpace(phone, 'Work');
    await signInToSite(phone, 'Work');
    await syncInOrder(phone, tablet);
    await renderApp(phone);
    await tablet.dispatch(deleteSpace(spaceId));
    await runAndSettle(() => syncInOrder(tablet, phone));

    await pressControl('Keep as New Space');

    expect(listSpaceNames(phone)).toEqual(['Personal', 'Work']);
    expect(screen.queryByText(/deleted on another device/)).toBeNull();
});
